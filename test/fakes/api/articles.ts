import type { Article } from '@/lib/articles/articles';

import { createApiError, type FakeApi } from './fakeApi';

export function buildArticle(values: Partial<Article> = {}): Article {
  return {
    id: 'article-1',
    title: 'Check your tires',
    summary: 'Pressure and age.',
    topic: 'diy',
    coverUrl: '',
    readingMinutes: 2,
    publishedAt: '2027-01-01T00:00:00Z',
    body: 'Use a gauge.',
    bodyHtml: '<p>Use a gauge.</p>',
    ...values,
  };
}

export function addArticleEndpoints(api: FakeApi, articles: Article[]) {
  api.handle('get', '/articles', ({ query: { search = '' } }) => ({
    results: articles.filter(({ title, body }) => `${title} ${body}`.includes(search)),
    next: null,
  }));
  api.handle('get', '/articles/{id}', ({ path }) => {
    const article = articles.find(({ id }) => id === path.id);
    if (!article) throw createApiError(404, 'not_found');
    return article;
  });
}
