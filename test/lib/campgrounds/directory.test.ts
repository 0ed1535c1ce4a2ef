import type { App } from '@/lib/app';
import { getDirectory } from '@/lib/campgrounds/directory';

import { createDirectoryApp } from '../../support/directoryApp';

function getParkIds(app: App): string[] {
  return getDirectory(app)
    .store.getState()
    .index.campgrounds.map(({ id }) => id)
    .sort();
}

async function createPagedDirectory() {
  const context = await createDirectoryApp();
  context.server.changesPageSize = 2;
  [2, 3, 4, 5].forEach((number) => context.server.saveCampground({ id: `park-${number}` }));
  return context;
}

test('a restart without signal has every synced park', async () => {
  const { app, fakeApi, server, restartApp } = await createDirectoryApp();
  server.changesPageSize = 2000;
  for (let number = 2; number <= 2500; number++) server.saveCampground({ id: `park-${number}` });
  await getDirectory(app).synchronize();
  fakeApi.isReachable = false;

  const directory = getDirectory((await restartApp()).app);
  await expect(directory.synchronize()).rejects.toThrow('unreachable');

  expect(directory.store.getState()).toMatchObject({ status: 'complete', index: { size: 2500 } });
});

test('a later sync applies changes and deletions, also to the stored copy', async () => {
  const { app, server, restartApp } = await createPagedDirectory();
  await getDirectory(app).synchronize();
  server.saveCampground({ id: 'park-1', name: 'Bob’s "RV" Park; --' });
  server.unlistCampground('park-2');
  await getDirectory(app).synchronize();

  const { app: restartedApp } = await restartApp();
  await getDirectory(restartedApp).synchronize();

  expect(getParkIds(app)).toEqual(['park-1', 'park-3', 'park-4', 'park-5']);
  expect(getParkIds(restartedApp)).toEqual(getParkIds(app));
  expect(getDirectory(restartedApp).store.getState().index.getById('park-1')?.name).toBe(
    'Bob’s "RV" Park; --',
  );
});

test('a sync that dies while storing a page resumes at that page', async () => {
  const { app, fakeApi, restartApp } = await createPagedDirectory();
  const { runInTransaction } = app.database;
  let transactionCount = 0;
  // The first page commits; the second does not.
  jest.spyOn(app.database, 'runInTransaction').mockImplementation((work) =>
    runInTransaction(async (executor) => {
      await work(executor);
      if (++transactionCount === 2) throw new Error('killed');
    }),
  );
  await expect(getDirectory(app).synchronize()).rejects.toThrow('killed');
  const interruptedRequest = fakeApi.requests.at(-1);

  const { app: restartedApp } = await restartApp();
  fakeApi.requests.length = 0;
  await getDirectory(restartedApp).synchronize();

  expect(fakeApi.requests.find(({ url }) => url === '/campgrounds/changes')).toEqual(
    interruptedRequest,
  );
  expect(getParkIds(restartedApp)).toHaveLength(5);
});

test('a sync without changes keeps the state, so no screen renders', async () => {
  const directory = getDirectory((await createDirectoryApp()).app);
  await directory.synchronize();
  const state = directory.store.getState();

  await directory.synchronize();

  expect(directory.store.getState()).toBe(state);
});

test('the visible area shows before the first sync has finished', async () => {
  const { app, fakeApi } = await createDirectoryApp();
  const directory = getDirectory(app);
  await new Promise<void>((resolve) => {
    fakeApi.handle('get', '/campgrounds/changes', () => new Promise<never>(() => resolve()));
    void directory.synchronize();
  });

  await directory.previewBbox([-200, 30, -100, 45]);

  expect(getParkIds(app)).toEqual(['park-1']);
});
