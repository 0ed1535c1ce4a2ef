import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, createStyles, Icon, Text } from '@/components/ui';
import type { Ticket } from '@/lib/support/tickets';
import { spacing } from '@/lib/theme';
import { formatDate } from '@/lib/units';

import { TicketStateBadge } from './TicketStateBadge';

export function TicketCard({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { id, subject, message, reply, state, repliedAt, createdAt } = ticket;
  return (
    <Card onPress={() => router.push(`/support/${id}`)}>
      <View style={styles.header}>
        <TicketStateBadge state={state} />
        <Text variant="meta" color="textMuted">
          {formatDate(repliedAt ?? createdAt)}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="card" numberOfLines={2}>
            {subject}
          </Text>
          <Text variant="support" color="textSecondary" numberOfLines={2}>
            {reply === null ? message : t('replyPreview', { reply })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
}));
