import { useMemo } from 'react';

import type { LatLng } from '@/lib/geo/geometry';
import { createPointFeature } from '@/lib/map/features';
import { LOCATION_LAYERS } from '@/lib/map/markerLayers';

import { MapOverlay } from './MapOverlay';

const SCALES = { regular: 1, large: 1.4 };

interface LocationArrowProps {
  position: LatLng;
  /** Without a heading the position is a dot. */
  headingDeg: number | null;
  size?: keyof typeof SCALES;
}

export function LocationArrow({
  position: { lat, lng },
  headingDeg,
  size = 'regular',
}: LocationArrowProps) {
  const data = useMemo(
    () =>
      createPointFeature(
        { lat, lng },
        {
          image: headingDeg === null ? 'location-dot' : 'location-arrow',
          headingDeg: headingDeg ?? 0,
          scale: SCALES[size],
        },
      ),
    [headingDeg, lat, lng, size],
  );
  return <MapOverlay id="location" data={data} layers={LOCATION_LAYERS} slot="top" />;
}
