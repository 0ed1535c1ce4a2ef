import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Card,
  createStyles,
  Icon,
  type IconName,
  Skeleton,
  SkeletonGroup,
  Text,
  useIsTextCrowded,
  useUnitSystem,
} from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import {
  describeParkType,
  describeRating,
  describeSiteFit,
  joinDetails,
} from '@/lib/campgrounds/describeCampground';
import { getSiteFit, type SiteFit } from '@/lib/campgrounds/filters';
import { createLandscape } from '@/lib/campgrounds/landscape/landscape';
import { HOOKUPS, type Campground } from '@/lib/campgrounds/types';
import { getDistanceM, type LatLng } from '@/lib/geo/geometry';
import { radii, spacing, type Tone } from '@/lib/theme';
import { formatDistance } from '@/lib/units';

import { AMENITY_ICONS } from './amenityIcons';
import { LandscapePicture } from './LandscapePicture';
import { openCampground } from './navigation';
import { RatingPill } from './RatingPill';
import { ServerPhoto } from './ServerPhoto';

const PICTURE_SIZE = 88;

export const FIT_APPEARANCES: Record<SiteFit, { tone: Tone; icon: IconName }> = {
  fits: { tone: 'success', icon: 'checkmark-circle' },
  tooShort: { tone: 'warning', icon: 'warning' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
};

interface CampgroundSummaryProps {
  campground: Campground;
  /** The point that the distance is measured from. Without it the card shows the locality. */
  origin?: LatLng | null;
}

function useSummaryTexts({ campground, origin }: CampgroundSummaryProps) {
  const unitSystem = useUnitSystem();
  const rv = useActiveRv();
  const whereabouts = origin
    ? formatDistance(getDistanceM(origin, campground), unitSystem)
    : campground.locality;
  return {
    subtitle: joinDetails([describeParkType(campground), whereabouts]),
    fit: getSiteFit(campground, rv),
    fitLabel: describeSiteFit(campground, rv, unitSystem),
    hookups: HOOKUPS.filter((hookup) => campground.amenities.includes(hookup)),
  };
}

/** The picture and key facts of a campground, without a frame. */
export function CampgroundSummary({ campground, origin }: CampgroundSummaryProps) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  const landscape = useMemo(() => createLandscape(campground), [campground]);
  const { subtitle, fit, fitLabel, hookups } = useSummaryTexts({ campground, origin });
  const { name, avgRating, reviewCount, thumbnailPath } = campground;
  return (
    <View style={styles.row}>
      {!isTextCrowded && (
        <View style={styles.picture}>
          <LandscapePicture landscape={landscape} />
          {thumbnailPath !== null && <ServerPhoto path={thumbnailPath} />}
        </View>
      )}
      <View style={styles.body}>
        <Text variant="card" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="support" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
        <View style={styles.line}>
          {avgRating !== null && <RatingPill rating={avgRating} />}
          <Text variant="meta" color="textMuted">
            {avgRating === null ? t('noReviews') : t('reviewCount', { count: reviewCount })}
          </Text>
        </View>
        <View style={styles.line}>
          {fitLabel !== null && <Badge label={fitLabel} {...FIT_APPEARANCES[fit]} />}
          <View style={styles.hookups}>
            {hookups.map((hookup) => (
              <Icon key={hookup} name={AMENITY_ICONS[hookup]} size={17} />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

interface CampgroundCardProps extends CampgroundSummaryProps {
  /** Opens the detail screen by default. */
  onPress?: (campground: Campground) => void;
}

export const CampgroundCard = memo(function CampgroundCard({
  onPress = openCampground,
  ...summaryProps
}: CampgroundCardProps) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const { campground } = summaryProps;
  const { subtitle, fitLabel, hookups } = useSummaryTexts(summaryProps);
  const hookupNames = hookups.map((hookup) => t(`amenities.${hookup}`));
  return (
    <Card
      testID="campground-card"
      accessibilityLabel={joinDetails([
        campground.name,
        subtitle,
        describeRating(campground),
        fitLabel,
        ...hookupNames,
      ])}
      onPress={() => onPress(campground)}
      style={styles.card}
    >
      <CampgroundSummary {...summaryProps} />
    </Card>
  );
});

export function CampgroundCardSkeletons() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {(['72%', '56%', '64%'] as const).map((titleWidth) => (
        <Card key={titleWidth} style={[styles.card, styles.row]}>
          <Skeleton width={PICTURE_SIZE} height={PICTURE_SIZE} radius={radii.md} />
          <View style={styles.skeletonLines}>
            <Skeleton width={titleWidth} />
            <Skeleton width="40%" height={12} />
            <Skeleton width="52%" height={20} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
  body: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: spacing.xs,
  },
  hookups: { flexDirection: 'row', gap: spacing.xxs },
  skeletonLines: { flex: 1, gap: spacing.md },
}));
