import { addSeconds, format } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Text, useUnitSystem } from '@/components/ui';
import type { Route } from '@/lib/routes/types';
import { spacing } from '@/lib/theme';
import { formatDistance, formatDuration } from '@/lib/units';

interface RouteSummaryProps {
  route: Pick<Route, 'distanceM' | 'durationS'>;
  /** Adds the arrival time for a departure at this moment. */
  departureTime?: Date;
}

export function RouteSummary({ route, departureTime }: RouteSummaryProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const distance = formatDistance(route.distanceM, useUnitSystem());
  const time = departureTime && format(addSeconds(departureTime, route.durationS), 'p');
  return (
    <View style={styles.row} testID="route-summary">
      <Text variant="hero">{formatDuration(route.durationS)}</Text>
      <Text color="textSecondary">
        {time ? t('preview.arrival', { distance, time }) : distance}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
}));
