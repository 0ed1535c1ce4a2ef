import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { createStyles, Text, useDialog } from '@/components/ui';
import { OSM_COPYRIGHT_URL } from '@/lib/map/style';
import { radii, spacing } from '@/lib/theme';

export function MapAttribution({ bottomInset }: { bottomInset: number }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const dialog = useDialog();

  async function showCredits() {
    const isLicenseRequested = await dialog.confirm({
      title: t('attribution.title'),
      message: t('attribution.message'),
      confirmLabel: t('attribution.viewLicense'),
    });
    if (isLicenseRequested) await openURL(OSM_COPYRIGHT_URL);
  }

  return (
    <Pressable
      role="button"
      aria-label={t('attribution.label')}
      hitSlop={spacing.md}
      onPress={showCredits}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        { bottom: bottomInset + spacing.sm },
      ]}
    >
      <Text variant="meta" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('attribution.short')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: `${colors.surface}CC`,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
