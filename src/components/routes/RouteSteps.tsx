import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ManeuverIcon } from '@/components/guidance/ManeuverIcon';
import { createStyles, Section, Text, useTheme, useUnitSystem } from '@/components/ui';
import type { Route } from '@/lib/routes/types';
import { sizes, spacing } from '@/lib/theme';
import { formatDistance } from '@/lib/units';

interface RouteStepsProps {
  route: Pick<Route, 'maneuvers'>;
  onSelect: (shapeIndex: number) => void;
}

export function RouteSteps({ route, onSelect }: RouteStepsProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { colors } = useTheme();
  const unitSystem = useUnitSystem();
  return (
    <Section title={t('steps')}>
      {route.maneuvers.map((maneuver, index) => (
        <Pressable
          key={index}
          role="button"
          onPress={() => onSelect(maneuver.shapeIndex)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <ManeuverIcon maneuver={maneuver} size={28} color={colors.text} />
          <View style={styles.body}>
            <Text>{maneuver.instruction}</Text>
            {maneuver.distanceM > 0 && (
              <Text variant="label" color="textSecondary">
                {formatDistance(maneuver.distanceM, unitSystem)}
              </Text>
            )}
          </View>
        </Pressable>
      ))}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.drivingTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  body: { flex: 1, gap: spacing.xxs },
}));
