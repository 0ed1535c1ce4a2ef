import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import locations from '../../dev/demo-locations.json';
import type { Schemas } from '../../src/lib/api/types';
import { locateButton } from '../campgrounds/directoryDriver';
import { createAccount, openSignedIn, type Account } from '../support/accounts';

export async function openAsModerator(page: Page, path: string): Promise<Account> {
  const moderator = await createAccount('moderator');
  await openSignedIn(page, moderator, path);
  return moderator;
}

export async function openQueue(page: Page, title: string): Promise<void> {
  await locateButton(page, new RegExp(`^${title}`)).click();
  await page.getByRole('heading', { name: title, exact: true }).waitFor();
}

/** Presses a button on the queue's card with the accessible name `cardName`. */
export function pressCardButton(page: Page, cardName: string, name: string): Promise<void> {
  const card = page.getByRole('group', { name: cardName, exact: true });
  return card.getByRole('button', { name, exact: true }).click();
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return locateButton(page, name).last().click();
}

export async function fillTicket(page: Page, subject: string, message: string): Promise<void> {
  await locateButton(page, 'Contact support').click();
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
}

export function postTicket({ api }: Account, subject: string, message: string) {
  return api.post('/tickets', { body: { id: randomUUID(), subject, message } });
}

/** Flags the item once for each reason, each time as a new user. */
export async function flagContent(
  targetType: Schemas['FlagTargetType'],
  targetId: string,
  reasons: string[],
): Promise<void> {
  for (const reason of reasons) {
    const { api } = await createAccount('free', { rv: null });
    await api.post('/flags', {
      body: { id: randomUUID(), targetType, targetId, reason },
    });
  }
}

export function reportLowBridge(
  { api }: Account,
  values: Partial<Schemas['RestrictionReportRequest']>,
) {
  const { label: roadName, lat, lng } = locations.lowBridge;
  return api.post('/restriction-reports', {
    body: { id: randomUUID(), kind: 'height', roadName, lat, lng, ...values },
  });
}
