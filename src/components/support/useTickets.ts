import { useMemo } from 'react';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { useLiveEvents } from '@/components/app/useLiveEvents';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { refreshQuery } from '@/lib/live/refreshQuery';
import {
  fetchTickets,
  overlayTickets,
  TICKET_WRITE_KIND,
  TICKETS_QUERY_KEY,
} from '@/lib/support/tickets';

/** The user's tickets, queued ones included, kept current by live events. */
export function useTickets() {
  const app = useApp();
  const writes = useQueuedWrites(TICKET_WRITE_KIND);
  const query = useCachedQuery({
    queryKey: TICKETS_QUERY_KEY,
    queryFn: (signal) => fetchTickets(app, signal),
  });
  const refreshTickets = () => refreshQuery(app.queryClient, TICKETS_QUERY_KEY);
  useLiveEvents({
    onEvent: (event) => event.type === 'ticket.changed' && refreshTickets(),
    onSubscribed: refreshTickets,
  });
  const tickets = useMemo(() => overlayTickets(query.data ?? [], writes), [query.data, writes]);
  return { tickets, query };
}
