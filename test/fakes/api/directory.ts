import { addDays, isFuture } from 'date-fns';

import type { Schemas, User } from '@/lib/api/types';
import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';
import type { Review, Tip } from '@/lib/reviews/types';

import { buildCampground, buildDetail, buildReview } from './directoryBuilders';
import { createApiError, type FakeApi } from './fakeApi';

const REVIEW_INTERVAL_DAYS = 30;
const DETAIL_ITEM_COUNT = 20;

interface Account {
  user: User;
}

/** The directory's and the contributions' endpoints, in memory. Tests read and seed its fields. */
export class FakeDirectory {
  changesPageSize = 100;
  readonly reviews: Review[] = [];
  readonly tips: Tip[] = [];
  readonly flags: Schemas['FlagRequest'][] = [];
  readonly suggestions: Schemas['SuggestionRequest'][] = [];
  readonly corrections: Schemas['CorrectionRequest'][] = [];
  readonly verifications: Schemas['Verification'][] = [];
  readonly savedIds = new Set<string>();
  private readonly campgrounds = new Map<string, Campground>();
  private readonly unlistedIds = new Set<string>();
  private clockMs = Date.parse('2027-01-01T00:00:00Z');

  constructor(
    api: FakeApi,
    private readonly account: Account,
  ) {
    this.addReadEndpoints(api);
    this.addReviewEndpoints(api);
    this.addSubmissionEndpoints(api);
  }

  /** Adds a campground or changes some of its fields, and puts it at the end of the change feed. */
  saveCampground(values: Partial<Campground> & { id: string }): Campground {
    const updatedAt = new Date(++this.clockMs).toISOString();
    const campground = buildCampground({
      ...this.campgrounds.get(values.id),
      ...values,
      updatedAt,
    });
    this.campgrounds.delete(values.id);
    this.campgrounds.set(values.id, campground);
    return campground;
  }

  unlistCampground(id: string): void {
    this.unlistedIds.add(id);
    this.saveCampground({ id });
  }

  addReview(values: Partial<Review> & { campgroundId: string }): Review {
    const review = buildReview({ id: `review-${this.reviews.length + 1}`, ...values });
    this.reviews.unshift(review);
    const scores = this.findReviews(review.campgroundId).map(({ overall }) => overall);
    const mean = scores.reduce((sum, score) => sum + score) / scores.length;
    this.saveCampground({
      id: review.campgroundId,
      avgRating: Math.round(mean * 10) / 10,
      reviewCount: scores.length,
    });
    return review;
  }

  private findReviews(campgroundId: string): Review[] {
    return this.reviews.filter((review) => review.campgroundId === campgroundId);
  }

  private findTips(campgroundId: string): Tip[] {
    return this.tips.filter((tip) => tip.campgroundId === campgroundId);
  }

  private getListedCampground(id: string): Campground {
    const campground = this.campgrounds.get(id);
    if (!campground || this.unlistedIds.has(id)) throw createApiError(404, 'not_found');
    return campground;
  }

  private getNextReviewTime(campgroundId: string): string | null {
    const latest = this.findReviews(campgroundId).find(
      ({ userId }) => userId === this.account.user.id,
    );
    const allowedAt = latest && addDays(latest.createdAt, REVIEW_INTERVAL_DAYS);
    return allowedAt && isFuture(allowedAt) ? allowedAt.toISOString() : null;
  }

  private getDetail(id: string): CampgroundDetail {
    const reviews = this.findReviews(id);
    return buildDetail({
      ...this.getListedCampground(id),
      reviews: reviews.slice(0, DETAIL_ITEM_COUNT),
      hasMoreReviews: reviews.length > DETAIL_ITEM_COUNT,
      ratingCounts: [1, 2, 3, 4, 5].map(
        (score) => reviews.filter(({ overall }) => overall === score).length,
      ),
      photos: reviews.flatMap(({ photos }) => photos),
      tips: this.findTips(id),
      nextReviewAllowedAt: this.getNextReviewTime(id),
    });
  }

  /** Also refuses an unverified user, as every contribution endpoint does. */
  private getAuthorFields() {
    const { id, displayName, verified } = this.account.user;
    if (!verified) throw createApiError(403, 'not_verified');
    return {
      userId: id,
      authorName: displayName,
      status: 'visible' as const,
      createdAt: new Date().toISOString(),
    };
  }

  private addReadEndpoints(api: FakeApi): void {
    api.handle('get', '/campgrounds', ({ query: { bbox = '-180,-90,180,90' } }) => {
      const [west, south, east, north] = bbox.split(',').map(Number);
      const results = [...this.campgrounds.values()].filter(
        ({ id, lat, lng }) =>
          !this.unlistedIds.has(id) && lng >= west && lng <= east && lat >= south && lat <= north,
      );
      return { results, next: null };
    });
    api.handle('get', '/campgrounds/{id}', ({ path }) => this.getDetail(path.id));
    api.handle('get', '/campgrounds/changes', ({ query: { updatedSince = '' } }) => {
      const changed = [...this.campgrounds.values()].filter(
        ({ updatedAt }) => updatedAt > updatedSince,
      );
      const page = changed.slice(0, this.changesPageSize);
      return {
        results: page.filter(({ id }) => !this.unlistedIds.has(id)),
        deletedIds: page.map(({ id }) => id).filter((id) => this.unlistedIds.has(id)),
        nextUpdatedSince: page.at(-1)?.updatedAt ?? (updatedSince || null),
        hasMore: changed.length > page.length,
      };
    });
    api.handle('get', '/campgrounds/{id}/reviews', ({ path }) => ({
      results: this.findReviews(path.id),
      next: null,
    }));
    api.handle('get', '/campgrounds/{id}/tips', ({ path }) => ({
      results: this.findTips(path.id),
      next: null,
    }));
    api.handle('get', '/saved-campgrounds', () => ({
      campgroundIds: [...this.savedIds].reverse(),
    }));
    api.handle('put', '/saved-campgrounds/{id}', ({ path }) => void this.savedIds.add(path.id));
    api.handle(
      'delete',
      '/saved-campgrounds/{id}',
      ({ path }) => void this.savedIds.delete(path.id),
    );
  }

  private addReviewEndpoints(api: FakeApi): void {
    api.handle('post', '/reviews', ({ body }) => {
      const storedReview = this.reviews.find(({ id }) => id === body.id);
      if (storedReview) return storedReview;
      this.getListedCampground(body.campgroundId);
      if (this.getNextReviewTime(body.campgroundId)) throw createApiError(409, 'review_too_soon');
      return this.addReview({ ...body, ...this.getAuthorFields() });
    });
    api.handle('post', '/reviews/{id}/photos', ({ path, body }) => {
      const review = this.reviews.find(({ id }) => id === path.id);
      if (!review) throw createApiError(404, 'not_found');
      const id = String((body as unknown as FormData).get('id'));
      return insertOnce(review.photos, {
        id,
        path: `/photos/${id}`,
        thumbnailPath: `/photos/${id}/thumbnail`,
        width: 4,
        height: 3,
      });
    });
    api.handle('post', '/tips', ({ body }) =>
      insertOnce(this.tips, { ...body, ...this.getAuthorFields() }),
    );
    api.handle('post', '/flags', ({ body }) => ({
      ...insertOnce(this.flags, body),
      state: 'open' as const,
    }));
  }

  private addSubmissionEndpoints(api: FakeApi): void {
    const state = 'pending' as const;
    api.handle('post', '/suggestions', ({ body }) => {
      const { createdAt } = this.getAuthorFields();
      return { id: insertOnce(this.suggestions, body).id, state, createdAt };
    });
    api.handle('post', '/corrections', ({ body }) => {
      const { createdAt } = this.getAuthorFields();
      return { id: insertOnce(this.corrections, body).id, state, createdAt };
    });
    api.handle('get', '/verification-requests', () => ({
      results: this.verifications,
      next: null,
    }));
    api.handle('post', '/verification-requests', ({ body }) => {
      this.account.user = { ...this.account.user, verificationRequested: true };
      return insertOnce(this.verifications, {
        ...body,
        state,
        createdAt: new Date().toISOString(),
      });
    });
  }
}

/** A replay returns the first result and writes nothing. */
function insertOnce<Row extends { id: string }>(rows: Row[], row: Row): Row {
  const storedRow = rows.find(({ id }) => id === row.id);
  if (!storedRow) rows.unshift(row);
  return storedRow ?? row;
}
