import { selectDriveStops } from '@/lib/trips/driveStops';
import { MAX_STOP_COUNT } from '@/lib/trips/limits';

import { buildTrip } from '../../fakes/api/trips';

const [baseStop] = buildTrip().stops;
const stops = Array.from({ length: MAX_STOP_COUNT }, (_, index) => ({
  ...baseStop,
  id: `stop-${index}`,
}));

test('a drive runs from the next stop to the last', () => {
  expect(selectDriveStops(stops, 1)).toEqual(stops.slice(1));
});

test('a drive that would exceed the stop limit ends at the next stop', () => {
  expect(selectDriveStops(stops, 0)).toEqual([stops[0]]);
});
