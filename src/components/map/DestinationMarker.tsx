import { useMemo } from 'react';

import type { LatLng } from '@/lib/geo/geometry';
import { createPointFeature } from '@/lib/map/features';
import { DESTINATION_LAYERS } from '@/lib/map/markerLayers';

import { MapOverlay } from './MapOverlay';

export function DestinationMarker({ position: { lat, lng } }: { position: LatLng }) {
  const data = useMemo(() => createPointFeature({ lat, lng }), [lat, lng]);
  return <MapOverlay id="destination" data={data} layers={DESTINATION_LAYERS} slot="top" />;
}
