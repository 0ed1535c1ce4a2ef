/** What a click on the map selects. */
import type { MapGeoJSONFeature } from 'maplibre-gl';
import type { MapMouseEvent } from 'react-map-gl/maplibre';

import type { LatLng } from '@/lib/geo/geometry';
import { i18n } from '@/lib/i18n';
import { formatCoordinates } from '@/lib/map/coordinates';
import { convertToPosition } from '@/lib/map/features';

import type { MapSelection } from '../workspace/workspaceContext';

export const PARK_SOURCE_ID = 'campgrounds';
const SERVICE_KINDS = ['fuel', 'dumpStation', 'restArea'] as const;

/** A service or a town on the basemap under the pointer, or else the bare position. */
export function createPointSelection(
  feature: MapGeoJSONFeature | undefined,
  position: LatLng,
): MapSelection {
  if (feature?.geometry.type !== 'Point') {
    const candidate = { ...position, label: formatCoordinates(position) };
    return { type: 'point', candidate, description: i18n.t('planner:map.droppedPin') };
  }
  const kind = SERVICE_KINDS.find((serviceKind) => serviceKind === feature.properties.kind);
  const description = kind && i18n.t(`search:kind.${kind}`);
  const label: string = feature.properties.name || description || formatCoordinates(position);
  const candidate = { ...convertToPosition(feature.geometry.coordinates), label };
  return { type: 'point', candidate, description };
}

export function findSelectableFeature({ target, point }: MapMouseEvent) {
  return target
    .queryRenderedFeatures(point)
    .find(
      ({ source, sourceLayer, properties }) =>
        source === PARK_SOURCE_ID ||
        sourceLayer === 'places' ||
        SERVICE_KINDS.includes(properties.kind),
    );
}
