import type { Page } from '@playwright/test';

import { getSignInCode } from '../support/accounts';
import { expect } from '../support/fixtures';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Signs in through the sign-in screen, which must be open. */
export async function signIn(page: Page, email: string): Promise<void> {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillField(page, 'Six-digit code', await getSignInCode(email));
}
