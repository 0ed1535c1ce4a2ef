import type { ApiClient } from '../api/client';
import type { Services } from '../services';
import { createUserKeyValueStore, getUserDatabaseName } from './userStorage';

/** Holds the id of a user who asked for deletion, until their data on this device is erased. */
const DELETED_USER_KEY = 'session.deletedUserId';

async function eraseUserData(services: Services, userId: string): Promise<void> {
  const keyValueStore = createUserKeyValueStore(services.keyValueStore, userId);
  for (const key of await keyValueStore.getAllKeys()) await keyValueStore.removeItem(key);
  await services.files.deleteDirectory(`users/${userId}`);
  await services.sqlite.deleteDatabase(getUserDatabaseName(userId));
}

export async function eraseDeletedUserData(services: Services): Promise<void> {
  const userId = await services.keyValueStore.getItem(DELETED_USER_KEY);
  if (userId === null) return;
  await eraseUserData(services, userId);
  await services.keyValueStore.removeItem(DELETED_USER_KEY);
}

export function markUserDeleted(services: Services, userId: string): Promise<void> {
  return services.keyValueStore.setItem(DELETED_USER_KEY, userId);
}

/** After a deletion without a response, removes the mark if the server still knows the user. */
export async function verifyDeletion(services: Services, api: ApiClient): Promise<void> {
  if ((await services.keyValueStore.getItem(DELETED_USER_KEY)) === null) return;
  try {
    await api.get('/me');
  } catch {
    // A refusal signs out, which erases. Without a signal, the next reconnection asks again.
    return;
  }
  await services.keyValueStore.removeItem(DELETED_USER_KEY);
}
