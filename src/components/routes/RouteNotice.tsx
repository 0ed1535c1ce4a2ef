import { Pressable, View } from 'react-native';

import {
  createStyles,
  Icon,
  type IconName,
  Text,
  useIsTextCrowded,
  useTheme,
} from '@/components/ui';
import { getToneColors, radii, sizes, spacing, type Tone } from '@/lib/theme';

interface RouteNoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** Shows the notice's position on the map. */
  onPress?: () => void;
  testID?: string;
}

export function RouteNotice({ tone, icon, title, detail, onPress, testID }: RouteNoticeProps) {
  const styles = useStyles();
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  const isTextCrowded = useIsTextCrowded();
  const rowStyle = [styles.row, isTextCrowded && styles.stacked, { backgroundColor: background }];
  const content = (
    <>
      <Icon name={icon} tint={foreground} />
      <View style={isTextCrowded ? styles.stackedBody : styles.body}>
        <Text variant="support" style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="support" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {onPress && !isTextCrowded && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={rowStyle}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  stackedBody: { gap: spacing.xxs },
  pressed: { backgroundColor: colors.surfacePressed },
  body: { flex: 1, gap: spacing.xxs },
  title: { fontWeight: '700' },
}));
