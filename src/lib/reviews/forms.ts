import { z } from 'zod';

import type { Schemas } from '../api/types';
import { AMENITIES, DISCOUNTS, PARK_TYPES, type Campground } from '../campgrounds/types';
import { i18n } from '../i18n';
import { createNumberSchema, type UnitSystem } from '../units';
import { CARRIERS, TIP_CATEGORIES, type LocalPhoto } from './types';

export const TEXT_LIMITS = {
  review: { min: 20, max: 2000 },
  tip: { min: 5, max: 500 },
  verification: { min: 10, max: 1000 },
  name: { min: 2, max: 120 },
  note: { min: 0, max: 1000 },
  flagDetails: { min: 0, max: 400 },
  phone: { min: 0, max: 40 },
  website: { min: 0, max: 290 },
};
export type TextFieldName = keyof typeof TEXT_LIMITS;

export const MAX_PHOTO_COUNT = 6;
const MAX_DOWN_MBPS = 2000;
export const FLAG_REASONS = ['spam', 'offensive', 'inaccurate', 'personalInformation'] as const;

const t = i18n.getFixedT(null, 'reviews');

/** Counts code points of the trimmed text, as the server does. An emoji is one character. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

function createTextSchema(name: TextFieldName) {
  const { min, max } = TEXT_LIMITS[name];
  const field = t(`fieldNames.${name}`);
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= min, t('errors.tooShort', { field, min }))
    .refine((text) => countCharacters(text) <= max, t('errors.tooLong', { field, max }));
}

/** A choice that starts as null and must be made before submitting. */
function requireChoice<Value>(schema: z.ZodType<Value, Value>, message: string) {
  return schema.nullable().refine((value): value is Value & {} => value !== null, message);
}

export function createReviewSchema(unitSystem: UnitSystem) {
  const optionalScore = z.number().nullable();
  return z
    .object({
      overall: requireChoice(z.number(), t('errors.overallRequired')),
      text: createTextSchema('review'),
      water: optionalScore,
      sewer: optionalScore,
      spacing: optionalScore,
      downMbps: createNumberSchema(unitSystem).refine(
        (speed) => speed === null || (speed >= 0 && speed <= MAX_DOWN_MBPS),
        t('errors.speedRange', { max: MAX_DOWN_MBPS }),
      ),
      carrier: z.enum(CARRIERS).nullable(),
      towParking: z.boolean().nullable(),
      photos: z.array(z.object({ id: z.string(), path: z.string() })),
    })
    .refine(({ downMbps, carrier }) => downMbps === null || carrier !== null, {
      path: ['carrier'],
      message: t('errors.carrierRequired'),
    });
}
export type ReviewValues = z.input<ReturnType<typeof createReviewSchema>>;
export type ReviewInput = z.output<ReturnType<typeof createReviewSchema>>;

export function getReviewValues(
  body?: Schemas['ReviewRequest'],
  photos: LocalPhoto[] = [],
): ReviewValues {
  return {
    overall: body?.overall ?? null,
    text: body?.text ?? '',
    water: body?.water ?? null,
    sewer: body?.sewer ?? null,
    spacing: body?.spacing ?? null,
    downMbps: String(body?.downMbps ?? ''),
    carrier: body?.carrier ?? null,
    towParking: body?.towParking ?? null,
    photos,
  };
}

export const tipSchema = z.object({
  category: z.enum(TIP_CATEGORIES),
  text: createTextSchema('tip'),
});
export type TipValues = z.input<typeof tipSchema>;

export function getTipValues(body?: Schemas['TipRequest']): TipValues {
  return { category: body?.category ?? 'do', text: body?.text ?? '' };
}

export const flagSchema = z.object({
  reason: requireChoice(z.enum(FLAG_REASONS), t('errors.reasonRequired')),
  details: createTextSchema('flagDetails'),
});

export const verificationSchema = z.object({ message: createTextSchema('verification') });

const parkFactsShape = {
  amenities: z.array(z.enum(AMENITIES)),
  discounts: z.array(z.enum(DISCOUNTS)),
  maxSiteLengthM: z.number().nullable(),
  note: createTextSchema('note'),
};

export type ParkFactsValues = z.input<z.ZodObject<typeof parkFactsShape>>;

export const suggestionSchema = z.object({
  ...parkFactsShape,
  name: createTextSchema('name'),
  position: requireChoice(
    z.object({ lat: z.number(), lng: z.number() }),
    t('errors.positionRequired'),
  ),
  types: z.array(z.enum(PARK_TYPES)),
  phone: createTextSchema('phone'),
  website: createTextSchema('website')
    .transform((text) => (text === '' || /^https?:\/\//i.test(text) ? text : `https://${text}`))
    .refine(
      (url) => url === '' || /^https?:\/\/[^\s/]+\.[a-z]{2,}([/?#]\S*)?$/i.test(url),
      t('errors.website'),
    ),
});
export type SuggestionValues = z.input<typeof suggestionSchema>;
export type SuggestionInput = z.output<typeof suggestionSchema>;

export function getSuggestionValues(body?: Schemas['SuggestionRequest']): SuggestionValues {
  return {
    name: body?.name ?? '',
    position: body ? { lat: body.lat, lng: body.lng } : null,
    types: body?.types ?? [],
    amenities: body?.amenities ?? [],
    discounts: body?.discounts ?? [],
    maxSiteLengthM: body?.maxSiteLengthM ?? null,
    phone: body?.phone ?? '',
    website: body?.website ?? '',
    note: body?.note ?? '',
  };
}

const correctionFieldsSchema = z.object({ ...parkFactsShape, isClosed: z.boolean() });
export type CorrectionValues = z.input<typeof correctionFieldsSchema>;

export function getCorrectionValues(
  campground: Campground,
  body?: Schemas['CorrectionRequest'],
): CorrectionValues {
  return {
    amenities: body?.amenities ?? campground.amenities,
    discounts: body?.discounts ?? campground.discounts,
    maxSiteLengthM: body?.maxSiteLengthM ?? campground.maxSiteLengthM,
    isClosed: body?.isClosed ?? false,
    note: body?.note ?? '',
  };
}

function haveSameMembers(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((value) => second.includes(value));
}

/** The output holds only the fields that differ from `campground`. */
export function createCorrectionSchema(campground: Campground) {
  return correctionFieldsSchema
    .transform(({ amenities, discounts, maxSiteLengthM, isClosed, note }) => ({
      ...(!haveSameMembers(amenities, campground.amenities) && { amenities }),
      ...(!haveSameMembers(discounts, campground.discounts) && { discounts }),
      ...(maxSiteLengthM !== null &&
        maxSiteLengthM !== campground.maxSiteLengthM && { maxSiteLengthM }),
      ...(isClosed && { isClosed }),
      ...(note !== '' && { note }),
    }))
    .refine((changes) => Object.keys(changes).length > 0, {
      path: ['note'],
      message: t('errors.nothingChanged'),
    });
}
export type CorrectionInput = z.output<ReturnType<typeof createCorrectionSchema>>;
