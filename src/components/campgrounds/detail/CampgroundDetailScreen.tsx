import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/components/app/runtimeContext';
import { useLiveEvents } from '@/components/app/useLiveEvents';
import {
  ContributionPrompt,
  LoadMoreButton,
  type ContributionTab,
} from '@/components/reviews/ContributionListParts';
import { RatingSummary } from '@/components/reviews/RatingSummary';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { TipCard } from '@/components/reviews/TipCard';
import { useContributionLists } from '@/components/reviews/useContributionLists';
import { createStyles, SkeletonList } from '@/components/ui';
import { getDetailQueryKey } from '@/lib/campgrounds/detailCache';
import { refreshQuery } from '@/lib/live/refreshQuery';
import type { OverlaidItem } from '@/lib/reviews/overlays';
import type { Review, Tip } from '@/lib/reviews/types';
import { spacing } from '@/lib/theme';

import { LoadFailure } from '../LoadFailure';
import { MissingCampgroundScreen } from '../MissingCampgroundScreen';
import { openCampgroundForm } from '../navigation';
import { useCampground } from '../useCampground';
import { DetailColumn } from './DetailColumn';
import { DetailHeader, type DetailTab } from './DetailHeader';
import { useHeroPictureHeight } from './DetailHero';
import { DetailTopBar } from './DetailTopBar';
import { OverviewTab } from './OverviewTab';

type Row = OverlaidItem<Review | Tip>;

/** The top bar collapses when this much of the picture remains, as the title reaches it. */
const COLLAPSE_MARGIN = 70;
/** The first rows start below the fold, under the hero and the rating summary. */
const DRAW_DISTANCE = 600;

function useLiveRefresh(campgroundId: string) {
  const { queryClient } = useApp();
  const refresh = () => void refreshQuery(queryClient, getDetailQueryKey(campgroundId));
  useLiveEvents({
    topics: [`campground.${campgroundId}`],
    onEvent: (event) => event.campgroundId === campgroundId && refresh(),
    onSubscribed: refresh,
  });
}

/** The key keeps a recycled row from showing another item's expanded text or open sheet. */
function renderRow({ item: { item, write } }: { item: Row }) {
  return (
    <DetailColumn key={item.id}>
      {'overall' in item ? (
        <ReviewCard item={item} write={write} />
      ) : (
        <TipCard item={item} write={write} />
      )}
    </DetailColumn>
  );
}

export function CampgroundDetailScreen({ campgroundId }: { campgroundId: string }) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pictureHeight = useHeroPictureHeight();
  const state = useCampground(campgroundId);
  const { campground, detail, error, refetch } = state;
  const lists = useContributionLists(campgroundId, detail);
  const [tab, setTab] = useState<DetailTab>('overview');
  const [isCollapsed, setIsCollapsed] = useState(false);
  const listRef = useRef<FlashListRef<Row>>(null);
  useLiveRefresh(campgroundId);

  if (!campground) return <MissingCampgroundScreen title={t('detail.title')} state={state} />;

  const openForm = (formTab: ContributionTab) => {
    // The new item is the first thing on screen after the form closes.
    setTab(formTab);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    openCampgroundForm(campground, formTab === 'reviews' ? 'review' : 'tip');
  };
  const offlineText = { title: t('detail.offlineTitle'), message: t('detail.offlineMessage') };
  const placeholder = error ? (
    <LoadFailure error={error} onRetry={refetch} offlineText={offlineText} />
  ) : (
    <SkeletonList rowCount={2} />
  );
  const rows: Row[] = tab === 'overview' ? [] : lists[tab].items;

  const header = (
    <>
      <DetailHeader campground={campground} detail={detail} tab={tab} onTabChange={setTab} />
      <DetailColumn>
        {tab === 'reviews' && detail && <RatingSummary detail={detail} />}
        {tab === 'overview' ? (
          <OverviewTab
            campground={campground}
            detail={detail}
            placeholder={placeholder}
            onOpenForm={openForm}
          />
        ) : (
          <ContributionPrompt
            tab={tab}
            isListEmpty={detail !== undefined && rows.length === 0}
            onAdd={() => openForm(tab)}
          />
        )}
      </DetailColumn>
    </>
  );
  const footer =
    tab === 'overview' ? null : (
      <DetailColumn>
        {detail ? <LoadMoreButton tab={tab} paging={lists[tab].paging} /> : placeholder}
      </DetailColumn>
    );

  return (
    <View testID="campground-detail" style={styles.screen}>
      <DetailTopBar campground={campground} isCollapsed={isCollapsed} />
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ item }) => item.id}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > pictureHeight - COLLAPSE_MARGIN)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
