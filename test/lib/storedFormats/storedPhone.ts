/** `v1/` holds a phone as the first release left it. Never edit it: add a directory per release. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FakeApi } from '../../fakes/api/fakeApi';
import { createFakeKeyValueStore } from '../../fakes/keyValueStore';
import { createFakeServices } from '../../fakes/services';
import { createTestRuntime } from '../../support/testApp';

const FIXTURE_DIRECTORY = join(__dirname, 'v1');
const USER_ID = '6efc1a25-ea07-4c36-804e-023bb32b59d3';
const PACK_DIRECTORY = `users/${USER_ID}/packs/d876c92e-23b5-4342-9f39-e42bbbf42b58`;

export const TRIP_ID = '2df5be07-4c2d-4065-a7c6-33258996904f';
export const CAMPGROUND_ID = '6e0db544-8c35-4289-91e0-985301b92219';
export const STORED_AT_MS = Date.parse('2027-01-10T12:08:20Z');

function readFixture(...segments: string[]) {
  return readFileSync(join(FIXTURE_DIRECTORY, ...segments));
}

async function restoreServices() {
  const entries = JSON.parse(readFixture('entries.json').toString());
  const services = {
    ...createFakeServices(),
    keyValueStore: createFakeKeyValueStore(entries.keyValueStore),
    secureStore: createFakeKeyValueStore(entries.secureStore),
  };
  const database = await services.sqlite.openDatabase(`${USER_ID}.db`);
  await database.exec(readFixture('database.sql').toString());
  for (const name of readdirSync(join(FIXTURE_DIRECTORY, 'pack'))) {
    const bytes = Uint8Array.from(readFixture('pack', name));
    services.files.contents.set(`${PACK_DIRECTORY}/${name}`, bytes);
  }
  return services;
}

/** Starts the current app on the stored phone, without a connection. */
export async function openStoredPhone() {
  const fakeApi = new FakeApi();
  fakeApi.isReachable = false;
  const services = await restoreServices();
  const context = await createTestRuntime({ services, fakeApi, user: { id: USER_ID } });
  context.setOnline(false);
  return { ...context, app: context.runtime.store.getState().app! };
}
