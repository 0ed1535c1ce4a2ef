import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, Icon, IconButton, Text } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { floatingShadow, radii, sizes, spacing } from '@/lib/theme';

import { useSearchSelection } from './useSearchSelection';

interface SearchPillProps {
  /** Results nearest to this point come first. */
  near?: LatLng | null;
  trailing?: ReactNode;
  /** Called after the user has cleared the chosen result. */
  onClear?: () => void;
}

export function SearchPill({ near, trailing, onClear }: SearchPillProps) {
  const { t } = useTranslation(['search', 'ui']);
  const styles = useStyles();
  const { selection, clearSelection } = useSearchSelection();
  const params = near ? { lat: near.lat, lng: near.lng } : {};
  return (
    <View style={styles.pill}>
      <Pressable
        role="button"
        aria-label={selection ? t('openWithSelection', { label: selection.label }) : t('open')}
        onPress={() => router.push({ pathname: '/search', params })}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <Icon name="search-outline" color="textSecondary" />
        <Text
          color={selection ? 'text' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          {selection?.label ?? t('placeholder')}
        </Text>
      </Pressable>
      {selection && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('ui:clearSearch')}
          onPress={() => {
            clearSelection();
            onClear?.();
          }}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: floatingShadow,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.search,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1 },
}));
