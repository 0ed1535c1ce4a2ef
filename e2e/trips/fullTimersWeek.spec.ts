import { fillField, pressButton, signIn } from '../account/controls';
import { fillReview, locateButton } from '../campgrounds/directoryDriver';
import {
  acceptFirstDriveNotice,
  driveRoute,
  driveToDistance,
  expectSpokenPrompt,
  setLocation,
  takeWrongTurn,
  updateSimulator,
} from '../guidance/simulator';
import { getDrawnRoute } from '../map/mapDriver';
import { fillTicket, openAsModerator } from '../moderation/moderationDriver';
import { downloadPack } from '../packs/tripPacks';
import { createEmail, openAccount, setStanding } from '../support/accounts';
import { goOffline, goOnline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';
import { addStopBySearch, clickButton, openPlanner, waitUntilRouted } from './tripsDriver';

test.skip(
  !process.env.REGION_FILE?.includes('northern-arizona'),
  'REGION_FILE is not northern-arizona',
);

const DEAD_HORSE_BBOX = '-112.04,34.74,-112.0,34.77';
const WRONG_TURN_DISTANCES_M = [1500, 800];

test('a full-timer plans, drives offline, reviews and asks for help', async ({
  page,
  otherPage,
}) => {
  test.setTimeout(600_000);
  const email = createEmail();
  await setStanding(email, 'pro');

  await test.step('set up a fifth wheel and its truck', async () => {
    await page.goto('/');
    await signIn(page, email);
    await page.getByRole('radio', { name: 'Fifth wheel' }).click();
    const fields = {
      Name: 'Montana',
      'Height, feet': '13',
      'Height, inches': '4',
      'Length, feet': '36',
      Weight: '14,500',
      'Tow vehicle length, feet': '20',
      'Tow vehicle weight': '8000 lb',
    };
    for (const [label, value] of Object.entries(fields)) await fillField(page, label, value);
    await pressButton(page, 'Save RV');
    await expect(locateButton(page, /^Active RV: Montana/)).toBeVisible();
  });

  const account = await openAccount(email);
  const [park] = (await account.api.get('/campgrounds', { query: { bbox: DEAD_HORSE_BBOX } }))
    .results;

  await test.step('plan in the browser', async () => {
    await openPlanner(otherPage, account);
    await clickButton(otherPage, 'New trip');
    for (const query of ['Flagstaff', park.name]) await addStopBySearch(otherPage, query);
    await waitUntilRouted(otherPage);
  });

  await test.step('download, then drive without signal and with wrong turns', async () => {
    const [trip] = (await account.api.get('/trips')).results;
    await setLocation(page, trip.stops[0]);
    await page.goto(`/trips/${trip.id}`);
    await downloadPack(page);
    await captureScreenshot(page, 'week/overview');
    await goOffline(page);
    await page.reload();
    await pressButton(page, 'Start navigation');
    await acceptFirstDriveNotice(page);
    await expect(page).toHaveURL(/navigation/);

    for (const distanceM of WRONG_TURN_DISTANCES_M) {
      await driveToDistance(page, distanceM);
      const routeBeforeTurn = await getDrawnRoute(page);
      await takeWrongTurn(page);
      await updateSimulator(page, { timeScale: 3 });
      await expect.poll(() => getDrawnRoute(page)).not.toEqual(routeBeforeTurn);
    }
    await captureScreenshot(page, 'week/rerouted');
    await driveRoute(page, { timeScale: 400 });
    await expect(locateButton(page, 'Go somewhere else')).toBeVisible({ timeout: 240_000 });
    await expectSpokenPrompt(page, /You have arrived/);
  });

  await test.step('review, log maintenance and write to support, still without signal', async () => {
    await page.goto(`/campgrounds/${park.id}`);
    await fillReview(page, 5);
    await locateButton(page, 'Post review').click();
    await expect(page.getByTestId('review-card').filter({ hasText: 'Pending' })).toBeInViewport();
    await captureScreenshot(page, 'week/review');

    await page.goto('/garage');
    await pressButton(page, 'Add task');
    await fillField(page, 'Name', 'Grease the hitch');
    await fillField(page, 'Time interval', '90');
    await pressButton(page, 'Save task');
    await pressButton(page, /^Grease the hitch/);
    await pressButton(page, 'Log a service');
    await pressButton(page, 'Save service');
    await expect(page.getByText('Service logged')).toBeVisible();

    await page.goto('/support');
    await fillTicket(page, `Question from ${email}`, 'Can I add a second truck?');
    await locateButton(page, 'Send').click();
    await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  });

  await test.step('everything arrives once the signal is back', async () => {
    await goOnline(page);
    await expect(page.getByText('Open', { exact: true })).toBeVisible();
    const detail = await account.api.get('/campgrounds/{id}', { path: { id: park.id } });
    expect(detail.reviews.map(({ userId }) => userId)).toContain(account.user.id);
    expect((await account.api.get('/service-logs')).results).toHaveLength(1);
    await openAsModerator(otherPage, '/moderation/tickets');
    await expect(otherPage.getByText(`Question from ${email}`)).toBeVisible();
  });
});
