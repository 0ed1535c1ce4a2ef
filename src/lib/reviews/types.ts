import type { Schemas } from '../api/types';

export type Review = Schemas['Review'];
export type Tip = Schemas['Tip'];
export type Carrier = Schemas['Carrier'];
export type TipCategory = Schemas['TipCategory'];

export const CARRIERS = [
  'verizon',
  'att',
  'tMobile',
  'starlink',
  'parkWifi',
  'other',
] as const satisfies Carrier[];
export const TIP_CATEGORIES = ['do', 'eat', 'other'] as const satisfies TipCategory[];
export const DETAIL_SCORES = ['water', 'sewer', 'spacing'] as const satisfies (keyof Review)[];
export const SCORE_VALUES = [1, 2, 3, 4, 5] as const;
export const MAX_SCORE = 5;

/** A photo on this phone that waits in a draft or in the write queue. */
export interface LocalPhoto {
  id: string;
  /** A path of the photo service. */
  path: string;
}
