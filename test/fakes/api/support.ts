import type { Schemas } from '@/lib/api/types';

import type { FakeApi } from './fakeApi';

export function buildTicket(values: Partial<Schemas['Ticket']> = {}): Schemas['Ticket'] {
  return {
    id: 'ticket-1',
    userId: 'user-1',
    subject: 'Wrong height',
    message: 'The bridge is lower than shown.',
    state: 'open',
    reply: null,
    repliedAt: null,
    createdAt: '2027-01-05T12:00:00Z',
    ...values,
  };
}

/** Adds the ticket endpoints, which read and write `tickets`. */
export function addSupportEndpoints(api: FakeApi, tickets: Schemas['Ticket'][]): void {
  api.handle('get', '/tickets', () => ({ results: tickets, next: null }));
  api.handle('post', '/tickets', ({ body }) => {
    if (!tickets.some(({ id }) => id === body.id)) tickets.unshift(buildTicket(body));
    return buildTicket(body);
  });
}
