import type { Locator } from '@playwright/test';

import { fillField, pressButton } from '../account/controls';
import { stubResponse } from '../maintenance/responses';
import { addLog, addTask, getPastDate } from '../maintenance/tasks';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const RV = { heightM: 4.064, lengthM: 12.192, weightKg: 10886.217, odometerKm: 67_592 };
const SERVER_ERROR = { status: 500, json: { code: 'server_error', detail: '' } };

test('RV setup', async ({ page }) => {
  await openSignedIn(page, await createAccount('free', { rv: null }));
  await expect(page.getByText('Set up your RV')).toBeVisible();
  await captureScreenshot(page, 'garage/setup');

  await fillField(page, 'Name', 'The Wanderer');
  await page.getByRole('radio', { name: 'Fifth wheel' }).click();
  await fillField(page, 'Height, feet', '13');
  await fillField(page, 'Height, inches', '4');
  await fillField(page, 'Length, feet', '36');
  await fillField(page, 'Tow vehicle length, feet', '20');
  await captureScreenshot(page, 'garage/setup-tow-vehicle');

  await page.getByRole('img', { name: /Side view/ }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'garage/setup-diagram');

  await fillField(page, 'Height, feet', '38');
  await fillField(page, 'Weight', '12.500');
  await pressButton(page, 'Save RV');
  await captureScreenshot(page, 'garage/setup-errors');
});

test('RVs and an empty garage', async ({ page }) => {
  const account = await createAccount('free', { rv: { ...RV, odometerKm: null } });
  const trailer = {
    name: 'The Long, Long Trailer That We Bought',
    type: 'travelTrailer',
    heightM: 3.3,
    lengthM: 8.2,
    weightKg: 3200,
    towLengthM: 5.9,
    towWeightKg: 2600,
  } as const;
  await openSignedIn(page, account, '/garage');
  await expect(page.getByText('Stay ahead of repairs')).toBeVisible();
  await captureScreenshot(page, 'garage/empty');

  await pressButton(page, /Service history/);
  await captureScreenshot(page, 'garage/history-empty');

  await pressButton(page, 'Back');
  await pressButton(page, 'See the starter list');
  await captureScreenshot(page, 'garage/starter-list');

  await account.api.post('/rvs', { body: trailer });
  await page.goto('/');
  await pressButton(page, /^Active RV/);
  await expect(page.getByText(trailer.name)).toBeVisible();
  await captureScreenshot(page, 'garage/switcher');

  await page.goto('/garage');
  await page.getByRole('radio', { name: trailer.name }).click();
  await captureScreenshot(page, 'garage/second-rv');

  await pressButton(page, `Edit ${trailer.name}`);
  await captureScreenshot(page, 'garage/edit-rv');
  await pressButton(page, 'Delete this RV');
  await captureScreenshot(page, 'garage/delete-rv');
});

test('maintenance', async ({ page }) => {
  const account = await createAccount('free', { rv: RV });
  await addTask(account);
  await addTask(account, { name: 'Check tires', intervalDays: 30, lastDoneAt: getPastDate(9) });
  const oilChange = await addTask(account, {
    name: 'Change engine oil',
    intervalDays: 365,
    intervalKm: 8047,
    lastDoneAt: getPastDate(410),
    notes: 'Seven quarts of 5W-30.',
  });
  await addLog(account, oilChange, { odometerKm: 52_290, costCents: 16_450 });
  await addLog(account, oilChange, {
    doneAt: getPastDate(150),
    odometerKm: 60_090,
    costCents: 17_900,
    notes: 'New air filter too.',
  });
  await openSignedIn(page, account, '/garage');
  await expect(page.getByText('10 days overdue')).toBeVisible();
  await captureScreenshot(page, 'garage/overview');

  await pressButton(page, /^Odometer/);
  await fillField(page, 'Current reading', '41,000');
  await captureScreenshot(page, 'garage/odometer');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'garage/odometer-lower');
  await pressButton(page, 'Cancel');
  await fillField(page, 'Current reading', '42,000');
  await pressButton(page, 'Save');

  await page.getByText('Service history').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'garage/tasks');
  await pressButton(page, /Service history/);
  await captureScreenshot(page, 'garage/history');
  await pressButton(page, 'Back');

  await pressButton(page, /^Change engine oil/);
  await captureScreenshot(page, 'garage/task');
  await pressButton(page, 'Edit task');
  await captureScreenshot(page, 'garage/edit-task');
  await pressButton(page, 'Back');
  await pressButton(page, 'Log a service');
  await fillField(page, 'Cost (optional)', '184.20');
  await captureScreenshot(page, 'garage/log-service');
  await pressButton(page, 'Back');
  await captureScreenshot(page, 'garage/unsaved-changes');
  await pressButton(page, 'Keep editing');

  await goOffline(page);
  await pressButton(page, 'Save service');
  await captureScreenshot(page, 'garage/task-offline');

  await pressButton(page, 'Back');
  await pressButton(page, 'Add task');
  await pressButton(page, 'Save task');
  await captureScreenshot(page, 'garage/new-task-errors');
});

test('a garage that cannot load', async ({ page }) => {
  const tasksUrl = `${API_URL}/maintenance-tasks`;
  await page.route(tasksUrl, () => undefined);
  await openSignedIn(page, await createAccount('free', { rv: RV }), '/garage');
  await expect(page.getByText('Big Sky')).toBeVisible();
  await captureScreenshot(page, 'garage/loading');

  await stubResponse(page, '/maintenance-tasks', SERVER_ERROR);
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreenshot(page, 'garage/error');

  await page.unroute(tasksUrl);
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreenshot(page, 'garage/offline');
});

test('maintenance screens that cannot load', async ({ page }) => {
  const tasksUrl = `${API_URL}/maintenance-tasks`;
  const account = await createAccount('free', { rv: RV });
  const task = await addTask(account);
  const paths = {
    task: `/maintenance/${task.id}`,
    history: `/maintenance/history?rvId=${task.rvId}`,
  };
  async function captureScreens(state: string, indicator: Locator) {
    for (const [name, path] of Object.entries(paths)) {
      await page.goto(path);
      await expect(indicator).toBeVisible();
      await captureScreenshot(page, `garage/${name}-${state}`);
    }
  }

  await page.route(tasksUrl, () => undefined);
  await openSignedIn(page, account, '/garage');
  await captureScreens('loading', page.getByLabel('Loading'));

  await stubResponse(page, '/maintenance-tasks', SERVER_ERROR);
  await captureScreens('error', page.getByText('That didn’t load'));

  await page.unroute(tasksUrl);
  await goOffline(page);
  await captureScreens('not-saved', page.getByText('You’re offline'));
});

test('a refused write and a deleted task', async ({ page }) => {
  const account = await createAccount('free', { rv: RV });
  const task = await addTask(account);
  await openSignedIn(page, account, '/garage');
  await pressButton(page, /^Inspect roof seals/);
  await pressButton(page, 'Edit task');
  await fillField(page, 'Time interval', '120');
  await account.api.delete('/maintenance-tasks/{task_id}', { path: { task_id: task.id } });
  await pressButton(page, 'Save task');
  await pressButton(page, 'Back');
  await expect(page.getByText('1 change couldn’t be saved')).toBeVisible();
  await captureScreenshot(page, 'garage/refused-write');

  await page.goto(`/maintenance/${task.id}`);
  await expect(page.getByText('This task is gone')).toBeVisible();
  await captureScreenshot(page, 'garage/task-not-found');
});
