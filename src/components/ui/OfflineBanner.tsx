import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/components/app/runtimeContext';
import { floatingShadow, MAX_OVERLAY_FONT_SCALE, radii, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';

interface OfflineBannerProps {
  /** `bar` spans a screen below its header; `floating` is a pill for use over a map. */
  variant?: 'bar' | 'floating';
}

/** Renders only while the server is unreachable. */
export function OfflineBanner({ variant = 'bar' }: OfflineBannerProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, variant === 'floating' && styles.floating]}
    >
      <Icon name="cloud-offline-outline" size={16} color="onInverse" />
      <Text variant="label" color="onInverse" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {t('offline')}
      </Text>
      {variant === 'bar' && (
        <Text
          variant="meta"
          color="onInverse"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.detail}
        >
          {t('offlineDetail')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  floating: { alignSelf: 'center', borderRadius: radii.pill, boxShadow: floatingShadow },
  detail: { flexShrink: 1 },
}));
