import { getDistanceM, type LatLng } from '@/lib/geo/geometry';

import { interpolateSegment, measureOffsetsM } from '../graph/lines';
import type { RoadNetwork } from '../graph/roadNetwork';
import { getTileKeysAround } from '../graph/snapping';
import { appendToGroup, getRuleKey } from '../graph/tileRestrictions';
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
    const tile = await network.loadTile(key);
    const isNearby = (restriction: LatLng) =>
      samples.some(
        (sample) => getDistanceM(sample, restriction) <= NEARBY_DISTANCE_M + SAMPLE_INTERVAL_M / 2,
      );
    restrictions.push(...(tile?.restrictions.posted.filter(isNearby) ?? []));
  }
  return restrictions;
}

/** Joins the entries of one limit: a node has one for each road through it, and a road for each tile. */
export function mergeNearbyRestrictions(restrictions: NearbyRestriction[]): NearbyRestriction[] {
  const merged = new Map<string, NearbyRestriction>();
  for (const restriction of restrictions) {
    const key = [getRuleKey(restriction), restriction.lat, restriction.lng].join();
    const earlierPolylines = merged.get(key)?.approachPolylines ?? [];
    const approachPolylines = [...new Set([...earlierPolylines, ...restriction.approachPolylines])];
    merged.set(key, { ...restriction, approachPolylines });
  }
  return [...merged.values()];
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
