import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/lib/services';

import { ArticleView } from './articleView';
import { createBilling } from './billing';
import { DatePicker } from './datePicker';
import { files } from './files';
import { createDeviceHaptics } from './haptics';
import { createDeviceLocation } from './location';
import { createMapService } from './map';
import { network } from './network';
import { photos } from './photos';
import { secureStore } from './secureStore';
import { share } from './share';
import { createDeviceSpeech } from './speech';
import { sqlite } from './sqlite';

export function createDeviceServices(): Services {
  return {
    apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl,
    createUuid: randomUUID,
    keyValueStore: AsyncStorage,
    secureStore,
    sqlite,
    network,
    files,
    photos,
    map: createMapService(),
    location: createDeviceLocation(),
    speech: createDeviceSpeech(),
    haptics: createDeviceHaptics(),
    share,
    DatePicker,
    ArticleView,
    createBilling,
  };
}
