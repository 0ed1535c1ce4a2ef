import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Point } from 'geojson';

import type { MapPosition } from '@/lib/services/map';

export function convertToLngLat({ lat, lng }: MapPosition): [number, number] {
  return [lng, lat];
}

export function convertToPosition([lng = 0, lat = 0]: readonly number[]): MapPosition {
  return { lat, lng };
}

export function createPointFeature(
  position: MapPosition,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: convertToLngLat(position) },
  };
}

export function createFeatureCollection<Shape extends Geometry>(
  features: Feature<Shape>[],
): FeatureCollection<Shape> {
  return { type: 'FeatureCollection', features };
}

/** Returns the cluster that a pressed feature stands for, or null for an ordinary feature. */
export function parseCluster(feature: Feature): { clusterId: number; center: MapPosition } | null {
  const clusterId: unknown = feature.properties?.cluster_id;
  if (typeof clusterId !== 'number' || feature.geometry.type !== 'Point') {
    return null;
  }
  return { clusterId, center: convertToPosition(feature.geometry.coordinates) };
}
