import { randomUUID } from 'node:crypto';

import { createBilling } from '@/device/billing';
import type { Services } from '@/lib/services';

import { FakeArticleView } from './articleView';
import { FakeDatePicker } from './datePicker';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeLocation } from './location';
import { createFakeMapService } from './map';
import { createFakeNetwork } from './network';
import { createFakePhotos } from './photos';
import { createFakeShare } from './share';
import { createFakeSpeech } from './speech';
import { createFakeSqlite } from './sqlite';

export function createFakeServices() {
  return {
    apiBaseUrl: 'http://api.test',
    createUuid: (): string => randomUUID(),
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    sqlite: createFakeSqlite(),
    network: createFakeNetwork(),
    files: createFakeFiles(),
    photos: createFakePhotos(),
    map: createFakeMapService(),
    location: createFakeLocation(),
    speech: createFakeSpeech(),
    haptics: createFakeHaptics(),
    share: createFakeShare(),
    DatePicker: FakeDatePicker,
    ArticleView: FakeArticleView,
    createBilling,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
