import { hasErrorStatus } from '../api/errors';

export function isAlreadyDecided(error: unknown): boolean {
  return hasErrorStatus(error, 409) || hasErrorStatus(error, 404);
}
