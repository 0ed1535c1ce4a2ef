import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  type ButtonProps,
  createStyles,
  type IconName,
  IconTile,
  Text,
  useIsTextCrowded,
} from '@/components/ui';
import { radii, spacing, type Tone } from '@/lib/theme';

interface CardHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function CardHeader({ icon, tone = 'accent', title, subtitle, trailing }: CardHeaderProps) {
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  return (
    <View style={styles.header}>
      {!isTextCrowded && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.headerText, isTextCrowded && styles.fullWidth]}>
        <Text variant="card">{title}</Text>
        <Text variant="support" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

/** A tinted block for what accompanies an item: flags, proposed facts or a reply. */
export function CardInset({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={useStyles().inset}>
      {title !== undefined && (
        <Text variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function CardStatusRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().statusRow}>{children}</View>;
}

export function CardActions({ children }: { children: ReactNode }) {
  return <View style={useStyles().actions}>{children}</View>;
}

export function CardButton(props: ButtonProps) {
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  return (
    <Button
      variant="secondary"
      size="small"
      style={[styles.button, isTextCrowded && styles.fullWidth]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1, gap: spacing.xxs },
  inset: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 120 },
  fullWidth: { flexBasis: '100%' },
}));
