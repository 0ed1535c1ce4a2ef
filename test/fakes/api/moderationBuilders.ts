import type {
  ModerationCase,
  PendingSuggestion,
  RestrictionOverride,
  RestrictionReport,
} from '@/lib/moderation/types';

const createdAt = '2027-01-05T12:00:00Z';
export const SENDER = { displayName: 'Dana', email: 'dana@example.com', createdAt };

export function buildCase(values: Partial<ModerationCase> = {}): ModerationCase {
  return {
    id: 'case-1',
    state: 'open',
    targetType: 'review',
    targetId: 'review-1',
    status: 'visible',
    campgroundId: 'park-1',
    campgroundName: 'Juniper RV Park',
    authorName: 'Dana',
    text: 'Cheap lots for sale, call now.',
    overall: 1,
    thumbnailUris: [],
    reasons: ['Spam'],
    createdAt,
    ...values,
  };
}

export function buildSuggestion(values: Partial<PendingSuggestion> = {}): PendingSuggestion {
  return {
    id: 'suggestion-1',
    state: 'pending',
    sender: SENDER,
    campground: null,
    nearbyParkName: null,
    note: '',
    name: 'Willow RV Park',
    lat: 38.6,
    lng: -116.2,
    phone: '',
    website: '',
    types: [],
    maxSiteLengthM: null,
    isClosed: false,
    addedAmenities: [],
    removedAmenities: [],
    addedDiscounts: [],
    removedDiscounts: [],
    createdAt,
    ...values,
  };
}

const LIMIT = {
  kind: 'height',
  lat: 38.65,
  lng: -116.19,
  roadName: 'Old Mill Road',
  limitM: 3.5052,
  limitKg: null,
  note: '',
  createdAt,
} as const;

export function buildReport(values: Partial<RestrictionReport> = {}): RestrictionReport {
  return { ...LIMIT, id: 'report-1', headingDeg: null, state: 'open', ...values };
}

export function buildOverride(): RestrictionOverride {
  return { ...LIMIT, id: 'override-1', radiusM: 0, sourceUrl: '', isMatched: true };
}
