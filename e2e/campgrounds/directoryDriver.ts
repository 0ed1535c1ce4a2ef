import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import type { Schemas } from '../../src/lib/api/types';
import { movePoint, type LatLng } from '../../src/lib/geo/geometry';
import { getOverlayFeatures, jumpMapTo, pressMapAt, waitForMapIdle } from '../map/mapDriver';
import { createAccount, type Account } from '../support/accounts';

const PIN_ZOOM = 13;
/** The distance north from a park to the middle of its pin, at `PIN_ZOOM`. */
const PIN_HEAD_OFFSET_M = 170;

export const REVIEW_TEXT = 'Level sites, a friendly host and very quiet nights.';

export async function findPark({ api }: Account, name: string): Promise<Schemas['Campground']> {
  const { results } = await api.get('/campgrounds', { query: { q: name } });
  expect(results, `parks named "${name}"`).toHaveLength(1);
  return results[0];
}

/** Lists a park without reviews outside the demo region, through a moderator's approval. */
export async function createPark(
  name = `Test Park ${randomUUID().slice(0, 8)}`,
): Promise<Schemas['Campground']> {
  const moderator = await createAccount('moderator');
  const id = randomUUID();
  const { lat, lng } = locations.outsideCoverage;
  await moderator.api.post('/suggestions', { body: { id, name, lat, lng, types: ['private'] } });
  await moderator.api.post('/moderation/suggestions/{id}/decision', {
    path: { id },
    body: { decision: 'approve' },
  });
  return findPark(moderator, name);
}

export async function postReview(campgroundId: string, overall: number, author?: Account) {
  const { api } = author ?? (await createAccount('verified', { displayName: 'Dana Whitfield' }));
  return api.post('/reviews', {
    body: { id: randomUUID(), campgroundId, overall, text: REVIEW_TEXT },
  });
}

export function locateButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: 'Overview' | 'Reviews' | 'Tips'): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Opens the form from the detail screen and fills its required fields. */
export async function fillReview(page: Page, stars: number, text = REVIEW_TEXT): Promise<void> {
  await locateButton(page, 'Write review').click();
  await page.getByRole('radio', { name: `Overall: ${stars} star` }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(text);
}

export async function choosePhotos(
  page: Page,
  files: Parameters<Page['setInputFiles']>[1],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await locateButton(page, 'Add photos').click();
  await (await chooser).setFiles(files);
}

/** The names of the parks that the map has pins for, sorted. */
export async function getPinNames(page: Page): Promise<string[]> {
  const features = await getOverlayFeatures(page, 'campgrounds');
  return features.map(({ properties }) => properties?.name).sort();
}

export async function waitForPins(page: Page): Promise<void> {
  await waitForMapIdle(page);
  await expect.poll(() => getPinNames(page)).toContain(locations.lakesidePark.label);
}

export async function applyFilters(page: Page, chipNames: string[]): Promise<void> {
  await locateButton(page, /^Filters/).click();
  for (const name of chipNames) await page.getByRole('checkbox', { name, exact: true }).click();
  await locateButton(page, /^Show \d+ parks?$/).click();
}

export async function pressPin(page: Page, park: LatLng): Promise<void> {
  await jumpMapTo(page, park, PIN_ZOOM);
  await waitForPins(page);
  await pressMapAt(page, movePoint(park, 0, PIN_HEAD_OFFSET_M));
}
