import type { ReactNode } from 'react';

import { MissingCampgroundScreen } from '@/components/campgrounds/MissingCampgroundScreen';
import { useCampground } from '@/components/campgrounds/useCampground';
import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';

import { VerificationGate } from '../VerificationGate';

interface CampgroundFormGuardProps {
  title: string;
  campgroundId: string;
  children(campground: Campground, detail: CampgroundDetail | undefined): ReactNode;
}

/** Renders a form once the user is verified and the campground is known. */
export function CampgroundFormGuard({ title, campgroundId, children }: CampgroundFormGuardProps) {
  const state = useCampground(campgroundId);
  return (
    <VerificationGate title={title}>
      {state.campground ? (
        children(state.campground, state.detail)
      ) : (
        <MissingCampgroundScreen title={title} state={state} />
      )}
    </VerificationGate>
  );
}
