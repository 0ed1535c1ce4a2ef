import { isTrailer, type RvProfile } from '@/lib/vehicles/rvProfile';

type RvTraits = Pick<RvProfile, 'type' | 'carriesPropane'>;

const isAnyRv = () => true;
const isMotorhome = ({ type }: RvTraits) => !isTrailer(type);
const isTowable = ({ type }: RvTraits) => isTrailer(type);

/** Common intervals. `key` names the task's strings. The distances are round figures in miles. */
const STARTER_TASKS = [
  { key: 'roofSeals', intervalDays: 90, intervalKm: null, appliesTo: isAnyRv },
  { key: 'tires', intervalDays: 30, intervalKm: null, appliesTo: isAnyRv },
  { key: 'detectors', intervalDays: 30, intervalKm: null, appliesTo: isAnyRv },
  { key: 'wheelBearings', intervalDays: 365, intervalKm: 19_312, appliesTo: isTowable },
  { key: 'trailerBrakes', intervalDays: 365, intervalKm: 4828, appliesTo: isTowable },
  { key: 'engineOil', intervalDays: 365, intervalKm: 8047, appliesTo: isMotorhome },
  { key: 'brakesAndBearings', intervalDays: 365, intervalKm: 24_140, appliesTo: isMotorhome },
  { key: 'generator', intervalDays: 365, intervalKm: null, appliesTo: isMotorhome },
  {
    key: 'fifthWheelHitch',
    intervalDays: 180,
    intervalKm: null,
    appliesTo: ({ type }: RvTraits) => type === 'fifthWheel',
  },
  { key: 'waterSystem', intervalDays: 180, intervalKm: null, appliesTo: isAnyRv },
  {
    key: 'propane',
    intervalDays: 365,
    intervalKm: null,
    appliesTo: ({ carriesPropane }: RvTraits) => carriesPropane,
  },
] as const;

export type StarterTask = (typeof STARTER_TASKS)[number];

export function listStarterTasks(rv: RvTraits): StarterTask[] {
  return STARTER_TASKS.filter(({ appliesTo }) => appliesTo(rv));
}
