import * as Popover from '@radix-ui/react-popover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark, IoOptionsOutline } from 'react-icons/io5';

import {
  countActiveFilters,
  EMPTY_FILTERS,
  toggleValue,
  type CampgroundFilters,
} from '@/lib/campgrounds/filters';
import { AMENITIES, DISCOUNTS, PARK_TYPES } from '@/lib/campgrounds/types';

import { Button } from '../ui/Button';
import styles from './FilterPopover.module.css';

const MIN_RATINGS = [2, 3, 4, 5];

function Chip({
  label,
  isSelected,
  onClick,
}: {
  label: string;
  isSelected: boolean;
  onClick: () => void;
}) {
  return (
    <button className={styles.chip} aria-pressed={isSelected} onClick={onClick}>
      {isSelected && <IoCheckmark aria-hidden />}
      {label}
    </button>
  );
}

function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <fieldset className={styles.group}>
      <legend>{label}</legend>
      {children}
    </fieldset>
  );
}

interface FilterPopoverProps {
  filters: CampgroundFilters;
  matchCount: number;
  onChange: (filters: CampgroundFilters) => void;
}

export function FilterPopover({ filters, matchCount, onChange }: FilterPopoverProps) {
  const { t } = useTranslation('campgrounds');
  const activeCount = countActiveFilters(filters);
  const changeFilters = (changes: Partial<CampgroundFilters>) =>
    onChange({ ...filters, ...changes });

  function renderChoices<Key extends 'types' | 'discounts' | 'amenities'>(
    key: Key,
    values: readonly CampgroundFilters[Key][number][],
    getLabel: (value: CampgroundFilters[Key][number]) => string,
  ) {
    const selectedValues: readonly string[] = filters[key];
    return values.map((value) => (
      <Chip
        key={value}
        label={getLabel(value)}
        isSelected={selectedValues.includes(value)}
        onClick={() => changeFilters({ [key]: toggleValue(selectedValues, value) })}
      />
    ));
  }

  return (
    <Popover.Root>
      <Popover.Trigger asChild>
        <Button
          variant="floating"
          icon={IoOptionsOutline}
          label={activeCount > 0 ? `${t('filters.title')} · ${activeCount}` : t('filters.title')}
        />
      </Popover.Trigger>
      <Popover.Portal>
        <Popover.Content
          className={styles.popover}
          aria-label={t('filters.title')}
          align="start"
          sideOffset={8}
          collisionPadding={16}
        >
          <header>
            <h2>{t('list.count', { count: matchCount })}</h2>
            <Button
              variant="plain"
              size="small"
              label={t('filters.reset')}
              disabled={activeCount === 0}
              onClick={() => onChange(EMPTY_FILTERS)}
            />
          </header>
          <ChipGroup label={t('filters.minSiteLength')}>
            <Chip
              label={t('filters.fitsRv')}
              isSelected={filters.fitsRv}
              onClick={() => changeFilters({ fitsRv: !filters.fitsRv })}
            />
          </ChipGroup>
          <ChipGroup label={t('filters.minRating')}>
            {[null, ...MIN_RATINGS].map((rating) => (
              <Chip
                key={rating}
                label={
                  rating === null ? t('filters.anyRating') : t('filters.ratingOption', { rating })
                }
                isSelected={filters.minRating === rating}
                onClick={() => changeFilters({ minRating: rating })}
              />
            ))}
          </ChipGroup>
          <ChipGroup label={t('filters.types')}>
            {renderChoices('types', PARK_TYPES, (type) => t(`types.${type}`))}
          </ChipGroup>
          <ChipGroup label={t('filters.discounts')}>
            {renderChoices('discounts', DISCOUNTS, (discount) => t(`discounts.${discount}`))}
          </ChipGroup>
          <ChipGroup label={t('filters.amenities')}>
            {renderChoices('amenities', AMENITIES, (amenity) => t(`amenities.${amenity}`))}
          </ChipGroup>
        </Popover.Content>
      </Popover.Portal>
    </Popover.Root>
  );
}
