import type { BoundingBox, LatLng } from '@/lib/geo/geometry';
import type { BoundsCameraTarget, CameraMove, CameraTarget, MapPadding } from '@/lib/services/map';

export interface ViewportSize {
  width: number;
  height: number;
}

export const CONTIGUOUS_US_BOUNDS: BoundingBox = [-125, 24.5, -66.9, 49.4];

/** The width of the world at zoom 0. */
export const WORLD_SIZE_PX = 512;
const DEFAULT_DURATION_MS = 500;
const DEFAULT_MAX_FIT_ZOOM = 15;
const MIN_FIT_SIZE_PX = 64;

/** Web Mercator, with both axes from 0 to 1 and y pointing south. */
export function projectPosition({ lat, lng }: LatLng): { x: number; y: number } {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

function fitBounds(
  { bounds: [west, south, east, north], maxZoom = DEFAULT_MAX_FIT_ZOOM }: BoundsCameraTarget,
  padding: Required<MapPadding>,
  viewport: ViewportSize,
) {
  const topLeft = projectPosition({ lat: north, lng: west });
  const bottomRight = projectPosition({ lat: south, lng: east });
  const width = Math.max(viewport.width - padding.left - padding.right, MIN_FIT_SIZE_PX);
  const height = Math.max(viewport.height - padding.top - padding.bottom, MIN_FIT_SIZE_PX);
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  return {
    center: { lat: unprojectLatitude((topLeft.y + bottomRight.y) / 2), lng: (west + east) / 2 },
    zoom: Math.max(0, Math.min(Math.log2(scale / WORLD_SIZE_PX), maxZoom)),
    bearing: 0,
    pitch: 0,
  };
}

/**
 * Bounds are fitted here because MapLibre Native has no maximum zoom for a fit, and MapLibre GL JS
 * adds the previous move's padding to it.
 */
export function resolveCameraMove(target: CameraTarget, viewport: ViewportSize): CameraMove {
  const { top = 0, right = 0, bottom = 0, left = 0 } = target.padding ?? {};
  const padding = { top, right, bottom, left };
  return {
    ...('bounds' in target ? fitBounds(target, padding, viewport) : target),
    padding,
    durationMs: target.durationMs ?? DEFAULT_DURATION_MS,
    easing: target.easing ?? 'ease',
  };
}
