import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useLocationPermission } from '@/components/location/useLocation';
import { DestinationCard } from '@/components/map/DestinationCard';
import { useSearchSelection } from '@/components/search/useSearchSelection';
import {
  Button,
  Card,
  createStyles,
  IconButton,
  MaxFontScaleContext,
  useAndroidBackButton,
} from '@/components/ui';
import type { Campground } from '@/lib/campgrounds/types';
import type { LatLng } from '@/lib/geo/geometry';
import { floatingShadow, MAX_OVERLAY_FONT_SCALE, sizes, spacing } from '@/lib/theme';

import { CampgroundSummary } from '../CampgroundCard';
import { NavigateButton } from '../NavigateButton';
import { openCampground } from '../navigation';
import { useBrowseState, useSetBrowseState } from '../useBrowseState';

interface SelectionCardProps {
  campground?: Campground;
  destination?: LatLng & { label?: string };
  onHeightChange: (height: number) => void;
}

/** Takes the place of the list while a pin or a point is selected. */
export function SelectionCard({ campground, destination, onHeightChange }: SelectionCardProps) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const { hasPermission } = useLocationPermission();
  const { clearSelection: clearSearch } = useSearchSelection();
  const position = useBrowseState((state) => state.position);
  const setBrowseState = useSetBrowseState();

  function closeCard() {
    setBrowseState({ selection: null });
    clearSearch();
  }
  useAndroidBackButton(closeCard);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        {destination && (
          <DestinationCard
            destination={destination}
            canNavigate={hasPermission}
            onClose={closeCard}
          />
        )}
        {campground && (
          <Card testID="summary-card" style={styles.card}>
            <View style={styles.summaryRow}>
              <Pressable
                role="button"
                onPress={() => openCampground(campground)}
                style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
              >
                <CampgroundSummary campground={campground} origin={position} />
              </Pressable>
              <IconButton
                icon="close"
                label={t('actions.close')}
                onPress={closeCard}
                style={styles.closeButton}
              />
            </View>
            <View style={styles.actions}>
              <NavigateButton campground={campground} style={styles.action} />
              <Button
                label={t('actions.details')}
                variant="secondary"
                onPress={() => openCampground(campground)}
                style={styles.action}
              />
            </View>
          </Card>
        )}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    padding: spacing.md,
    paddingTop: 0,
  },
  card: { padding: spacing.md, boxShadow: floatingShadow },
  summaryRow: { flexDirection: 'row' },
  summary: { flex: 1 },
  pressed: { opacity: 0.7 },
  closeButton: { margin: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
