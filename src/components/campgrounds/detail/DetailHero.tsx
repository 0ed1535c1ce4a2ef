import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, Icon, Text } from '@/components/ui';
import {
  describeParkType,
  describeRating,
  joinDetails,
} from '@/lib/campgrounds/describeCampground';
import { createLandscape } from '@/lib/campgrounds/landscape/landscape';
import { formatRating, STAR_COLOR } from '@/lib/campgrounds/ratingColors';
import type { Campground } from '@/lib/campgrounds/types';
import { palettes, sizes, spacing } from '@/lib/theme';

import { LandscapePicture } from '../LandscapePicture';
import { ServerPhoto } from '../ServerPhoto';

/** How far the action buttons reach into the hero. */
export const HERO_OVERLAP = 30;
const MIN_PICTURE_HEIGHT = 200;
const PICTURE_WIDTH_RATIO = 0.46;
const LONG_NAME_LENGTH = 36;

/** The picture grows with a tablet's window, where a fixed height would crop the sky away. */
export function useHeroPictureHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.max(MIN_PICTURE_HEIGHT, Math.round(Math.min(width, height) * PICTURE_WIDTH_RATIO));
}

/** The cover photo or a drawn landscape, whose ground continues behind the title. */
export function DetailHero({
  campground,
  coverPath,
}: {
  campground: Campground;
  coverPath: string | null;
}) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pictureHeight = useHeroPictureHeight();
  const landscape = useMemo(() => createLandscape(campground), [campground]);
  const { groundColor } = landscape;
  const { name, locality, avgRating, reviewCount } = campground;

  return (
    <View style={{ backgroundColor: groundColor }}>
      <View style={{ height: pictureHeight + insets.top }}>
        <LandscapePicture landscape={landscape} />
        {coverPath !== null && (
          <>
            <ServerPhoto path={coverPath} />
            <LinearGradient
              colors={[`${groundColor}66`, `${groundColor}00`, `${groundColor}00`, groundColor]}
              locations={[0, 0.3, 0.62, 1]}
              style={StyleSheet.absoluteFill}
            />
          </>
        )}
      </View>
      <View style={[styles.titles, { backgroundColor: groundColor }]}>
        <Text variant="eyebrow" style={styles.eyebrow}>
          {joinDetails([describeParkType(campground), locality])}
        </Text>
        <Text
          variant={name.length > LONG_NAME_LENGTH ? 'sheet' : 'hero'}
          color="onInverse"
          role="heading"
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
        <View accessible role="img" aria-label={describeRating(campground)} style={styles.rating}>
          <Icon name={avgRating === null ? 'star-outline' : 'star'} size={16} tint={STAR_COLOR} />
          {avgRating !== null && (
            <Text variant="card" color="onInverse">
              {formatRating(avgRating)}
            </Text>
          )}
          <Text variant="support" style={styles.reviewCount}>
            {avgRating === null ? t('noReviews') : t('reviewCount', { count: reviewCount })}
          </Text>
        </View>
      </View>
    </View>
  );
}

// The hero is dark in both themes.
const useStyles = createStyles(() => ({
  titles: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    marginTop: -1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: HERO_OVERLAP + spacing.md,
  },
  eyebrow: { color: palettes.dark.warningText },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  reviewCount: { color: palettes.dark.textSecondary },
}));
