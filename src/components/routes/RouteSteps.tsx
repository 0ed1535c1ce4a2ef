import { useTranslation } from 'react-i18next';

import { ManeuverIcon } from '@/components/guidance/ManeuverIcon';
import { ListRow, Section, useTheme, useUnitSystem } from '@/components/ui';
import type { Route } from '@/lib/routes/types';
import { formatDistance } from '@/lib/units';

interface RouteStepsProps {
  route: Pick<Route, 'maneuvers'>;
  onSelect?: (shapeIndex: number) => void;
}

export function RouteSteps({ route, onSelect }: RouteStepsProps) {
  const { t } = useTranslation('routes');
  const { colors } = useTheme();
  const unitSystem = useUnitSystem();
  return (
    <Section title={t('steps')}>
      {route.maneuvers.map((maneuver, index) => (
        <ListRow
          key={index}
          leading={<ManeuverIcon maneuver={maneuver} size={28} color={colors.text} />}
          title={maneuver.instruction}
          subtitle={
            maneuver.distanceM > 0 ? formatDistance(maneuver.distanceM, unitSystem) : undefined
          }
          onPress={onSelect && (() => onSelect(maneuver.shapeIndex))}
        />
      ))}
    </Section>
  );
}
