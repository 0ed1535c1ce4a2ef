import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  Chip,
  createStyles,
  QueryStatus,
  Screen,
  ScreenList,
  SearchField,
  SkeletonList,
  StatusView,
  type IconName,
} from '@/components/ui';
import { ARTICLE_TOPICS, type ArticleTopic } from '@/lib/articles/articles';
import { spacing } from '@/lib/theme';

import { ArticleCard } from './ArticleCard';
import { useArticles } from './useArticles';

const MAX_SEARCH_LENGTH = 100;

const TOPIC_ICONS: Record<ArticleTopic, IconName> = {
  destinations: 'compass-outline',
  diy: 'construct-outline',
  tips: 'bulb-outline',
  reviews: 'star-outline',
};

export function ArticleListScreen() {
  const { t } = useTranslation('articles');
  const styles = useStyles();
  const [topic, setTopic] = useState<ArticleTopic | null>(null);
  const [search, setSearch] = useState('');
  const { library, articles, isSearching } = useArticles(topic, search);
  const isFeatured = (index: number) => index === 0 && search === '';

  function clearFilters(): void {
    setTopic(null);
    setSearch('');
  }

  function renderEmptyState() {
    if (!library.data) return <QueryStatus query={library} />;
    if (isSearching) return <SkeletonList />;
    if (library.data.length === 0) {
      return (
        <StatusView icon="book-outline" title={t('empty.title')} message={t('empty.message')} />
      );
    }
    return (
      <StatusView
        icon="search-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ label: t('noMatch.action'), onPress: clearFilters }}
      />
    );
  }

  const list = (
    <ScreenList
      key={topic}
      data={articles}
      keyExtractor={({ id }) => id}
      getItemType={(_, index) => (isFeatured(index) ? 'featured' : 'row')}
      renderItem={({ item, index }) => (
        <ArticleCard article={item} isFeatured={isFeatured(index)} />
      )}
      ListEmptyComponent={renderEmptyState()}
      keyboardDismissMode="on-drag"
    />
  );

  return (
    <Screen variant="tab" title={t('title')} list={list}>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          value={search}
          onChangeText={setSearch}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </View>
      <View role="radiogroup" aria-label={t('topicFilter')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.topics}
        >
          {[null, ...ARTICLE_TOPICS].map((option) => (
            <Chip
              key={option ?? 'all'}
              role="radio"
              icon={option ? TOPIC_ICONS[option] : undefined}
              label={t(`topics.${option ?? 'all'}`)}
              isSelected={option === topic}
              onPress={() => setTopic(option)}
            />
          ))}
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  topics: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
