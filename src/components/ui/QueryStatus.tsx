import { useTranslation } from 'react-i18next';

import { UnreachableError } from '@/lib/api/errors';

import { SkeletonList } from './Skeleton';
import { StatusView } from './StatusView';

interface QueryStatusProps {
  query: { error: Error | null; refetch: () => unknown };
  skeletonRowCount?: number;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryStatus({ query, skeletonRowCount }: QueryStatusProps) {
  const { t } = useTranslation('ui');
  if (!query.error) return <SkeletonList rowCount={skeletonRowCount} />;
  return (
    <StatusView
      kind={query.error instanceof UnreachableError ? 'offline' : 'error'}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}
