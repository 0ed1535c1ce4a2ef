import type { App } from './app';
import { storeSavedResult } from './campgrounds/savedCampgrounds';
import { trackVoiceRateWrites } from './guidance/voiceRate';
import { storeMaintenanceResult } from './maintenance/maintenanceRepository';
import { watchContributions } from './reviews/watchContributions';
import { storeTicketResult } from './support/tickets';
import { storeReportResult } from './traffic/restrictionReports';
import { storeRvResult } from './vehicles/rvRepository';

/** Each keeps an accepted write visible if the signal drops before its list is fetched again. */
const RESULT_HANDLERS = [
  storeRvResult,
  storeMaintenanceResult,
  storeTicketResult,
  storeReportResult,
  storeSavedResult,
];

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
  for (const storeResult of RESULT_HANDLERS)
    queue.onSent((write, response) => storeResult(app, write, response));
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
