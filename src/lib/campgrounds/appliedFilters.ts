import { i18n } from '../i18n';
import { formatDimension, type UnitSystem } from '../units';
import { toggleValue, type CampgroundFilters } from './filters';

export interface AppliedFilter {
  label: string;
  /** The changes that turn this one filter off. */
  removal: Partial<CampgroundFilters>;
}

export function listAppliedFilters(
  filters: CampgroundFilters,
  unitSystem: UnitSystem,
): AppliedFilter[] {
  const t = i18n.getFixedT(null, 'campgrounds');
  const { types, discounts, amenities, minRating, fitsRv, minSiteLengthM } = filters;
  const fitLabel =
    minSiteLengthM === null
      ? t('filters.fitsRv')
      : t('filters.sitesFrom', { length: formatDimension(minSiteLengthM, unitSystem) });
  return [
    ...(fitsRv ? [{ label: fitLabel, removal: { fitsRv: false, minSiteLengthM: null } }] : []),
    ...(minRating === null
      ? []
      : [{ label: t('filters.ratingFrom', { count: minRating }), removal: { minRating: null } }]),
    ...types.map((type) => ({
      label: t(`types.${type}`),
      removal: { types: toggleValue(types, type) },
    })),
    ...discounts.map((discount) => ({
      label: t(`discounts.${discount}`),
      removal: { discounts: toggleValue(discounts, discount) },
    })),
    ...amenities.map((amenity) => ({
      label: t(`amenities.${amenity}`),
      removal: { amenities: toggleValue(amenities, amenity) },
    })),
  ];
}
