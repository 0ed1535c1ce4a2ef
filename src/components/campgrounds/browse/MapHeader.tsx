import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/components/app/runtimeContext';
import { LocationPermissionCard } from '@/components/location/LocationPermissionCard';
import { SearchPill } from '@/components/search/SearchPill';
import { useSearchSelection } from '@/components/search/useSearchSelection';
import {
  CountBadge,
  createStyles,
  IconButton,
  MapButton,
  MaxFontScaleContext,
  OfflineBanner,
} from '@/components/ui';
import { ActiveRvChip } from '@/components/vehicles/ActiveRvChip';
import { focusMap, showCampgroundOnMap } from '@/lib/campgrounds/browseStore';
import { countActiveFilters } from '@/lib/campgrounds/filters';
import { MAX_OVERLAY_FONT_SCALE, sizes, spacing } from '@/lib/theme';

import { useBrowseState, useSetBrowseState } from '../useBrowseState';

function useSearchFocus() {
  const app = useApp();
  const { selection } = useSearchSelection();
  useEffect(() => {
    if (selection?.type === 'campground')
      showCampgroundOnMap(app, selection.campgroundId, selection);
    if (selection?.type === 'place') {
      const { lat, lng, label, zoom } = selection;
      focusMap(app, selection, zoom, { type: 'destination', lat, lng, label });
    }
  }, [app, selection]);
}

function FiltersButton() {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const count = useBrowseState(({ filters }) => countActiveFilters(filters));
  return (
    <View>
      <IconButton
        icon="options-outline"
        color={count > 0 ? 'accentText' : 'text'}
        label={count > 0 ? t('map.activeFilters', { count }) : t('map.filters')}
        onPress={() => router.push('/filters')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

export function MapHeader() {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const near = useBrowseState(({ position, region }) => position ?? region?.center);
  // The card makes way once the user browses, and returns beside a disabled Navigate button.
  const showsPermissionCard = useBrowseState(
    ({ isAwaitingFix, selection }) => isAwaitingFix || selection !== null,
  );
  const setBrowseState = useSetBrowseState();
  useSearchFocus();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <SearchPill
        near={near}
        trailing={<FiltersButton />}
        onClear={() => setBrowseState({ selection: null })}
      />
      <View style={styles.row}>
        <View style={styles.rvChip}>
          <ActiveRvChip />
        </View>
        <MapButton
          icon="bookmark-outline"
          label={t('saved.title')}
          onPress={() => router.push('/saved-parks')}
        />
      </View>
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        <OfflineBanner variant="floating" />
        {showsPermissionCard && <LocationPermissionCard />}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  rvChip: { flexShrink: 1 },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
}));
