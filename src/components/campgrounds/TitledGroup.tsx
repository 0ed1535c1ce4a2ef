import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, SectionHeader, Text } from '@/components/ui';

interface TitledGroupProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** A section heading over content that needs no card. */
export function TitledGroup({ title, hint, children }: TitledGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View>
        <SectionHeader title={title} />
        {hint !== undefined && (
          <Text variant="support" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({ group: { gap: 10 } }));
