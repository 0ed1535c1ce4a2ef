import { format } from 'date-fns';

import type { StopEstimate } from '@/lib/guidance/driveFigures';
import { formatDistance, formatDuration, type UnitSystem } from '@/lib/units';

export function formatEstimate(estimate: StopEstimate, unitSystem: UnitSystem) {
  return {
    time: format(estimate.arrivalMs, 'h:mm a'),
    summary: `${formatDuration(estimate.durationS)} · ${formatDistance(estimate.distanceM, unitSystem)}`,
    delay: estimate.delayS > 0 ? `+${formatDuration(estimate.delayS)}` : null,
  };
}
