import { getPinArea, groupPins, MAX_PIN_COUNT } from '@/lib/campgrounds/pinArea';
import { createClusterFeatures } from '@/lib/campgrounds/pins';
import type { BoundingBox } from '@/lib/geo/geometry';

import { buildCampground } from '../../fakes/api/directoryBuilders';
import { createRandom } from '../../support/random';

function getArea(bbox: BoundingBox, zoom: number) {
  return getPinArea({ bbox, zoom, center: { lat: bbox[1], lng: bbox[0] }, bearing: 0 });
}

function generateCampgrounds(count: number) {
  const random = createRandom(1);
  return Array.from({ length: count }, (_, number) =>
    buildCampground({ id: `park-${number}`, lat: 30 + random() * 15, lng: -120 + random() * 45 }),
  );
}

test('the area reaches beyond every edge of the view', () => {
  expect(getArea([-112, 34, -110, 37], 6.5).bbox).toEqual([-118.125, 28.125, -106.875, 45]);
});

test('a short pan and a closer zoom keep the area', () => {
  expect(getArea([-111.7, 35.1, -111.6, 35.2], 13)).toEqual(
    getArea([-111.75, 35, -111.55, 35.3], 10),
  );
});

test.each<[BoundingBox]>([[[170, 50, -170, 55]], [[-190, 50, -170, 55]]])(
  'the view %j across the antimeridian gets every longitude',
  (bbox) => {
    const [west, , east] = getArea(bbox, 5).bbox;

    expect([west, east]).toEqual([-180, 180]);
  },
);

test('up to the limit, the map gets every park', () => {
  const campgrounds = generateCampgrounds(MAX_PIN_COUNT);

  expect(groupPins(campgrounds, 3)).toEqual({ campgrounds, clusters: [] });
});

test.each([2, 4, 6])('above the limit, each park is counted once at zoom %d', (zoom) => {
  const { campgrounds, clusters } = groupPins(generateCampgrounds(5000), zoom);

  expect(clusters.reduce((sum, { count }) => sum + count, campgrounds.length)).toBe(5000);
});

test('a nationwide view needs few features', () => {
  const { campgrounds, clusters } = groupPins(generateCampgrounds(20_000), 3);

  expect(campgrounds.length + clusters.length).toBeLessThan(100);
});

test('an isolated park stays a pin among clusters', () => {
  const isolatedPark = buildCampground({ id: 'denali', lat: 63, lng: -150 });

  expect(groupPins([...generateCampgrounds(5000), isolatedPark], 3).campgrounds).toEqual([
    isolatedPark,
  ]);
});

test.each([
  [999, '999'],
  [1250, '1.3k'],
  [12_400, '12k'],
])('a cluster of %d parks reads %s', (count, expected) => {
  const [feature] = createClusterFeatures([{ lat: 0, lng: 0, count }]).features;

  expect(feature.properties?.point_count_abbreviated).toBe(expected);
});
