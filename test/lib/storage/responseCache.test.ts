import { UnreachableError } from '@/lib/api/errors';

import { createApiError } from '../../fakes/api/fakeApi';
import { createTestApp } from '../../support/testApp';

const KEY = ['example'];

async function createFilledCache() {
  const { app, setOnline } = await createTestApp();
  await app.cache.fetch(KEY, async () => 'stored');
  return { cache: app.cache, setOnline };
}

test.each([new UnreachableError('timeout'), createApiError(503, 'unavailable')])(
  'the stored response stands in after %s',
  async (error) => {
    const { cache } = await createFilledCache();

    expect(await cache.fetch(KEY, () => Promise.reject(error))).toBe('stored');
  },
);

test('while offline the stored response does not wait for a request', async () => {
  const { cache, setOnline } = await createFilledCache();
  setOnline(false);

  expect(await cache.fetch(KEY, () => new Promise(() => undefined))).toBe('stored');
});

test('a 404 removes the stored response', async () => {
  const { cache } = await createFilledCache();

  await cache.fetch(KEY, () => Promise.reject(createApiError(404, 'not_found'))).catch(jest.fn());

  expect(await cache.read(KEY)).toBeNull();
});
