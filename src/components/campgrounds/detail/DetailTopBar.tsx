import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/components/app/runtimeContext';
import { createStyles, IconButton, Text, useGoBack } from '@/components/ui';
import { showCampgroundOnMap } from '@/lib/campgrounds/browseStore';
import type { Campground } from '@/lib/campgrounds/types';
import { spacing } from '@/lib/theme';

import { useSavedCampgrounds } from '../useSavedCampgrounds';

/** Floats over the hero, and becomes an opaque title bar once that has scrolled away. */
export function DetailTopBar({
  campground,
  isCollapsed,
}: {
  campground: Campground;
  isCollapsed: boolean;
}) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const app = useApp();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const { savedIds, toggleSaved } = useSavedCampgrounds();
  const isSaved = savedIds.includes(campground.id);
  const variant = isCollapsed ? 'plain' : 'overlay';

  function showOnMap() {
    showCampgroundOnMap(app, campground.id, campground);
    router.dismissTo('/');
  }

  return (
    <View
      style={[styles.bar, isCollapsed && styles.collapsed, { paddingTop: insets.top + spacing.sm }]}
    >
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <IconButton icon="arrow-back" label={t('actions.back')} variant={variant} onPress={goBack} />
      <Text variant="card" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {isCollapsed && campground.name}
      </Text>
      <IconButton
        icon="map-outline"
        label={t('actions.showOnMap')}
        variant={variant}
        onPress={showOnMap}
      />
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'actions.unsave' : 'actions.save')}
        variant={variant}
        onPress={() => void toggleSaved(campground)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  collapsed: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    pointerEvents: 'auto',
  },
  title: { flex: 1 },
}));
