import { createElement } from 'react';

import type { ArticleViewProps } from '@/lib/services/articleView';

export function FakeArticleView(props: ArticleViewProps) {
  return createElement('ArticleView', { testID: 'article-view', ...props });
}
