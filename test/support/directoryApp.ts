import type { User } from '@/lib/api/types';
import { getDirectory } from '@/lib/campgrounds/directory';

import { FakeDirectory } from '../fakes/api/directory';
import { createTestApp } from './testApp';

/** A signed-in app whose server lists one park, `park-1`. The user is verified by default. */
export async function createDirectoryApp(user: Partial<User> = {}) {
  const context = await createTestApp({ user: { verified: true, ...user } });
  const server = new FakeDirectory(context.fakeApi, context.account);
  const park = server.saveCampground({ id: 'park-1' });

  /** Starts the app again on the same phone and server. */
  async function restartApp() {
    await context.app.close();
    context.runtime.connectivity.stop();
    const { services, fakeApi, account } = context;
    return createTestApp({ services, fakeApi, user: account.user });
  }
  return { ...context, server, park, restartApp };
}

/** As `createDirectoryApp`, on a phone that has already stored the directory. */
export async function createSyncedDirectoryApp(user: Partial<User> = {}) {
  const context = await createDirectoryApp(user);
  await getDirectory(context.app).synchronize();
  return context;
}
