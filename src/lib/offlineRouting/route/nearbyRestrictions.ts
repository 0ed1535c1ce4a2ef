import { getBearingDeg, getDistanceM, type LatLng } from '@/lib/geo/geometry';
import { decodePolyline } from '@/lib/geo/polyline';

import { interpolateSegment, measureOffsetsM } from '../graph/lines';
import type { RoadNetwork } from '../graph/roadNetwork';
import { getTileKeysAround } from '../graph/snapping';
import { appendToGroup, getRuleKey } from '../graph/tileRestrictions';
import type { Exclusion } from '../search/costing';
import type { NearbyRestriction } from '../types';

const NEARBY_DISTANCE_M = 2000;
const SAMPLE_INTERVAL_M = 400;

/** The posted limits within 2 km of the line, give or take the sample interval. */
export async function findNearbyRestrictions(
  network: RoadNetwork,
  points: LatLng[],
): Promise<NearbyRestriction[]> {
  const samplesByTile = new Map<number, LatLng[]>();
  for (const sample of sampleLine(points)) {
    for (const key of getTileKeysAround(sample, NEARBY_DISTANCE_M)) {
      appendToGroup(samplesByTile, key, sample);
    }
  }
  const restrictions = [];
  for (const [key, samples] of samplesByTile) {
    const posted = (await network.loadTile(key))?.restrictions.posted ?? [];
    restrictions.push(...posted.filter((restriction) => isNearSamples(restriction, samples)));
  }
  return restrictions;
}

export function selectNearbyRestrictions(
  restrictions: NearbyRestriction[],
  points: LatLng[],
): NearbyRestriction[] {
  const samples = sampleLine(points);
  return restrictions.filter((restriction) => isNearSamples(restriction, samples));
}

export function getNearbyRestrictionKey(restriction: NearbyRestriction): string {
  return [getRuleKey(restriction), restriction.lat, restriction.lng].join();
}

/** Closes each approach where it reaches the restriction. Its heading tells a road from the bridge above it. */
export function createApproachExclusions({
  approachPolylines,
  ...restriction
}: NearbyRestriction): Exclusion[] {
  return approachPolylines.map((polyline) => {
    const [beforeEnd, end] = decodePolyline(polyline).slice(-2);
    return { ...end, headingDeg: getBearingDeg(beforeEnd, end), restriction };
  });
}

/** Joins the entries of one limit: a node has one for each road through it, and a road for each tile. */
export function mergeNearbyRestrictions(restrictions: NearbyRestriction[]): NearbyRestriction[] {
  const merged = new Map<string, NearbyRestriction>();
  for (const restriction of restrictions) {
    const key = getNearbyRestrictionKey(restriction);
    const earlierPolylines = merged.get(key)?.approachPolylines ?? [];
    const approachPolylines = [...new Set([...earlierPolylines, ...restriction.approachPolylines])];
    merged.set(key, { ...restriction, approachPolylines });
  }
  return [...merged.values()];
}

function isNearSamples(position: LatLng, samples: LatLng[]): boolean {
  const maxDistanceM = NEARBY_DISTANCE_M + SAMPLE_INTERVAL_M / 2;
  return samples.some((sample) => getDistanceM(sample, position) <= maxDistanceM);
}

function sampleLine(points: LatLng[]): LatLng[] {
  const offsetsM = measureOffsetsM(points);
  const samples = [points[points.length - 1]];
  let sampleM = 0;
  for (let index = 1; index < points.length; index++) {
    for (; sampleM < offsetsM[index]; sampleM += SAMPLE_INTERVAL_M) {
      samples.push(interpolateSegment(points, offsetsM, index, sampleM));
    }
  }
  return samples;
}
