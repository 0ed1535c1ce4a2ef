import type { IconName } from '@/components/ui';
import type { RestrictionReportKind } from '@/lib/traffic/restrictionReports';
import type { TrafficLabel } from '@/lib/traffic/trafficAlert';

export const TRAFFIC_ICONS: Record<TrafficLabel | RestrictionReportKind, IconName> = {
  jam: 'mci:car-multiple',
  incident: 'mci:alert',
  closure: 'mci:minus-circle',
  unconfirmedClosure: 'mci:minus-circle',
  workZone: 'mci:traffic-cone',
  workZoneClosure: 'mci:traffic-cone',
  height: 'mci:arrow-expand-vertical',
  weight: 'mci:weight',
};
