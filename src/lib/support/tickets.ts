import { z } from 'zod';

import { fetchAllPages } from '../api/client';
import type { Schemas } from '../api/types';
import type { App } from '../app';
import { i18n } from '../i18n';
import type { QueuedWrite } from '../queue/types';
import { updateCachedList } from '../storage/cachedLists';

export const TICKETS_QUERY_KEY = ['tickets'];
export const TICKET_WRITE_KIND = 'ticket';
const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;

/** `queued` and `failed` describe a ticket that is still in the write queue. */
export type TicketState = Schemas['TicketState'] | 'queued' | 'failed';
export type Ticket = Omit<Schemas['Ticket'], 'state' | 'userId'> & { state: TicketState };

const t = i18n.getFixedT(null, 'support');

export const ticketSchema = z.object({
  subject: z
    .string()
    .trim()
    .min(1, t('form.subjectMissing'))
    .max(MAX_SUBJECT_LENGTH, t('form.subjectTooLong', { max: MAX_SUBJECT_LENGTH })),
  message: z
    .string()
    .trim()
    .min(1, t('form.messageMissing'))
    .max(MAX_MESSAGE_LENGTH, t('form.messageTooLong', { max: MAX_MESSAGE_LENGTH })),
});
export type TicketValues = z.infer<typeof ticketSchema>;

export function fetchTickets({ api }: App, signal: AbortSignal): Promise<Schemas['Ticket'][]> {
  return fetchAllPages((cursor) => api.get('/tickets', { query: { cursor }, signal }));
}

/** Queues the ticket. Passing the id of a failed ticket replaces it. */
export function submitTicket(app: App, body: Schemas['TicketRequest']): Promise<void> {
  return app.queue.enqueue({
    id: body.id,
    kind: TICKET_WRITE_KIND,
    title: t('writeTitle', { subject: body.subject }),
    method: 'post',
    url: '/tickets',
    body,
    editHref: `/support/new?id=${body.id}`,
  });
}

/** Stores an accepted ticket as the newest of the list. */
export async function storeTicketResult(
  app: App,
  { id, kind }: QueuedWrite,
  response: unknown,
): Promise<void> {
  if (kind !== TICKET_WRITE_KIND) return;
  await updateCachedList<Ticket>(app, TICKETS_QUERY_KEY, (tickets) => [
    response as Ticket,
    ...tickets.filter((ticket) => ticket.id !== id),
  ]);
}

export function toQueuedTicket({ body, failure, createdAt }: QueuedWrite): Ticket {
  const state = failure ? 'failed' : 'queued';
  return { ...(body as Schemas['TicketRequest']), state, createdAt, reply: null, repliedAt: null };
}

/** Returns the queued tickets, newest first, and then the server's. */
export function overlayTickets(sentTickets: Ticket[], writes: QueuedWrite[]): Ticket[] {
  const sentIds = new Set(sentTickets.map((ticket) => ticket.id));
  const queuedTickets = writes.filter((write) => !sentIds.has(write.id)).map(toQueuedTicket);
  return [...queuedTickets.reverse(), ...sentTickets];
}
