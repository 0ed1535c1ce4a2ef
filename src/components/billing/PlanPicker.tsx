import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, Icon, Text } from '@/components/ui';
import type { Plan } from '@/lib/services/billing';
import { radii, spacing } from '@/lib/theme';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan.productId === selectedPlan.productId;
        const name = t(`plans.${plan.period}.name`);
        const unit = t(`plans.${plan.period}.unit`);
        return (
          <Pressable
            key={plan.productId}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${plan.price} ${unit}`}
            onPress={() => onSelect(plan)}
            style={({ pressed }) => [
              styles.plan,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <View style={styles.heading}>
              <Text variant="label" color={isSelected ? 'accentText' : 'textSecondary'}>
                {name}
              </Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accentText' : 'textMuted'}
              />
            </View>
            <View style={styles.price}>
              <Text variant="figure">{plan.price}</Text>
              <Text variant="meta" color="textSecondary">
                {unit}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  plan: {
    flexGrow: 1,
    flexBasis: 130,
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.surfacePressed },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
}));
