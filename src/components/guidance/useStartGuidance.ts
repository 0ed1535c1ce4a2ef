import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useDialog, useUnitSystem } from '@/components/ui';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import type { Destination, Drive, Route, Vehicle } from '@/lib/guidance/types';
import { getLocationTracker, isLocationGranted } from '@/lib/location/locationStore';
import { findRouteViolations } from '@/lib/offlineRouting/restrictions';
import { describeRestriction } from '@/lib/routes/describeRoute';
import { getRouteDimensions } from '@/lib/vehicles/routeDimensions';

import { useGuidance } from './useGuidance';

const NOTICE_KEY = 'guidance.hasAcceptedNotice';
const MAX_LISTED_VIOLATION_COUNT = 3;

export interface StartOptions extends Pick<Drive, 'route' | 'tripId' | 'avoidRoadTypes'> {
  /** One destination per leg, optionally after the origin. */
  stops: readonly Destination[];
}

/** Returns a function that makes the checks that precede a drive, and then opens the driving screen. */
export function useStartGuidance(): (options: StartOptions) => Promise<void> {
  const { t } = useTranslation('guidance');
  const app = useApp();
  const guidance = useGuidance();
  const dialog = useDialog();
  const activeRv = useActiveRv();
  const unitSystem = useUnitSystem();

  async function ensurePermission(): Promise<boolean> {
    const tracker = getLocationTracker(app);
    if (isLocationGranted(await tracker.refreshPermission())) return true;
    const isAccepted = await dialog.confirm({
      title: t('locationNeeded.title'),
      message: t('locationNeeded.message'),
      confirmLabel: t('locationNeeded.confirm'),
    });
    return isAccepted && isLocationGranted(await tracker.requestPermission());
  }

  async function ensureNoticeAccepted(): Promise<boolean> {
    if (await app.keyValueStore.getItem(NOTICE_KEY)) return true;
    const isAccepted = await dialog.confirm({
      title: t('firstDrive.title'),
      message: t('firstDrive.message'),
      confirmLabel: t('firstDrive.confirm'),
    });
    if (isAccepted) await app.keyValueStore.setItem(NOTICE_KEY, 'true');
    return isAccepted;
  }

  async function confirmViolations(route: Route, vehicle: Vehicle): Promise<boolean> {
    const violations = findRouteViolations(route, vehicle);
    if (violations.length === 0) return true;
    const names = [...new Set(violations.map((each) => describeRestriction(each, unitSystem)))];
    const lines = names.slice(0, MAX_LISTED_VIOLATION_COUNT).map((name) => `• ${name}`);
    if (names.length > lines.length) {
      lines.push(t('violation.more', { count: names.length - lines.length }));
    }
    return dialog.confirm({
      title: t('violation.title', { name: activeRv?.name }),
      message: t('violation.message', { restrictions: lines.join('\n') }),
      confirmLabel: t('violation.confirm'),
    });
  }

  return async ({ route, stops, ...options }) => {
    const vehicle = activeRv
      ? getRouteDimensions(activeRv)
      : { ...route.vehicle, type: route.vehicle.type ?? undefined };
    const isReady =
      (await ensurePermission()) &&
      (await confirmViolations(route, vehicle)) &&
      (await ensureNoticeAccepted());
    if (!isReady) return;
    const destinations = stops
      .slice(-route.legs.length)
      .map(({ lat, lng, label }) => ({ lat, lng, label }));
    void guidance.startDrive({ ...options, route, stops: destinations, vehicle });
    router.dismissTo('/navigation');
  };
}
