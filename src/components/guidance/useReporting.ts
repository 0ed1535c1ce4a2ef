import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useToast } from '@/components/ui';
import { hasErrorStatus } from '@/lib/api/errors';
import {
  getReportLocation,
  openReport,
  type OpenReport,
  type ReportKind,
  type ReportLocation,
} from '@/lib/guidance/reports';
import { isTrafficKind } from '@/lib/traffic/trafficAlert';

import { useGuidance } from './useGuidance';

export const UNDO_PERIOD_MS = 8000;

export type Reporting = ReturnType<typeof useReporting>;

/** One-tap reports. For `UNDO_PERIOD_MS` the latest can be undone, or given another traffic kind. */
export function useReporting() {
  const { t } = useTranslation('traffic', { keyPrefix: 'report' });
  const app = useApp();
  const guidance = useGuidance();
  const toast = useToast();
  const [report, setReport] = useState<OpenReport | null>(null);
  const [acceptedReport, setAcceptedReport] = useState<OpenReport | null>(null);

  useEffect(() => {
    if (report === null) return;
    const timeout = setTimeout(() => setReport(null), UNDO_PERIOD_MS);
    return () => {
      clearTimeout(timeout);
      report.commit().catch(() => toast.show({ message: t('failed'), tone: 'error' }));
    };
  }, [report, t, toast]);

  const showError = (message: string) => toast.show({ message, tone: 'error' });

  async function submitReport(kind: ReportKind, location: ReportLocation): Promise<void> {
    const newReport = openReport(app, kind, location);
    setReport(newReport);
    try {
      await newReport.submission;
      setAcceptedReport(newReport);
      void app.services.haptics.playCue('success');
    } catch (error) {
      setReport((current) => (current === newReport ? null : current));
      showError(t(hasErrorStatus(error, 429) ? 'rateLimited' : 'failed'));
    }
  }

  function undoReport(): void {
    report?.withdraw().catch(() => showError(t('undoFailed')));
    setReport(null);
  }

  function selectKind(kind: ReportKind): void {
    if (kind === report?.kind) return;
    if (isTrafficKind(kind) && !app.connectivity.isOnline()) {
      toast.show({ message: t('offline') });
    } else if (report && isTrafficKind(report.kind)) {
      // The location is that of the first tap: by now the RV is far past the spot.
      undoReport();
      void submitReport(kind, report.location);
    } else {
      const location = getReportLocation(guidance.store.getState().session!);
      if (location) void submitReport(kind, location);
      else showError(t('noPosition'));
    }
  }

  return {
    /** The kind of the report that can be undone. */
    openKind: report?.kind ?? null,
    isSending: report !== acceptedReport,
    selectKind,
    undoReport,
  };
}
