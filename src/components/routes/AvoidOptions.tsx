import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui';
import type { AvoidedRoadType } from '@/lib/routes/types';

const ROAD_TYPES: AvoidedRoadType[] = ['tolls', 'highways', 'ferries'];

interface AvoidOptionsProps {
  value: readonly AvoidedRoadType[];
  onChange: (value: AvoidedRoadType[]) => void;
}

export function AvoidOptions({ value, onChange }: AvoidOptionsProps) {
  const { t } = useTranslation('routes');
  const toggleRoadType = (toggled: AvoidedRoadType) =>
    onChange(ROAD_TYPES.filter((type) => value.includes(type) !== (type === toggled)));
  return (
    <ChipGroup label={t('avoid.label')}>
      {ROAD_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={t(`avoid.${type}`)}
          isSelected={value.includes(type)}
          onPress={() => toggleRoadType(type)}
        />
      ))}
    </ChipGroup>
  );
}
