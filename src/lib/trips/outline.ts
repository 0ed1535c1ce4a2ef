import { getBoundingBox, RADIANS_PER_DEGREE, type LatLng } from '../geo/geometry';

export interface TripOutline {
  /** An SVG path. It is empty while the trip has no complete route. */
  path: string;
  stops: { x: number; y: number }[];
}

interface OutlineFrame {
  width: number;
  height: number;
  padding: number;
}

/** Projects a trip's route and stops into a thumbnail, centred and to scale. */
export function projectTripOutline(
  routePoints: readonly LatLng[],
  stops: readonly LatLng[],
  frame: OutlineFrame,
): TripOutline {
  const [west, south, east, north] = getBoundingBox([...routePoints, ...stops]);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const lngScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const degreesPerPixel = Math.max(
    ((east - west) * lngScale) / (frame.width - 2 * frame.padding),
    (north - south) / (frame.height - 2 * frame.padding),
    Number.EPSILON,
  );
  const projectPoint = ({ lat, lng }: LatLng) => ({
    x: frame.width / 2 + ((lng - center.lng) * lngScale) / degreesPerPixel,
    y: frame.height / 2 - (lat - center.lat) / degreesPerPixel,
  });
  return {
    path: routePoints
      .map(projectPoint)
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join(''),
    stops: stops.map(projectPoint),
  };
}
