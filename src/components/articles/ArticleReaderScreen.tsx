import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { Screen, Skeleton, SkeletonGroup, StatusView, useTheme } from '@/components/ui';
import { hasErrorStatus, UnreachableError } from '@/lib/api/errors';
import { buildArticleDocument } from '@/lib/articles/articleDocument';
import type { Article } from '@/lib/articles/articles';
import { radii } from '@/lib/theme';

const SKELETON_LINE_WIDTHS = ['100%', '96%', '100%', '60%'] as const;

function ArticleBody({ article }: { article: Article }) {
  const { t } = useTranslation('articles');
  const { ArticleView } = useApp().services;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const topic = t(`topics.${article.topic}`);
  const eyebrow = t('eyebrow', { topic, minutes: article.readingMinutes });
  const html = buildArticleDocument(article, { colors, fontScale, eyebrow });
  return <ArticleView html={html} title={article.title} />;
}

function ArticleSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={194} radius={radii.lg} />
      <Skeleton height={32} width="80%" />
      {SKELETON_LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} height={16} width={width} />
      ))}
    </SkeletonGroup>
  );
}

export function ArticleReaderScreen() {
  const { t } = useTranslation(['articles', 'ui']);
  const { api } = useApp();
  const { id } = useLocalSearchParams<{ id: string }>();
  const {
    data: article,
    error,
    refetch,
  } = useCachedQuery({
    queryKey: ['article', id],
    queryFn: (signal) => api.get('/articles/{id}', { path: { id }, signal }),
  });

  function renderStatus() {
    const action = { label: t('ui:retry'), onPress: () => refetch() };
    if (error === null) return <ArticleSkeleton />;
    if (error instanceof UnreachableError) {
      return (
        <StatusView
          kind="offline"
          title={t('notSaved.title')}
          message={t('notSaved.message')}
          action={action}
        />
      );
    }
    if (hasErrorStatus(error, 404)) {
      return (
        <StatusView icon="book-outline" title={t('removed.title')} message={t('removed.message')} />
      );
    }
    return <StatusView kind="error" action={action} />;
  }

  return (
    <Screen title={t('readerTitle')} list={article && <ArticleBody article={article} />}>
      {!article && renderStatus()}
    </Screen>
  );
}
