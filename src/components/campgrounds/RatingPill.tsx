import { View } from 'react-native';

import { createStyles, Icon, Text } from '@/components/ui';
import { formatRating, getRatingColor } from '@/lib/campgrounds/ratingColors';
import { radii } from '@/lib/theme';

/** The rating on the colour of its pin. */
export function RatingPill({ rating }: { rating: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, { backgroundColor: getRatingColor(rating) }]}>
      <Icon name="star" size={11} color="onAccent" />
      <Text variant="label" color="onAccent">
        {formatRating(rating)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.xs,
  },
}));
