import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing, type Tone } from '@/lib/theme';

import { Button, type Action } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';

type StatusKind = 'empty' | 'error' | 'offline' | 'permission';

interface StatusViewProps {
  kind?: StatusKind;
  icon?: IconName;
  /** The `error` and `offline` kinds have a default title and message. */
  title?: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

const APPEARANCES: Record<StatusKind, { icon: IconName; tone: Tone }> = {
  empty: { icon: 'file-tray-outline', tone: 'accent' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  permission: { icon: 'lock-closed-outline', tone: 'accent' },
};

/** Takes the place of content that is empty, failed to load, or is unavailable. */
export function StatusView({
  kind = 'empty',
  icon,
  title,
  message,
  action,
  secondaryAction,
}: StatusViewProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isFailure = kind === 'error' || kind === 'offline';
  const displayedMessage = message ?? (isFailure ? t(`status.${kind}.message`) : undefined);
  return (
    <View style={styles.container}>
      <IconTile
        icon={icon ?? APPEARANCES[kind].icon}
        tone={APPEARANCES[kind].tone}
        size={56}
        shape="circle"
      />
      <Text variant="section" role="heading" aria-level={2} align="center" style={styles.title}>
        {title ?? (isFailure && t(`status.${kind}.title`))}
      </Text>
      {displayedMessage !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {displayedMessage}
        </Text>
      )}
      {action && (
        <Button {...action} variant={isFailure ? 'secondary' : 'primary'} style={styles.action} />
      )}
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { maxWidth: '100%', marginTop: spacing.md },
  message: { maxWidth: '100%' },
  action: { minWidth: 180, marginTop: spacing.lg },
}));
