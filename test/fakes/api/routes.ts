import { encodePolyline } from '@/lib/geo/polyline';
import type { AvoidedRestriction, Route, RouteWarning } from '@/lib/routes/types';

const ROUTE_POINTS = [
  { lat: 38.6, lng: -116.2 },
  { lat: 38.65, lng: -116.2 },
  { lat: 38.65, lng: -116.1 },
];

export function buildRestriction(values: Partial<AvoidedRestriction> = {}): AvoidedRestriction {
  return {
    kind: 'height',
    limitM: 3.353,
    limitKg: null,
    lat: 38.62,
    lng: -116.15,
    roadName: 'East West Road',
    structure: 'bridge',
    appliesTo: 'all',
    destinationOnly: false,
    legIndex: 0,
    marginOnly: false,
    ...values,
  };
}

export function buildWarning(values: Partial<RouteWarning> = {}): RouteWarning {
  return {
    kind: 'hazardousPass',
    legIndex: 0,
    startIndex: 0,
    endIndex: 1,
    ...ROUTE_POINTS[0],
    roadName: 'Ophir Pass Road',
    distanceM: 4828,
    limitM: null,
    limitKg: null,
    ...values,
  };
}

export function buildCarRoute(addedDurationS: number): Route['carRoutes'][number] {
  const polyline = encodePolyline([ROUTE_POINTS[0], ROUTE_POINTS[2]]);
  return { legIndex: 0, polyline, distanceM: 10_300, durationS: 600, addedDurationS };
}

export function buildRoute(values: Partial<Route> = {}): Route {
  const totals = { distanceM: 14_200, durationS: 1020 };
  return {
    id: 'route-1',
    tripId: null,
    rvId: null,
    polyline: encodePolyline(ROUTE_POINTS),
    ...totals,
    computedAt: '2026-10-01T12:00:00Z',
    roadDataDate: '2026-09-30',
    stops: [ROUTE_POINTS[0], ROUTE_POINTS[2]].map((point) => ({ ...point, label: '' })),
    vehicle: {
      heightM: 4.064,
      lengthM: 12.8,
      weightKg: 10_886,
      widthM: 2.6,
      type: 'classA',
      towing: false,
      carriesPropane: true,
    },
    legs: [{ ...totals, startIndex: 0, endIndex: 2 }],
    maneuvers: [
      {
        type: 'depart',
        instruction: 'Drive north on Main Street.',
        ...totals,
        shapeIndex: 0,
        roadName: 'Main Street',
        roadRefs: [],
        exitNumber: null,
        toward: [],
        roundaboutExit: null,
        lanes: null,
        laneDetails: [],
      },
    ],
    speedLimits: [],
    tunnels: [],
    warnings: [],
    warningDetails: [],
    routeRestrictions: [],
    nearbyRestrictions: [],
    avoidedRestrictions: [],
    carRoutes: [],
    ...values,
  };
}
