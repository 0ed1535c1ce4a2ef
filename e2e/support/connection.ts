import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

import { API_URL } from './addresses';

const API_PATTERN = `${API_URL}/**`;
const offlineContexts = new WeakSet<BrowserContext>();
const socketsByContext = new WeakMap<BrowserContext, WebSocketRoute[]>();

/** Passes the live WebSocket through Playwright, so that `goOffline` can cut it. */
export async function interceptWebSockets(context: BrowserContext): Promise<void> {
  socketsByContext.set(context, []);
  await context.routeWebSocket('**/live', async (socket) => {
    if (offlineContexts.has(context)) return socket.close({ code: 1011 });
    socketsByContext.get(context)?.push(socket);
    socket.connectToServer();
  });
}

/** Fails every API, tile and WebSocket request, also after a reload. The app itself still loads. */
export async function goOffline(page: Page): Promise<void> {
  const context = page.context();
  offlineContexts.add(context);
  await context.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
  const sockets = socketsByContext.get(context)?.splice(0) ?? [];
  await Promise.all(sockets.map((socket) => socket.close({ code: 1011 })));
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
}

export async function goOnline(page: Page): Promise<void> {
  offlineContexts.delete(page.context());
  await page.context().unroute(API_PATTERN);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}
