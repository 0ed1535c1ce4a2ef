import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api/types';
import { submitTicket } from '@/lib/support/tickets';

import { createApiError } from '../../fakes/api/fakeApi';
import { addSupportEndpoints, buildTicket } from '../../fakes/api/support';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';

async function createSupportApp(tickets: Schemas['Ticket'][] = []) {
  const context = await createTestApp();
  addSupportEndpoints(context.fakeApi, tickets);
  return context;
}

test('a ticket written offline is queued, then open', async () => {
  const context = await createSupportApp();
  context.setOnline(false);
  renderApp(context, '/support');

  fireEvent.press(await screen.findByRole('button', { name: 'Contact support' }));
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Wrong height');
  fireEvent.changeText(screen.getByLabelText('Message'), 'The bridge is lower.');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByText('Queued')).toBeTruthy();

  act(() => context.setOnline(true));
  expect(await screen.findByText('Open')).toBeTruthy();
});

test('a missing subject is named and the message is kept', async () => {
  renderApp(await createSupportApp(), '/support/new');

  fireEvent.changeText(await screen.findByLabelText('Message'), 'The bridge is lower.');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Enter a subject.')).toBeTruthy();
  expect(screen.getByDisplayValue('The bridge is lower.')).toBeTruthy();
});

test('a reply appears on the open ticket', async () => {
  const tickets = [buildTicket()];
  const context = await createSupportApp(tickets);
  renderApp(context, '/support/ticket-1');
  await screen.findByText('Open');

  tickets[0] = buildTicket({ state: 'answered', reply: 'Fixed.', repliedAt: '2027-01-06T12:00Z' });
  act(() => context.services.network.emitLiveEvent({ type: 'ticket.changed' }));

  expect(await screen.findByText('Fixed.')).toBeTruthy();
});

test('a refused ticket is edited and sent under the same id', async () => {
  const context = await createTestApp();
  context.fakeApi.handle('post', '/tickets', () => {
    throw createApiError(400, 'invalid');
  });
  await submitTicket(context.app, { id: 'ticket-1', subject: 'Height', message: 'Too low.' });
  await context.app.queue.flush();
  const tickets: Schemas['Ticket'][] = [];
  addSupportEndpoints(context.fakeApi, tickets);
  renderApp(context, '/support');

  fireEvent.press(await screen.findByText('Not sent'));
  fireEvent.press(await screen.findByRole('button', { name: 'Edit and resend' }));
  fireEvent.changeText(await screen.findByDisplayValue('Height'), 'Bridge height');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() =>
    expect(tickets).toMatchObject([{ id: 'ticket-1', subject: 'Bridge height' }]),
  );
});
