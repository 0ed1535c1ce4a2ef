import type { App } from '@/lib/app';
import type { Route } from '@/lib/routes/types';

import { readJsonSection } from './packFiles';
import { getPackStore } from './packStore';

/** Returns the route for which the trip's ready pack was built. */
export async function readPackRoute(app: App, tripId: string): Promise<Route | null> {
  const pack = (await getPackStore(app).loadState()).packsByTripId[tripId]?.ready;
  return pack ? readJsonSection<Route>(app.services.files, pack, 'route') : null;
}
