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
        <Button
          label={t('enable')}
          size="small"
          style={styles.button}
          onPress={() => void requestPermission()}
        />
      </Card>
    </View>
  );
}

const useStyles = createStyles(() => ({
  // Where the card is wide, as in landscape, the button sits beside the text and clears the sheet.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  header: { flexGrow: 100, flexShrink: 1, flexBasis: 380, flexDirection: 'row', gap: spacing.md },
  button: { flexGrow: 1 },
  text: { flex: 1, gap: spacing.xxs },
}));
