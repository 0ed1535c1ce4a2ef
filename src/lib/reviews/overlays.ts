import type { User } from '../api/types';
import { i18n } from '../i18n';
import type { QueuedWrite, WriteFailure } from '../queue/types';
import { selectWrites, type ContributionWrite } from './contributions';
import type { Review, Tip } from './types';

/** A review or tip, with its queued write until the server has accepted it. */
export interface OverlaidItem<Item> {
  item: Item;
  write?: QueuedWrite;
}

function getAuthorFields(write: QueuedWrite, user: User) {
  return {
    userId: user.id,
    authorName: user.displayName,
    status: 'visible' as const,
    createdAt: write.createdAt,
  };
}

function createPendingReview(write: ContributionWrite<'review'>, user: User): Review {
  const unanswered = {
    sewer: null,
    water: null,
    spacing: null,
    downMbps: null,
    carrier: null,
    towParking: null,
  };
  return {
    ...unanswered,
    ...write.body,
    ...getAuthorFields(write, user),
    isSuperseded: false,
    photos: [],
  };
}

/** Puts the queued items first, newest first. The server's copy wins once it exists. */
function mergeItems<Item extends { id: string }>(
  storedItems: Item[],
  queuedItems: OverlaidItem<Item>[],
): OverlaidItem<Item>[] {
  const storedIds = new Set(storedItems.map(({ id }) => id));
  return [
    ...queuedItems.filter(({ item }) => !storedIds.has(item.id)).reverse(),
    ...storedItems.map((item) => ({ item })),
  ];
}

export function overlayReviews(
  reviews: Review[],
  writes: QueuedWrite[],
  campgroundId: string,
  user: User,
): OverlaidItem<Review>[] {
  const queuedItems = selectWrites(writes, 'review')
    .filter(({ body }) => body.campgroundId === campgroundId)
    .map((write) => ({ item: createPendingReview(write, user), write }));
  return mergeItems(reviews, queuedItems);
}

export function overlayTips(
  tips: Tip[],
  writes: QueuedWrite[],
  campgroundId: string,
  user: User,
): OverlaidItem<Tip>[] {
  const queuedItems = selectWrites(writes, 'tip')
    .filter(({ body }) => body.campgroundId === campgroundId)
    .map((write) => ({ item: { ...write.body, ...getAuthorFields(write, user) }, write }));
  return mergeItems<Tip>(tips, queuedItems);
}

export function describeWriteFailure({ status, code }: WriteFailure): string {
  const t = i18n.getFixedT(null, 'reviews');
  if (code === 'review_too_soon') return t('failures.tooSoon');
  if (status === 403) return t('failures.notVerified');
  if (status === 404) return t('failures.notListed');
  return t('failures.refused');
}
