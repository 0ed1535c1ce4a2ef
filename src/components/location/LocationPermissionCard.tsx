import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, createStyles, IconTile, Text, useIsTextCrowded } from '@/components/ui';
import { spacing } from '@/lib/theme';

import { useLocationPermission } from './useLocation';

/** Asks for the location permission. It renders nothing once that is granted. */
export function LocationPermissionCard() {
  const { t } = useTranslation('location');
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  const { permission, requestPermission } = useLocationPermission();
  if (permission === null || permission === 'foreground' || permission === 'background') {
    return null;
  }
  return (
    <View testID="location-permission-card">
      <Card style={styles.card}>
        <View style={styles.header}>
          {!isTextCrowded && <IconTile icon="navigate-outline" tone="accent" shape="circle" />}
          <View style={styles.text}>
            <Text variant="card" role="heading">
              {t(`permission.${permission}.title`)}
            </Text>
            <Text variant="support" color="textSecondary">
              {t(`permission.${permission}.message`)}
            </Text>
          </View>
        </View>
        <Button label={t('enable')} size="small" onPress={() => void requestPermission()} />
      </Card>
    </View>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
}));
