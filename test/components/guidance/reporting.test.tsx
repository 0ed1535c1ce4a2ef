import { act, screen } from '@testing-library/react-native';

import { UNDO_PERIOD_MS } from '@/components/guidance/useReporting';

import { drawTownRoute } from '../../fakes/api/drawnRoutes';
import { buildAlert } from '../../fakes/api/traffic';
import { addCleanup } from '../../support/cleanup';
import { pressButton, renderDrive } from './drivingApp';

async function renderReportingDrive() {
  const context = await renderDrive(drawTownRoute());
  const { fakeApi, app } = context;
  const alerts = new Map<string, { kind: string; lat: number }>();
  fakeApi.handle('post', '/traffic', ({ body }) => {
    alerts.set(body.id, body);
    return buildAlert([0, 0], body);
  });
  fakeApi.handle('delete', '/traffic/{id}/report', ({ path }) => void alerts.delete(path.id));
  return {
    ...context,
    getAlerts: () => [...alerts.values()],
    getQueuedBodies: () => app.queue.store.getState().writes.map(({ body }) => body),
  };
}

test('one tap reports a traffic jam', async () => {
  const { getAlerts } = await renderReportingDrive();

  await pressButton('Report a traffic jam here');

  expect(await screen.findByText('Reported. Thanks!')).toBeOnTheScreen();
  expect(getAlerts()).toMatchObject([{ kind: 'jam' }]);
});

test('a double tap reports once', async () => {
  const { getAlerts } = await renderReportingDrive();

  await pressButton('Report a traffic jam here');
  await pressButton('Report a traffic jam here');

  expect(getAlerts()).toHaveLength(1);
});

test('undo withdraws a traffic report', async () => {
  const { getAlerts } = await renderReportingDrive();
  await pressButton('Report a traffic jam here');

  await pressButton('Undo');

  expect(getAlerts()).toEqual([]);
});

test('another kind replaces a traffic report, at the position of the first tap', async () => {
  const { getAlerts, driveTo } = await renderReportingDrive();
  await pressButton('Report a traffic jam here');
  const [{ lat }] = getAlerts();
  await driveTo([0, 100]);

  await pressButton('Report a closed road instead');

  expect(getAlerts()).toMatchObject([{ kind: 'closure', lat }]);
});

test('offline, a traffic report is refused with the reason', async () => {
  const { setOnline } = await renderReportingDrive();
  act(() => setOnline(false));

  await pressButton('Report a traffic jam here');

  expect(screen.getByText('Traffic reports need a connection')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

describe('a limit reported offline', () => {
  async function renderOfflineDrive() {
    const context = await renderReportingDrive();
    act(() => context.setOnline(false));
    jest.useFakeTimers();
    addCleanup(jest.useRealTimers);
    return context;
  }

  const endUndoPeriod = () => act(() => jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS));

  test.each([
    ['Report a low clearance here', 'height'],
    ['Report a weight limit here', 'weight'],
  ])('is queued after one tap on "%s"', async (label, kind) => {
    const { getQueuedBodies } = await renderOfflineDrive();

    await pressButton(label);
    await endUndoPeriod();

    expect(getQueuedBodies()).toMatchObject([{ kind }]);
  });

  test('is not queued after undo', async () => {
    const { getQueuedBodies } = await renderOfflineDrive();
    await pressButton('Report a low clearance here');

    await pressButton('Undo');
    await endUndoPeriod();

    expect(getQueuedBodies()).toEqual([]);
  });

  test('is queued when the drive ends during the undo period', async () => {
    const { getQueuedBodies, guidance } = await renderOfflineDrive();
    await pressButton('Report a low clearance here');

    await act(async () => guidance.endDrive());

    expect(getQueuedBodies()).toMatchObject([{ kind: 'height' }]);
  });
});
