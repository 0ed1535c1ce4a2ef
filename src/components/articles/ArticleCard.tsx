import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, createStyles, Icon, Text, useIsTextCrowded } from '@/components/ui';
import type { ArticleSummary } from '@/lib/articles/articles';
import { radii, spacing } from '@/lib/theme';

interface ArticleCardProps {
  article: ArticleSummary;
  isFeatured: boolean;
}

export function ArticleCard({ article, isFeatured }: ArticleCardProps) {
  const { t } = useTranslation('articles');
  const styles = useStyles();
  const topic = t(`topics.${article.topic}`);
  const isTextCrowded = useIsTextCrowded();
  const hasWideCover = isFeatured || isTextCrowded;
  return (
    <Card
      isPadded={false}
      accessibilityLabel={`${article.title}, ${topic}`}
      onPress={() => router.push(`/articles/${article.id}`)}
      style={!hasWideCover && styles.row}
    >
      <View style={[styles.cover, hasWideCover ? styles.wideCover : styles.squareCover]}>
        {article.coverUrl ? (
          <Image
            source={article.coverUrl}
            recyclingKey={article.id}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="book-outline" size={32} color="accentText" />
        )}
      </View>
      <View style={hasWideCover ? styles.stackedText : styles.rowText}>
        <Text variant="meta" color="accentText">
          {t('eyebrow', { topic, minutes: article.readingMinutes })}
        </Text>
        <Text variant={isFeatured ? 'sheet' : 'card'}>{article.title}</Text>
        <Text variant="support" color="textSecondary" numberOfLines={isFeatured ? 3 : 2}>
          {article.summary}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  wideCover: { aspectRatio: 9 / 5 },
  squareCover: { width: 92, height: 92, borderRadius: radii.md },
  stackedText: { gap: spacing.xs, padding: spacing.lg },
  rowText: { flex: 1, gap: spacing.xxs },
}));
