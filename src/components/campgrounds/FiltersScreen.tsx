import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, Section, SegmentedControl, SwitchRow, useGoBack } from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  filterCampgrounds,
  getMinSiteLengthM,
  type CampgroundFilters,
} from '@/lib/campgrounds/filters';
import { SCORE_VALUES } from '@/lib/reviews/types';

import { AmenityChips, DiscountChips, ParkTypeChips } from './ChoiceChips';
import { SiteLengthStepper } from './SiteLengthStepper';
import { TitledGroup } from './TitledGroup';
import { useBrowseState, useSetBrowseState } from './useBrowseState';
import { useCampgroundIndex } from './useDirectory';

const ANY_RATING = 0;

export function FiltersScreen() {
  const { t } = useTranslation('campgrounds');
  const goBack = useGoBack();
  const rv = useActiveRv();
  const index = useCampgroundIndex();
  const region = useBrowseState((state) => state.region);
  const appliedFilters = useBrowseState((state) => state.filters);
  const setBrowseState = useSetBrowseState();
  const [editedFilters, setEditedFilters] = useState<CampgroundFilters>();

  const filters = editedFilters ?? appliedFilters;
  const activeCount = countActiveFilters(filters);
  const candidates = useMemo(
    () => (region ? index.findInBbox(region.bbox) : index.campgrounds),
    [index, region],
  );
  const matchCount = filterCampgrounds(candidates, filters, rv).length;
  const ratingOptions = [
    { value: ANY_RATING, label: t('filters.anyRating') },
    ...SCORE_VALUES.map((rating) => ({
      value: rating,
      label: t('filters.ratingOption', { rating }),
    })),
  ];

  function updateFilters(changes: Partial<CampgroundFilters>) {
    setEditedFilters({ ...filters, ...changes });
  }

  function applyFilters() {
    setBrowseState({ filters, selection: null });
    goBack();
  }

  return (
    <Screen
      title={t('filters.title')}
      subtitle={
        activeCount === 0 ? t('filters.noneApplied') : t('filters.applied', { count: activeCount })
      }
      headerRight={
        <Button
          label={t('filters.reset')}
          variant="plain"
          size="small"
          onPress={() => updateFilters(EMPTY_FILTERS)}
        />
      }
      footer={
        <Button
          label={t('filters.show', { count: matchCount })}
          size="large"
          onPress={applyFilters}
        />
      }
    >
      <Section>
        <SwitchRow
          icon="mci:rv-truck"
          tone="accent"
          title={t('filters.fitsRv')}
          subtitle={t('filters.fitsRvHint')}
          value={filters.fitsRv}
          onValueChange={(fitsRv) => updateFilters({ fitsRv, minSiteLengthM: null })}
        />
        <SiteLengthStepper
          label={t('filters.minSiteLength')}
          hint={
            rv && filters.minSiteLengthM === null
              ? t('filters.followsRv', { name: rv.name })
              : undefined
          }
          value={getMinSiteLengthM(filters, rv)}
          onChange={(minSiteLengthM) => updateFilters({ fitsRv: true, minSiteLengthM })}
        />
      </Section>
      <TitledGroup title={t('filters.minRating')}>
        <SegmentedControl
          label={t('filters.minRating')}
          options={ratingOptions}
          value={filters.minRating ?? ANY_RATING}
          onChange={(rating) => updateFilters({ minRating: rating === ANY_RATING ? null : rating })}
        />
      </TitledGroup>
      <TitledGroup title={t('filters.types')} hint={t('filters.matchesAny')}>
        <ParkTypeChips
          label={t('filters.types')}
          value={filters.types}
          onChange={(types) => updateFilters({ types })}
        />
      </TitledGroup>
      <TitledGroup title={t('filters.discounts')} hint={t('filters.matchesAny')}>
        <DiscountChips
          label={t('filters.discounts')}
          value={filters.discounts}
          onChange={(discounts) => updateFilters({ discounts })}
        />
      </TitledGroup>
      <TitledGroup title={t('filters.amenities')} hint={t('filters.matchesAll')}>
        <AmenityChips
          label={t('filters.amenities')}
          value={filters.amenities}
          onChange={(amenities) => updateFilters({ amenities })}
        />
      </TitledGroup>
    </Screen>
  );
}
