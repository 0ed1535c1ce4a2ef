import { RouteThumbnail } from '@/components/routes/RouteThumbnail';
import { IconTile } from '@/components/ui';
import type { Trip } from '@/lib/trips/types';

export function TripThumbnail({ trip, size }: { trip: Trip; size: number }) {
  const { stops, routeSummary } = trip;
  if (stops.length === 0) return <IconTile icon="trail-sign-outline" size={size} />;
  return <RouteThumbnail routePoints={routeSummary?.outline ?? []} stops={stops} size={size} />;
}
