import { useTranslation } from 'react-i18next';

import { IconTile, useUnitSystem } from '@/components/ui';
import { findVisibleHazard } from '@/lib/guidance/driveFigures';
import { isOnRoute } from '@/lib/guidance/guidanceState';
import { isDangerousFailure } from '@/lib/guidance/rerouting';
import type { GuidanceSession } from '@/lib/guidance/session';
import { formatDistance, type UnitSystem } from '@/lib/units';

import { DriveBanner } from './DriveBanner';
import { RestrictionBanner, TrafficBanner, WarningBanner } from './HazardBanners';
import { useBackgroundPermission } from './useBackgroundPermission';
import { useSession } from './useGuidance';

const SCREEN_NOTICE_MS = 15_000;
const ICON_SIZE = 52;

/** The banners in order of importance. Only one shows, so that they never cover the map. */
function selectBanner(session: GuidanceSession, unitSystem: UnitSystem) {
  const { state, rerouteFailure, locationMode, startedAtMs } = session;
  const hazard = findVisibleHazard(session);
  if (state.approachedHazard) {
    const { hazard, distanceM } = state.approachedHazard;
    const distance = formatDistance(distanceM, unitSystem);
    return { type: 'restriction', restriction: hazard.restriction, distance } as const;
  }
  if (hazard?.type === 'restriction') {
    const distance = formatDistance(hazard.startM - state.progressM, unitSystem);
    return { type: 'restriction', restriction: hazard.restriction, distance } as const;
  }
  // The instruction panel says that location is off.
  if (locationMode === 'unavailable') return null;
  if (state.signal === 'lost') return { type: 'signalLost' } as const;
  // Off route, the instruction panel itself says that there is no safe exit.
  if (rerouteFailure?.kind === 'noSafeExit' && !isOnRoute(state)) return null;
  if (rerouteFailure) return { type: 'failure', kind: rerouteFailure.kind } as const;
  if (hazard?.type === 'warning') return { type: 'warning', hazard } as const;
  if (hazard?.type === 'traffic') return { type: 'traffic', hazard } as const;
  const isStarting = state.nowMs - startedAtMs < SCREEN_NOTICE_MS;
  return locationMode === 'foreground' && isStarting ? ({ type: 'screenOn' } as const) : null;
}

export function BannerSlot() {
  const { t } = useTranslation('guidance');
  const requestBackgroundPermission = useBackgroundPermission();
  const unitSystem = useUnitSystem();
  const banner = useSession((session) => selectBanner(session, unitSystem));

  switch (banner?.type) {
    case undefined:
      return null;
    case 'restriction':
      return <RestrictionBanner restriction={banner.restriction} distance={banner.distance} />;
    case 'warning':
      return <WarningBanner hazard={banner.hazard} />;
    case 'traffic':
      return <TrafficBanner key={banner.hazard.key} hazard={banner.hazard} />;
    case 'failure': {
      const isDanger = isDangerousFailure(banner.kind);
      return (
        <DriveBanner
          tone={isDanger ? 'danger' : 'neutral'}
          leading={
            <IconTile
              icon="mci:map-marker-off"
              tone={isDanger ? 'error' : 'warning'}
              size={ICON_SIZE}
            />
          }
          title={t(`failures.${banner.kind}.title`)}
          detail={t(`failures.${banner.kind}.detail`)}
        />
      );
    }
    case 'signalLost':
      return (
        <DriveBanner
          leading={<IconTile icon="mci:crosshairs-off" tone="warning" size={ICON_SIZE} />}
          title={t('status.signalLost')}
          detail={t('status.signalLostDetail')}
        />
      );
    case 'screenOn':
      return (
        <DriveBanner
          title={t('screenOn.title')}
          detail={t('screenOn.detail')}
          actions={[
            { label: t('screenOn.action'), onPress: () => void requestBackgroundPermission() },
          ]}
        />
      );
  }
}
