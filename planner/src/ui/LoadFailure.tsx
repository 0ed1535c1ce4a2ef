import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline } from 'react-icons/io5';

import { Button } from './Button';
import { EmptyState } from './Notice';

export function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['planner', 'ui']);
  return (
    <EmptyState
      icon={IoCloudOfflineOutline}
      tone="error"
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
    >
      <Button label={t('ui:retry')} onClick={() => onRetry()} />
    </EmptyState>
  );
}
