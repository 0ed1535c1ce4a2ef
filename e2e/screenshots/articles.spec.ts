import { createAccount, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { goOffline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const LIST_PATTERN = `${API_URL}/articles`;

test('library and reader', async ({ page }) => {
  await openSignedIn(page, await createAccount(), '/articles');
  await expect(page.getByRole('button', { name: /true height/ })).toBeVisible();
  await captureScreenshot(page, 'articles/list');

  await page.getByRole('radio', { name: 'Destinations' }).click();
  await captureScreenshot(page, 'articles/topic');

  await page.getByLabel('Search articles').fill('submarine');
  await expect(page.getByText('No articles match')).toBeVisible();
  await captureScreenshot(page, 'articles/no-match');

  await page.getByRole('button', { name: 'Show all articles' }).click();
  await page.getByRole('radio', { name: 'Gear reviews' }).click();
  await page.getByRole('button', { name: /Surge protector/ }).click();
  const heading = page.frameLocator('iframe').getByText('Neutral fails later');
  await heading.waitFor();
  await captureScreenshot(page, 'articles/reader');
  await heading.scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'articles/reader-table');

  await page.getByRole('button', { name: 'Back' }).click();
  await goOffline(page);
  await page.getByRole('button', { name: /house batteries/ }).click();
  await expect(page.getByText('This article isn’t on your phone')).toBeVisible();
  await captureScreenshot(page, 'articles/reader-offline');
});

test('library states', async ({ page }) => {
  await page.route(LIST_PATTERN, () => undefined);
  await openSignedIn(page, await createAccount(), '/articles');
  await page.getByLabel('Search articles').waitFor();
  await captureScreenshot(page, 'articles/loading');

  await page.route(LIST_PATTERN, (route) =>
    route.fulfill({ status: 500, json: { code: 'error' } }),
  );
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreenshot(page, 'articles/error');

  await page.route(LIST_PATTERN, (route) => route.fulfill({ json: { results: [], next: null } }));
  await page.reload();
  await expect(page.getByText('No articles yet')).toBeVisible();
  await captureScreenshot(page, 'articles/empty');
});
