import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationPermissionCard } from '@/components/location/LocationPermissionCard';
import type { ContributionTab } from '@/components/reviews/ContributionListParts';
import { Button, createStyles, OfflineBanner, Tabs } from '@/components/ui';
import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';
import { radii, spacing } from '@/lib/theme';

import { NavigateButton } from '../NavigateButton';
import { openAddToTrip } from '../navigation';
import { DetailColumn } from './DetailColumn';
import { DetailHero, HERO_OVERLAP } from './DetailHero';

export type DetailTab = 'overview' | ContributionTab;

interface DetailHeaderProps {
  campground: Campground;
  detail: CampgroundDetail | undefined;
  tab: DetailTab;
  onTabChange: (tab: DetailTab) => void;
}

/** What every tab shares: the hero, the two actions and the tabs themselves. */
export function DetailHeader({ campground, detail, tab, onTabChange }: DetailHeaderProps) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const counts = {
    overview: 0,
    reviews: campground.reviewCount,
    // The detail holds only the newest tips, so a longer list has no known count.
    tips: detail && !detail.hasMoreTips ? detail.tips.length : 0,
  };
  return (
    <>
      <DetailHero
        campground={campground}
        coverPath={detail?.photos[0]?.path ?? campground.thumbnailPath}
      />
      <DetailColumn>
        <View style={styles.actions}>
          <NavigateButton campground={campground} style={styles.action} />
          <Button
            label={t('actions.addToTrip')}
            icon="add"
            variant="secondary"
            onPress={() => openAddToTrip(campground)}
            style={styles.action}
          />
        </View>
        <OfflineBanner variant="floating" />
        <LocationPermissionCard />
        <Tabs
          label={t('detail.tabsLabel')}
          value={tab}
          onChange={onTabChange}
          options={(['overview', 'reviews', 'tips'] as const).map((value) => ({
            value,
            label: t(`detail.tabs.${value}`),
            count: counts[value] || undefined,
          }))}
        />
      </DetailColumn>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: 6,
    margin: -6,
    marginTop: -HERO_OVERLAP,
    marginBottom: -spacing.md,
    borderRadius: radii.md + 6,
    backgroundColor: colors.background,
  },
  action: { flexGrow: 1 },
}));
