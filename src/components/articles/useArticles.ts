import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useApp, useIsOnline } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { fetchArticles, searchSummaries, type ArticleTopic } from '@/lib/articles/articles';

const SEARCH_DELAY_MS = 250;

export function useArticles(topic: ArticleTopic | null, searchText: string) {
  const { api } = useApp();
  const isOnline = useIsOnline();
  const search = searchText.trim();
  const [serverSearch] = useDebounce(search, SEARCH_DELAY_MS);
  const library = useCachedQuery({
    queryKey: ['articles'],
    queryFn: (signal) => fetchArticles(api, signal),
  });
  const serverMatches = useQuery({
    queryKey: ['articleSearch', serverSearch],
    queryFn: ({ signal }) => fetchArticles(api, signal, serverSearch),
    enabled: isOnline && serverSearch !== '',
  });

  const isServerCurrent = serverSearch === search;
  const matches =
    (isServerCurrent && serverMatches.data) || searchSummaries(library.data ?? [], search);
  return {
    library,
    articles: matches.filter((article) => topic === null || article.topic === topic),
    isSearching: !isServerCurrent || serverMatches.isLoading,
  };
}
