import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  createStyles,
  ListGap,
  QueryStatus,
  Screen,
  StatusView,
  Text,
  useListContentStyle,
} from '@/components/ui';
import { spacing } from '@/lib/theme';

import { TicketCard } from './TicketCard';
import { useTickets } from './useTickets';

export function TicketListScreen() {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const { tickets, query } = useTickets();
  const hasTickets = tickets.length > 0;
  const footer = (
    <Button
      label={t('newTicket')}
      icon="create-outline"
      size="large"
      onPress={() => router.push('/support/new')}
    />
  );

  return (
    <Screen title={t('title')} footer={footer} isScrollable={!hasTickets}>
      {hasTickets && (
        <FlashList
          data={tickets}
          keyExtractor={(ticket) => ticket.id}
          renderItem={({ item }) => <TicketCard ticket={item} />}
          ItemSeparatorComponent={ListGap}
          contentContainerStyle={contentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={
            query.error && !query.data ? (
              <Text variant="support" color="textMuted" align="center" style={styles.note}>
                {t('earlierUnavailable')}
              </Text>
            ) : null
          }
        />
      )}
      {!hasTickets && !query.data && <QueryStatus query={query} skeletonRowCount={3} />}
      {!hasTickets && query.data && (
        <StatusView
          icon="help-buoy-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ note: { marginTop: spacing.lg } }));
