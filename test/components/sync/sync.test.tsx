import { fireEvent, screen } from '@testing-library/react-native';

import { createApiError } from '../../fakes/api/fakeApi';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';

async function openWithRefusedWrite() {
  const context = await createTestApp();
  context.fakeApi.handleRaw('post', '/tips', () => {
    throw createApiError(403, 'verification_required');
  });
  const { queue } = context.app;
  await queue.enqueue({ id: '1', kind: 'tip', title: 'Tip', method: 'post', url: '/tips' });
  await queue.flush();
  renderApp(context, '/sync');
  await screen.findByText('Not sent');
  return context;
}

test('a refused write shows its cause', async () => {
  await openWithRefusedWrite();

  expect(screen.getByText(/Only verified RVers/)).toBeTruthy();
});

test('retry sends a refused write again', async () => {
  const { fakeApi } = await openWithRefusedWrite();
  fakeApi.handleRaw('post', '/tips', () => ({ status: 204 }));

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByText('Everything is sent')).toBeTruthy();
});

test('discard removes the write after a confirmation', async () => {
  await openWithRefusedWrite();

  fireEvent.press(screen.getByText('Discard'));
  await screen.findByText('Discard this change?');
  fireEvent.press(screen.getAllByText('Discard').at(-1)!);

  expect(await screen.findByText('Everything is sent')).toBeTruthy();
});
