import { differenceInWeeks } from 'date-fns';

import { i18n } from '../i18n';
import { formatDimensionLimit, formatNumber, type UnitSystem } from '../units';
import { getSiteFit, getSiteLimitM, isTrailerRefused, type RvSize } from './filters';
import { formatRating } from './ratingColors';
import { HOOKUPS, PARK_TYPES, type Amenity, type Campground } from './types';

const WEEKS_PER_YEAR = 52;
const t = i18n.getFixedT(null, 'campgrounds');

export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeParkType({ types }: Campground): string {
  const type = PARK_TYPES.find((candidate) => types.includes(candidate));
  return type ? t(`types.${type}`) : t('unknownType');
}

export function describeRating({ avgRating, reviewCount }: Campground): string {
  return avgRating === null
    ? t('noReviews')
    : t('ratingSummary', { rating: formatRating(avgRating), count: reviewCount });
}

/** The text of the fit badge, or null when the park gives no site length. */
export function describeSiteFit(
  campground: Campground,
  rv: RvSize | null,
  unitSystem: UnitSystem,
): string | null {
  const limitM = getSiteLimitM(campground, rv);
  if (limitM === null) return null;
  if (isTrailerRefused(campground, rv)) return t('fitBadge.noTrailers');
  return t(`fitBadge.${getSiteFit(campground, rv)}`, {
    length: formatDimensionLimit(limitM, unitSystem),
  });
}

/** Null when unknown: "None" needs every hookup to be known as absent. */
export function describeHookups(amenities: Amenity[], absentAmenities: Amenity[]): string | null {
  const hookups = HOOKUPS.filter((hookup) => amenities.includes(hookup));
  if (hookups.length === HOOKUPS.length) return t('hookups.full');
  if (hookups.length > 0) return t('hookups.partial');
  return HOOKUPS.every((hookup) => absentAmenities.includes(hookup)) ? t('hookups.none') : null;
}

export function formatDownloadSpeed(downMbps: number): string {
  return t('megabits', { speed: formatNumber(downMbps, downMbps < 10 ? 1 : 0) });
}

/** Counted from `dataChangedAt`, because a stored `tabletWeeks` goes stale without signal. */
export function describeFreshness({ dataChangedAt }: Campground, now = new Date()): string {
  const weekCount = differenceInWeeks(now, dataChangedAt);
  if (weekCount < 1) return t('freshness.thisWeek');
  return weekCount > WEEKS_PER_YEAR
    ? t('freshness.overAYear')
    : t('freshness.weeks', { count: weekCount });
}
