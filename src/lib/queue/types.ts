import type { QueryKey } from '@tanstack/react-query';

import type { HttpMethod } from '../api/types';
import type { UploadFile } from '../services/network';

export interface NewWrite {
  /** Identifies the queue item. For a creation, use the record's client UUID. */
  id: string;
  /** Lets a feature find its pending writes, such as "review" or "task.update". */
  kind: string;
  /** What the sync screen shows, in the user's words. */
  title: string;
  method: Exclude<HttpMethod, 'get'>;
  url: string;
  body?: unknown;
  /** Sends the request as multipart form data, with `body`'s properties as text fields. */
  attachment?: UploadFile & { field: string };
  /** Writes with the same key wait while an earlier one has failed. */
  resourceKey?: string;
  /** The screen that edits this write after a failure. */
  editHref?: string;
  /** Queries to refetch after the server has accepted the write. */
  invalidatedKeys?: QueryKey[];
}

export interface WriteFailure {
  status: number;
  code: string;
  fieldErrors: Record<string, string[]>;
}

export interface QueuedWrite extends NewWrite {
  formatVersion: 1;
  sequence: number;
  createdAt: string;
  /** Null while the write is pending. */
  failure: WriteFailure | null;
}
