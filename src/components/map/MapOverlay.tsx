import { memo, use } from 'react';

import { useServices } from '@/components/app/runtimeContext';
import type { MapSourceProps, OverlaySlot } from '@/lib/services/map';

import { MoveCameraContext } from './BaseMap';

/** A cluster splits exactly at its expansion zoom; a little more shows its parts apart. */
const CLUSTER_ZOOM_MARGIN = 0.5;

interface MapOverlayProps extends Omit<MapSourceProps, 'slot' | 'onClusterPress'> {
  slot?: OverlaySlot;
}

/** One GeoJSON source with its layers, inside a `BaseMap`. Pressing a cluster zooms into it. */
export const MapOverlay = memo(function MapOverlay({
  slot = 'markers',
  ...props
}: MapOverlayProps) {
  const { MapSource } = useServices().map;
  const moveCamera = use(MoveCameraContext);
  return (
    <MapSource
      {...props}
      slot={slot}
      onClusterPress={(center, zoom) => moveCamera?.({ center, zoom: zoom + CLUSTER_ZOOM_MARGIN })}
    />
  );
});
