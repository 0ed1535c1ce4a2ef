import type { IconName } from '@/components/ui';
import type { Amenity } from '@/lib/campgrounds/types';

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  electric: 'mci:power-plug-outline',
  amp30: 'mci:lightning-bolt-outline',
  amp50: 'mci:lightning-bolt',
  water: 'mci:water-outline',
  sewer: 'mci:pipe-valve',
  dumpStation: 'mci:pipe-disconnected',
  pullThrough: 'mci:rv-truck',
  drinkingWater: 'mci:cup-water',
  toilets: 'mci:toilet',
  showers: 'mci:shower-head',
  laundry: 'mci:washing-machine',
  wifi: 'mci:wifi',
  petsAllowed: 'mci:paw-outline',
  pool: 'mci:pool',
  store: 'mci:storefront-outline',
};
