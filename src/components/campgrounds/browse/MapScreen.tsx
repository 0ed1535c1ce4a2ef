import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/components/app/runtimeContext';
import { BaseMap } from '@/components/map/BaseMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { LimitsLayer } from '@/components/map/LimitsLayer';
import { createStyles } from '@/components/ui';
import { getBrowseStore } from '@/lib/campgrounds/browseStore';
import { spacing } from '@/lib/theme';

import { useBrowseState, useSetBrowseState } from '../useBrowseState';
import { useCampgroundIndex } from '../useDirectory';
import { CampgroundPins } from './CampgroundPins';
import { CampgroundSheet } from './CampgroundSheet';
import { LocateButton, UserLocation } from './UserLocation';
import { MapHeader } from './MapHeader';
import { SelectionCard } from './SelectionCard';

const SHEET_HEIGHT_FRACTIONS = [0.31, 0.58, 0.92];

/** Reads the region itself, so that a pan does not render the whole screen. */
function VisibleLimits() {
  return <LimitsLayer region={useBrowseState((state) => state.region)} />;
}

function HydratedMapScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const index = useCampgroundIndex();
  const app = useApp();
  const camera = useBrowseState((state) => state.camera);
  const selection = useBrowseState((state) => state.selection);
  const setBrowseState = useSetBrowseState();
  const [initialCamera] = useState(() => {
    const { region } = getBrowseStore(app).getState();
    return region ? { center: region.center, zoom: region.zoom } : undefined;
  });
  const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
  const [cardHeight, setCardHeight] = useState(0);

  const campground =
    selection?.type === 'campground' ? index.getById(selection.campgroundId) : undefined;
  const destination = selection?.type === 'destination' ? selection : undefined;
  const snapPoints = useMemo(
    () => SHEET_HEIGHT_FRACTIONS.map((fraction) => fraction * (screenHeight - insets.top)),
    [screenHeight, insets.top],
  );
  const hasCard = campground !== undefined || destination !== undefined;
  const coveredHeight = hasCard ? cardHeight : snapPoints[0];

  return (
    <View
      testID="map-screen"
      style={styles.screen}
      // A screen that another one covers may be laid out with no height.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setScreenHeight(layout.height)
      }
    >
      <BaseMap
        initialCamera={initialCamera}
        camera={camera}
        bottomInset={coveredHeight}
        onRegionChange={(region) => setBrowseState({ region })}
        onUserGesture={() => setBrowseState({ isAwaitingFix: false })}
        onPress={() => setBrowseState({ selection: null })}
        onLongPress={(position) =>
          setBrowseState({ selection: { type: 'destination', ...position } })
        }
      >
        <VisibleLimits />
        <CampgroundPins selectedCampground={campground} />
        {destination && <DestinationMarker position={destination} />}
        {isFocused && <UserLocation />}
      </BaseMap>
      <View style={[styles.locateButton, { bottom: coveredHeight + spacing.md }]}>
        <LocateButton />
      </View>
      <MapHeader />
      {hasCard ? (
        <SelectionCard
          campground={campground}
          destination={destination}
          onHeightChange={setCardHeight}
        />
      ) : (
        <CampgroundSheet snapPoints={snapPoints} />
      )}
    </View>
  );
}

export function MapScreen() {
  const styles = useStyles();
  const isHydrated = useBrowseState((state) => state.isHydrated);
  return isHydrated ? <HydratedMapScreen /> : <View style={styles.screen} />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  locateButton: { position: 'absolute', right: spacing.gutter },
}));
