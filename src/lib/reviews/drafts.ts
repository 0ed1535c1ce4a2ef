import type { App } from '../app';

const KEY_PREFIX = 'drafts/';

export interface Draft<Values> {
  /** The client UUID that the record gets, so that submitting a draft twice writes it once. */
  id: string;
  values: Values;
}

export async function readDraft<Values>(app: App, key: string): Promise<Draft<Values> | null> {
  const json = await app.keyValueStore.getItem(KEY_PREFIX + key);
  return json === null ? null : JSON.parse(json);
}

export function saveDraft<Values>(app: App, key: string, draft: Draft<Values>): Promise<void> {
  return app.keyValueStore.setItem(KEY_PREFIX + key, JSON.stringify(draft));
}

export function deleteDraft(app: App, key: string): Promise<void> {
  return app.keyValueStore.removeItem(KEY_PREFIX + key);
}
