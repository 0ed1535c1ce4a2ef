import type { LatLng } from '../../src/lib/geo/geometry';

export function getRoutePreviewPath({ lat, lng, label }: LatLng & { label: string }): string {
  return `/route-preview?${new URLSearchParams({ lat: `${lat}`, lng: `${lng}`, label })}`;
}
