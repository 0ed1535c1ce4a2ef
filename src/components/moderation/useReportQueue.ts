import { useApp } from '@/components/app/runtimeContext';

import { useModerationQueue } from './useModerationQueue';

export function useReportQueue() {
  const { api } = useApp();
  return useModerationQueue(['reports'], (cursor) =>
    api.get('/moderation/restriction-reports', { query: { cursor } }),
  );
}
