import { ApiError, UnreachableError } from '@/lib/api/errors';

export type DownloadFailure =
  | { reason: 'insufficientSpace'; requiredBytes: number; freeBytes: number }
  | { reason: 'tooLarge'; sizeBytes: number; maxSizeBytes: number }
  | {
      reason:
        | 'connection'
        | 'cellular'
        | 'corrupt'
        | 'newerFormat'
        | 'proRequired'
        | 'routeIncomplete'
        | 'tripDeleted'
        | 'server';
    };

export class DownloadError extends Error {
  constructor(readonly failure: DownloadFailure) {
    super(`The pack download failed: reason "${failure.reason}"`);
    this.name = 'DownloadError';
  }
}

export function convertToFailure(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  if (error instanceof UnreachableError) return { reason: 'connection' };
  if (!(error instanceof ApiError)) return { reason: 'server' };
  if (error.code === 'pack_too_large') {
    const { sizeBytes, maxSizeBytes } = error.body as unknown as Record<string, number>;
    return { reason: 'tooLarge', sizeBytes, maxSizeBytes };
  }
  const reasonsByStatus = {
    403: 'proRequired',
    404: 'tripDeleted',
    422: 'routeIncomplete',
  } as const;
  return { reason: reasonsByStatus[error.status as keyof typeof reasonsByStatus] ?? 'server' };
}
