import { DETAIL_SCORES } from '../reviews/types';
import type { Campground, CampgroundDetail } from './types';

const PARK_FACTS = ['amenities', 'discounts', 'speed', 'reports'] as const;
export type ParkFact = (typeof PARK_FACTS)[number];

export function hasSiteReports({ scores, towParking }: CampgroundDetail): boolean {
  return (
    towParking.yesCount + towParking.noCount > 0 ||
    DETAIL_SCORES.some((name) => scores[name].count > 0)
  );
}

/** Without `detail`, the facts that only it holds are not known to be missing. */
export function listMissingFacts(campground: Campground, detail?: CampgroundDetail): ParkFact[] {
  const isMissing: Record<ParkFact, boolean> = {
    amenities: campground.amenities.length === 0 && detail?.absentAmenities.length === 0,
    discounts: campground.discounts.length === 0,
    speed: detail?.carrierSpeeds.length === 0,
    reports: detail !== undefined && !hasSiteReports(detail),
  };
  return PARK_FACTS.filter((fact) => isMissing[fact]);
}
