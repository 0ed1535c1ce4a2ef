import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { LatLng } from '@/lib/geo/geometry';
import { encodePolyline } from '@/lib/geo/polyline';
import { advanceGuidance } from '@/lib/guidance/engine';
import type { Route } from '@/lib/guidance/types';
import type { LocationFix } from '@/lib/services/location';

import { drawTripRoute } from '../../fakes/api/drawnRoutes';
import { createSession } from './support/engineDriver';
import { simulateDrive } from './support/simulateDrive';

const directory = process.env.SAMPLE_DATA_DIRECTORY;
const describeWithData = directory ? describe : describe.skip;

function readGpx(name: string): string {
  return readFileSync(path.join(directory!, 'gpx', name), 'utf8');
}

function readFixes(name: string): LocationFix[] {
  const pattern =
    /<trkpt lat="(.+?)" lon="(.+?)">.*?<time>(.+?)<\/time><course>(.+?)<\/course><speed>(.+?)</g;
  return [...readGpx(name).matchAll(pattern)].map(([, lat, lng, time, course, speed]) => ({
    lat: Number(lat),
    lng: Number(lng),
    accuracyM: null,
    headingDeg: Number(course),
    speedMps: Number(speed),
    timeMs: Date.parse(time),
  }));
}

/** A route without turns along `vertices`. */
function createTrackRoute(vertices: LatLng[]): Route {
  const route = drawTripRoute(1);
  const [departure, arrival] = route.maneuvers;
  const endIndex = vertices.length - 1;
  return {
    ...route,
    polyline: encodePolyline(vertices),
    legs: [{ ...route.legs[0], endIndex }],
    maneuvers: [departure, { ...arrival, shapeIndex: endIndex }],
  };
}

describeWithData('recorded drives (need SAMPLE_DATA_DIRECTORY)', () => {
  test.each([
    ['comma2k19_i280_ublox.gpx', 'comma2k19_i280_ublox.gpx'],
    ['comma2k19_i280_qcom.gpx', 'comma2k19_i280_qcom.gpx'],
    ['comma2k19_i280_ublox.gpx', 'comma2k19_i280_qcom.gpx'],
  ])('%s replays along the track of %s without a reroute', (fixesName, trackName) => {
    const session = createSession(createTrackRoute(readFixes(trackName)));
    let { state } = session;
    let rerouteCount = 0;

    for (const fix of readFixes(fixesName)) {
      const event = { type: 'fix', timeMs: fix.timeMs, fix } as const;
      const transition = advanceGuidance(session.context, state, event);
      state = transition.state;
      rerouteCount += Number(transition.needsReroute);
    }

    expect([state.status, rerouteCount]).toEqual(['arrived', 0]);
  });

  test.each(['garmin_route_point_extension.gpx', 'furkot_garmin_route_extensions.gpx'])(
    'the untimed track of %s is driven with GPS noise without a reroute',
    async (name) => {
      const vertices = [...readGpx(name).matchAll(/<gpxx:rpt lat="(.+?)" lon="(.+?)"/g)].map(
        ([, lat, lng]) => ({ lat: Number(lat), lng: Number(lng) }),
      );

      const result = await simulateDrive(createTrackRoute(vertices), async () => null, 1);

      expect(result).toMatchObject({ faults: [], rerouteCount: 0 });
    },
  );
});
