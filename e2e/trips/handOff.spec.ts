import locations from '../../dev/demo-locations.json';
import { acceptFirstDriveNotice, setLocation } from '../guidance/simulator';
import { createAccount, openSignedIn } from '../support/accounts';
import { PLANNER_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import {
  addStopBySearch,
  clickButton,
  createTrip,
  DESKTOP_VIEWPORT,
  signInByCode,
  waitUntilRouted,
} from './tripsDriver';

const STOP_QUERIES = [
  'Juniper Flats',
  'Cottonwood Creek RV Resort',
  'Sapphire Lake KOA',
  'Silver Ford',
  'Golden Nugget RV Park',
];

test('a user buys Pro, plans five stops in the browser and drives them in the app', async ({
  page: phone,
  otherPage: planner,
}) => {
  const account = await createAccount('free');
  await openSignedIn(phone, account, '/trips');
  await clickButton(phone, /^Get Pro/);
  await expect(phone.getByText('Plan your first trip')).toBeVisible();

  await planner.setViewportSize(DESKTOP_VIEWPORT);
  await planner.goto(PLANNER_URL);
  await signInByCode(planner, account.user.email);
  await clickButton(planner, 'New trip');
  for (const query of STOP_QUERIES) await addStopBySearch(planner, query);
  await waitUntilRouted(planner);
  await clickButton(planner, 'Open on phone');
  const link = await planner.getByRole('link', { name: /^rigway:/ }).innerText();
  await planner.close();

  await expect(phone.getByText(/^5 stops · 3 days · \d+ mi$/)).toBeVisible();
  await phone.goto(link.replace('rigway:/', ''));
  await expect(phone.getByTestId('trip-stop')).toHaveCount(5);
  await clickButton(phone, 'Start navigation');
  await acceptFirstDriveNotice(phone);

  await expect(phone.getByTestId('maneuver-card')).toBeVisible();
});

test('away from the start, the drive begins with the chosen stop', async ({ page }) => {
  const account = await createAccount('pro');
  const trip = await createTrip(account);
  await setLocation(page, locations.restArea);
  await openSignedIn(page, account, `/trips/${trip.id}`);

  await clickButton(page, 'Start navigation');
  const routeRequest = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/routes'),
  );
  await page.getByRole('dialog').getByText(trip.stops[1].label).click();
  await acceptFirstDriveNotice(page);

  await expect(page.getByTestId('maneuver-card')).toBeVisible();
  expect((await routeRequest).postDataJSON().stops.slice(1)).toMatchObject(trip.stops.slice(1));
});

test('a trip link opens after sign-in', async ({ page }) => {
  const account = await createAccount('pro');
  const trip = await createTrip(account);

  await page.goto(`/trips/${trip.id}`);
  await signInByCode(page, account.user.email);

  await expect(page.getByRole('heading', { name: trip.name })).toBeVisible();
});

test('an opened trip and its route are readable offline after a restart', async ({ page }) => {
  const account = await createAccount('pro');
  const trip = await createTrip(account);
  await openSignedIn(page, account, `/trips/${trip.id}`);
  const startButton = page.getByRole('button', { name: 'Start navigation' });
  await expect(page.getByText(/^Road data from/)).toBeAttached();

  await goOffline(page);
  await page.reload();

  await expect(page.getByTestId('trip-stop')).toHaveCount(3);
  await expect(startButton).toBeEnabled();
});
