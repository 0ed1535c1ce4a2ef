import type { App } from '@/lib/app';
import { saveCampgroundDetails } from '@/lib/campgrounds/detailCache';
import { getDirectory } from '@/lib/campgrounds/directory';
import type { CampgroundDetail } from '@/lib/campgrounds/types';
import type { BoundingBox } from '@/lib/geo/geometry';
import { decodePolyline, encodePolyline } from '@/lib/geo/polyline';
import type { Route } from '@/lib/routes/types';
import { refreshStoredTrip } from '@/lib/trips/tripRepository';

import { readJsonSection } from './packFiles';
import type { BuiltPack } from './packsApi';
import { getPackStore, type ReadyPack } from './packStore';

const OUTLINE_POINT_COUNT = 48;

function createOutlinePolyline({ polyline }: Route): string {
  const points = decodePolyline(polyline);
  const step = Math.ceil(points.length / OUTLINE_POINT_COUNT);
  return encodePolyline(
    points.filter((_, index) => index % step === 0 || index === points.length - 1),
  );
}

/** Makes a completely transferred pack the trip's ready one, which deletes the previous pack. */
export async function publishPack(app: App, pack: BuiltPack, directory: string): Promise<void> {
  const { files } = app.services;
  const sectionLengths = Object.fromEntries(
    pack.manifest.sections.map(({ name, length }) => [name, length]),
  );
  const sections = { directory, sectionLengths };
  const details = await readJsonSection<CampgroundDetail[]>(files, sections, 'campgrounds');
  await saveCampgroundDetails(app, details);
  // Pins and park search come from the directory, which may never have synced on this device.
  await getDirectory(app).synchronize();
  // An update from the downloads screen must not leave the overview with the previous route.
  await refreshStoredTrip(app, pack.tripId);
  const ready: ReadyPack = {
    ...sections,
    routeId: pack.routeId,
    bbox: pack.bbox as BoundingBox,
    sizeBytes: pack.sizeBytes,
    outlinePolyline: createOutlinePolyline(await readJsonSection<Route>(files, sections, 'route')),
    downloadedAt: new Date().toISOString(),
  };
  await getPackStore(app).updateTripPacks(pack.tripId, { ready, partial: null });
}
