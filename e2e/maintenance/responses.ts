import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';

/** Answers every request for `path` with `response` instead of the server's. */
export async function stubResponse(
  page: Page,
  path: string,
  response: { status?: number; json: unknown },
): Promise<void> {
  await page.route(API_URL + path, (route) =>
    route.fulfill({ ...response, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}
