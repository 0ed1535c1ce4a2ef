import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { Screen, StatusView, useGoBack } from '@/components/ui';

const STATUS_ICONS = {
  verified: 'shield-checkmark',
  pending: 'hourglass-outline',
  queued: 'cloud-upload-outline',
} as const;

type VerificationStatus = keyof typeof STATUS_ICONS | 'unverified';

export function useVerificationStatus(): VerificationStatus {
  const { verified, verificationRequested } = useUser();
  const isQueued = useQueuedWrites('verification').some(({ failure }) => failure === null);
  if (verified) return 'verified';
  if (verificationRequested) return 'pending';
  return isQueued ? 'queued' : 'unverified';
}

export function VerificationStatusView({ status }: { status: VerificationStatus }) {
  const { t } = useTranslation('reviews', { keyPrefix: 'verification' });
  const goBack = useGoBack();
  if (status === 'unverified') {
    return (
      <StatusView
        icon="shield-checkmark-outline"
        title={t('gateTitle')}
        message={t('gateMessage')}
        action={{ label: t('request'), onPress: () => router.push('/verification') }}
      />
    );
  }
  return (
    <StatusView
      icon={STATUS_ICONS[status]}
      title={t(`${status}Title`)}
      message={t(`${status}Message`)}
      action={{ label: t('done'), onPress: goBack }}
    />
  );
}

/** Renders `children` only for a verified user. */
export function VerificationGate({ title, children }: { title: string; children: ReactNode }) {
  const status = useVerificationStatus();
  if (status === 'verified') return children;
  return (
    <Screen title={title}>
      <VerificationStatusView status={status} />
    </Screen>
  );
}
