import type { SendRequest } from '../api/client';
import type { NetworkService } from '../services/network';
import type { QueuedWrite } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

export async function sendWrite(
  send: SendRequest,
  network: NetworkService,
  { method, url, body, attachment }: QueuedWrite,
): Promise<unknown> {
  if (!attachment) return (await send({ method, url, data: body })).data;
  const form = new FormData();
  Object.entries(body ?? {}).forEach(([name, value]) => form.append(name, String(value)));
  form.append(attachment.field, await network.createFilePart(attachment), attachment.name);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await send({ method, url, data: form, headers, timeout: UPLOAD_TIMEOUT_MS })).data;
}
