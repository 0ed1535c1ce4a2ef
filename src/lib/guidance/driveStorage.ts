import type { App } from '@/lib/app';

import type { GuidanceState } from './guidanceState';
import type { Drive } from './types';

/** The version is part of each key, so that an update never resumes a drive of another format. */
const DRIVE_KEY = ['guidance', 'drive', 1];
const PROGRESS_KEY = 'guidance.progress.1';
/** Long enough for a night at a rest area. */
const MAX_RESUME_AGE_MS = 16 * 3_600_000;

type Progress = Pick<GuidanceState, 'status' | 'legIndex' | 'matchedM' | 'isLegKnown'>;

interface ProgressEntry {
  routeId: string;
  savedAtMs: number;
  progress: Progress;
}

export interface StoredDrive {
  drive: Drive;
  progress: Progress | null;
}

/** Guidance goes on when the disk is full; it only cannot be resumed. */
function reportFailure(error: unknown): void {
  console.warn('Storing the drive failed', error);
}

/** The route is large and goes to SQLite. Progress is small, and must not wait for a transaction. */
export function createDriveStorage({ cache, keyValueStore }: App) {
  return {
    saveDrive: (drive: Drive) => void cache.write(DRIVE_KEY, drive).catch(reportFailure),

    saveProgress(drive: Drive, { status, legIndex, matchedM, isLegKnown }: GuidanceState): void {
      const progress = { status, legIndex, matchedM, isLegKnown };
      const entry: ProgressEntry = { routeId: drive.route.id, savedAtMs: Date.now(), progress };
      keyValueStore.setItem(PROGRESS_KEY, JSON.stringify(entry)).catch(reportFailure);
    },

    clear(): void {
      keyValueStore.removeItem(PROGRESS_KEY).catch(reportFailure);
      cache.remove(DRIVE_KEY).catch(reportFailure);
    },

    async loadDrive(): Promise<StoredDrive | null> {
      const json = await keyValueStore.getItem(PROGRESS_KEY);
      if (json === null) return null;
      const { routeId, savedAtMs, progress }: ProgressEntry = JSON.parse(json);
      const drive = await cache.read<Drive>(DRIVE_KEY);
      if (drive === null || Date.now() - savedAtMs > MAX_RESUME_AGE_MS) return null;
      return { drive, progress: routeId === drive.route.id ? progress : null };
    },
  };
}
