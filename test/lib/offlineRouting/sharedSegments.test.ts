import { DETOUR, DIRECT, drawMap } from './support/drawnMap';

const DRAWING = `
  A--B--M--C--D
     |     |
     E-----F`;
const OPEN_WAYS = { AB: {}, BMC: {}, CD: {}, BEFC: {} };
const LOW_BRIDGE = { maxheight: '3' };

test.each(['CMB', 'MC'])('a limit on %s closes the way drawn over it', async (way) => {
  const map = await drawMap(DRAWING, { ...OPEN_WAYS, [way]: LOW_BRIDGE });

  expect(await map.computeNodes('AD')).toBe(DETOUR);
});

test('a limit leaves a way open that only shares a node with it', async () => {
  const map = await drawMap(DRAWING, { ...OPEN_WAYS, BEFC: LOW_BRIDGE });

  expect(await map.computeNodes('AD')).toBe(DIRECT);
});
