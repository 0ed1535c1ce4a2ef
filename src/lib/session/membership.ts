import type { User } from '../api/types';

/** Decided from the last known expiry date, so that it holds without signal. */
export function hasActivePro(user: User, now: Date = new Date()): boolean {
  return user.pro && user.proExpiresAt !== null && new Date(user.proExpiresAt) > now;
}
