import { UnreachableError } from '@/lib/api/errors';
import { USER_KEY } from '@/lib/session/session';

import { VALID_CODE } from '../../fakes/api/accounts';
import { createApiError } from '../../fakes/api/fakeApi';
import { createTestApp, createTestRuntime } from '../../support/testApp';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const TIP = { id: 'tip-1', kind: 'tip', title: 'Tip', method: 'post', url: '/tips' } as const;

const countRequests = ({ fakeApi }: TestApp, url: string) =>
  fakeApi.requests.filter((request) => request.url === url).length;

function refuseNextRequests({ fakeApi }: TestApp, refusalCount: number) {
  let remainingCount = refusalCount;
  fakeApi.handle('get', '/rvs', () => {
    if (remainingCount-- > 0) throw createApiError(401, 'authentication_failed');
    return { results: [], next: null };
  });
}

async function switchUser({ runtime, account }: TestApp, id: string) {
  await runtime.session.signOut();
  account.user = { ...account.user, id };
  await runtime.session.verifyCode('other@example.com', VALID_CODE);
  await runtime.applySession();
  return runtime.store.getState().app!;
}

test('concurrent requests with an expired token share one refresh', async () => {
  const context = await createTestApp();
  refuseNextRequests(context, 2);

  await Promise.all([context.app.api.get('/rvs'), context.app.api.get('/rvs')]);

  expect(countRequests(context, '/auth/refresh')).toBe(1);
});

test('a restart without signal stays signed in', async () => {
  const { services, fakeApi } = await createTestApp();
  fakeApi.isReachable = false;

  const { runtime } = await createTestRuntime({ services, fakeApi });
  await expect(runtime.api.get('/me')).rejects.toThrow(UnreachableError);

  expect(runtime.store.getState().status).toBe('signedIn');
});

test('a revoked refresh token signs out', async () => {
  const context = await createTestApp();
  refuseNextRequests(context, 1);
  context.fakeApi.handle('post', '/auth/refresh', () => {
    throw createApiError(401, 'invalid_refresh_token');
  });

  await expect(context.app.api.get('/rvs')).rejects.toMatchObject({ status: 401 });

  expect(context.runtime.session.store.getState().user).toBeNull();
});

test.each([200, 401])('a portal page with status %i counts as offline', async (status) => {
  const { app, fakeApi } = await createTestApp();
  const headers = { 'content-type': 'text/html' };
  fakeApi.handleRaw('get', '/rvs', () => ({ status, data: '<html>Log in</html>', headers }));

  await expect(app.api.get('/rvs')).rejects.toThrow(UnreachableError);
});

test('a sign-out without signal revokes the token after reconnecting', async () => {
  const context = await createTestApp();
  context.setOnline(false);
  await context.runtime.session.signOut();
  await context.runtime.applySession();

  context.setOnline(true);
  await new Promise(setImmediate);

  expect(countRequests(context, '/auth/sign-out')).toBe(1);
});

test('another user on the same phone sees no response or write of the first', async () => {
  const context = await createTestApp();
  await context.app.cache.write(['trips'], ['Private trip']);
  await context.app.queue.enqueue(TIP);

  const otherApp = await switchUser(context, 'user-2');

  expect(await otherApp.cache.read(['trips'])).toBeNull();
  expect(otherApp.queue.store.getState().writes).toEqual([]);
});

test("a signed-out user's late request is not sent as the next user", async () => {
  const context = await createTestApp();
  await switchUser(context, 'user-2');

  await expect(context.app.api.get('/rvs')).rejects.toMatchObject({ code: 'signed_out' });
});

test('account deletion erases the database, files and queue on the phone', async () => {
  const { app, runtime, services } = await createTestApp();
  await app.queue.enqueue(TIP);
  await services.files.writeBytes('users/user-1/photo.jpg', 0, new Uint8Array(1));

  await runtime.deleteAccount();

  expect(services.sqlite.databases.size).toBe(0);
  expect(await services.files.listDirectory('users')).toEqual([]);
  expect((await services.keyValueStore.getAllKeys()).join()).not.toContain('user');
});

test('account deletion erases the phone even when its response is lost', async () => {
  const context = await createTestApp();
  const { app, runtime, services, fakeApi } = context;
  await app.queue.enqueue(TIP);
  fakeApi.handle('delete', '/me', () => Promise.reject(new Error('timeout')));
  await expect(runtime.deleteAccount()).rejects.toThrow(UnreachableError);
  fakeApi.handle('get', '/me', () => {
    throw createApiError(401, 'authentication_failed');
  });
  refuseNextRequests(context, 1);
  fakeApi.handle('post', '/auth/refresh', () => {
    throw createApiError(401, 'invalid_refresh_token');
  });

  await expect(app.api.get('/rvs')).rejects.toMatchObject({ status: 401 });
  await runtime.applySession();

  expect(services.sqlite.databases.size).toBe(0);
  expect(await services.keyValueStore.getAllKeys()).toEqual([]);
});

test('a deletion that never reached the server erases nothing at a later sign-out', async () => {
  const { runtime, services, fakeApi } = await createTestApp();
  fakeApi.handle('delete', '/me', () => Promise.reject(new Error('timeout')));
  await expect(runtime.deleteAccount()).rejects.toThrow(UnreachableError);
  await runtime.connectivity.probeServer();
  await new Promise(setImmediate);

  await runtime.session.signOut();
  await runtime.applySession();

  expect(services.sqlite.databases.size).toBe(1);
});

test('a user that arrives during a sign-out is not stored again', async () => {
  const { runtime, services, account } = await createTestApp();
  const { removeItem } = services.keyValueStore;
  jest.spyOn(services.keyValueStore, 'removeItem').mockImplementationOnce(async (key) => {
    await removeItem(key);
    void runtime.session.setUser(account.user);
  });

  await runtime.session.signOut();
  await runtime.applySession();

  expect(await services.keyValueStore.getItem(USER_KEY)).toBeNull();
});

test('a slow reload of the user does not undo a newer choice of RV', async () => {
  const { app, fakeApi, account } = await createTestApp();
  fakeApi.handle('get', '/me', async () => {
    const userAtRequest = account.user;
    account.user = { ...account.user, activeRvId: 'rv-2' };
    await app.session.setUser(account.user);
    return userAtRequest;
  });

  await app.reloadUser();

  expect(app.getUser().activeRvId).toBe('rv-2');
});

test('a failed read of the stored sign-in can be retried', async () => {
  const { runtime, services } = await createTestRuntime();
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  getItem.mockRejectedValue(new Error('disk I/O error'));

  await runtime.start();
  expect(runtime.store.getState().status).toBe('storageFailed');
  expect(logError).toHaveBeenCalledTimes(1);

  getItem.mockRestore();
  await runtime.start();
  expect(runtime.store.getState().status).toBe('signedOut');
});

test('a Retry-After date is ignored', async () => {
  const { app, fakeApi } = await createTestApp();
  const headers = {
    'content-type': 'application/json',
    'retry-after': 'Fri, 31 Dec 2027 23:59:59 GMT',
  };
  fakeApi.handleRaw('get', '/rvs', () => ({ status: 503, data: {}, headers }));

  await expect(app.api.get('/rvs')).rejects.toMatchObject({ retryAfterS: null });
});
