import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getToneColors, radii, spacing, type Tone } from '@/lib/theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { TONE_ICONS } from './toneIcons';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  onDismiss,
  style,
}: BannerProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }, style]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} tint={foreground} />
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="support" style={[styles.title, { color: foreground }]}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text variant="support">{message}</Text>}
        {action && <Button {...action} variant="secondary" size="small" style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 14,
    borderRadius: radii.md,
  },
  body: { flex: 1, gap: spacing.xxs },
  title: { fontWeight: '700' },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
  dismissButton: { margin: -spacing.md, marginLeft: 0 },
}));
