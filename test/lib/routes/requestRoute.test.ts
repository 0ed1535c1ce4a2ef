import { addAvoidances } from '@/lib/offlineRouting/addAvoidances';
import { computeOfflineRoute } from '@/lib/offlineRouting/computeOfflineRoute';
import { OfflineRouteError } from '@/lib/offlineRouting/offlineRouteError';
import { getPackDownloads } from '@/lib/packs/packDownloads';
import { requestRoute } from '@/lib/routes/requestRoute';

import { createApiError } from '../../fakes/api/fakeApi';
import { addPackEndpoints } from '../../fakes/api/packs';
import { buildRestriction, buildRoute } from '../../fakes/api/routes';
import { createTestApp } from '../../support/testApp';

jest.mock('@/lib/offlineRouting/addAvoidances');
jest.mock('@/lib/offlineRouting/computeOfflineRoute');
jest.mock('@/lib/offlineRouting/roadGraph');

const REQUEST = { stops: buildRoute().stops, heightM: 3.8, lengthM: 11, weightKg: 9000 };
const SERVER_ROUTE = buildRoute({ id: 'server' });
const OFFLINE_ROUTE = buildRoute({ id: 'offline' });
const ACTIVE_PRO = { pro: true, proExpiresAt: '2999-01-01T00:00:00Z' };
const EXPIRED_PRO = { pro: true, proExpiresAt: '2020-01-01T00:00:00Z' };

async function createAppWithPack(user = ACTIVE_PRO) {
  const context = await createTestApp({ user });
  addPackEndpoints(context.fakeApi);
  context.fakeApi.handle('post', '/routes', () => SERVER_ROUTE);
  const request = { tripId: 'trip-1', tripName: 'Desert loop', allowsCellular: true };
  await getPackDownloads(context.app).startDownload(request);
  jest.mocked(computeOfflineRoute).mockResolvedValue(OFFLINE_ROUTE);
  return context;
}

test('the server is preferred to a pack', async () => {
  const { app } = await createAppWithPack();

  expect(await requestRoute(app, REQUEST)).toEqual(SERVER_ROUTE);
});

test('a pack answers when the connection drops', async () => {
  const { app, fakeApi } = await createAppWithPack();
  fakeApi.isReachable = false;

  expect(await requestRoute(app, REQUEST)).toEqual(OFFLINE_ROUTE);
});

test('a pack answers when the routing engine is unavailable', async () => {
  const { app, fakeApi } = await createAppWithPack();
  fakeApi.handle('post', '/routes', () => Promise.reject(createApiError(503, 'unavailable')));

  expect(await requestRoute(app, REQUEST)).toEqual(OFFLINE_ROUTE);
});

test('a preview receives the offline route before its explanation', async () => {
  const { app, setOnline } = await createAppWithPack();
  const explainedRoute = buildRoute({ id: 'explained' });
  jest.mocked(addAvoidances).mockResolvedValue(explainedRoute);
  const onUnexplainedRoute = jest.fn();
  setOnline(false);

  expect(await requestRoute(app, REQUEST, { onUnexplainedRoute })).toEqual(explainedRoute);
  expect(onUnexplainedRoute.mock.calls).toEqual([[OFFLINE_ROUTE]]);
});

test("a pack never overrules the server's refusal", async () => {
  const { app, fakeApi } = await createAppWithPack();
  const limitingRestrictions = [buildRestriction()];
  const refusal = createApiError(422, 'no_safe_route', { limitingRestrictions, stopIndex: 1 });
  fakeApi.handle('post', '/routes', () => Promise.reject(refusal));

  await expect(requestRoute(app, REQUEST)).rejects.toMatchObject({
    reason: 'no_safe_route',
    limitingRestrictions,
  });
});

test("the offline router's refusal keeps its reason", async () => {
  const { app, setOnline } = await createAppWithPack();
  jest.mocked(computeOfflineRoute).mockRejectedValue(new OfflineRouteError('outside_packs'));
  setOnline(false);

  await expect(requestRoute(app, REQUEST)).rejects.toMatchObject({ reason: 'outside_packs' });
});

test('an expired member gets no offline route', async () => {
  const { app, setOnline } = await createAppWithPack(EXPIRED_PRO);
  setOnline(false);

  await expect(requestRoute(app, REQUEST)).rejects.toMatchObject({ reason: 'offline_needs_pro' });
});

test('a drive in progress reroutes offline after the expiry', async () => {
  const { app, setOnline } = await createAppWithPack(EXPIRED_PRO);
  setOnline(false);

  expect(await requestRoute(app, REQUEST, { isOfflineAllowed: true })).toEqual(OFFLINE_ROUTE);
});

test('a member without a pack is told that the phone is offline', async () => {
  const { app, setOnline } = await createTestApp({ user: ACTIVE_PRO });
  setOnline(false);

  await expect(requestRoute(app, REQUEST)).rejects.toMatchObject({ reason: 'offline' });
});
