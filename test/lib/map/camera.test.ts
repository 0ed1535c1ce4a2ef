import { resolveCameraMove } from '@/lib/map/camera';

const VIEWPORT = { width: 512, height: 1024 };

test('bounds of a quarter of the world fit a 512 px viewport at zoom 2', () => {
  const move = resolveCameraMove({ bounds: [-90, -10, 0, 10] }, VIEWPORT);

  expect(move.zoom).toBeCloseTo(2);
  expect(move.center).toEqual({ lat: expect.closeTo(0), lng: -45 });
});

test('padding over half of the width costs one zoom level', () => {
  const padding = { left: 200, right: 56 };

  expect(resolveCameraMove({ bounds: [-90, -10, 0, 10], padding }, VIEWPORT).zoom).toBeCloseTo(1);
});

test('bounds of one point stop at the maximum zoom', () => {
  expect(resolveCameraMove({ bounds: [-111, 35, -111, 35], maxZoom: 13 }, VIEWPORT).zoom).toBe(13);
});

test('padding larger than the viewport still gives a finite zoom', () => {
  const move = resolveCameraMove(
    { bounds: [-112, 34, -111, 35], padding: { top: 2000 } },
    VIEWPORT,
  );

  expect(Number.isFinite(move.zoom)).toBe(true);
});
