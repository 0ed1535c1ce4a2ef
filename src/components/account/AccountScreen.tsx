import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { ListRow, Screen, Section, Text } from '@/components/ui';

import { MembershipSection } from './MembershipSection';
import { ProfileCard } from './ProfileCard';
import { SettingsSection } from './SettingsSection';
import { useSignOut } from './useSignOut';

function SyncRow() {
  const { t } = useTranslation('account', { keyPrefix: 'sync' });
  const writes = useQueuedWrites();
  const failedCount = writes.filter(({ failure }) => failure).length;
  const pendingStatus = writes.length > 0 ? t('pending', { count: writes.length }) : t('upToDate');
  return (
    <ListRow
      icon="sync-outline"
      tone={failedCount > 0 ? 'error' : 'neutral'}
      title={t('title')}
      value={failedCount > 0 ? t('failed', { count: failedCount }) : pendingStatus}
      onPress={() => router.push('/sync')}
    />
  );
}

export function AccountScreen() {
  const { t } = useTranslation('account');
  const { role } = useUser();
  const signOut = useSignOut();
  return (
    <Screen variant="tab" title={t('title')}>
      <ProfileCard />
      <MembershipSection />
      <Section title={t('content.title')}>
        <ListRow
          icon="bookmark-outline"
          title={t('content.savedParks')}
          onPress={() => router.push('/saved-parks')}
        />
        <ListRow
          icon="cloud-download-outline"
          title={t('content.downloads')}
          onPress={() => router.push('/downloads')}
        />
        <ListRow
          icon="warning-outline"
          title={t('content.reports')}
          onPress={() => router.push('/reports')}
        />
        <SyncRow />
      </Section>
      <SettingsSection />
      <Section title={t('help.title')}>
        <ListRow
          icon="chatbubbles-outline"
          title={t('help.support')}
          onPress={() => router.push('/support')}
        />
        {role === 'moderator' && (
          <ListRow
            icon="flag-outline"
            title={t('help.moderation')}
            onPress={() => router.push('/moderation')}
          />
        )}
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
