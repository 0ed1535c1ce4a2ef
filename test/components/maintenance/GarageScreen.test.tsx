import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import type { Schemas } from '@/lib/api/types';
import { toCalendarDate } from '@/lib/units';

import { createApiError } from '../../fakes/api/fakeApi';
import { addMaintenanceEndpoints, buildLog, buildTask } from '../../fakes/api/maintenance';
import { renderApp } from '../../support/renderApp';
import { createTestApp } from '../../support/testApp';
import { fillField, pressButton } from '../ui/interactions';

async function renderGarage(
  tasks: Schemas['MaintenanceTask'][] = [],
  logs: Schemas['ServiceLog'][] = [],
) {
  const context = await createTestApp();
  context.account.rvs[0].odometerKm = 16_093;
  const server = addMaintenanceEndpoints(context.fakeApi, tasks, logs);
  renderApp(context, '/garage');
  await screen.findByText('Service history');
  return { ...context, server };
}

test('the Garage tab counts the due tasks', async () => {
  await renderGarage([
    buildTask(),
    buildTask({ id: 'task-2' }),
    buildTask({ id: 'task-3', intervalDays: 7300 }),
  ]);

  expect(screen.getByRole('tab', { name: 'Garage, 2 due' })).toBeOnTheScreen();
});

test('a service logged without signal makes a due task OK and pending', async () => {
  const { fakeApi } = await renderGarage([buildTask()]);
  fakeApi.isReachable = false;

  await pressButton('Log a service: Inspect roof seals');
  await pressButton('Save service');

  expect(await screen.findByText('OK')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a future service date is refused with the cause', async () => {
  await renderGarage([buildTask()]);
  await pressButton('Log a service: Inspect roof seals');
  await pressButton(/^Date of service/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2999-01-01');

  await pressButton('Save service');

  expect(await screen.findByText(/That date is in the future/)).toBeOnTheScreen();
});

test('a lower odometer reading is accepted after confirmation', async () => {
  const { account } = await renderGarage();
  await pressButton(/^Odometer/);
  await fillField('Current reading', '9,000');

  await pressButton('Save');
  await pressButton('Use 9,000 mi');

  await waitFor(() => expect(account.rvs[0].odometerKm).toBe(14_484));
});

test('the starter list adds the chosen tasks with their edited intervals', async () => {
  const { server } = await renderGarage();
  await pressButton('See the starter list');
  fireEvent(await screen.findByRole('switch', { name: 'Check tires' }), 'valueChange', false);
  fireEvent.changeText(screen.getAllByLabelText('Time interval')[0], '120');

  await pressButton('Add 7 tasks');

  await waitFor(() => expect(server.tasks).toHaveLength(7));
  expect(server.tasks.slice(0, 2)).toMatchObject([
    { name: 'Inspect roof seals', intervalDays: 120 },
    { name: 'Test detectors' },
  ]);
});

test('an edit sends only the changed fields', async () => {
  const { fakeApi } = await renderGarage([buildTask()]);
  fireEvent.press(screen.getByText('Inspect roof seals'));
  await pressButton('Edit task');
  await fillField('Time interval', '120');

  await pressButton('Save task');

  await waitFor(() =>
    expect(fakeApi.requests.find(({ method }) => method === 'patch')?.body).toEqual({
      intervalDays: 120,
    }),
  );
});

test('a task can be edited after a service was logged in a later time zone', async () => {
  const tomorrow = toCalendarDate(addDays(new Date(), 1));
  const { server } = await renderGarage([buildTask()], [buildLog({ doneAt: tomorrow })]);
  fireEvent.press(screen.getByText('Inspect roof seals'));
  await pressButton('Edit task');
  await fillField('Time interval', '120');

  await pressButton('Save task');

  await waitFor(() => expect(server.tasks[0].intervalDays).toBe(120));
});

test('a refused write is shown in the Garage', async () => {
  const { fakeApi } = await renderGarage([buildTask()]);
  fakeApi.handle('post', '/service-logs', () => Promise.reject(createApiError(400, 'invalid')));

  await pressButton('Log a service: Inspect roof seals');
  await pressButton('Save service');

  expect(await screen.findByText('1 change couldn’t be saved')).toBeOnTheScreen();
});

test('the history totals costs and exports them', async () => {
  const { services } = await renderGarage(
    [buildTask()],
    [buildLog({ costCents: 1050 }), buildLog({ id: 'log-2', costCents: 2000 })],
  );
  await pressButton(/^Service history/);

  await pressButton('Export as CSV');

  expect(screen.getByText('$30.50')).toBeOnTheScreen();
  await waitFor(() => expect(services.share.sharedFiles[0].text).toContain(',10.50,'));
});
