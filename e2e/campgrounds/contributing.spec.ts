import { createAccount, openSignedIn, type Account } from '../support/accounts';
import { goOffline, goOnline } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { choosePhotos, createPark, fillReview, locateButton, openTab } from './directoryDriver';
import { drawPhoto } from './photos';

let account: Account;
let parkId: string;

test.beforeEach(async ({ page }) => {
  account = await createAccount('verified');
  parkId = (await createPark()).id;
  await openSignedIn(page, account, `/campgrounds/${parkId}`);
});

test('a queued review and its photo survive a restart and arrive once', async ({ page }) => {
  await fillReview(page, 5);
  await choosePhotos(page, await drawPhoto(page, 200));
  await expect(locateButton(page, 'Remove photo 1')).toBeVisible();
  await goOffline(page);
  await locateButton(page, 'Post review').click();
  await expect(page.getByTestId('review-card')).toContainText('Pending');

  await page.reload();
  await openTab(page, 'Reviews');
  await goOnline(page);

  await expect(locateButton(page, 'Open photo 1 of 1')).toBeVisible();
  const { reviews } = await account.api.get('/campgrounds/{id}', { path: { id: parkId } });
  expect(reviews.map(({ photos }) => photos.length)).toEqual([1]);
});

test('a file that is no image is refused and the text stays', async ({ page }) => {
  await fillReview(page, 5, 'My carefully written review stays here.');

  await choosePhotos(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });

  await expect(page.getByText('That file isn’t a photo we can read.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(
    'My carefully written review stays here.',
  );
});

test('text that looks like HTML or SQL is shown as typed', async ({ page }) => {
  const text = `<b>Great</b> &amp; {{name}} '); DROP TABLE reviews; --`;
  await fillReview(page, 3, text);

  await locateButton(page, 'Post review').click();

  await expect(page.getByTestId('rating-summary')).toBeVisible();
  await expect(page.getByTestId('review-card').getByText(text, { exact: true })).toBeVisible();
});
