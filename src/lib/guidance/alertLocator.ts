import Flatbush from 'flatbush';

import { getBoundingBox, type LatLng } from '@/lib/geo/geometry';
import { decodePolyline } from '@/lib/geo/polyline';
import { canBeSameRoad } from '@/lib/traffic/roadNames';
import { getTrafficLabel, type TrafficAlert } from '@/lib/traffic/trafficAlert';

import { createHazardKey, type TrafficHazard } from './hazards';
import { getRoadNamesAt, type RoutePlan, type Span } from './routePlan';
import {
  buildTrack,
  findSegmentIndex,
  getAngleBetween,
  getPositionAt,
  projectOntoSegment,
  type Track,
} from './track';

const MAX_OFFSET_M = 30;
/** At least `MAX_OFFSET_M` of longitude, up to the latitude of northern Alaska. */
const SEARCH_RADIUS_DEG = 0.001;
const HEADING_TOLERANCE_DEG = 45;
/** An alert stays on screen this far past its position, so that the driver can confirm it. */
const MIN_ALERT_LENGTH_M = 150;
/** A work zone's line is compared with the route at least this often. */
const SAMPLE_SPACING_M = 100;
/** Some feeds give only a zone's ends. The road between two vertices may be this many times longer. */
const MAX_CURVATURE_FACTOR = 2;
const MIN_SPAN_GAP_M = 500;

interface Sample {
  position: LatLng;
  /** The directions of travel that it applies to; null for any. */
  headingsDeg: number[] | null;
}

function getSegmentLengthM({ vertexAlongM }: Track, index: number): number {
  return vertexAlongM[index + 1] - vertexAlongM[index];
}

/** Points along one segment of a work zone's line, with both of its ends. */
function sampleSegment(line: Track, index: number, isDirected: boolean): Sample[] {
  const bearingDeg = line.segmentBearingsDeg[index];
  const headingsDeg = isDirected ? [bearingDeg] : [bearingDeg, bearingDeg + 180];
  const lengthM = getSegmentLengthM(line, index);
  const intervalCount = Math.max(1, Math.ceil(lengthM / SAMPLE_SPACING_M));
  return Array.from({ length: intervalCount + 1 }, (_, sampleIndex) => {
    const alongM = line.vertexAlongM[index] + (lengthM * sampleIndex) / intervalCount;
    return { position: getPositionAt(line, alongM), headingsDeg };
  });
}

/** Joins distances that are at most `maxGapM` apart. Each span is one pass through a work zone. */
function groupIntoSpans(distancesM: number[], maxGapM: number): Span[] {
  const spans: Span[] = [];
  for (const alongM of distancesM.sort((first, second) => first - second)) {
    const lastSpan = spans.at(-1);
    if (lastSpan && alongM - lastSpan.endM <= maxGapM) lastSpan.endM = alongM;
    else spans.push({ startM: alongM, endM: alongM });
  }
  return spans;
}

function indexSegments(vertices: readonly LatLng[]): Flatbush {
  const segmentIndex = new Flatbush(vertices.length - 1);
  vertices.slice(1).forEach((end, index) => {
    const [west, south, east, north] = getBoundingBox([vertices[index], end]);
    segmentIndex.add(
      west - SEARCH_RADIUS_DEG,
      south - SEARCH_RADIUS_DEG,
      east + SEARCH_RADIUS_DEG,
      north + SEARCH_RADIUS_DEG,
    );
  });
  segmentIndex.finish();
  return segmentIndex;
}

/** Finds the alerts that are on the route between `fromM` and `toM`, in its direction. */
export function createAlertLocator(plan: RoutePlan, fromM: number, toM: number) {
  const { track } = plan;
  const firstIndex = findSegmentIndex(track, fromM);
  const vertices = track.vertices.slice(firstIndex, findSegmentIndex(track, toM) + 2);
  const segmentIndex = indexSegments(vertices);

  const findSegmentsNear = (points: LatLng[]) => segmentIndex.search(...getBoundingBox(points));

  function matchSample({ position, headingsDeg }: Sample, roadName: string) {
    const isSameDirection = (bearingDeg: number) =>
      headingsDeg?.some((each) => getAngleBetween(each, bearingDeg) <= HEADING_TOLERANCE_DEG) ??
      true;
    return findSegmentsNear([position])
      .map((index) => projectOntoSegment(track, firstIndex + index, position))
      .filter(
        ({ alongM, offsetM, bearingDeg }) =>
          offsetM <= MAX_OFFSET_M &&
          isSameDirection(bearingDeg) &&
          canBeSameRoad(roadName, getRoadNamesAt(plan, alongM)),
      );
  }

  function createHazard(alert: TrafficAlert, { startM, endM }: Span): TrafficHazard {
    // A work zone is keyed by its end: feeds repeat it under several ids, and reroutes move its start.
    const key =
      alert.source === 'workZone'
        ? createHazardKey({ kind: getTrafficLabel(alert), ...getPositionAt(track, endM) })
        : alert.id;
    return {
      type: 'traffic',
      key,
      alert,
      startM,
      endM: Math.max(endM, startM + MIN_ALERT_LENGTH_M),
    };
  }

  function locatePoint(alert: TrafficAlert): TrafficHazard[] {
    const headingsDeg = alert.headingDeg === null ? null : [alert.headingDeg];
    const [nearest] = matchSample({ position: alert, headingsDeg }, alert.roadName).sort(
      (first, second) => first.offsetM - second.offsetM,
    );
    return nearest ? [createHazard(alert, { startM: nearest.alongM, endM: nearest.alongM })] : [];
  }

  function locateLine(alert: TrafficAlert): TrafficHazard[] {
    const line = buildTrack(decodePolyline(alert.polyline));
    const isDirected = alert.headingDeg !== null;
    // A line that is only a chord of the road gives no direction at its ends.
    const ends = isDirected ? [] : [line.vertices[0], line.vertices.at(-1)!];
    const samples = ends.map((position): Sample => ({ position, headingsDeg: null }));
    let maxGapM = MIN_SPAN_GAP_M;
    for (let index = 0; index < line.vertices.length - 1; index += 1) {
      if (findSegmentsNear(line.vertices.slice(index, index + 2)).length === 0) continue;
      samples.push(...sampleSegment(line, index, isDirected));
      maxGapM = Math.max(maxGapM, getSegmentLengthM(line, index) * MAX_CURVATURE_FACTOR);
    }
    const matches = samples.flatMap((sample) => matchSample(sample, alert.roadName));
    const spans = groupIntoSpans(
      matches.map(({ alongM }) => alongM),
      maxGapM,
    );
    return spans.map((span) => createHazard(alert, span));
  }

  return {
    vertices,
    locateAlerts: (alerts: TrafficAlert[]) =>
      alerts.flatMap((alert) => (alert.polyline ? locateLine(alert) : locatePoint(alert))),
  };
}
