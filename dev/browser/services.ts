import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBilling } from '@/device/billing';
import type { Services } from '@/lib/services';

import { ArticleView } from './articleView';
import { DatePicker } from './datePicker';
import { files } from './files';
import { createBrowserHaptics } from './haptics';
import { createBrowserLocation } from './location';
import { createBrowserMapService } from './map';
import { network } from './network';
import { photos } from './photos';
import { share } from './share';
import { createBrowserSpeech } from './speech';
import { createBrowserSqlite } from './sqlite';

export function createBrowserServices(): Services {
  return {
    // The end-to-end tests set the key, so that one exported build serves any API port.
    apiBaseUrl: localStorage.getItem('dev.apiBaseUrl') ?? process.env.EXPO_PUBLIC_API_BASE_URL!,
    createUuid: () => crypto.randomUUID(),
    keyValueStore: AsyncStorage,
    secureStore: AsyncStorage,
    sqlite: createBrowserSqlite(),
    network,
    files,
    photos,
    map: createBrowserMapService(),
    location: createBrowserLocation(),
    speech: createBrowserSpeech(),
    haptics: createBrowserHaptics(),
    share,
    DatePicker,
    ArticleView,
    createBilling,
  };
}
