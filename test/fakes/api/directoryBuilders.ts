import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';
import type { Review } from '@/lib/reviews/types';

export function buildCampground(values: Partial<Campground> = {}): Campground {
  return {
    id: 'park-1',
    name: 'Juniper RV Park',
    lat: 38.6,
    lng: -116.2,
    locality: 'Juniper Flats, NV',
    types: [],
    discounts: [],
    amenities: [],
    maxSiteLengthM: null,
    maxTrailerLengthM: null,
    avgRating: null,
    reviewCount: 0,
    avgDownMbps: null,
    thumbnailPath: null,
    tabletWeeks: 0,
    dataChangedAt: '2027-01-01T00:00:00Z',
    updatedAt: '2027-01-01T00:00:00Z',
    ...values,
  };
}

export function buildDetail(values: Partial<CampgroundDetail> = {}): CampgroundDetail {
  const noScore = { average: null, count: 0 };
  return {
    ...buildCampground(),
    description: '',
    address: '',
    phone: '',
    website: '',
    siteCount: null,
    absentAmenities: [],
    sources: [],
    scores: { overall: noScore, sewer: noScore, water: noScore, spacing: noScore },
    ratingCounts: [0, 0, 0, 0, 0],
    towParking: { yesCount: 0, noCount: 0 },
    carrierSpeeds: [],
    photos: [],
    reviews: [],
    hasMoreReviews: false,
    tips: [],
    hasMoreTips: false,
    nextReviewAllowedAt: null,
    ...values,
  };
}

export function buildReview(values: Partial<Review> = {}): Review {
  return {
    id: 'review-1',
    campgroundId: 'park-1',
    userId: 'user-2',
    authorName: 'Dana',
    status: 'visible',
    createdAt: new Date().toISOString(),
    overall: 4,
    sewer: null,
    water: null,
    spacing: null,
    downMbps: null,
    carrier: null,
    towParking: null,
    text: 'Level sites and very quiet nights.',
    isSuperseded: false,
    photos: [],
    ...values,
  };
}
