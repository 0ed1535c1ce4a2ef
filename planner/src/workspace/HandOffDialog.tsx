import { QRCodeSVG } from 'qrcode.react';
import { useTranslation } from 'react-i18next';

import { getTripLink } from '@/lib/trips/tripLink';

import { useAccount } from '../app/account';
import { Dialog } from '../ui/Dialog';
import styles from './WorkspacePage.module.css';

export function HandOffDialog({ tripId, onClose }: { tripId: string; onClose: () => void }) {
  const { t } = useTranslation('planner', { keyPrefix: 'handOff' });
  const { email } = useAccount().user;
  const link = getTripLink(tripId);
  return (
    <Dialog title={t('title')} message={t('message', { email })} onClose={onClose}>
      <QRCodeSVG
        className={styles.qrCode}
        value={link}
        size={240}
        marginSize={4}
        title={t('qrCode')}
      />
      <a className={styles.link} href={link}>
        {link}
      </a>
    </Dialog>
  );
}
