import type { ReactNode } from 'react';

import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';

export interface DetailTabProps {
  campground: Campground;
  /** Undefined while loading, and without signal for a park that was never opened. */
  detail: CampgroundDetail | undefined;
  /** The loading, offline or error state to show in place of what needs `detail`. */
  placeholder: ReactNode;
}
