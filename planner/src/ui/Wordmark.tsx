import { useTranslation } from 'react-i18next';

import iconUrl from '../../../assets/brand/favicon.png';
import styles from './Wordmark.module.css';

export function Wordmark() {
  const { t } = useTranslation(['planner', 'ui']);
  return (
    <span className={styles.wordmark}>
      <img src={iconUrl} alt="" />
      <strong>{t('ui:appName')}</strong>
      <span>{t('productName')}</span>
    </span>
  );
}
