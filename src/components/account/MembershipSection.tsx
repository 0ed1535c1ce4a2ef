import { isFuture } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsPro, useUser } from '@/components/app/runtimeContext';
import { ListRow, Section } from '@/components/ui';
import { formatDate } from '@/lib/units';

function ProRow() {
  const { t } = useTranslation('account', { keyPrefix: 'membership' });
  const { proExpiresAt } = useUser();
  const isPro = useIsPro();
  const hasTerm = proExpiresAt !== null && (isPro || !isFuture(proExpiresAt));
  const status = hasTerm
    ? t(isPro ? 'proActive' : 'proExpired', { date: formatDate(proExpiresAt) })
    : t('upgradeHint');
  const offer = hasTerm ? t('renew') : t('upgrade');
  return (
    <ListRow
      icon={isPro ? 'star' : 'star-outline'}
      tone="accent"
      title={isPro ? t('pro') : offer}
      subtitle={status}
      onPress={() => router.push('/upgrade')}
    />
  );
}

function VerificationRow() {
  const { t } = useTranslation('account', { keyPrefix: 'membership' });
  const { verified, verificationRequested } = useUser();
  if (verified)
    return (
      <ListRow
        icon="shield-checkmark"
        tone="success"
        title={t('verified')}
        subtitle={t('verifiedHint')}
      />
    );

  const state = verificationRequested ? 'requested' : 'unverified';
  return (
    <ListRow
      icon={verificationRequested ? 'time-outline' : 'shield-checkmark-outline'}
      tone={verificationRequested ? 'warning' : 'neutral'}
      title={t(state)}
      subtitle={t(`${state}Hint`)}
      onPress={() => router.push('/verification')}
    />
  );
}

export function MembershipSection() {
  const { t } = useTranslation('account');
  return (
    <Section title={t('membership.title')}>
      <ProRow />
      <VerificationRow />
    </Section>
  );
}
