import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Point } from 'geojson';

import type { LatLng } from '@/lib/geo/geometry';

export function convertToLngLat({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}

export function convertToPosition([lng, lat]: readonly number[]): LatLng {
  return { lat, lng };
}

export function createPointFeature(
  position: LatLng,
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
export function parseCluster(feature: Feature): { clusterId: number; center: LatLng } | null {
  const clusterId: unknown = feature.properties?.cluster_id;
  if (typeof clusterId !== 'number' || feature.geometry.type !== 'Point') {
    return null;
  }
  return { clusterId, center: convertToPosition(feature.geometry.coordinates) };
}
