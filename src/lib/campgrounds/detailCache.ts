import type { App } from '../app';
import type { CampgroundDetail } from './types';

export function getDetailQueryKey(campgroundId: string) {
  return ['campground', campgroundId];
}

/** Makes `details` readable without signal, as if the user had opened each of them. */
export async function saveCampgroundDetails(
  app: Pick<App, 'cache'>,
  details: readonly CampgroundDetail[],
): Promise<void> {
  for (const detail of details) await app.cache.write(getDetailQueryKey(detail.id), detail);
}
