import { sqlite as deviceSqlite } from '@/device/sqlite';
import type { SqliteService } from '@/lib/services/sqlite';

const LOCK_POLL_INTERVAL_MS = 100;
const LOCK_POLL_COUNT = 150;

async function isDatabaseLocked(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const files = (
    directory as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
  ).values();
  try {
    for await (const file of files) await (await file.createWritable()).abort();
    return false;
  } catch {
    return true;
  }
}

/** After a reload the previous page's worker may still hold the files, and expo-sqlite tries once. */
async function waitUntilUnlocked(): Promise<void> {
  for (let poll = 0; poll < LOCK_POLL_COUNT && (await isDatabaseLocked()); poll += 1) {
    await new Promise((resolve) => setTimeout(resolve, LOCK_POLL_INTERVAL_MS));
  }
}

export function createBrowserSqlite(): SqliteService {
  const unlocked = waitUntilUnlocked();
  return {
    ...deviceSqlite,
    openDatabase: (name) => unlocked.then(() => deviceSqlite.openDatabase(name)),
  };
}
