import type { AxiosInstance } from 'axios';

import { createConnectivity, type Connectivity } from '../connectivity/connectivity';
import type { Services } from '../services';
import { createSession, type Session } from '../session/session';
import { createApiClient, type ApiClient } from './client';
import { createHttpClient } from './http';

const HEALTH_TIMEOUT_MS = 4_000;

/** A client's link to the server. The phone app and the planner each create one. */
export interface Connection {
  http: AxiosInstance;
  connectivity: Connectivity;
  session: Session;
  api: ApiClient;
}

export function createConnection(
  services: Pick<Services, 'apiBaseUrl' | 'secureStore'> & {
    keyValueStore: Services['secureStore'];
  },
): Connection {
  const connectivity = createConnectivity(() =>
    http.get('/health', { timeout: HEALTH_TIMEOUT_MS }),
  );
  const http: AxiosInstance = createHttpClient(
    services.apiBaseUrl,
    connectivity.reportReachability,
  );
  const session = createSession({ ...services, send: (config) => http.request(config) });
  connectivity.onReconnect(session.revokePendingToken);
  return { http, connectivity, session, api: createApiClient(session.send) };
}
