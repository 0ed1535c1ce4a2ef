import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Action,
  Button,
  createStyles,
  Screen,
  ScreenList,
  SegmentedControl,
  StatusView,
} from '@/components/ui';
import { spacing } from '@/lib/theme';

import { QueueStatus } from './QueueStatus';
import type { ModerationQueue } from './useModerationQueue';

interface QueueScreenProps<Item, State> {
  title: string;
  queue: ModerationQueue<Item>;
  renderItem(item: Item): ReactElement;
  emptyTitle: string;
  emptyMessage: string;
  stateFilter?: {
    options: { value: State; label: string }[];
    value: State;
    onChange(state: NoInfer<State>): void;
  };
  addAction?: Action;
}

export function QueueScreen<Item extends { id: string }, State extends string>({
  title,
  queue,
  renderItem,
  emptyTitle,
  emptyMessage,
  stateFilter,
  addAction,
}: QueueScreenProps<Item, State>) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = queue.data;

  async function refreshQueue() {
    setIsRefreshing(true);
    await queue.refetch();
    setIsRefreshing(false);
  }

  const loadMoreButton = (
    <Button
      label={t('loadMore')}
      variant="plain"
      isLoading={queue.isFetchingNextPage}
      onPress={queue.fetchNextPage}
      style={styles.loadMore}
    />
  );

  const filter = stateFilter && <SegmentedControl label={t('stateFilter')} {...stateFilter} />;
  const hasItems = items !== undefined && items.length > 0;

  const list = hasItems && (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.id}
      // The key keeps a recycled cell from inheriting another item's pending decision.
      renderItem={({ item }) => <Fragment key={item.id}>{renderItem(item)}</Fragment>}
      ListHeaderComponent={filter}
      ListHeaderComponentStyle={filter && styles.filter}
      ListFooterComponent={queue.hasNextPage ? loadMoreButton : null}
      refreshing={isRefreshing}
      onRefresh={refreshQueue}
    />
  );

  return (
    <Screen
      title={title}
      footer={addAction && <Button icon="add" size="large" {...addAction} />}
      list={list}
      showsOfflineBanner={items !== undefined}
      onRefresh={refreshQueue}
      isRefreshing={isRefreshing}
    >
      {!hasItems && filter}
      {items === undefined && <QueueStatus query={queue} />}
      {items?.length === 0 && (
        <StatusView icon="checkmark-done-outline" title={emptyTitle} message={emptyMessage} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  filter: { paddingBottom: spacing.lg },
  loadMore: { marginTop: spacing.md },
}));
