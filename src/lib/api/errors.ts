import type { Schemas } from './types';

/** The server answered with an error body. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string[]>;

  constructor(
    readonly status: number,
    readonly body: Schemas['Error'],
    readonly retryAfterS: number | null = null,
  ) {
    super(`HTTP ${status} ${body.code}: ${body.detail}`);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

/** No answer came from the server: no connection, a timeout, or a captive portal's page. */
export class UnreachableError extends Error {
  constructor(reason: string) {
    super(`The server is unreachable: ${reason}`);
    this.name = 'UnreachableError';
  }
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.status >= 500 || error.status === 408 || error.status === 429;
  }
  return error instanceof UnreachableError;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
