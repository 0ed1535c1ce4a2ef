import { QueryObserver } from '@tanstack/react-query';

import {
  createTask,
  fetchLogs,
  logService,
  LOGS_QUERY_KEY,
  TASKS_QUERY_KEY,
  updateTask,
} from '@/lib/maintenance/maintenanceRepository';
import type { NewServiceLog, NewTask } from '@/lib/maintenance/types';
import { RVS_QUERY_KEY } from '@/lib/vehicles/rvRepository';

import { buildRv } from '../../fakes/api/accounts';
import { createApiError } from '../../fakes/api/fakeApi';
import { addMaintenanceEndpoints, buildLog, buildTask } from '../../fakes/api/maintenance';
import { addCleanup } from '../../support/cleanup';
import { createTestApp } from '../../support/testApp';

const newTask: NewTask = {
  id: 'task-1',
  rvId: 'rv-1',
  name: 'Roof',
  intervalDays: 90,
  intervalKm: null,
  lastDoneAt: '2024-01-10',
  lastOdometerKm: null,
  notes: '',
};
const newLog: NewServiceLog = { ...buildLog({ odometerKm: 5000 }), taskId: 'task-1' };

async function createMaintenanceApp() {
  const context = await createTestApp();
  addMaintenanceEndpoints(context.fakeApi);
  return context;
}

test('accepted writes are stored, so they outlast a signal that drops before the refetch', async () => {
  const { app } = await createMaintenanceApp();
  await app.cache.write(RVS_QUERY_KEY, [buildRv({ odometerKm: 4000 })]);

  await createTask(app, newTask);
  await logService(app, newLog);
  await updateTask(app, buildTask(), { name: 'Roof seals' });
  await app.queue.flush();

  expect(await app.cache.read(TASKS_QUERY_KEY)).toMatchObject([{ name: 'Roof seals' }]);
  expect(await app.cache.read(LOGS_QUERY_KEY)).toMatchObject([{ taskName: 'Roof seals' }]);
  expect(await app.cache.read(RVS_QUERY_KEY)).toMatchObject([{ odometerKm: 5000 }]);
});

test('correcting a refused task sends it, then the log that waited for it', async () => {
  const { app, fakeApi } = await createMaintenanceApp();
  fakeApi.handle('post', '/maintenance-tasks', () =>
    Promise.reject(createApiError(400, 'invalid')),
  );
  await createTask(app, newTask);
  await logService(app, newLog);
  await app.queue.flush();
  const server = addMaintenanceEndpoints(fakeApi);

  await updateTask(app, buildTask(), { lastDoneAt: '2024-01-09' }, newTask.id);
  await app.queue.flush();

  expect(server).toMatchObject({
    tasks: [{ name: 'Roof', lastDoneAt: '2024-01-09' }],
    logs: [{ id: newLog.id }],
  });
});

test('a backlog of writes refetches its list once', async () => {
  const { app, fakeApi } = await createMaintenanceApp();
  const queryFn = jest.fn(() => fetchLogs(app));
  const observer = new QueryObserver(app.queryClient, {
    queryKey: LOGS_QUERY_KEY,
    queryFn,
    initialData: [],
    staleTime: Infinity,
  });
  addCleanup(observer.subscribe(() => undefined));
  fakeApi.handle('post', '/service-logs', () => Promise.reject(createApiError(503, 'unavailable')));
  for (const id of ['log-1', 'log-2', 'log-3']) await logService(app, { ...newLog, id });
  await app.queue.waitUntilIdle();
  addMaintenanceEndpoints(fakeApi);

  await app.queue.flush();
  await new Promise(setImmediate);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
