import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { SimulatorState } from '../../dev/simulator/locationSimulator';
import { PERMISSION_KEY, POSITION_KEY } from '../../dev/simulator/storageKeys';
import type { LatLng } from '../../src/lib/geo/geometry';
import type { LocationPermission } from '../../src/lib/services/location';

/** Stores `value` before the next page load only, so that a reload keeps what the app stored since. */
async function storeBeforeLoad(page: Page, key: string, value: string): Promise<void> {
  await page.addInitScript(
    ({ key, value, markerKey }) => {
      if (location.protocol !== 'http:' || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'stored');
      localStorage.setItem(key, value);
    },
    { key, value, markerKey: `e2e.simulator.${randomUUID()}` },
  );
}

function isAppOpen(page: Page): Promise<boolean> {
  return page.evaluate(() => window.rigwaySimulator !== undefined);
}

export async function updateSimulator(page: Page, state: Partial<SimulatorState>): Promise<void> {
  await page.evaluate((state) => window.rigwaySimulator!.store.setState(state), state);
}

export async function setLocation(page: Page, { lat, lng }: LatLng): Promise<void> {
  if (await isAppOpen(page)) {
    await page.evaluate((position) => window.rigwaySimulator!.setPosition(position), { lat, lng });
  } else {
    await storeBeforeLoad(page, POSITION_KEY, JSON.stringify({ lat, lng }));
  }
}

/** An open app sees the change when its next screen mounts, or after a reload. */
export async function setLocationPermission(page: Page, permission: LocationPermission) {
  if (await isAppOpen(page)) await updateSimulator(page, { permission });
  else await storeBeforeLoad(page, PERMISSION_KEY, permission);
}

/** Answers the notice that precedes a user's first drive. */
export async function acceptFirstDriveNotice(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'I understand' }).click();
}

export function driveRoute(page: Page, { timeScale = 100 } = {}): Promise<void> {
  return updateSimulator(page, { isDriving: true, timeScale });
}

/** Drives until the vehicle is `alongM` along the route, and stops the clock there. */
export async function driveToDistance(page: Page, alongM: number): Promise<void> {
  await updateSimulator(page, { isDriving: true, timeScale: 200, breakpointM: alongM });
  await page.waitForFunction(() => window.rigwaySimulator!.store.getState().timeScale === 0, null, {
    timeout: 120_000,
  });
}

/** Stops the simulated clock, so that the screen stays as it is. */
export function pauseDrive(page: Page): Promise<void> {
  return updateSimulator(page, { timeScale: 0 });
}

export function takeWrongTurn(page: Page, angleDeg?: number): Promise<void> {
  return page.evaluate((angleDeg) => window.rigwaySimulator!.takeWrongTurn(angleDeg), angleDeg);
}

export function getSpokenPrompts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.rigwaySpokenPrompts);
}

export async function expectSpokenPrompt(page: Page, pattern: RegExp): Promise<void> {
  await expect.poll(() => getSpokenPrompts(page)).toContainEqual(expect.stringMatching(pattern));
}
