import type { Schemas } from '@/lib/api/types';

export type RvProfile = Schemas['RvProfile'];
export type RvType = RvProfile['type'];

export const RV_TYPES = [
  'classA',
  'classB',
  'classC',
  'fifthWheel',
  'travelTrailer',
] as const satisfies RvType[];

export function isTrailer(type: RvType): boolean {
  return type === 'fifthWheel' || type === 'travelTrailer';
}

/** Whether a second vehicle travels with the RV: the one that tows it, or the one that it tows. */
export function hasSecondVehicle({ type, towing }: Pick<RvProfile, 'type' | 'towing'>): boolean {
  return isTrailer(type) || towing;
}
