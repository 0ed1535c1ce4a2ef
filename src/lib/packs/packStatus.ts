import { format, parseISO } from 'date-fns';

import { i18n } from '@/lib/i18n';
import { formatBytes } from '@/lib/units';

import type { DownloadFailure } from './downloadFailure';
import type { DownloadActivity } from './packDownloads';
import type { PackEstimate } from './packsApi';
import type { TripPacks } from './packStore';

const t = i18n.getFixedT(null, 'packs');

export type PackStatus =
  'none' | 'preparing' | 'downloading' | 'paused' | 'failed' | 'ready' | 'outdated';

export interface PackFacts {
  packs?: TripPacks;
  activity?: DownloadActivity;
  estimate?: PackEstimate;
}

export function getPackStatus({ packs, activity, estimate }: PackFacts): PackStatus {
  if (activity) return activity.status;
  if (packs?.partial) return 'paused';
  if (!packs?.ready) return 'none';
  // The server gives a trip a new route whenever its stops, its RV or the road data change.
  return estimate && estimate.routeId !== packs.ready.routeId ? 'outdated' : 'ready';
}

export function describeFailure(failure: DownloadFailure): string {
  switch (failure.reason) {
    case 'insufficientSpace':
      return t('failure.insufficientSpace', {
        required: formatBytes(failure.requiredBytes),
        free: formatBytes(failure.freeBytes),
      });
    case 'tooLarge':
      return t('failure.tooLarge', {
        size: formatBytes(failure.sizeBytes),
        limit: formatBytes(failure.maxSizeBytes),
      });
    default:
      return t(`failure.${failure.reason}`);
  }
}

export function describePackStatus(facts: PackFacts): string {
  const status = getPackStatus(facts);
  const { packs, estimate } = facts;
  if (status === 'preparing') return t('status.preparing');
  if (packs?.partial) {
    const { verifiedBytes, sizeBytes } = packs.partial;
    const sizes = { done: formatBytes(verifiedBytes), size: formatBytes(sizeBytes) };
    return t(status === 'downloading' ? 'status.downloading' : 'status.paused', sizes);
  }
  if (packs?.ready) {
    const { sizeBytes, downloadedAt } = packs.ready;
    const date = format(parseISO(downloadedAt), 'MMM d');
    return status === 'outdated'
      ? t('status.outdated')
      : t('status.ready', { size: formatBytes(sizeBytes), date });
  }
  return estimate
    ? t('status.estimate', { size: formatBytes(estimate.sizeBytes) })
    : t('status.none');
}
