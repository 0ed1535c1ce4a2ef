import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/lib/theme';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import { createStyles } from './theme';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

interface SectionProps extends Partial<SectionHeaderProps> {
  footer?: string;
  children: ReactNode;
}

/** Groups rows in one card, with a divider between children. */
export function Section({ title, action, footer, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} action={action} />}
      <Card isPadded={false}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <View key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </View>
          ))}
      </Card>
      {footer !== undefined && (
        <Text variant="support" color="textMuted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { flexShrink: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
  footer: { paddingHorizontal: spacing.xs },
}));
