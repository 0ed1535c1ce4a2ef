import { useTranslation } from 'react-i18next';

import { OverrideSheet } from './OverrideSheet';
import { PlacementScreen } from './PlacementScreen';

export function NewOverrideScreen() {
  const { t } = useTranslation('moderation', { keyPrefix: 'overrides' });
  return (
    <PlacementScreen
      title={t('add')}
      hint={t('placeHint')}
      renderForm={(position, onClose) => <OverrideSheet position={position} onClose={onClose} />}
    />
  );
}
