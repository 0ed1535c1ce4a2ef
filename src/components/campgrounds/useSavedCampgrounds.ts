import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { useCachedQuery } from '@/components/app/useCachedQuery';
import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { useToast } from '@/components/ui';
import {
  overlaySavedIds,
  SAVED_QUERY_KEY,
  SAVED_WRITE_KIND,
  setCampgroundSaved,
} from '@/lib/campgrounds/savedCampgrounds';
import type { Campground } from '@/lib/campgrounds/types';
import { waitForOutcome } from '@/lib/queue/waitForOutcome';

export function useSavedCampgrounds() {
  const { t } = useTranslation('campgrounds');
  const app = useApp();
  const toast = useToast();
  const query = useCachedQuery({
    queryKey: SAVED_QUERY_KEY,
    queryFn: (signal) => app.api.get('/saved-campgrounds', { signal }),
  });
  const savedIds = overlaySavedIds(
    query.data?.campgroundIds ?? [],
    useQueuedWrites(SAVED_WRITE_KIND),
  );

  async function toggleSaved(campground: Campground) {
    const isSaved = !savedIds.includes(campground.id);
    try {
      const outcome = await waitForOutcome(app, await setCampgroundSaved(app, campground, isSaved));
      toast.show(
        outcome.status === 'refused'
          ? { message: t('saved.refused'), tone: 'error' }
          : { message: t(isSaved ? 'saved.added' : 'saved.removed'), tone: 'success' },
      );
    } catch {
      toast.show({ message: t('saved.failed'), tone: 'error' });
    }
  }

  return { query, savedIds, toggleSaved };
}
