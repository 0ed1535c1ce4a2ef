import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/app/runtimeContext';
import { getGuidance, type GuidanceController } from '@/lib/guidance/controller';
import type { GuidanceSession } from '@/lib/guidance/session';

export function useGuidance(): GuidanceController {
  return getGuidance(useApp());
}

export function useIsDriveActive(): boolean {
  return useStore(useGuidance().store, ({ session }) => session !== null);
}

/**
 * Selects from the drive in progress, in a component that is mounted only during one. Select
 * formatted figures: the component then renders only when what it shows has changed.
 */
export function useSession<Selection>(
  selector: (session: GuidanceSession) => Selection,
): Selection {
  return useStore(
    useGuidance().store,
    useShallow(({ session }) => selector(session!)),
  );
}
