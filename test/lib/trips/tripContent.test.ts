import { MAX_NAME_LENGTH } from '@/lib/trips/limits';
import {
  createStop,
  createTripContent,
  createTripCopy,
  findBestInsertionIndex,
  getTripContent,
  moveStop,
  normalizeText,
  relocateStop,
  updateAutomaticName,
} from '@/lib/trips/tripContent';

import { buildStop, buildTrip } from '../../fakes/api/trips';

const content = getTripContent(buildTrip());

test.each([
  ['Alpha', 2, ['Bravo', 'Charlie', 'Alpha']],
  ['Charlie', 0, ['Charlie', 'Alpha', 'Bravo']],
])('moveStop moves %s to index %d', (stopId, toIndex, expectedLabels) => {
  expect(moveStop(content, stopId, toIndex).stops.map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});

test.each([
  ['between two stops', 35.5, 2],
  ['beyond the last stop', 37, 3],
  ['before the start, which stays first', 33.9, 1],
])('findBestInsertionIndex places a point %s', (_, lat, expectedIndex) => {
  expect(findBestInsertionIndex(content.stops, { lat, lng: -111 })).toBe(expectedIndex);
});

test('findBestInsertionIndex is 0 for an empty trip', () => {
  expect(findBestInsertionIndex([], { lat: 35, lng: -111 })).toBe(0);
});

test('only a campground starts with a night', () => {
  const place = { label: 'Sedona', lat: 35, lng: -111 };

  expect(createStop('1', place).nights).toBe(0);
  expect(createStop('2', { ...place, campgroundId: 'park-1' }).nights).toBe(1);
});

test('normalizeText removes control characters and never splits an emoji', () => {
  expect(normalizeText(' a\tb\u0007 🚐🚐 ', 5)).toBe('a b 🚐');
});

test('the copy of a trip with the longest name keeps its suffix within the limit', () => {
  const { name } = createTripCopy(createTripContent('x'.repeat(MAX_NAME_LENGTH)), '(copy)');

  expect(name).toBe(`${'x'.repeat(MAX_NAME_LENGTH - 7)} (copy)`);
});

test.each([
  ['Untitled trip', 'Kingman to Winslow'],
  ['Spring break', 'Spring break'],
])('a trip named "%s" is named "%s" after its second stop', (name, expectedName) => {
  const stops = [buildStop('Kingman, AZ', 35), buildStop('Winslow, AZ', 36)];
  const previous = createTripContent(name, stops.slice(0, 1));

  expect(updateAutomaticName(previous, { ...previous, stops }).name).toBe(expectedName);
});

test.each([
  [35.001, { label: 'Camp', campgroundId: 'park-1' }],
  [36, { label: '36.00000, -111.00000', campgroundId: null }],
])('a park that is moved to latitude %d becomes %o', (lat, expected) => {
  const stop = buildStop('Camp', 35, { campgroundId: 'park-1' });

  expect(relocateStop(stop, { lat, lng: -111 })).toMatchObject({ lat, ...expected });
});
