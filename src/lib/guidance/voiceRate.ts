import type { User } from '@/lib/api/types';
import type { App } from '@/lib/app';
import { i18n } from '@/lib/i18n';
import type { QueuedWrite } from '@/lib/queue/types';

export const VOICE_RATE_RANGE = { min: 0.5, max: 1.5, step: 0.1 };

const WRITE_KIND = 'voiceRate';

/** The newest rate that waits in the write queue, or else the account's. */
export function getVoiceRate(user: User, writes: readonly QueuedWrite[]): number {
  const write = writes.findLast(({ kind, failure }) => kind === WRITE_KIND && failure === null);
  return (write?.body as { voiceRate: number } | undefined)?.voiceRate ?? user.voiceRate;
}

export async function saveVoiceRate(app: App, voiceRate: number): Promise<void> {
  await app.queue.enqueue({
    id: app.services.createUuid(),
    kind: WRITE_KIND,
    title: i18n.t('guidance:voiceRate.title'),
    method: 'patch',
    url: '/me',
    body: { voiceRate },
  });
  app.session.setUser({ ...app.getUser(), voiceRate });
}

/** Reloads the user after a rate was sent: a reload while it waited brought back the old one. */
export function trackVoiceRateWrites(app: App): void {
  app.queue.onSent(({ kind }) => {
    // The stored user stays valid until the next reload.
    if (kind === WRITE_KIND) app.reloadUser().catch(() => undefined);
  });
}
