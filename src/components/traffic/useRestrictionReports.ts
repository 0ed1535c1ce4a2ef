import { useMemo } from 'react';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import {
  fetchRestrictionReports,
  overlayReportWrites,
  REPORT_WRITE_PREFIX,
  REPORTS_QUERY_KEY,
} from '@/lib/traffic/restrictionReports';

/** The user's reports. Those made without signal are listed even if the server's never loaded. */
export function useRestrictionReports() {
  const app = useApp();
  const query = useCachedQuery({
    queryKey: REPORTS_QUERY_KEY,
    queryFn: (signal) => fetchRestrictionReports(app, signal),
  });
  const writes = useQueuedWrites(REPORT_WRITE_PREFIX);
  const reports = useMemo(
    () => overlayReportWrites(query.data ?? [], writes),
    [query.data, writes],
  );
  return { query, reports };
}
