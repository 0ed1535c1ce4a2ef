import type { z } from 'zod';

import {
  createServiceSchema,
  createStarterSchema,
  createTaskSchema,
} from '@/lib/maintenance/formSchemas';
import { listStarterTasks } from '@/lib/maintenance/starterTasks';

const context = { today: '2024-06-01', unitSystem: 'imperial' } as const;
const task = {
  name: 'Oil',
  intervalDays: '90',
  intervalKm: '',
  lastDoneAt: '2024-06-01',
  lastOdometerKm: '',
  notes: '',
};
const service = { doneAt: '2024-06-01', odometerKm: '', costCents: '', notes: '' };

function listIssues(result: z.ZodSafeParseResult<unknown>) {
  return result.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test.each([
  [{ intervalDays: '' }, 'intervalDays: Enter days, a distance or both.'],
  [{ intervalDays: '0' }, 'intervalDays: Enter whole days, from 1 to 7,305.'],
  [{ intervalDays: '1.5' }, 'intervalDays: Enter whole days, from 1 to 7,305.'],
  [{ intervalDays: 'soon' }, 'intervalDays: Enter a number, using digits only.'],
  [{ lastDoneAt: '2024-06-02' }, 'lastDoneAt: That date is in the future. Pick today or earlier.'],
  [{ intervalKm: '5,000' }, 'lastOdometerKm: Enter the reading so we can count from it.'],
])('a task with %j is refused with the cause', (values, expected) => {
  expect(listIssues(createTaskSchema(context).safeParse({ ...task, ...values }))).toEqual([
    expected,
  ]);
});

test.each([
  ['$1,200.50', 120_050],
  ['19.99', 1999],
  ['', null],
])('a cost of %p is %p cents', (costCents, expected) => {
  expect(createServiceSchema(context, false).parse({ ...service, costCents }).costCents).toBe(
    expected,
  );
});

test('a starter task that is switched off is not validated', () => {
  const tasks = [
    { isSelected: false, intervalDays: 'never', intervalKm: '' },
    { isSelected: true, intervalDays: '45', intervalKm: '' },
  ];

  const result = createStarterSchema(context).parse({
    lastDoneAt: context.today,
    lastOdometerKm: '',
    tasks,
  });

  expect(result.tasks).toEqual([null, { intervalDays: 45, intervalKm: null }]);
});

test('a trailer’s starter list has wheel bearings and no engine', () => {
  const keys = listStarterTasks({ type: 'travelTrailer', carriesPropane: false }).map(
    ({ key }) => key,
  );

  expect(keys).toEqual([
    'roofSeals',
    'tires',
    'detectors',
    'wheelBearings',
    'trailerBrakes',
    'waterSystem',
  ]);
});
