import { createStore } from 'zustand/vanilla';

import { type App, defineAppResource } from '@/lib/app';
import { i18n } from '@/lib/i18n';
import type { LocationEvent } from '@/lib/services/location';

import { describeAnnouncement } from './describeAnnouncement';
import { createDriveStorage, type StoredDrive } from './driveStorage';
import { advanceGuidance, continueToNextStop } from './engine';
import { type Announcement, createGuidanceState } from './guidanceState';
import { createRepeatedPrompt } from './prompts';
import { createRerouter } from './rerouter';
import { buildRoutePlan } from './routePlan';
import { createRouteTraffic } from './routeTraffic';
import { createContext, type GuidanceSession, replaceTraffic } from './session';
import type { Drive, Vehicle } from './types';
import { getVoice } from './voice';

const SAVE_INTERVAL_MS = 10_000;

export type GuidanceController = ReturnType<typeof createGuidanceController>;

/** Runs the engine against the phone. It lives outside React, so it outlasts the driving screen. */
function createGuidanceController(app: App) {
  const { location } = app.services;
  const store = createStore<{ session: GuidanceSession | null }>(() => ({ session: null }));
  const getSession = () => store.getState().session;
  const voice = getVoice(app);
  const storage = createDriveStorage(app);
  const ownAlertIds = new Set<string>();
  let savedAtMs = 0;

  const rerouter = createRerouter(app, { getSession, updateSession });
  const traffic = createRouteTraffic(app, (hazards) => {
    const session = getSession();
    if (session === null) return;
    const othersHazards = hazards.filter(({ alert }) => !ownAlertIds.has(alert.id));
    updateSession({ context: replaceTraffic(session.context, othersHazards) });
  });

  function saveChanges(previous: GuidanceSession | null, { drive, state }: GuidanceSession): void {
    const isNewDrive = drive !== previous?.drive;
    if (isNewDrive) storage.saveDrive(drive);
    const isMilestone = isNewDrive || state.status !== previous.state.status;
    if (isMilestone || state.nowMs - savedAtMs >= SAVE_INTERVAL_MS) {
      savedAtMs = state.nowMs;
      storage.saveProgress(drive, state);
    }
  }

  function setSession(session: GuidanceSession): void {
    const previous = getSession();
    store.setState({ session });
    if (session.state.status === 'arrived') return;
    saveChanges(previous, session);
    traffic.followProgress(session.context.plan, session.state.progressM);
  }

  function updateSession(changes: Partial<GuidanceSession>): void {
    const session = getSession();
    if (session !== null) setSession({ ...session, ...changes });
  }

  function describe(session: GuidanceSession, announcement: Announcement) {
    return describeAnnouncement(announcement, {
      plan: session.context.plan,
      stops: session.drive.stops,
      unitSystem: app.settings.getState().unitSystem,
    });
  }

  function releaseResources(): void {
    rerouter.reset();
    traffic.close();
    storage.clear();
    void location.stopGuidanceUpdates();
  }

  function handleLocationEvent(event: LocationEvent): void {
    const session = getSession();
    if (session === null) return;
    const { state, announcements, needsReroute } = advanceGuidance(
      session.context,
      session.state,
      event,
    );
    updateSession({ state });
    for (const announcement of announcements)
      voice.announceMessage(describe(session, announcement));
    if (state.status === 'arrived') releaseResources();
    else rerouter.handleTransition(needsReroute);
  }

  /** Starts or restarts location updates, in the background too if that is permitted. */
  async function startLocationUpdates(): Promise<void> {
    const permission = await location.getPermission();
    const session = getSession();
    if (session === null || session.state.status === 'arrived') return;
    const isBackground = permission === 'background';
    const notification = i18n.t('guidance:notification', { returnObjects: true });
    try {
      await location.startGuidanceUpdates(handleLocationEvent, isBackground ? notification : null);
      updateSession({ locationMode: isBackground ? 'background' : 'foreground' });
    } catch (error) {
      console.warn('Starting location updates failed', error);
      updateSession({ locationMode: 'unavailable' });
    }
  }

  function openSession({ drive, progress }: StoredDrive): Promise<void> {
    rerouter.reset();
    voice.clear();
    const nowMs = Date.now();
    const state = {
      ...createGuidanceState(nowMs),
      ...progress,
      progressM: progress?.matchedM ?? 0,
    };
    setSession({
      drive,
      context: createContext(buildRoutePlan(drive.route), drive),
      state,
      startedAtMs: nowMs,
      rerouteFailure: null,
      locationMode: null,
    });
    return startLocationUpdates();
  }

  function endDrive(): void {
    if (getSession() === null) return;
    store.setState({ session: null });
    voice.clear();
    releaseResources();
  }

  app.onClose(endDrive);

  return {
    store,
    startLocationUpdates,
    endDrive,
    skipNextStop: rerouter.skipNextStop,
    avoidRoadAt: rerouter.avoidRoadAt,
    avoidNextStretch: rerouter.avoidNextStretch,

    startDrive: (drive: Omit<Drive, 'excludedPoints'>) =>
      openSession({ drive: { ...drive, excludedPoints: [] }, progress: null }),

    /** Continues the drive that was in progress when the app was killed; false if there was none. */
    async resumeDrive(): Promise<boolean> {
      const storedDrive = await storage.loadDrive();
      if (getSession() !== null) return false;
      await (storedDrive ? openSession(storedDrive) : location.stopGuidanceUpdates());
      return storedDrive !== null;
    },

    continueToNextStop(): void {
      const session = getSession();
      if (session)
        updateSession({ state: continueToNextStop(session.context.plan, session.state) });
    },

    /** Checks the route against `vehicle` from now on, and reroutes if it exceeds a restriction. */
    setVehicle(vehicle: Vehicle): void {
      const session = getSession();
      if (session === null || JSON.stringify(vehicle) === JSON.stringify(session.drive.vehicle)) {
        return;
      }
      rerouter.clearAttempts();
      const drive = { ...session.drive, vehicle };
      const { plan, hazards } = session.context;
      const trafficHazards = hazards.filter(({ type }) => type === 'traffic');
      updateSession({ drive, context: replaceTraffic(createContext(plan, drive), trafficHazards) });
    },

    repeatPrompt(): void {
      const session = getSession();
      const prompt = session && createRepeatedPrompt(session.context.plan, session.state);
      if (prompt) voice.speakMessage({ ...describe(session, prompt), priority: 'turn' });
    },

    /** A driver is not warned of their own report. */
    ignoreAlert: (alertId: string) => void ownAlertIds.add(alertId),
  };
}

export const getGuidance = defineAppResource(createGuidanceController);
