import { fetchAllPages, type ApiClient } from '../api/client';
import type { Schemas } from '../api/types';

export type Article = Schemas['Article'];
export type ArticleSummary = Schemas['ArticleSummary'];
export type ArticleTopic = Schemas['ArticleTopic'];

export const ARTICLE_TOPICS: ArticleTopic[] = ['destinations', 'diy', 'tips', 'reviews'];

export function fetchArticles(
  api: ApiClient,
  signal: AbortSignal,
  search?: string,
): Promise<ArticleSummary[]> {
  return fetchAllPages((cursor) => api.get('/articles', { query: { search, cursor }, signal }));
}

/** Searches titles and summaries. The server, when it is reachable, searches bodies too. */
export function searchSummaries(articles: ArticleSummary[], search: string): ArticleSummary[] {
  const words = search.toLowerCase().split(/\s+/);
  return articles.filter(({ title, summary }) => {
    const text = `${title} ${summary}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
