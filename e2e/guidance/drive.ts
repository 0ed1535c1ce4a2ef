import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { buildRoutePlan, type RoutePlan, type Step } from '../../src/lib/guidance/routePlan';
import type { Destination } from '../../src/lib/guidance/types';
import { type Account, openSignedIn } from '../support/accounts';
import { acceptFirstDriveNotice, setLocation } from './simulator';

/** Resolves to the next route that the page receives. */
export async function waitForRoute(page: Page): Promise<RoutePlan> {
  const response = await page.waitForResponse(
    (each) => each.url().endsWith('/routes') && each.status() === 201,
    { timeout: 120_000 },
  );
  return buildRoutePlan(await response.json());
}

export async function openPreview(
  page: Page,
  account: Account,
  from: Destination,
  to: Destination,
) {
  await setLocation(page, from);
  const query = new URLSearchParams({ lat: `${to.lat}`, lng: `${to.lng}`, label: to.label ?? '' });
  const plan = waitForRoute(page);
  await openSignedIn(page, account, `/route-preview?${query}`);
  return plan;
}

export function pressStart(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Start/ }).click();
}

/** Starts a user's first drive from the route preview. The simulated vehicle stands still. */
export async function startDrive(page: Page, account: Account, from: Destination, to: Destination) {
  const plan = await openPreview(page, account, from, to);
  await pressStart(page);
  await acceptFirstDriveNotice(page);
  await expect(page.getByTestId('navigation-screen')).toBeVisible();
  return plan;
}

export function findStep(plan: RoutePlan, type: Step['maneuver']['type']): Step {
  const step = plan.steps.find(({ maneuver }) => maneuver.type === type);
  if (!step) throw new Error(`The route has no maneuver of type "${type}"`);
  return step;
}

/** Saves a trip through `stops`, and starts a user's first drive from its overview. */
export async function startTrip(page: Page, account: Account, stops: Required<Destination>[]) {
  const id = randomUUID();
  await account.api.put('/trips/{id}', {
    path: { id },
    body: {
      name: 'Lakes loop',
      version: 0,
      stops: stops.map((stop) => ({ ...stop, id: randomUUID() })),
    },
  });
  await setLocation(page, stops[0]);
  await openSignedIn(page, account, `/trips/${id}`);
  await pressStart(page);
  await acceptFirstDriveNotice(page);
  await expect(page.getByTestId('navigation-screen')).toBeVisible();
}
