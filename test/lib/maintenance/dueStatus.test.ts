import { execFileSync } from 'node:child_process';

import { describeRemaining } from '@/lib/maintenance/describeTask';
import {
  getLastService,
  getTaskProgress,
  listTaskProgress,
  type ProgressContext,
} from '@/lib/maintenance/dueStatus';
import { KILOMETERS_PER_MILE } from '@/lib/units';

import { buildLog, buildTask } from '../../fakes/api/maintenance';

const context: ProgressContext = { today: '2024-01-10', odometerKm: null, unitSystem: 'metric' };
const toStoredKm = (miles: number) => Math.round(miles * KILOMETERS_PER_MILE);

describe('a 90-day task last done on 2024-01-10', () => {
  test.each([
    ['2024-03-30', 'ok', '10 days left'],
    ['2024-03-31', 'soon', '9 days left'],
    ['2024-04-08', 'soon', '1 day left'],
    ['2024-04-09', 'due', 'Due now'],
    ['2024-04-19', 'due', '10 days overdue'],
  ])('on %s is %s, with "%s"', (today, status, description) => {
    const progress = getTaskProgress(buildTask(), [], { ...context, today });

    expect([progress.status, describeRemaining(progress, 'metric')]).toEqual([status, description]);
  });

  // A process reads its time zone once, so each zone needs its own process.
  test.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'Australia/Lord_Howe'])(
    'is due on day 90, across daylight saving, in %s',
    (timeZone) => {
      const script = `
      const { getTaskProgress } = require('./src/lib/maintenance/dueStatus');
      const getRemainingDays = (today) => getTaskProgress(${JSON.stringify(buildTask())}, [], { today, odometerKm: null }).days.remaining;
      console.log(JSON.stringify(['2024-04-08', '2024-04-09'].map(getRemainingDays)));`;

      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      });

      expect(JSON.parse(output)).toEqual([1, 0]);
    },
  );
});

describe('a distance interval', () => {
  const task = buildTask({ intervalDays: null, intervalKm: 8000, initialOdometerKm: 10_000 });

  test.each([
    [17_199, 'ok'],
    [17_200, 'soon'],
    [17_999, 'soon'],
    [18_000, 'due'],
    [500, 'ok'],
  ])('of 8,000 km from 10,000 km is, at %p km, %s', (odometerKm, expected) => {
    expect(getTaskProgress(task, [], { ...context, odometerKm }).status).toBe(expected);
  });

  test('of 5,000 mi is due after exactly 5,000 mi, from any starting reading', () => {
    const getStatus = (startMiles: number, drivenMiles: number) =>
      getTaskProgress(
        { ...task, intervalKm: toStoredKm(5000), initialOdometerKm: toStoredKm(startMiles) },
        [],
        {
          ...context,
          unitSystem: 'imperial',
          odometerKm: toStoredKm(startMiles + drivenMiles),
        },
      ).status;

    const statusPairs = Array.from(
      { length: 200 },
      (_, start) => `${getStatus(start, 4999)}, ${getStatus(start, 5000)}`,
    );

    expect(new Set(statusPairs)).toEqual(new Set(['soon, due']));
  });

  test('makes the task due before its time interval does', () => {
    const progress = getTaskProgress({ ...task, intervalDays: 365 }, [], {
      ...context,
      odometerKm: 18_400,
    });

    expect(describeRemaining(progress, 'metric')).toBe('400 km overdue');
  });

  test('asks for a reading when the RV has none', () => {
    expect(describeRemaining(getTaskProgress(task, [], context), 'metric')).toBe(
      'Needs an odometer reading',
    );
  });
});

describe('getLastService', () => {
  test('takes the log with the latest date, even with a lower reading', () => {
    const logs = [
      buildLog({ doneAt: '2024-08-01', odometerKm: 45_000 }),
      buildLog({ doneAt: '2024-06-01', odometerKm: 48_000 }),
    ];

    expect(getLastService(buildTask(), logs)).toMatchObject({
      doneAt: '2024-08-01',
      odometerKm: 45_000,
    });
  });

  test('takes the last added of two logs on one date', () => {
    expect(
      getLastService(buildTask(), [buildLog({ odometerKm: 1 }), buildLog({ odometerKm: 2 })])
        .odometerKm,
    ).toBe(2);
  });

  test('ignores a log older than the date that the task was given', () => {
    expect(getLastService(buildTask(), [buildLog({ doneAt: '2023-01-01' })]).doneAt).toBe(
      '2024-01-10',
    );
  });
});

test('listTaskProgress orders tasks by Due, Soon and OK', () => {
  const tasks = [400, 100, 105].map((intervalDays) =>
    buildTask({ id: String(intervalDays), intervalDays }),
  );

  const statuses = listTaskProgress(tasks, [], { ...context, today: '2024-04-19' }).map(
    ({ status }) => status,
  );

  expect(statuses).toEqual(['due', 'soon', 'ok']);
});
