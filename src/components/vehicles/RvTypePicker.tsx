import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, Field, Icon, Text, useIsTablet } from '@/components/ui';
import { radii, spacing } from '@/lib/theme';
import { RV_TYPES, type RvType } from '@/lib/vehicles/rvProfile';

import { RvSilhouette } from './RvSilhouette';

export function RvTypePicker({
  value,
  onChange,
}: {
  value: RvType;
  onChange: (type: RvType) => void;
}) {
  const { t } = useTranslation('vehicles');
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <Field label={t('form.type')}>
      <View role="radiogroup" aria-label={t('form.type')} style={styles.grid}>
        {RV_TYPES.map((type) => {
          const isSelected = type === value;
          return (
            <Pressable
              key={type}
              role="radio"
              aria-label={t(`types.${type}`)}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={({ pressed }) => [
                styles.card,
                isTablet && styles.tabletCard,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <RvSilhouette type={type} width={isTablet ? 96 : 74} />
              <View style={styles.caption}>
                {isSelected && <Icon name="checkmark-circle" size={15} color="accentText" />}
                <Text
                  variant="label"
                  color={isSelected ? 'accentText' : 'text'}
                  align="center"
                  style={styles.label}
                >
                  {t(`types.${type}`)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  tabletCard: { minWidth: '18%' },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.surfacePressed },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  label: { flexShrink: 1 },
}));
