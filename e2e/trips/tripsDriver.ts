import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import type { Schemas } from '../../src/lib/api/types';
import { getSignInCode, openSignedIn, type Account } from '../support/accounts';
import { PLANNER_URL } from '../support/addresses';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

const PARK_REQUEST_DELAY_MS = 1_000;

type Trip = Schemas['Trip'];

export function buildStop(locationKey: keyof typeof locations, nights = 0) {
  return { id: randomUUID(), ...locations[locationKey], nights };
}

/** The last stop is behind a bridge that no test RV fits under. */
export function buildBlockedStops() {
  return [
    buildStop('juniperFlats'),
    buildStop('lakesidePark', 1),
    buildStop('parkBehindLowBridge'),
  ];
}

export function createTrip(account: Account, values: Partial<Schemas['TripRequest']> = {}) {
  const stops = [buildStop('juniperFlats'), buildStop('lakesidePark'), buildStop('silverFord')];
  return account.api.put('/trips/{id}', {
    path: { id: randomUUID() },
    body: { version: 0, name: 'Lake weekend', stops, ...values },
  });
}

export function fetchTrip(account: Account, { id }: Pick<Trip, 'id'>): Promise<Trip> {
  return account.api.get('/trips/{id}', { path: { id } });
}

/** Saves a change as another device would. */
export async function updateTrip(
  account: Account,
  trip: Trip,
  changes: Partial<Schemas['TripRequest']>,
) {
  const body = { ...(await fetchTrip(account, trip)), ...changes };
  return account.api.put('/trips/{id}', { path: { id: trip.id }, body });
}

export async function fetchStopLabels(account: Account, trip: Trip): Promise<string[]> {
  return (await fetchTrip(account, trip)).stops.map((stop) => stop.label);
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function openPlanner(page: Page, account: Account, trip?: Trip): Promise<void> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openSignedIn(page, account, trip ? `${PLANNER_URL}#/trips/${trip.id}` : PLANNER_URL);
}

/** The app's sign-in form has the same labels as the planner's. */
export async function signInByCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await clickButton(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await getSignInCode(email));
}

export function locateStopNames(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Name of stop/ });
}

export async function searchStop(page: Page, query: string): Promise<void> {
  await page.getByRole('combobox', { name: 'Add a stop' }).fill(query);
  await page.getByRole('listbox').getByRole('option').first().waitFor();
}

export async function addStopBySearch(page: Page, query: string): Promise<void> {
  const stopCount = await locateStopNames(page).count();
  await searchStop(page, query);
  await page.keyboard.press('Enter');
  await expect(locateStopNames(page)).toHaveCount(stopCount + 1);
}

export async function waitUntilRouted(page: Page): Promise<void> {
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(page.getByText('Checking roads for your RV…')).toHaveCount(0);
}

export async function waitForPlannerMap(page: Page): Promise<void> {
  const map = page.getByRole('region', { name: 'Trip map' });
  // Parks are requested only after the basemap has drawn.
  await expect(map).toHaveAttribute('aria-busy', 'false');
  await page.waitForTimeout(PARK_REQUEST_DELAY_MS);
  await expect(map).toHaveAttribute('aria-busy', 'false');
}

/** Makes saves fail until the returned function is called. */
export async function interruptSaves(page: Page) {
  const pattern = /\/trips\/[\da-f-]+$/;
  await page.route(pattern, (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.fallback(),
  );
  return () => page.unroute(pattern);
}

export function importGpx(page: Page, content: string): Promise<void> {
  const file = { name: 'route.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) };
  return page.locator('input[type=file]').setInputFiles(file);
}
