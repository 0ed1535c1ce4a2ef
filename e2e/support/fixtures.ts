import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { interceptWebSockets } from './connection';
import { reportTextScale } from './textScale';

async function prepareContext(context: BrowserContext): Promise<void> {
  await interceptWebSockets(context);
  await reportTextScale(context);
  await context.addInitScript((apiUrl) => {
    if (location.protocol !== 'http:') return;
    localStorage.setItem('dev.apiBaseUrl', apiUrl);
    localStorage.setItem('dev.isOverlayHidden', 'true');
  }, API_URL);
}

export const test = base.extend<{
  /** A page with its own storage, as on another person's phone. */
  otherPage: Page;
}>({
  context: async ({ context }, use) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (event) => uncaughtErrors.push(String(event.error().stack)));
    await prepareContext(context);
    await use(context);
    expect(uncaughtErrors).toEqual([]);
  },
  otherPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await prepareContext(context);
    await use(await context.newPage());
    await context.close();
  },
});

export { expect };
