import type { QueuedWrite } from '../../src/lib/queue/types';
import { buildTicket } from '../../test/fakes/api/support';
import { stubResponse } from '../maintenance/responses';
import { createAccount, openSignedIn } from '../support/accounts';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const WRITES: Pick<QueuedWrite, 'title' | 'failure' | 'editHref'>[] = [
  {
    title: 'Review of Juniper Flats RV Resort and Campground',
    failure: { status: 409, code: 'review_too_soon', fieldErrors: {} },
    editHref: '/',
  },
  { title: 'Service log: Inspect roof seals', failure: null },
];

test('sync states', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, '/sync');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreenshot(page, 'sync/empty');

  await goOffline(page);
  for (const [index, write] of WRITES.entries()) {
    const request = { id: String(index), kind: 'example', method: 'post', url: '/tips' };
    const stored = { ...write, ...request, sequence: index, createdAt: new Date() };
    const entry = [`users/${account.user.id}/queue/${index}`, JSON.stringify(stored)];
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
  }
  await page.reload();
  await expect(page.getByText('2 changes not sent yet')).toBeVisible();
  await captureScreenshot(page, 'sync/queue');

  await page.getByRole('button', { name: 'Discard' }).first().click();
  await captureScreenshot(page, 'sync/discard');
});

test('unknown link', async ({ page }) => {
  await openSignedIn(page, await createAccount(), '/no-such-screen');
  await expect(page.getByText('That link leads nowhere')).toBeVisible();
  await captureScreenshot(page, 'app/not-found');
});

test('a screen that fails to render', async ({ page }) => {
  const ticket = buildTicket({ createdAt: 'not a date' });
  await stubResponse(page, '/tickets', { json: { results: [ticket], next: null } });
  await openSignedIn(page, await createAccount(), '/support');
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();
  await captureScreenshot(page, 'app/crash');
});
