import { AxiosError } from 'axios';

import { getDistanceM } from '@/lib/geo/geometry';
import { estimateStop } from '@/lib/guidance/driveFigures';
import { getVoice } from '@/lib/guidance/voice';

import { convertPoint, drawRoute, drawTownRoute, drawTripRoute } from '../../fakes/api/drawnRoutes';
import { createApiError } from '../../fakes/api/fakeApi';
import { buildRestriction } from '../../fakes/api/routes';
import { TEST_VEHICLE } from './support/engineDriver';
import { createGuidedApp, flushPromises } from './support/guidedApp';

const EASTBOUND_ROUTE = drawRoute([135, 600], [[{ points: [[3000, 600]] }]], { id: 'eastbound' });

async function takeWrongTurn(route = drawTownRoute()) {
  const context = await createGuidedApp();
  await context.startDrive(route, { tripId: 'trip-1', avoidRoadTypes: ['tolls'] });
  await context.driveTo([0, 600]);
  await context.driveTo([135, 600]);
  return context;
}

test('requests a route in the current heading, for the same RV and options', async () => {
  const { routeRequests } = await takeWrongTurn();

  const [{ body }] = routeRequests;
  expect(body).toMatchObject({ ...TEST_VEHICLE, tripId: 'trip-1', avoidRoadTypes: ['tolls'] });
  expect(body.stops[0]).toEqual(convertPoint([135, 600]));
  expect(body.headingDeg).toBeCloseTo(90, 0);
});

test('follows the new route', async () => {
  const { answerRequest, driveTo, getSession } = await takeWrongTurn();

  await answerRequest(EASTBOUND_ROUTE);
  await driveTo([3000, 600]);

  expect(getSession().state.status).toBe('arrived');
});

test('discards a late response for an older position, and asks again', async () => {
  const { answerRequest, driveTo, getSession, routeRequests } = await takeWrongTurn();
  await driveTo([135, 900]);

  await answerRequest(EASTBOUND_ROUTE);
  await driveTo([135, 915]);

  expect(getSession().drive.route.id).toBe('route-1');
  expect(routeRequests.at(-1)!.body.stops[0]).toEqual(convertPoint([135, 915]));
});

test('a timeout keeps the current route', async () => {
  const { answerRequest, getSession } = await takeWrongTurn();

  await answerRequest(new AxiosError('timeout', 'ECONNABORTED'));

  expect(getSession().drive.route.id).toBe('route-1');
  expect(getSession().rerouteFailure?.kind).toBe('unreachable');
});

test('says only once that it cannot reroute, and stops saying so back on the route', async () => {
  const { answerRequest, driveTo, getSession, getSpokenTexts, setOnline } = await takeWrongTurn();
  await answerRequest(new AxiosError('timeout', 'ECONNABORTED'));
  setOnline(false);

  await driveTo([400, 600]);
  await driveTo([0, 900]);

  expect(getSpokenTexts().filter((text) => text.includes('not available'))).toHaveLength(1);
  expect(getSession().rerouteFailure).toBeNull();
});

test('says to stop when there is no safe exit, even when muted', async () => {
  const { app, answerRequest, getSpokenTexts } = await takeWrongTurn();
  getVoice(app).setMuted(true);

  await answerRequest(createApiError(422, 'no_safe_exit', { limitingRestrictions: [] }));

  expect(getSpokenTexts().at(-1)).toMatch(/Stop where it is safe\.$/);
});

test('a response that arrives after the drive has ended starts nothing', async () => {
  const { guidance, answerRequest, getSession } = await takeWrongTurn();

  guidance.endDrive();
  await answerRequest(EASTBOUND_ROUTE);

  expect(getSession()).toBeNull();
});

describe('a trip with three stops', () => {
  const route = drawTripRoute(3);

  async function driveToFirstStop() {
    const context = await createGuidedApp();
    await context.startDrive(route);
    await context.driveTo([0, 2000]);
    return context;
  }

  test('has an ETA for each stop', async () => {
    const { startDrive, getSession } = await createGuidedApp();
    await startDrive(route);

    const durationsS = [0, 1, 2].map((index) => estimateStop(getSession(), index).durationS);

    expect(durationsS.map(Math.round)).toEqual([133, 267, 400]);
  });

  test('reroutes through the remaining stops only', async () => {
    const { guidance, driveTo, routeRequests } = await driveToFirstStop();
    guidance.continueToNextStop();

    await driveTo([0, 2600]);
    await driveTo([200, 2600]);

    expect(routeRequests[0].body.stops.slice(1)).toEqual(route.stops.slice(2));
  });

  test('skips the next stop', async () => {
    const { guidance, answerRequest, getSession } = await driveToFirstStop();

    guidance.skipNextStop();
    await answerRequest(drawRoute([0, 2000], [[{ points: [[0, 6000]] }]]));

    expect(getSession().drive.stops).toEqual(route.stops.slice(3));
    expect(getSession().state.status).toBe('driving');
  });

  test('keeps the stop when skipping it fails', async () => {
    const { guidance, answerRequest, getSession } = await driveToFirstStop();

    guidance.skipNextStop();
    await answerRequest(createApiError(503, 'routing_unavailable'));

    expect(getSession().drive.stops).toHaveLength(3);
    expect(getSession().rerouteFailure?.kind).toBe('unchanged');
  });
});

describe('avoiding a road', () => {
  async function avoidOakRoad() {
    const context = await createGuidedApp();
    await context.startDrive(drawTownRoute());
    await context.driveTo([0, 900]);
    context.guidance.avoidNextStretch();
    await flushPromises();
    return context;
  }

  test('excludes the road after a turn that is near', async () => {
    const { routeRequests } = await avoidOakRoad();

    const [point] = routeRequests[0].body.excludedPoints!;
    expect(getDistanceM(point, convertPoint([750, 2000]))).toBeLessThan(5);
  });

  test('keeps it excluded in later reroutes', async () => {
    const { answerRequest, driveTo, routeRequests } = await avoidOakRoad();
    await answerRequest(drawRoute([0, 900], [[{ points: [[0, 5000]] }]]));

    await driveTo([-200, 900]);

    expect(routeRequests[1].body.excludedPoints).toEqual(routeRequests[0].body.excludedPoints);
  });

  test('forgets the exclusion when there is no way around', async () => {
    const { answerRequest, getSession } = await avoidOakRoad();

    await answerRequest(createApiError(422, 'no_safe_route', { limitingRestrictions: [] }));

    expect(getSession().drive.excludedPoints).toEqual([]);
    expect(getSession().rerouteFailure?.kind).toBe('noAlternative');
  });
});

describe('when the active RV changes to one that exceeds a limit ahead', () => {
  async function changeToTallRv() {
    const context = await createGuidedApp();
    const routeRestrictions = [{ ...buildRestriction({ limitM: 4.267 }), shapeIndex: 60 }];
    await context.startDrive(drawTownRoute({ routeRestrictions }));
    context.guidance.setVehicle({ ...TEST_VEHICLE, heightM: 4.3 });
    await context.driveTo([0, 30]);
    return context;
  }

  test('requests a route for it', async () => {
    const { routeRequests } = await changeToTallRv();

    expect(routeRequests.map(({ body }) => body.heightM)).toEqual([4.3]);
  });

  test('asks again when the RV changes once more', async () => {
    const { answerRequest, driveTo, guidance, routeRequests } = await changeToTallRv();
    await answerRequest(createApiError(422, 'no_safe_route', { limitingRestrictions: [] }));

    guidance.setVehicle({ ...TEST_VEHICLE, heightM: 4.2 });
    await driveTo([0, 60]);

    expect(routeRequests.map(({ body }) => body.heightM)).toEqual([4.3, 4.2]);
  });

  test('warns, and does not ask again and again, if there is none', async () => {
    const { answerRequest, driveTo, routeRequests, getSpokenTexts } = await changeToTallRv();

    await answerRequest(createApiError(422, 'no_safe_route', { limitingRestrictions: [] }));
    await driveTo([0, 600]);

    expect(getSpokenTexts().join()).toContain('no other route was found');
    expect(routeRequests).toHaveLength(1);
  });
});
