import '@expo/metro-runtime';

import { Platform } from 'react-native';

import type { Services } from '@/lib/services';
import { registerApp } from '@/registerApp';

import { DevelopmentOverlay } from './DevelopmentOverlay';
import { createFakeBilling } from './fakeBilling';

// Native MapLibre throws when a browser imports it, so each platform loads only its own services.
/* eslint-disable @typescript-eslint/no-require-imports */
const platformServices: Services =
  Platform.OS === 'web'
    ? require('./browser/services').createBrowserServices()
    : require('@/device/services').createDeviceServices();
/* eslint-enable @typescript-eslint/no-require-imports */

registerApp({
  ...platformServices,
  createBilling: (api) => createFakeBilling(api, platformServices),
  Overlay: DevelopmentOverlay,
});
