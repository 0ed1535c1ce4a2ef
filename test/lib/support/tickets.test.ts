import {
  overlayTickets,
  submitTicket,
  TICKETS_QUERY_KEY,
  ticketSchema,
} from '@/lib/support/tickets';

import { addSupportEndpoints, buildTicket } from '../../fakes/api/support';
import { createTestApp } from '../../support/testApp';

async function queueTickets(...ids: string[]) {
  const { app, setOnline } = await createTestApp();
  setOnline(false);
  for (const id of ids) await submitTicket(app, { id, subject: 'Subject', message: 'Message' });
  return app.queue.store.getState().writes;
}

test('queued tickets come first, newest first', async () => {
  const writes = await queueTickets('older', 'newer');

  const tickets = overlayTickets([buildTicket({ id: 'sent' })], writes);

  expect(tickets.map(({ id, state }) => [id, state])).toEqual([
    ['newer', 'queued'],
    ['older', 'queued'],
    ['sent', 'open'],
  ]);
});

test('a ticket whose response was lost is shown once, as the server has it', async () => {
  const writes = await queueTickets('ticket-1');

  expect(overlayTickets([buildTicket()], writes)).toEqual([buildTicket()]);
});

test.each([
  [{ subject: ' ', message: 'Text' }, 'Enter a subject.'],
  [{ subject: 'x'.repeat(121), message: 'Text' }, 'Keep the subject to 120 characters or fewer.'],
  [{ subject: 'Text', message: '' }, 'Enter a message.'],
])('invalid input names its field: %#', (values, expectedMessage) => {
  expect(ticketSchema.safeParse(values).error?.issues[0].message).toBe(expectedMessage);
});

test('an accepted ticket is stored, so it outlasts a signal that drops before the refetch', async () => {
  const { app, fakeApi } = await createTestApp();
  addSupportEndpoints(fakeApi, []);
  await app.cache.write(TICKETS_QUERY_KEY, [buildTicket({ id: 'older' })]);

  await submitTicket(app, { id: 'newer', subject: 'Subject', message: 'Message' });
  await app.queue.flush();

  expect(await app.cache.read(TICKETS_QUERY_KEY)).toMatchObject([
    { id: 'newer', state: 'open' },
    { id: 'older' },
  ]);
});
