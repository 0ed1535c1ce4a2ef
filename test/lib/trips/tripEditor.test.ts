import type { ApiClient } from '@/lib/api/client';
import { UnreachableError } from '@/lib/api/errors';
import { createTripEditor, hasUnsavedChanges } from '@/lib/trips/tripEditor';

import { createApiError } from '../../fakes/api/fakeApi';
import { addTripEndpoints, buildTrip } from '../../fakes/api/trips';
import { createTestApp } from '../../support/testApp';

const trip = buildTrip();
const MAX_BACKOFF_DELAY_MS = 20_000;

async function createTestEditor(autosaveDelayMs?: number) {
  const { app, fakeApi } = await createTestApp();
  const trips = addTripEndpoints(fakeApi, [trip]);
  const api: ApiClient = { ...app.api };
  const { createUuid } = app.services;
  const editor = createTripEditor({
    api,
    trip,
    createUuid,
    onTripSaved: jest.fn(),
    autosaveDelayMs,
  });
  jest.useFakeTimers();
  return {
    editor,
    api,
    fakeApi,
    trips,
    getState: editor.store.getState,
    rename: (name: string) => editor.edit((draft) => ({ ...draft, name })),
    listStoredNames: () => [...trips.values()].map(({ name }) => name),
  };
}

async function createConflict() {
  const context = await createTestEditor();
  context.trips.set(trip.id, { ...trip, name: 'Theirs', version: 2 });
  context.rename('Mine');
  await context.editor.save();
  return context;
}

afterEach(() => jest.useRealTimers());

test('undo and redo step through the edits', async () => {
  const { editor, rename, getState } = await createTestEditor();
  rename('First');
  rename('Second');

  editor.undo();
  editor.undo();
  editor.redo();

  expect(getState().draft.name).toBe('First');
});

test('edits in quick succession are saved once', async () => {
  const { rename, trips } = await createTestEditor(300);

  rename('First');
  rename('Second');
  await jest.advanceTimersByTimeAsync(300);

  expect(trips.get(trip.id)).toMatchObject({ name: 'Second', version: 2 });
});

test('an edit during a save is saved after it', async () => {
  const { editor, rename, listStoredNames } = await createTestEditor();
  rename('First');

  const saving = editor.save();
  rename('Second');
  await saving;

  expect(listStoredNames()).toEqual(['Second']);
});

test('a save that fails without a connection is retried', async () => {
  const { editor, rename, fakeApi, getState, listStoredNames } = await createTestEditor();
  fakeApi.isReachable = false;
  rename('Renamed');
  await editor.save();
  expect(getState().saveError).toBeInstanceOf(UnreachableError);

  fakeApi.isReachable = true;
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect([listStoredNames(), hasUnsavedChanges(getState())]).toEqual([['Renamed'], false]);
});

test('a cancelled editor does not retry', async () => {
  const { editor, rename, fakeApi, listStoredNames } = await createTestEditor();
  fakeApi.isReachable = false;
  rename('Discarded');
  const saving = editor.save();

  editor.cancelSaving();
  await saving;
  fakeApi.isReachable = true;
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(listStoredNames()).toEqual([trip.name]);
});

test('a lost response does not make the next edit conflict', async () => {
  const { editor, api, rename, getState, listStoredNames } = await createTestEditor();
  const { put } = api;
  api.put = async (path, options) => {
    await put(path, options);
    throw new UnreachableError('timeout');
  };
  rename('Committed');
  await editor.save();
  api.put = put;

  rename('Later');
  await editor.save();

  expect([listStoredNames(), getState().conflict]).toEqual([['Later'], null]);
});

test('a refused save keeps the draft and is not retried', async () => {
  const { editor, rename, fakeApi, getState } = await createTestEditor();
  const refuseSave = jest.fn(() => Promise.reject(createApiError(403, 'pro_required')));
  fakeApi.handle('put', '/trips/{id}', refuseSave);
  rename('Renamed');

  await editor.save();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect([getState().draft.name, refuseSave.mock.calls.length]).toEqual(['Renamed', 1]);
});

test('keeping the local version stores the remote one as a copy', async () => {
  const { editor, listStoredNames } = await createConflict();

  await editor.resolveConflict('local');

  expect(listStoredNames()).toEqual(['Mine', 'Theirs (other version)']);
});

test('keeping the remote version stores the local one as a copy', async () => {
  const { editor, listStoredNames, getState } = await createConflict();

  await editor.resolveConflict('remote');

  expect(listStoredNames()).toEqual(['Theirs', 'Mine (other version)']);
  expect(getState().draft.name).toBe('Theirs');
});

test('a resolution that fails leaves the conflict and the draft', async () => {
  const { editor, fakeApi, getState } = await createConflict();
  fakeApi.isReachable = false;

  await expect(editor.resolveConflict('remote')).rejects.toThrow(UnreachableError);

  expect(getState()).toMatchObject({
    draft: { name: 'Mine' },
    conflict: { remoteTrip: { name: 'Theirs' } },
  });
});

test('a trip that was deleted elsewhere can be restored with the edits', async () => {
  const { editor, rename, trips, listStoredNames } = await createTestEditor();
  trips.clear();
  rename('Mine');
  await editor.save();

  await editor.resolveConflict('local');

  expect(listStoredNames()).toEqual(['Mine']);
});

test('a newer server copy replaces a draft without edits', async () => {
  const { editor, getState } = await createTestEditor();

  editor.receiveTrip({ ...trip, name: 'Theirs', version: 2 });

  expect(getState().draft.name).toBe('Theirs');
});

test('a newer server copy leaves an edited draft alone', async () => {
  const { editor, rename, getState } = await createTestEditor();
  rename('Mine');

  editor.receiveTrip({ ...trip, name: 'Theirs', version: 2 });

  expect(getState().draft.name).toBe('Mine');
});
