import { test, expect } from '@playwright/test';
import { isAxiosError } from 'axios';

import type { LatLng } from '../../src/lib/geo/geometry';
import { type Router, simulateDrive } from '../../test/lib/guidance/support/simulateDrive';
import { createRandom } from '../../test/support/random';
import { createAccount } from '../support/accounts';

const DRIVE_COUNT = Number(process.env.DRIVE_COUNT ?? 200);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
/** West, south, east and north. If set, the drives join random positions in it. */
const DRIVE_BBOX = process.env.DRIVE_BBOX?.split(',').map(Number);
const MIN_ROUTE_DISTANCE_M = 1000;
const VEHICLE = { heightM: 4.064, lengthM: 12.8, weightKg: 10_886 };

// Needs no browser. It drives between the campgrounds of the served region: set REGION_FILE for real roads.
test('seeded drives with GPS noise and wrong turns all arrive, with every prompt on time', async () => {
  test.setTimeout(DRIVE_COUNT * 10_000);
  const { api } = await createAccount();
  const { results } = await api.get('/campgrounds', { query: { bbox: '-180,-90,180,90' } });
  // The seeds must select the same parks in every run: ids are random, and other tests add parks.
  const campgrounds = results
    .filter(({ locality }) => process.env.REGION_FILE || locality !== '')
    .sort((first, second) => first.lat - second.lat || first.lng - second.lng);
  if (!DRIVE_BBOX) expect(campgrounds.length, 'campgrounds in the region').toBeGreaterThan(1);

  function pickPosition(random: () => number): LatLng {
    if (!DRIVE_BBOX) return campgrounds[Math.floor(random() * campgrounds.length)];
    const [west, south, east, north] = DRIVE_BBOX;
    return { lat: south + random() * (north - south), lng: west + random() * (east - west) };
  }

  function createRouter({ lat, lng }: LatLng): Router {
    return async (origin, headingDeg, excludedPoint) => {
      const stops = [
        { lat: origin.lat, lng: origin.lng },
        { lat, lng },
      ];
      const excludedPoints = excludedPoint ? [excludedPoint] : [];
      try {
        return await api.post('/routes', {
          body: { ...VEHICLE, stops, headingDeg, excludedPoints },
        });
      } catch (error) {
        if (isAxiosError(error) && error.response?.status === 422) return null;
        throw error;
      }
    };
  }

  const totals = {
    driveCount: 0,
    distanceKm: 0,
    promptCount: 0,
    wrongTurnCount: 0,
    rerouteCount: 0,
  };
  const faults: string[] = [];
  for (let seed = FIRST_SEED; totals.driveCount < DRIVE_COUNT; seed += 1) {
    const random = createRandom(-seed - 2);
    const router = createRouter(pickPosition(random));
    const route = await router(pickPosition(random), null);
    if (route === null || route.distanceM < MIN_ROUTE_DISTANCE_M) continue;

    const result = await simulateDrive(route, router, seed);
    faults.push(...result.faults.map((fault) => `seed ${seed}: ${fault}`));
    totals.driveCount += 1;
    totals.distanceKm += Math.round(result.distanceM / 1000);
    totals.promptCount += result.promptCount;
    totals.wrongTurnCount += result.wrongTurnCount;
    totals.rerouteCount += result.rerouteCount;
  }

  console.log(totals);
  expect(faults).toEqual([]);
  expect(totals.rerouteCount).toBeGreaterThan(0);
});
