import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Screen, StatusView, Text, useDialog, useGoBack, useIsTextCrowded } from '@/components/ui';
import type { RestrictionReport } from '@/lib/moderation/types';
import { formatDate } from '@/lib/units';

import { CardActions, CardButton } from './CardParts';
import { LimitHeader } from './LimitHeader';
import { OverrideSheet } from './OverrideSheet';
import { PositionPicker, STREET_ZOOM } from './PositionPicker';
import { QueueStatus } from './QueueStatus';
import { useModerationAction } from './useModerationAction';
import { useReportQueue } from './useReportQueue';

function ReportReview({ report }: { report: RestrictionReport }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'reports' });
  const { api } = useApp();
  const dialog = useDialog();
  const isTextCrowded = useIsTextCrowded();
  const [position, setPosition] = useState({ lat: report.lat, lng: report.lng });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dismissal = useModerationAction({
    send: () =>
      api.post('/moderation/restriction-reports/{report_id}/dismiss', {
        path: { report_id: report.id },
      }),
    describeSuccess: () => t('dismissed'),
    onSuccess: useGoBack(),
  });

  async function dismissReport() {
    const isConfirmed = await dialog.confirm({
      title: t('confirmDismiss.title'),
      message: t('confirmDismiss.message'),
      confirmLabel: t('dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) dismissal.mutate();
  }

  const footer = (
    <>
      {/* Large text leaves the room to the map. The queue's card has these details. */}
      {!isTextCrowded && <LimitHeader limit={report} detail={formatDate(report.createdAt)} />}
      {!isTextCrowded && report.note !== '' && (
        <Text variant="support" numberOfLines={3}>
          {report.note}
        </Text>
      )}
      <CardActions>
        <CardButton
          label={t('dismiss')}
          size="large"
          isLoading={dismissal.isPending}
          onPress={dismissReport}
        />
        <CardButton
          label={t('accept')}
          variant="primary"
          size="large"
          onPress={() => setIsSheetOpen(true)}
        />
      </CardActions>
    </>
  );

  return (
    <Screen title={t('reviewTitle')} footer={footer} isScrollable={false}>
      <PositionPicker
        position={position}
        onChange={setPosition}
        hint={t('moveHint')}
        initialCamera={{ center: report, zoom: STREET_ZOOM }}
      />
      {isSheetOpen && (
        <OverrideSheet position={position} report={report} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function ReportScreen({ reportId }: { reportId: string }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'reports' });
  const queue = useReportQueue();
  const report = queue.data?.find(({ id }) => id === reportId);
  if (report) return <ReportReview report={report} />;
  return (
    <Screen title={t('reviewTitle')}>
      {queue.data ? (
        <StatusView
          icon="checkmark-done-outline"
          title={t('missingTitle')}
          message={t('missingMessage')}
        />
      ) : (
        <QueueStatus query={queue} />
      )}
    </Screen>
  );
}
