import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, createStyles, ProgressBar, Text } from '@/components/ui';
import { formatRating } from '@/lib/campgrounds/ratingColors';
import type { CampgroundDetail } from '@/lib/campgrounds/types';
import { SCORE_VALUES } from '@/lib/reviews/types';
import { spacing } from '@/lib/theme';

import { Stars } from './Stars';

export function RatingSummary({
  detail: { avgRating, reviewCount, ratingCounts },
}: {
  detail: CampgroundDetail;
}) {
  const { t } = useTranslation(['reviews', 'campgrounds']);
  const styles = useStyles();
  if (avgRating === null) return null;
  return (
    <Card testID="rating-summary" style={styles.card}>
      <View style={styles.average}>
        <Text variant="hero" style={styles.figure}>
          {formatRating(avgRating)}
        </Text>
        <Stars rating={avgRating} />
        <Text variant="meta" color="textMuted">
          {t('campgrounds:reviewCount', { count: reviewCount })}
        </Text>
      </View>
      <View style={styles.bars}>
        {SCORE_VALUES.map((score) => (
          <View key={score} style={styles.barRow}>
            <Text aria-hidden variant="meta" color="textSecondary">
              {score}
            </Text>
            <View style={styles.bar}>
              <ProgressBar
                label={t('stars', { count: score })}
                value={ratingCounts[score - 1] / reviewCount}
                height={8}
              />
            </View>
          </View>
        )).reverse()}
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  average: { alignItems: 'center', gap: spacing.xxs, paddingLeft: spacing.xs },
  figure: { fontSize: 52, lineHeight: 56 },
  bars: { flex: 1, gap: spacing.xxs },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
}));
