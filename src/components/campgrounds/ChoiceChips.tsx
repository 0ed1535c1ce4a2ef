import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, type IconName } from '@/components/ui';
import { toggleValue } from '@/lib/campgrounds/filters';
import {
  AMENITIES,
  DISCOUNTS,
  PARK_TYPES,
  type Amenity,
  type Discount,
  type ParkType,
} from '@/lib/campgrounds/types';

import { AMENITY_ICONS } from './amenityIcons';

interface MultipleChoiceProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  value: Value[];
  onChange: (value: Value[]) => void;
}

function MultipleChoiceChips<Value extends string>({
  label,
  value,
  onChange,
  options,
}: MultipleChoiceProps<Value> & { options: { value: Value; label: string; icon?: IconName }[] }) {
  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={value.includes(option.value)}
          onPress={() => onChange(toggleValue(value, option.value))}
        />
      ))}
    </ChipGroup>
  );
}

export function ParkTypeChips(props: MultipleChoiceProps<ParkType>) {
  const { t } = useTranslation('campgrounds');
  const options = PARK_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));
  return <MultipleChoiceChips {...props} options={options} />;
}

export function DiscountChips(props: MultipleChoiceProps<Discount>) {
  const { t } = useTranslation('campgrounds');
  const options = DISCOUNTS.map((value) => ({ value, label: t(`discounts.${value}`) }));
  return <MultipleChoiceChips {...props} options={options} />;
}

export function AmenityChips(props: MultipleChoiceProps<Amenity>) {
  const { t } = useTranslation('campgrounds');
  const options = AMENITIES.map((value) => ({
    value,
    label: t(`amenities.${value}`),
    icon: AMENITY_ICONS[value],
  }));
  return <MultipleChoiceChips {...props} options={options} />;
}
