import type { App } from '@/lib/app';

import type { GuidanceState } from './guidanceState';
import type { Drive } from './types';

/** The version is part of each key, so that an update never resumes a drive of another format. */
const DRIVE_KEY = ['guidance', 'drive', 1];
const PROGRESS_KEY = ['guidance', 'progress', 1];
/** Long enough for a night at a rest area. */
const MAX_RESUME_AGE_MS = 16 * 3_600_000;

type StoredProgress = Pick<GuidanceState, 'status' | 'legIndex' | 'matchedM' | 'isLegKnown'>;

export interface StoredDrive {
  drive: Drive;
  progress: StoredProgress | null;
}

/** Guidance goes on when the disk is full; it only cannot be resumed. */
function reportFailure(error: unknown): void {
  console.warn('Storing the drive failed', error);
}

export function createDriveStorage({ cache }: Pick<App, 'cache'>) {
  return {
    saveDrive: (drive: Drive) => void cache.write(DRIVE_KEY, drive).catch(reportFailure),

    saveProgress(drive: Drive, { status, legIndex, matchedM, isLegKnown }: GuidanceState): void {
      const progress: StoredProgress = { status, legIndex, matchedM, isLegKnown };
      const entry = { routeId: drive.route.id, savedAtMs: Date.now(), progress };
      void cache.write(PROGRESS_KEY, entry).catch(reportFailure);
    },

    clear: () => void cache.remove(DRIVE_KEY).catch(reportFailure),

    async loadDrive(): Promise<StoredDrive | null> {
      const drive = await cache.read<Drive>(DRIVE_KEY);
      const entry = await cache.read<{
        routeId: string;
        savedAtMs: number;
        progress: StoredProgress;
      }>(PROGRESS_KEY);
      if (!drive || !entry || Date.now() - entry.savedAtMs > MAX_RESUME_AGE_MS) return null;
      return { drive, progress: entry.routeId === drive.route.id ? entry.progress : null };
    },
  };
}
