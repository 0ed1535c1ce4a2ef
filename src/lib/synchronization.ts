import type { App } from './app';
import { trackVoiceRateWrites } from './guidance/voiceRate';
import { watchContributions } from './reviews/watchContributions';

/** Keeps the queue, the user and the visible queries in step with the server. */
export function startSynchronization(app: App): void {
  const { queue, queryClient, connectivity } = app;

  function reloadUser(): void {
    // The stored user stays valid until the next attempt.
    app.reloadUser().catch(() => undefined);
  }

  function synchronize(): void {
    void queue.flush();
    void queryClient.invalidateQueries();
    reloadUser();
  }

  queue.onSent((write) =>
    Promise.all(
      (write.invalidatedKeys ?? []).map((queryKey) =>
        queryClient.invalidateQueries({ queryKey, refetchType: 'all' }),
      ),
    ),
  );
  watchContributions(app);
  trackVoiceRateWrites(app);
  app.live.subscribe({
    onEvent: (event) => event.type === 'user.changed' && reloadUser(),
    onSubscribed: reloadUser,
  });
  app.onClose(connectivity.onReconnect(synchronize));
  app.onClose(app.services.network.onChange(synchronize));
  void queue.flush();
}
