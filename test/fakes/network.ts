import type { LiveEvent } from '@/lib/live/liveClient';
import type { NetworkService } from '@/lib/services/network';

/** Plays the server's side of the `/live` protocol. */
class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  topics: string[] = [];

  constructor() {
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(text: string) {
    const message = JSON.parse(text);
    this.topics = message.topics ?? [];
    const type = message.accessToken ? 'authenticated' : 'subscribed';
    void Promise.resolve().then(() => this.emit({ type }));
  }

  emit(event: LiveEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  close(code = 1006) {
    this.onclose?.({ code });
  }
}

export function createFakeNetwork() {
  const listeners = new Set<() => void>();
  const sockets: FakeSocket[] = [];
  const state = { isCellular: false };
  const service: NetworkService = {
    isCellular: async () => state.isCellular,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openWebSocket() {
      sockets.push(new FakeSocket());
      return sockets.at(-1) as unknown as WebSocket;
    },
    createFilePart: async ({ uri }) => new Blob([uri]),
  };
  return {
    ...service,
    state,
    sockets,
    emitChange: () => listeners.forEach((listener) => listener()),
    emitLiveEvent: (event: LiveEvent) => sockets.at(-1)?.emit(event),
  };
}
