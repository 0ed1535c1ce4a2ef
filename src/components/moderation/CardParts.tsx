import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import type { Schemas } from '@/lib/api/types';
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

interface DecisionButtonsProps {
  mutation: {
    isPending: boolean;
    variables: Schemas['SubmissionDecision'] | undefined;
    mutate(decision: Schemas['SubmissionDecision']): void;
  };
}

export function DecisionButtons({ mutation }: DecisionButtonsProps) {
  const { t } = useTranslation('moderation');
  return (
    <CardActions>
      <CardButton
        label={t('decline')}
        variant="destructive"
        {...bindDecision(mutation, 'decline')}
      />
      <CardButton label={t('approve')} icon="checkmark" {...bindDecision(mutation, 'approve')} />
    </CardActions>
  );
}

/** Returns the props of a button that sends `decision`, and waits while another is in flight. */
export function bindDecision<Decision>(
  mutation: { isPending: boolean; variables?: Decision; mutate(decision: Decision): void },
  decision: NoInfer<Decision>,
) {
  const { isPending, variables, mutate } = mutation;
  return {
    onPress: () => mutate(decision),
    isLoading: isPending && variables === decision,
    disabled: isPending && variables !== decision,
  };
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 120 },
  fullWidth: { flexBasis: '100%' },
}));
