import { formatRvDimensions, getRouteDimensions } from '@/lib/vehicles/routeDimensions';
import {
  activateRv,
  createRv,
  getActiveRvId,
  applyPendingRvWrites,
  RVS_QUERY_KEY,
  updateRv,
} from '@/lib/vehicles/rvRepository';

import { buildRv } from '../../fakes/api/accounts';
import { createTestApp } from '../../support/testApp';

test.each([{ type: 'travelTrailer' }, { towing: true }] as const)(
  'routes for %j use the whole combination',
  (values) => {
    const rv = buildRv({
      ...values,
      lengthM: 8.2,
      weightKg: 3200,
      towLengthM: 5.9,
      towWeightKg: 2600,
    });

    expect(getRouteDimensions(rv)).toMatchObject({ lengthM: 14.1, weightKg: 5800 });
  },
);

test('the chip’s text gives height, length and weight', () => {
  const rv = buildRv({ heightM: 4.064, lengthM: 12.8016, weightKg: 10886.217 });

  expect(formatRvDimensions(rv, 'imperial')).toBe('13′4″ · 42′ · 24,000 lb');
});

test('an RV that is edited and activated offline is the active RV at once', async () => {
  const { app, setOnline } = await createTestApp();
  const secondRv = buildRv({ id: 'rv-2' });
  setOnline(false);

  await updateRv(app, secondRv, { heightM: 4.1 });
  await activateRv(app, secondRv);

  const { writes } = app.queue.store.getState();
  expect(getActiveRvId(app.getUser(), writes)).toBe('rv-2');
  expect(applyPendingRvWrites([secondRv], writes)).toMatchObject([{ heightM: 4.1 }]);
});

test('a height corrected after a lost response replaces the first attempt’s', async () => {
  const { app, fakeApi, account } = await createTestApp();
  const firstAttempt = buildRv({ id: 'rv-2', heightM: 3.2 });
  account.rvs.push(firstAttempt);
  fakeApi.handle('post', '/rvs', () => firstAttempt);

  const rv = await createRv(app, firstAttempt.id, { ...firstAttempt, heightM: 4.1 });

  expect(rv.heightM).toBe(4.1);
});

test('a height that is sent before any screen opens is stored for offline routing', async () => {
  const { app } = await createTestApp();
  await app.cache.write(RVS_QUERY_KEY, [buildRv()]);

  await updateRv(app, buildRv(), { heightM: 4.1 });
  await app.queue.flush();

  expect(await app.cache.read(RVS_QUERY_KEY)).toMatchObject([{ heightM: 4.1 }]);
});

test('saving an unchanged RV queues nothing', async () => {
  const { app, setOnline } = await createTestApp();
  setOnline(false);

  await updateRv(app, buildRv(), {});

  expect(app.queue.store.getState().writes).toEqual([]);
});
