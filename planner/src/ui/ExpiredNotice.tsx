import { useTranslation } from 'react-i18next';
import { IoLockClosedOutline } from 'react-icons/io5';

import { Notice } from './Notice';

export function ExpiredNotice() {
  const { t } = useTranslation(['planner', 'trips']);
  return (
    <Notice
      tone="accent"
      icon={IoLockClosedOutline}
      title={t('trips:expired.title')}
      detail={t('library.expiredMessage')}
    />
  );
}
