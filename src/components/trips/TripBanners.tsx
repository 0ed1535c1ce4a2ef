import { useTranslation } from 'react-i18next';

import { useIsOnline, useIsPro } from '@/components/app/runtimeContext';
import { Banner, useUnitSystem } from '@/components/ui';
import { useActivateRv } from '@/components/vehicles/useActivateRv';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { useRvProfiles } from '@/components/vehicles/useRvProfiles';
import { describeRestriction } from '@/lib/routes/describeRoute';

import { ExpiredBanner } from './ExpiredBanner';
import type { TripRouteState } from './useTripRoute';

function RvBanners({ violations, routedRvId }: TripRouteState) {
  const { t } = useTranslation('trips', { keyPrefix: 'overview' });
  const unitSystem = useUnitSystem();
  const activateRv = useActivateRv();
  const activeRv = useActiveRv();
  const routedRv = useRvProfiles().data?.find(({ id }) => id === routedRvId);
  if (activeRv === null) return null;

  const exceededLimits = new Set(
    violations.map((restriction) => describeRestriction(restriction, unitSystem)),
  );
  return (
    <>
      {exceededLimits.size > 0 && (
        <Banner
          tone="error"
          title={t('exceededTitle', { name: activeRv.name })}
          message={[...exceededLimits].join('\n')}
        />
      )}
      {routedRv && routedRv.id !== activeRv.id && (
        <Banner
          tone="warning"
          icon="mci:rv-truck"
          title={t('otherRvTitle', { name: routedRv.name })}
          message={t('otherRvMessage', { name: activeRv.name })}
          action={{
            label: t('activateRv', { name: routedRv.name }),
            onPress: () => activateRv(routedRv),
          }}
        />
      )}
    </>
  );
}

/** Everything that stands between the trip and a drive. */
export function TripBanners(routeState: TripRouteState) {
  const { t } = useTranslation(['trips', 'ui']);
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const { legs, isLoading, refetch } = routeState;
  const failedLegCount = legs.filter((leg) => leg.status === 'failed').length;
  const isRouteMissing = !isLoading && legs.some((leg) => leg.status === 'pending');
  return (
    <>
      {failedLegCount > 0 && (
        <Banner
          tone="error"
          title={t('failedLegs.title', { count: failedLegCount })}
          message={t('failedLegs.message')}
        />
      )}
      {isRouteMissing && isOnline && (
        <Banner
          tone="error"
          title={t('routeFailed.title')}
          message={t('routeFailed.message')}
          action={{ label: t('ui:retry'), onPress: refetch }}
        />
      )}
      {isRouteMissing && !isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('overview.offlineTitle')}
          message={t('overview.offlineMessage')}
        />
      )}
      <RvBanners {...routeState} />
      {!isPro && <ExpiredBanner />}
    </>
  );
}
