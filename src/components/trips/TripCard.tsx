import { StyleSheet, View } from 'react-native';

import { PackBadge } from '@/components/packs/PackBadge';
import { Card, Icon, Text, useIsTextCrowded, useUnitSystem } from '@/components/ui';
import { spacing } from '@/lib/theme';
import { describeTripDates, describeTripEnds, describeTripSize } from '@/lib/trips/describeTrip';
import type { Trip } from '@/lib/trips/types';

import { TripThumbnail } from './TripThumbnail';

export function TripCard({ trip, onPress }: { trip: Trip; onPress: () => void }) {
  const unitSystem = useUnitSystem();
  const isTextCrowded = useIsTextCrowded();
  const dates = describeTripDates(trip);
  return (
    <Card isPadded={false} style={styles.card} onPress={onPress}>
      {!isTextCrowded && <TripThumbnail trip={trip} size={96} />}
      <View style={styles.body}>
        {dates !== null && (
          <Text variant="eyebrow" color="accentText">
            {dates}
          </Text>
        )}
        <Text variant="card" numberOfLines={2}>
          {trip.name}
        </Text>
        <Text variant="support" color="textSecondary" numberOfLines={2}>
          {describeTripEnds(trip)}
        </Text>
        {trip.stops.length > 0 && (
          <Text variant="meta" color="textMuted">
            {describeTripSize(trip, unitSystem)}
          </Text>
        )}
        <PackBadge tripId={trip.id} />
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
});
