import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, Screen, Section, Text } from '@/components/ui';

import { ProfileCard } from './ProfileCard';
import { SettingsSection } from './SettingsSection';
import { useSignOut } from './useSignOut';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  return (
    <Screen variant="tab" title={t('title')}>
      <ProfileCard />
      <SettingsSection />
      <Section title={t('help.title')}>
        <ListRow
          icon="library-outline"
          title={t('sources.title')}
          onPress={() => router.push('/account/sources')}
        />
      </Section>
      <Section>
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          trailing={false}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          title={t('deletion.title')}
          isDestructive
          onPress={() => router.push('/account/delete')}
        />
      </Section>
      <Text variant="meta" color="textMuted" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
