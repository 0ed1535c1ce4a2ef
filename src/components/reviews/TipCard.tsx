import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Text, type IconName } from '@/components/ui';
import type { OverlaidItem } from '@/lib/reviews/overlays';
import type { Tip, TipCategory } from '@/lib/reviews/types';
import type { Tone } from '@/lib/theme';

import { ContributionCard } from './ContributionCard';

export const TIP_APPEARANCES: Record<TipCategory, { icon: IconName; tone: Tone }> = {
  do: { icon: 'trail-sign-outline', tone: 'success' },
  eat: { icon: 'restaurant-outline', tone: 'accent' },
  other: { icon: 'bulb-outline', tone: 'warning' },
};

export const TipCard = memo(function TipCard({ item: tip, write }: OverlaidItem<Tip>) {
  const { t } = useTranslation('reviews');
  return (
    <ContributionCard
      type="tip"
      item={tip}
      write={write}
      title={t(`tipCategories.${tip.category}`)}
      leading={<IconTile {...TIP_APPEARANCES[tip.category]} shape="circle" />}
    >
      <Text selectable>{tip.text}</Text>
    </ContributionCard>
  );
});
