import { i18n } from '../i18n';
import { formatDimensionLimit, type UnitSystem } from '../units';
import type { PendingSuggestion } from './types';

const t = i18n.getFixedT(null, 'moderation');

/** Returns each distinct reason once, with its count when several flags give it. */
export function groupReasons(reasons: string[]): string[] {
  return [...new Set(reasons)].map((reason) => {
    const count = reasons.filter((other) => other === reason).length;
    return count > 1 ? t('cases.repeatedReason', { reason, count }) : reason;
  });
}

/** Returns a labelled line for each fact that the suggestion states. */
export function listSuggestedFacts(
  suggestion: PendingSuggestion,
  unitSystem: UnitSystem,
): { label: string; value: string }[] {
  const { campground, types, addedAmenities, addedDiscounts } = suggestion;
  return [
    {
      label: t('suggestions.type'),
      value: types.map((type) => i18n.t(`campgrounds:types.${type}`)).join(', '),
    },
    {
      label: t(campground ? 'suggestions.added' : 'suggestions.offers'),
      value: listFeatures(addedAmenities, addedDiscounts),
    },
    {
      label: t('suggestions.removed'),
      value: listFeatures(suggestion.removedAmenities, suggestion.removedDiscounts),
    },
    { label: t('suggestions.siteLength'), value: describeSiteLength(suggestion, unitSystem) },
    { label: t('suggestions.phone'), value: suggestion.phone },
    { label: t('suggestions.website'), value: suggestion.website },
  ].filter(({ value }) => value !== '');
}

function listFeatures(
  amenities: PendingSuggestion['addedAmenities'],
  discounts: PendingSuggestion['addedDiscounts'],
): string {
  return [
    ...amenities.map((amenity) => i18n.t(`campgrounds:amenities.${amenity}`)),
    ...discounts.map((discount) => i18n.t(`campgrounds:discounts.${discount}`)),
  ].join(', ');
}

function describeSiteLength(
  { campground, maxSiteLengthM }: PendingSuggestion,
  unitSystem: UnitSystem,
): string {
  if (maxSiteLengthM === null) return '';
  const proposed = formatDimensionLimit(maxSiteLengthM, unitSystem);
  if (campground === null) return proposed;
  const current =
    campground.maxSiteLengthM === null
      ? t('suggestions.unknownLength')
      : formatDimensionLimit(campground.maxSiteLengthM, unitSystem);
  return t('suggestions.lengthChange', { proposed, current });
}
