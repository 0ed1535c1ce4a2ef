import { View } from 'react-native';

import { Card, createStyles, IconTile, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';
import { formatDate } from '@/lib/units';

interface TicketMessageProps {
  author: string;
  sentAt: string;
  text: string;
  isReply?: boolean;
}

export function TicketMessage({ author, sentAt, text, isReply = false }: TicketMessageProps) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <IconTile
          icon={isReply ? 'help-buoy-outline' : 'person-outline'}
          tone={isReply ? 'accent' : 'neutral'}
          shape="circle"
        />
        <View style={styles.author}>
          <Text variant="card">{author}</Text>
          <Text variant="meta" color="textMuted">
            {formatDate(sentAt)}
          </Text>
        </View>
      </View>
      <Text selectable>{text}</Text>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
}));
