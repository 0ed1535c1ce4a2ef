import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, Icon, type IconName } from '@/components/ui';
import { STAR_COLOR } from '@/lib/campgrounds/ratingColors';
import { SCORE_VALUES } from '@/lib/reviews/types';
import { radii, sizes } from '@/lib/theme';

function getStarIcon(rating: number, score: number): IconName {
  if (rating >= score - 0.25) return 'star';
  return rating >= score - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ rating, size = 15 }: { rating: number; size?: number }) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('starsOutOfFive', { rating })} style={styles.row}>
      {SCORE_VALUES.map((score) => (
        <Icon key={score} name={getStarIcon(rating, score)} size={size} tint={STAR_COLOR} />
      ))}
    </View>
  );
}

interface StarInputProps {
  label: string;
  value: number | null;
  /** Pressing the chosen star again clears the score. */
  onChange: (value: number | null) => void;
  size?: number;
}

export function StarInput({ label, value, onChange, size = 26 }: StarInputProps) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {SCORE_VALUES.map((score) => {
        const isFilled = value !== null && score <= value;
        return (
          <Pressable
            key={score}
            role="radio"
            aria-label={t('starOption', { label, stars: t('stars', { count: score }) })}
            aria-checked={score === value}
            onPress={() => onChange(score === value ? null : score)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={size}
              color="textMuted"
              tint={isFilled ? STAR_COLOR : undefined}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
