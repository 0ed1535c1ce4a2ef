import { i18n } from '@/lib/i18n';
import { getTrafficLabel } from '@/lib/traffic/trafficAlert';

import type { Hazard } from './hazards';
import type { Restriction } from './types';

const t = i18n.getFixedT(null, 'guidance');

/** What a hazard is, in a few words that are both shown and spoken. */
export function getHazardTitle(hazard: Hazard): string {
  switch (hazard.type) {
    case 'restriction':
      return getRestrictionTitle(hazard.restriction);
    case 'warning':
      return t(`hazards.${hazard.warning.kind}`);
    case 'traffic':
      return i18n.t(`traffic:alerts.${getTrafficLabel(hazard.alert)}`);
  }
}

export function getRestrictionTitle({ kind }: Restriction): string {
  return t(`hazards.${kind}`);
}
