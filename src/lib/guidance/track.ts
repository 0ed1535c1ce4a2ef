import {
  getDistanceM,
  getTurnAngleDeg,
  type LatLng,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/lib/geo/geometry';

/** A range this short is faster to scan than to bisect. */
const MAX_SCANNED_SEGMENT_COUNT = 16;

/** A polyline measured along its length. An `alongM` is a distance from its first vertex. */
export interface Track {
  vertices: readonly LatLng[];
  vertexAlongM: Float64Array;
  /** A zero-length segment repeats the bearing of the segment before it. */
  segmentBearingsDeg: Float64Array;
  lengthM: number;
}

export interface TrackProjection {
  alongM: number;
  offsetM: number;
  bearingDeg: number;
}

export function buildTrack(vertices: readonly LatLng[]): Track {
  if (vertices.length < 2) {
    throw new RangeError(`A track needs at least 2 vertices, got ${vertices.length}`);
  }
  const vertexAlongM = new Float64Array(vertices.length);
  const segmentBearingsDeg = new Float64Array(vertices.length - 1);
  let lengthM = 0;
  let bearingDeg = 0;
  // Planar and inline: a long route has 100,000 vertices, and `getDistanceM` doubles the time.
  for (let index = 1; index < vertices.length; index += 1) {
    const start = vertices[index - 1];
    const end = vertices[index];
    const northDeg = end.lat - start.lat;
    const eastDeg =
      (end.lng - start.lng) * Math.cos((start.lat + northDeg / 2) * RADIANS_PER_DEGREE);
    if (northDeg !== 0 || eastDeg !== 0) {
      bearingDeg = (Math.atan2(eastDeg, northDeg) / RADIANS_PER_DEGREE + 360) % 360;
    }
    lengthM += Math.sqrt(eastDeg * eastDeg + northDeg * northDeg) * METERS_PER_DEGREE;
    vertexAlongM[index] = lengthM;
    segmentBearingsDeg[index - 1] = bearingDeg;
  }
  return { vertices, vertexAlongM, segmentBearingsDeg, lengthM };
}

/** Binary search for the segment that contains `alongM`, clamped to the track. */
export function findSegmentIndex({ vertexAlongM }: Track, alongM: number): number {
  let low = 0;
  let high = vertexAlongM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (vertexAlongM[middle] <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getPositionAt(track: Track, alongM: number): LatLng {
  const index = findSegmentIndex(track, alongM);
  const start = track.vertices[index];
  const end = track.vertices[index + 1];
  const startM = track.vertexAlongM[index];
  const lengthM = track.vertexAlongM[index + 1] - startM;
  const fraction = lengthM === 0 ? 0 : Math.min(1, Math.max(0, (alongM - startM) / lengthM));
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** The part of the track between two distances, clamped to its ends. */
export function sliceTrack(track: Track, fromM: number, toM: number): LatLng[] {
  const innerVertices = track.vertices.slice(
    findSegmentIndex(track, fromM) + 1,
    findSegmentIndex(track, toM) + 1,
  );
  return [getPositionAt(track, fromM), ...innerVertices, getPositionAt(track, toM)];
}

export function getBearingAt(track: Track, alongM: number): number {
  return track.segmentBearingsDeg[findSegmentIndex(track, alongM)];
}

/** The smaller angle between two bearings, 0 to 180. */
export function getAngleBetween(firstDeg: number, secondDeg: number): number {
  return Math.abs(getTurnAngleDeg(firstDeg, secondDeg));
}

/** Projects `position` onto the part of one segment that lies between `fromM` and `toM`. */
export function projectOntoSegment(
  track: Track,
  index: number,
  position: LatLng,
  fromM = 0,
  toM = track.lengthM,
): TrackProjection {
  const start = track.vertices[index];
  const end = track.vertices[index + 1];
  const startM = track.vertexAlongM[index];
  const lengthM = track.vertexAlongM[index + 1] - startM;
  const lngScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const segmentX = (end.lng - start.lng) * lngScale;
  const segmentY = end.lat - start.lat;
  const pointX = (position.lng - start.lng) * lngScale;
  const pointY = position.lat - start.lat;

  let fraction = 0;
  if (lengthM > 0) {
    const unclamped = (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2);
    const minFraction = Math.max(0, (fromM - startM) / lengthM);
    const maxFraction = Math.min(1, (toM - startM) / lengthM);
    fraction = Math.min(maxFraction, Math.max(minFraction, unclamped));
  }
  return {
    alongM: startM + lengthM * fraction,
    offsetM:
      Math.hypot(pointX - segmentX * fraction, pointY - segmentY * fraction) * METERS_PER_DEGREE,
    bearingDeg: track.segmentBearingsDeg[index],
  };
}

/** A lower bound on the distance from `position` to the segments `firstIndex` to `lastIndex`. */
function getMinOffsetM(track: Track, position: LatLng, firstIndex: number, lastIndex: number) {
  const { vertices, vertexAlongM } = track;
  const lengthM = vertexAlongM[lastIndex + 1] - vertexAlongM[firstIndex];
  const endDistancesM =
    getDistanceM(position, vertices[firstIndex]) + getDistanceM(position, vertices[lastIndex + 1]);
  return (endDistancesM - lengthM) / 2;
}

/**
 * The projection of `position` between `fromM` and `toM` with the lowest cost; the first on a tie.
 * `getCost` must return at least `offsetM`, because a branch and bound search skips the segments
 * that are further away than the best cost.
 */
export function findBestProjection(
  track: Track,
  position: LatLng,
  { fromM, toM }: { fromM: number; toM: number },
  getCost: (projection: TrackProjection) => number,
): TrackProjection {
  let best: TrackProjection | undefined;
  let bestCost = Infinity;

  function scanRange(firstIndex: number, lastIndex: number): void {
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      const projection = projectOntoSegment(track, index, position, fromM, toM);
      const cost = getCost(projection);
      if (!best || cost < bestCost || (cost === bestCost && projection.alongM < best.alongM)) {
        best = projection;
        bestCost = cost;
      }
    }
  }

  function searchRange(firstIndex: number, lastIndex: number): void {
    if (lastIndex - firstIndex < MAX_SCANNED_SEGMENT_COUNT) return scanRange(firstIndex, lastIndex);
    const middleIndex = (firstIndex + lastIndex) >> 1;
    const halves = [
      [firstIndex, middleIndex],
      [middleIndex + 1, lastIndex],
    ]
      .map(([start, end]) => ({
        start,
        end,
        minOffsetM: getMinOffsetM(track, position, start, end),
      }))
      .sort((first, second) => first.minOffsetM - second.minOffsetM);
    for (const { start, end, minOffsetM } of halves) {
      if (minOffsetM <= bestCost) searchRange(start, end);
    }
  }

  const firstIndex = findSegmentIndex(track, fromM);
  searchRange(firstIndex, Math.max(firstIndex, findSegmentIndex(track, toM)));
  return best!;
}
