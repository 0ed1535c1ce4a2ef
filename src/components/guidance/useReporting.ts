import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useToast } from '@/components/ui';
import { hasErrorStatus } from '@/lib/api/errors';
import { getReportLocation, type ReportLocation, sendReport } from '@/lib/guidance/reports';
import type { RestrictionReportKind } from '@/lib/traffic/restrictionReports';
import type { TrafficKind } from '@/lib/traffic/trafficAlert';

import { useGuidance } from './useGuidance';

export type ReportKind = TrafficKind | RestrictionReportKind;

export function useReporting() {
  const { t } = useTranslation('traffic', { keyPrefix: 'report' });
  const app = useApp();
  const guidance = useGuidance();
  const toast = useToast();

  return {
    /** The vehicle's position now. Without one, the driver is told so. */
    captureLocation(): ReportLocation | null {
      const { session } = guidance.store.getState();
      const location = session && getReportLocation(session);
      if (location === null) toast.show({ message: t('noPosition'), tone: 'error' });
      return location;
    },

    async submitReport(kind: ReportKind, location: ReportLocation): Promise<void> {
      try {
        const outcome = await sendReport(app, kind, location);
        void app.services.haptics.playCue('success');
        toast.show({ message: t(outcome), tone: 'success' });
      } catch (error) {
        const message = t(hasErrorStatus(error, 429) ? 'rateLimited' : 'failed');
        toast.show({ message, tone: 'error' });
      }
    },
  };
}
