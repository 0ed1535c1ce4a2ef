import type { Connection } from '../api/connection';
import { getBackoffDelayMs } from '../backoff';

const CLOSE_CODE_UNAUTHENTICATED = 4401;

export interface LiveEvent {
  type: string;
  [property: string]: unknown;
}

export interface LiveSubscription {
  /** Public topics. Events for the signed-in user arrive without one. */
  topics?: string[];
  /** Receives the events of every topic on the socket, so check `event.type`. */
  onEvent(event: LiveEvent): void;
  /** Called whenever the topics take effect, also after a reconnect: refetch to fill the gap. */
  onSubscribed?(): void;
}

export interface LiveClient {
  subscribe(subscription: LiveSubscription): () => void;
  close(): void;
}

/** One WebSocket for all subscriptions. It opens with the first, and reconnects with backoff. */
export function createLiveClient(
  { session, connectivity }: Pick<Connection, 'session' | 'connectivity'>,
  openSocket: () => WebSocket,
): LiveClient {
  const subscriptions = new Set<LiveSubscription>();
  const unconfirmedSubscriptions = new Set<LiveSubscription>();
  let socket: WebSocket | null = null;
  let isAuthenticated = false;
  let isTokenRefused = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function sendTopics(): void {
    const topics = new Set([...subscriptions].flatMap((subscription) => subscription.topics ?? []));
    if (isAuthenticated) socket?.send(JSON.stringify({ topics: [...topics] }));
  }

  function handleMessage(event: LiveEvent): void {
    if (event.type === 'authenticated') {
      isAuthenticated = true;
      failureCount = 0;
      subscriptions.forEach((subscription) => unconfirmedSubscriptions.add(subscription));
      sendTopics();
    } else if (event.type === 'subscribed') {
      unconfirmedSubscriptions.forEach((subscription) => subscription.onSubscribed?.());
      unconfirmedSubscriptions.clear();
    } else {
      [...subscriptions].forEach((subscription) => subscription.onEvent(event));
    }
  }

  async function sendAccessToken(openedSocket: WebSocket): Promise<void> {
    try {
      const accessToken = await (isTokenRefused
        ? session.refreshAccessToken()
        : session.getAccessToken());
      openedSocket.send(JSON.stringify({ accessToken }));
    } catch {
      openedSocket.close();
    }
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    isAuthenticated = false;
    if (socket === null) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function connect(): void {
    disconnect();
    if (subscriptions.size === 0) return;
    const newSocket = openSocket();
    socket = newSocket;
    newSocket.onopen = () => sendAccessToken(newSocket);
    newSocket.onmessage = (message) => handleMessage(JSON.parse(message.data));
    newSocket.onclose = ({ code }) => {
      disconnect();
      isTokenRefused = code === CLOSE_CODE_UNAUTHENTICATED;
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
      void connectivity.probeServer();
    };
  }

  // A socket that was open when the signal went may be dead without having closed.
  const stopReconnecting = connectivity.onReconnect(connect);

  return {
    subscribe(subscription) {
      subscriptions.add(subscription);
      unconfirmedSubscriptions.add(subscription);
      if (subscriptions.size === 1 && socket === null) connect();
      sendTopics();
      return () => {
        subscriptions.delete(subscription);
        unconfirmedSubscriptions.delete(subscription);
        sendTopics();
      };
    },
    close() {
      stopReconnecting();
      subscriptions.clear();
      disconnect();
    },
  };
}

export function getLiveUrl(apiBaseUrl: string): string {
  return `${apiBaseUrl.replace(/^http/, 'ws')}/live`;
}
