import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { LatLng } from '../../src/lib/geo/geometry';
import type { Account } from '../support/accounts';

/** Saves a trip through the API and returns its id. */
export async function saveTrip(
  account: Account,
  name: string,
  stops: (LatLng & { label: string })[],
): Promise<string> {
  const id = randomUUID();
  const body = { version: 0, name, stops: stops.map((stop) => ({ id: randomUUID(), ...stop })) };
  await account.api.put('/trips/{id}', { path: { id }, body });
  return id;
}

/** Downloads the pack of the trip whose overview is open. */
export async function downloadPack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Download offline maps' }).click();
  await expect(page.getByText(/^Ready offline/)).toBeVisible({ timeout: 60_000 });
}
