import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, createStyles, IconButton, IconTile, Text } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { formatCoordinates } from '@/lib/map/coordinates';
import { floatingShadow, spacing } from '@/lib/theme';

interface DestinationCardProps {
  destination: LatLng & { label?: string };
  canNavigate: boolean;
  onClose: () => void;
}

/** The actions for a searched place or a long-pressed point. */
export function DestinationCard({ destination, canNavigate, onClose }: DestinationCardProps) {
  const { t } = useTranslation(['map', 'ui']);
  const styles = useStyles();
  const { lat, lng, label = t('destination.droppedPin') } = destination;
  const params = { lat, lng, label };
  return (
    <Card style={styles.card} testID="destination-card">
      <View style={styles.row}>
        <IconTile icon="location" tone="accent" size={44} />
        <View style={styles.body}>
          <Text variant="sheet" role="heading" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="support" color="textSecondary" selectable>
            {formatCoordinates(destination)}
          </Text>
        </View>
        <IconButton icon="close" label={t('ui:close')} variant="filled" onPress={onClose} />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('destination.navigate')}
          icon="navigate"
          disabled={!canNavigate}
          onPress={() => router.push({ pathname: '/route-preview', params })}
          style={styles.action}
        />
        <Button
          label={t('destination.addToTrip')}
          icon="add"
          variant="secondary"
          onPress={() => router.push({ pathname: '/trips/add-stop', params })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { boxShadow: floatingShadow },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
