import type { ComponentType } from 'react';

import type { ApiClient } from './api/client';
import type { ArticleViewProps } from './services/articleView';
import type { Billing } from './services/billing';
import type { DatePickerProps } from './services/datePicker';
import type { FileService } from './services/files';
import type { HapticsService } from './services/haptics';
import type { KeyValueStore, SecureStore } from './services/keyValueStore';
import type { LocationService } from './services/location';
import type { MapService } from './services/map';
import type { NetworkService } from './services/network';
import type { PhotoService } from './services/photos';
import type { ShareService } from './services/share';
import type { SpeechService } from './services/speech';
import type { SqliteService } from './services/sqlite';

/** What the app needs from a device. An entry point hands an implementation in. */
export interface Services {
  apiBaseUrl: string;
  createUuid(): string;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  sqlite: SqliteService;
  network: NetworkService;
  files: FileService;
  photos: PhotoService;
  map: MapService;
  location: LocationService;
  speech: SpeechService;
  haptics: HapticsService;
  share: ShareService;
  DatePicker: ComponentType<DatePickerProps>;
  ArticleView: ComponentType<ArticleViewProps>;
  createBilling(api: ApiClient): Billing;
  /** Drawn above every screen. */
  Overlay?: ComponentType;
}
