import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLiveEvents } from '@/components/app/useLiveEvents';
import { LocationPermissionCard } from '@/components/location/LocationPermissionCard';
import { ReviewsTab } from '@/components/reviews/ReviewsTab';
import { TipsTab } from '@/components/reviews/TipsTab';
import { useApp } from '@/components/app/runtimeContext';
import { Button, createStyles, OfflineBanner, SkeletonList, Tabs } from '@/components/ui';
import { getDetailQueryKey } from '@/lib/campgrounds/detailCache';
import type { Campground } from '@/lib/campgrounds/types';
import { radii, sizes, spacing } from '@/lib/theme';

import { LoadFailure } from '../LoadFailure';
import { MissingCampgroundScreen } from '../MissingCampgroundScreen';
import { NavigateButton } from '../NavigateButton';
import { openAddToTrip, openCampgroundForm } from '../navigation';
import { useCampground } from '../useCampground';
import { DetailHero, HERO_OVERLAP, useHeroPictureHeight } from './DetailHero';
import { DetailTopBar } from './DetailTopBar';
import { OverviewTab } from './OverviewTab';

type DetailTab = 'overview' | 'reviews' | 'tips';

/** The top bar collapses when this much of the picture remains, as the title reaches it. */
const COLLAPSE_MARGIN = 70;

function useLiveRefresh(campgroundId: string) {
  const { queryClient } = useApp();
  const refresh = () =>
    void queryClient.invalidateQueries({ queryKey: getDetailQueryKey(campgroundId) });
  useLiveEvents({
    topics: [`campground.${campgroundId}`],
    onEvent: (event) => event.campgroundId === campgroundId && refresh(),
    onSubscribed: refresh,
  });
}

function DetailActions({ campground }: { campground: Campground }) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  return (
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
  );
}

export function CampgroundDetailScreen({ campgroundId }: { campgroundId: string }) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pictureHeight = useHeroPictureHeight();
  const state = useCampground(campgroundId);
  const [tab, setTab] = useState<DetailTab>('overview');
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useLiveRefresh(campgroundId);

  const { campground, detail, error, refetch } = state;
  if (!campground) return <MissingCampgroundScreen title={t('detail.title')} state={state} />;

  const openForm = (form: 'review' | 'tip') => {
    // The new item is the first thing on screen after the form closes.
    setTab(form === 'review' ? 'reviews' : 'tips');
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    openCampgroundForm(campground, form);
  };
  const offlineText = { title: t('detail.offlineTitle'), message: t('detail.offlineMessage') };
  const placeholder = error ? (
    <LoadFailure error={error} onRetry={refetch} offlineText={offlineText} />
  ) : (
    <SkeletonList rowCount={2} />
  );
  const tabProps = { campground, detail, placeholder };

  return (
    <View testID="campground-detail" style={styles.screen}>
      <DetailTopBar campground={campground} isCollapsed={isCollapsed} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > pictureHeight - COLLAPSE_MARGIN)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <DetailHero
          campground={campground}
          coverPath={detail?.photos[0]?.path ?? campground.thumbnailPath}
        />
        <View style={styles.content}>
          <DetailActions campground={campground} />
          <OfflineBanner variant="floating" />
          <LocationPermissionCard />
          <Tabs
            label={t('detail.tabsLabel')}
            value={tab}
            onChange={setTab}
            options={[
              { value: 'overview', label: t('detail.tabs.overview') },
              {
                value: 'reviews',
                label: t('detail.tabs.reviews'),
                count: campground.reviewCount || undefined,
              },
              {
                value: 'tips',
                label: t('detail.tabs.tips'),
                count: detail?.tips.length || undefined,
              },
            ]}
          />
          {tab === 'overview' && <OverviewTab {...tabProps} onOpenForm={openForm} />}
          {tab === 'reviews' && <ReviewsTab {...tabProps} />}
          {tab === 'tips' && <TipsTab {...tabProps} />}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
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
