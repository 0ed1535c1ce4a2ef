import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  createStyles,
  QueryStatus,
  Screen,
  ScreenList,
  StatusView,
  Text,
} from '@/components/ui';
import { spacing } from '@/lib/theme';

import { TicketCard } from './TicketCard';
import { useTickets } from './useTickets';

export function TicketListScreen() {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { tickets, query } = useTickets();
  const footer = (
    <Button
      label={t('newTicket')}
      icon="create-outline"
      size="large"
      onPress={() => router.push('/support/new')}
    />
  );

  if (tickets.length === 0) {
    return (
      <Screen title={t('title')} footer={footer}>
        {query.data ? (
          <StatusView
            icon="help-buoy-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        ) : (
          <QueryStatus query={query} skeletonRowCount={3} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      footer={footer}
      list={
        <ScreenList
          data={tickets}
          keyExtractor={(ticket) => ticket.id}
          renderItem={({ item }) => <TicketCard ticket={item} />}
          ListFooterComponent={
            query.error && !query.data ? (
              <Text variant="support" color="textMuted" align="center" style={styles.note}>
                {t('earlierUnavailable')}
              </Text>
            ) : null
          }
        />
      }
    />
  );
}

const useStyles = createStyles(() => ({ note: { marginTop: spacing.lg } }));
