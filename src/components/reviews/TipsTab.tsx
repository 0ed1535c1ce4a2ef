import { useTranslation } from 'react-i18next';

import { useApp, useUser } from '@/components/app/runtimeContext';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import type { DetailTabProps } from '@/components/campgrounds/detail/tabProps';
import { openCampgroundForm } from '@/components/campgrounds/navigation';
import { Button, IconTile, StatusView, Text, type IconName } from '@/components/ui';
import { getDetailQueryKey } from '@/lib/campgrounds/detailCache';
import { overlayTips } from '@/lib/reviews/overlays';
import type { TipCategory } from '@/lib/reviews/types';
import type { Tone } from '@/lib/theme';

import { ContributionCard } from './ContributionCard';
import { useOlderItems } from './useOlderItems';

export const TIP_APPEARANCES: Record<TipCategory, { icon: IconName; tone: Tone }> = {
  do: { icon: 'trail-sign-outline', tone: 'success' },
  eat: { icon: 'restaurant-outline', tone: 'accent' },
  other: { icon: 'bulb-outline', tone: 'warning' },
};

export function TipsTab({ campground, detail, placeholder }: DetailTabProps) {
  const { t } = useTranslation(['reviews', 'campgrounds']);
  const { api } = useApp();
  const { id } = campground;
  const { items, loadMoreButton } = useOlderItems({
    queryKey: [...getDetailQueryKey(id), 'tips'],
    newestItems: detail?.tips ?? [],
    hasOlderItems: detail?.hasMoreTips ?? false,
    buttonLabel: t('list.moreTips'),
    fetchPage: (cursor, signal) =>
      api.get('/campgrounds/{id}/tips', { path: { id }, query: { cursor }, signal }),
  });
  const tips = overlayTips(items, useQueuedWrites(), id, useUser());
  const addAction = {
    label: t('campgrounds:actions.addTip'),
    onPress: () => openCampgroundForm(campground, 'tip'),
  };

  if (detail && tips.length === 0) {
    return (
      <StatusView
        icon="bulb-outline"
        title={t('list.emptyTipsTitle')}
        message={t('list.emptyTipsMessage')}
        secondaryAction={addAction}
      />
    );
  }
  return (
    <>
      <Button {...addAction} icon="bulb-outline" variant="secondary" />
      {tips.map(({ item, write }) => (
        <ContributionCard
          key={item.id}
          type="tip"
          item={item}
          write={write}
          title={t(`tipCategories.${item.category}`)}
          leading={<IconTile {...TIP_APPEARANCES[item.category]} shape="circle" />}
        >
          <Text selectable>{item.text}</Text>
        </ContributionCard>
      ))}
      {detail ? loadMoreButton : placeholder}
    </>
  );
}
