import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  createStyles,
  QueryStatus,
  Screen,
  StatusView,
  Text,
} from '@/components/ui';
import { spacing } from '@/lib/theme';

import { TicketMessage } from './TicketMessage';
import { TICKET_APPEARANCES, TicketStateBadge } from './TicketStateBadge';
import { useTickets } from './useTickets';

export function TicketScreen({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { tickets, query } = useTickets();
  const ticket = tickets.find(({ id }) => id === ticketId);

  if (!ticket) {
    return (
      <Screen title={t('ticket.title')}>
        {query.data && !query.isFetching ? (
          <StatusView
            title={t('ticket.missingTitle')}
            message={t('ticket.missingMessage')}
            action={{ label: t('ticket.showAll'), onPress: () => router.dismissTo('/support') }}
          />
        ) : (
          <QueryStatus query={query} skeletonRowCount={2} />
        )}
      </Screen>
    );
  }

  const { state, subject, message, createdAt, reply, repliedAt } = ticket;
  const footer =
    state === 'failed' ? (
      <Button
        label={t('ticket.edit')}
        size="large"
        onPress={() => router.replace(`/support/new?id=${ticketId}`)}
      />
    ) : (
      (state === 'answered' || state === 'closed') && (
        <Button
          label={t('ticket.writeAgain')}
          variant="secondary"
          size="large"
          onPress={() => router.replace('/support/new')}
        />
      )
    );

  return (
    <Screen title={t('ticket.title')} footer={footer}>
      <View style={styles.heading}>
        <TicketStateBadge state={state} />
        <Text variant="section" role="heading" aria-level={2}>
          {subject}
        </Text>
      </View>
      <TicketMessage author={t('ticket.you')} sentAt={createdAt} text={message} />
      {reply !== null && repliedAt !== null && (
        <TicketMessage author={t('ticket.team')} sentAt={repliedAt} text={reply} isReply />
      )}
      {state !== 'answered' && (
        <Banner {...TICKET_APPEARANCES[state]} message={t(`explanations.${state}`)} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ heading: { gap: spacing.sm } }));
