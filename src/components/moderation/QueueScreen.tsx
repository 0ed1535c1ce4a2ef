import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  createStyles,
  ListGap,
  Screen,
  StatusView,
  useListContentStyle,
} from '@/components/ui';
import { spacing } from '@/lib/theme';

import { QueueStatus } from './QueueStatus';
import type { ModerationQueue } from './useModerationQueue';

interface QueueScreenProps<Item> {
  title: string;
  queue: ModerationQueue<Item>;
  renderItem(item: Item): ReactElement;
  emptyTitle: string;
  emptyMessage: string;
  filter?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function QueueScreen<Item extends { id: string }>({
  title,
  queue,
  renderItem,
  emptyTitle,
  emptyMessage,
  filter,
  footer,
  children,
}: QueueScreenProps<Item>) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const contentStyle = useListContentStyle();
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

  return (
    <Screen title={title} footer={footer} isScrollable={false} showsOfflineBanner={Boolean(items)}>
      {filter && <View style={styles.filter}>{filter}</View>}
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        // The key keeps a recycled cell from inheriting another item's pending decision.
        renderItem={({ item }) => <Fragment key={item.id}>{renderItem(item)}</Fragment>}
        ItemSeparatorComponent={ListGap}
        ListFooterComponent={queue.hasNextPage ? loadMoreButton : null}
        ListEmptyComponent={
          items ? (
            <StatusView icon="checkmark-done-outline" title={emptyTitle} message={emptyMessage} />
          ) : (
            <QueueStatus query={queue} />
          )
        }
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshQueue}
      />
      {children}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  filter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  loadMore: { marginTop: spacing.md },
}));
