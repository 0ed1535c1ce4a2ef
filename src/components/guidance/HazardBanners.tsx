import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Icon, type IconName, IconTile, useToast, useUnitSystem } from '@/components/ui';
import { TRAFFIC_ICONS } from '@/components/traffic/trafficIcons';
import { getHazardTitle, getRestrictionTitle } from '@/lib/guidance/describeHazard';
import type { Hazard, TrafficHazard } from '@/lib/guidance/hazards';
import { voteOnAlert } from '@/lib/guidance/reports';
import type { Restriction, RouteWarning } from '@/lib/guidance/types';
import { getTrafficLabel } from '@/lib/traffic/trafficAlert';
import { formatDistance, formatDuration } from '@/lib/units';

import { DriveBanner } from './DriveBanner';
import { RestrictionSign, WarningSign } from './RoadSigns';
import { SIGN_COLORS } from './signColors';
import { useGuidance, useSession } from './useGuidance';

/** From here on the driver can see whether an alert is still true. */
const VOTE_DISTANCE_M = 400;

const WARNING_ICONS: Partial<Record<RouteWarning['kind'], IconName>> = {
  hazardousPass: 'mci:slope-downhill',
  unpaved: 'mci:road-variant',
  ferry: 'mci:ferry',
  uTurn: 'mci:arrow-u-down-left-bold',
  truckBan: 'mci:truck',
  truckWeight: 'mci:weight',
  hazmat: 'mci:propane-tank',
};

/** "In 0.4 mi", or null once the hazard is reached. */
function useDistanceAhead({ startM }: Hazard): string | null {
  const { t } = useTranslation('guidance');
  const unitSystem = useUnitSystem();
  return useSession(({ state: { progressM } }) =>
    startM > progressM
      ? t('banner.inDistance', { distance: formatDistance(startM - progressM, unitSystem) })
      : null,
  );
}

/** "Next 2.1 mi": what remains of a hazard that the vehicle has reached. */
function useRemainingLength({ startM, endM }: Hazard): string {
  const { t } = useTranslation('guidance');
  const unitSystem = useUnitSystem();
  return useSession(({ state }) => {
    const distance = formatDistance(endM - Math.max(startM, state.progressM), unitSystem);
    return t('banner.nextDistance', { distance });
  });
}

export function RestrictionBanner({
  restriction,
  distance,
}: {
  restriction: Restriction;
  distance: string;
}) {
  const { t } = useTranslation('guidance');
  return (
    <DriveBanner
      tone="danger"
      leading={<RestrictionSign restriction={restriction} />}
      title={getRestrictionTitle(restriction)}
      detail={`${t('banner.inDistance', { distance })} · ${t('banner.exceeded')}`}
    />
  );
}

export function WarningBanner({ hazard }: { hazard: Extract<Hazard, { type: 'warning' }> }) {
  const { t } = useTranslation('guidance');
  const { avoidRoadAt } = useGuidance();
  const distanceAhead = useDistanceAhead(hazard);
  const remainingLength = useRemainingLength(hazard);
  const avoidAction = {
    label: t('banner.avoid'),
    onPress: () => avoidRoadAt((hazard.startM + hazard.endM) / 2),
  };
  return (
    <DriveBanner
      tone="warning"
      leading={
        <WarningSign>
          <Icon
            name={WARNING_ICONS[hazard.warning.kind] ?? 'mci:exclamation-thick'}
            size={26}
            tint={SIGN_COLORS.black}
          />
        </WarningSign>
      }
      title={getHazardTitle(hazard)}
      detail={distanceAhead ?? remainingLength}
      actions={distanceAhead ? [avoidAction] : []}
    />
  );
}

export function TrafficBanner({ hazard }: { hazard: TrafficHazard }) {
  const { t } = useTranslation(['traffic', 'guidance']);
  const app = useApp();
  const toast = useToast();
  const [hasVoted, setHasVoted] = useState(false);
  const { alert } = hazard;
  const distanceAhead = useDistanceAhead(hazard);
  const remainingLength = useRemainingLength(hazard);
  const extent = alert.polyline ? remainingLength : t('guidance:banner.here');
  const isInSight = useSession(({ state }) => hazard.startM - state.progressM <= VOTE_DISTANCE_M);
  const delay = alert.delayS > 0 ? t('delay', { duration: formatDuration(alert.delayS) }) : null;

  async function sendVote(isPresent: boolean): Promise<void> {
    setHasVoted(true);
    try {
      await voteOnAlert(app, alert.id, isPresent);
      toast.show({ message: t('vote.thanks'), tone: 'success' });
    } catch {
      setHasVoted(false);
      toast.show({ message: t('vote.failed'), tone: 'error' });
    }
  }

  const voteActions = [
    { label: t('vote.present'), onPress: () => void sendVote(true) },
    { label: t('vote.absent'), onPress: () => void sendVote(false) },
  ];
  return (
    <DriveBanner
      leading={
        <IconTile
          icon={TRAFFIC_ICONS[getTrafficLabel(alert)]}
          tone={alert.source === 'workZone' ? 'warning' : 'error'}
          size={52}
        />
      }
      title={getHazardTitle(hazard)}
      detail={[distanceAhead ?? extent, delay].filter(Boolean).join(' · ')}
      actions={isInSight && !hasVoted && alert.source !== 'workZone' ? voteActions : []}
    />
  );
}
