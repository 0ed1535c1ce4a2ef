import { locateButton } from '../campgrounds/directoryDriver';
import { fillTicket, postTicket } from '../moderation/moderationDriver';
import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const TICKETS_URL = `${API_URL}/tickets`;
const LONG_SUBJECT =
  'The listing for Sulphur Springs Hot Pools and Historic Stagecoach Stop has the wrong phone number and gate hours';

test('tickets in every state', async ({ page }) => {
  const account = await createAccount();
  const moderator = await createAccount('moderator');
  const closed = await postTicket(account, LONG_SUBJECT, 'The number rings a hardware store.');
  const answered = await postTicket(
    account,
    'Does my height include the AC?',
    'The brochure says 12 ft 6 in, but I added a second air conditioner. Which figure do I enter?',
  );
  await postTicket(account, 'Moving Pro to a new phone', 'Will my offline maps come along?');
  const reply =
    'Always enter the tallest point, including anything on the roof. Measure on level ground with the tires at pressure, then update your RV in the Garage tab.';
  await moderator.api.post('/moderation/tickets/{id}/reply', { path: answered, body: { reply } });
  await moderator.api.post('/moderation/tickets/{id}/close', { path: closed });

  await openSignedIn(page, account, '/support');
  await page.getByText('Answered', { exact: true }).waitFor();
  await captureScreenshot(page, 'support/list');

  async function captureTicket(state: string) {
    await page.getByText(state, { exact: true }).click();
    await page.getByRole('heading', { name: 'Your request' }).waitFor();
    await captureScreenshot(page, `support/ticket-${state.toLowerCase().replace(' ', '-')}`);
    await locateButton(page, 'Back').click();
  }
  for (const state of ['Answered', 'Open', 'Closed']) await captureTicket(state);

  await page.route(TICKETS_URL, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 400, json: { code: 'invalid', detail: '' } })
      : route.fallback(),
  );
  await fillTicket(page, 'Dump station closed', 'It was locked on Sunday.');
  await captureScreenshot(page, 'support/form-filled');
  await locateButton(page, 'Send').click();
  await captureTicket('Not sent');

  await goOffline(page);
  await page.unroute(TICKETS_URL);
  await fillTicket(page, 'Washed-out road', 'Dry Wells Road is closed past the cattle guard.');
  await locateButton(page, 'Send').click();
  await page.getByText('Queued', { exact: true }).waitFor();
  await captureScreenshot(page, 'support/list-offline');
  await captureTicket('Queued');
});

test('states without tickets', async ({ page }) => {
  await page.route(TICKETS_URL, () => undefined);
  await openSignedIn(page, await createAccount(), '/support');
  await locateButton(page, 'Contact support').waitFor();
  await captureScreenshot(page, 'support/loading');

  await page.route(TICKETS_URL, (route) => route.fulfill({ status: 500, json: { code: 'error' } }));
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreenshot(page, 'support/error');

  await page.unroute(TICKETS_URL);
  await locateButton(page, 'Try again').click();
  await expect(page.getByText('How can we help?')).toBeVisible();
  await captureScreenshot(page, 'support/empty');

  await locateButton(page, 'Contact support').click();
  await locateButton(page, 'Send').click();
  await expect(page.getByText('Enter a subject.')).toBeVisible();
  await captureScreenshot(page, 'support/form-errors');
});
