import { randomUUID } from 'node:crypto';

import type { Services } from '@/lib/services';

import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeNetwork } from './network';
import { createFakeSqlite } from './sqlite';

export function createFakeServices() {
  return {
    apiBaseUrl: 'http://api.test',
    createUuid: (): string => randomUUID(),
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    sqlite: createFakeSqlite(),
    network: createFakeNetwork(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
