import type { Schemas } from '../api/types';

export type Campground = Schemas['Campground'];
export type CampgroundDetail = Schemas['CampgroundDetail'];
export type ParkType = Schemas['ParkType'];
export type Discount = Schemas['Discount'];
export type Amenity = Schemas['Amenity'];

// Each list is in display order.

export const PARK_TYPES = [
  'nationalPark',
  'koa',
  'blm',
  'forestService',
  'corpsOfEngineers',
  'state',
  'county',
  'private',
] as const satisfies ParkType[];

export const DISCOUNTS = [
  'goodSam',
  'passportAmerica',
  'aaa',
  'escapees',
  'military',
] as const satisfies Discount[];

export const AMENITIES = [
  'electric',
  'amp30',
  'amp50',
  'water',
  'sewer',
  'dumpStation',
  'pullThrough',
  'drinkingWater',
  'toilets',
  'showers',
  'laundry',
  'wifi',
  'petsAllowed',
  'pool',
  'store',
] as const satisfies Amenity[];

export const HOOKUPS = ['electric', 'water', 'sewer'] as const satisfies Amenity[];
