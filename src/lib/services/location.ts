/**
 * `denied` can be requested again; `blocked` and `approximate` can only be changed in the system
 * settings.
 */
export type LocationPermission =
  'undetermined' | 'denied' | 'blocked' | 'approximate' | 'foreground' | 'background';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** Course over ground, clockwise from true north. */
  headingDeg: number | null;
  speedMps: number | null;
  /** When the receiver measured the fix. */
  timeMs: number;
}

/** The location service is also guidance's clock: `timeMs` is when the event was delivered. */
export type LocationEvent =
  { type: 'fix'; timeMs: number; fix: LocationFix } | { type: 'tick'; timeMs: number };

export interface BackgroundNotification {
  title: string;
  body: string;
}

export type Unsubscribe = () => void;

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
  watchPosition(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
  watchCompass(listener: (headingDeg: number) => void): Promise<Unsubscribe>;
  /**
   * Delivers navigation-grade fixes and a one-second tick, replacing any earlier listener. With a
   * `notification`, fixes continue while the screen is locked.
   */
  startGuidanceUpdates(
    listener: (event: LocationEvent) => void,
    notification: BackgroundNotification | null,
  ): Promise<void>;
  /** Also stops background updates that an earlier process left running. */
  stopGuidanceUpdates(): Promise<void>;
}
