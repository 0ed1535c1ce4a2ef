import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLogOutOutline, IoPersonOutline } from 'react-icons/io5';
import { useStore } from 'zustand';

import { IconButton } from '../ui/Button';
import { ConfirmDialog } from '../ui/Dialog';
import { Menu, MenuChoices, MenuItem, MenuLabel, MenuSeparator } from '../ui/Menu';
import { useAccount } from './account';
import { connection, settings } from './browser';
import styles from './TopBar.module.css';

function AccountMenu() {
  const { t } = useTranslation('planner', { keyPrefix: 'account' });
  const { user, listUnsavedTrips } = useAccount();
  const { unitSystem, setUnitSystem, themePreference, setThemePreference } = useStore(settings);
  const [isConfirming, setIsConfirming] = useState(false);
  const { signOut } = connection.session;
  return (
    <>
      <Menu trigger={<IconButton icon={IoPersonOutline} label={t('menu')} variant="filled" />}>
        <MenuLabel>{user.email}</MenuLabel>
        <MenuSeparator />
        <MenuChoices
          label={t('units')}
          value={unitSystem}
          values={['imperial', 'metric']}
          getLabel={(value) => t(value)}
          onChange={setUnitSystem}
        />
        <MenuSeparator />
        <MenuChoices
          label={t('appearance')}
          value={themePreference}
          values={['system', 'light', 'dark']}
          getLabel={(value) => t(value)}
          onChange={setThemePreference}
        />
        <MenuSeparator />
        <MenuItem
          icon={IoLogOutOutline}
          label={t('signOut')}
          onSelect={() => (listUnsavedTrips().length > 0 ? setIsConfirming(true) : signOut())}
        />
      </Menu>
      {isConfirming && (
        <ConfirmDialog
          title={t('unsavedTitle')}
          message={t('unsavedMessage')}
          confirmLabel={t('signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function TopBar({ children, actions }: { children: ReactNode; actions?: ReactNode }) {
  return (
    <header className={styles.bar}>
      <div className={styles.title}>{children}</div>
      {actions}
      <AccountMenu />
    </header>
  );
}
