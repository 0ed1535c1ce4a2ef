import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationPermissionCard } from '@/components/location/LocationPermissionCard';
import { createStyles, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { getRouteVertices } from '@/lib/routes/routeVertices';
import type { Route } from '@/lib/routes/types';
import { radii, spacing } from '@/lib/theme';

import { AvoidOptions } from './AvoidOptions';
import { RouteFailure } from './RouteFailure';
import { RouteNotices } from './RouteNotices';
import { RouteSteps } from './RouteSteps';
import { RouteSummary } from './RouteSummary';
import type { RoutePreview } from './useRoutePreview';

interface SelectionProps {
  onSelect: (position: LatLng) => void;
}

/** Memoised, because the screen renders with every GPS fix and a route has many steps. */
const SelectableSteps = memo(function SelectableSteps({
  route,
  onSelect,
}: SelectionProps & { route: Route }) {
  return (
    <RouteSteps route={route} onSelect={(index) => onSelect(getRouteVertices(route)[index])} />
  );
});

function RouteSkeleton({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <View style={styles.stack}>
        <Skeleton width={180} height={34} />
        <Text variant="support" color="textSecondary">
          {message}
        </Text>
        <Skeleton width="100%" height={56} radius={radii.md} />
      </View>
    </SkeletonGroup>
  );
}

/** The content of the preview's sheet, for each of its states. */
export function RoutePreviewDetails({
  preview,
  onSelect,
}: SelectionProps & { preview: RoutePreview }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { route, error, rv, origin, avoidRoadTypes, setAvoidRoadTypes } = preview;
  if (preview.isLocationDenied) return <LocationPermissionCard />;
  if (error) return <RouteFailure error={error} heightM={rv?.heightM} onSelect={onSelect} />;
  return (
    <>
      {route ? (
        <View style={styles.stack}>
          <RouteSummary route={route} departureTime={new Date()} />
          <RouteNotices route={route} onSelect={onSelect} />
        </View>
      ) : (
        <RouteSkeleton message={t(origin ? 'preview.computing' : 'preview.locating')} />
      )}
      <AvoidOptions value={avoidRoadTypes} onChange={setAvoidRoadTypes} />
      {route && <SelectableSteps route={route} onSelect={onSelect} />}
    </>
  );
}

const useStyles = createStyles(() => ({ stack: { gap: spacing.md } }));
