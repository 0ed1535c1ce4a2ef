import {
  DETOUR,
  DIRECT,
  drawDetourMap,
  drawMap,
  listWarningKinds,
  type Tags,
} from './support/drawnMap';

const WEST = 270;

test.each([
  [{ oneway: 'yes' }, DIRECT],
  [{ oneway: '-1' }, DETOUR],
  [{ access: 'no' }, DETOUR],
  [{ access: 'private' }, DETOUR],
  [{ access: 'destination' }, DETOUR],
  [{ highway: 'service', service: 'parking_aisle' }, DETOUR],
] as [Tags, string][])(
  'through traffic past a road tagged %j takes %s',
  async (tags, expectedNodes) => {
    const map = await drawDetourMap(tags);

    expect(await map.computeNodes('AD')).toBe(expectedNodes);
  },
);

test('a private road leads to a stop on it', async () => {
  const map = await drawDetourMap({ access: 'private' });

  expect(await map.computeNodes('Ab')).toBe('AB');
});

test.each([
  { barrier: 'bollard' },
  { barrier: 'gate', access: 'no' },
  { barrier: 'gate', access: 'private' },
] as Tags[])('a node tagged %j is avoided', async (tags) => {
  const map = await drawDetourMap({}, { nodes: { M: tags } });

  expect(await map.computeNodes('AD')).toBe(DETOUR);
});

test('a bollard is never passed', async () => {
  const map = await drawMap('A--B--C', { ABC: {} }, { nodes: { B: { barrier: 'bollard' } } });

  await expect(map.computeRoute('AC')).rejects.toMatchObject({ reason: 'no_safe_route' });
});

test('a gate is passed where there is no other road', async () => {
  const map = await drawMap('A--B--C', { ABC: {} }, { nodes: { B: { barrier: 'gate' } } });

  expect(await map.computeNodes('AC')).toBe('ABC');
});

describe('unpaved roads', () => {
  test('are no shortcut, however long the paved detour', async () => {
    const drawing = ['A-B-C-D', ...Array<string>(40).fill(''), '  E-F'].join('\n');
    const ways = { AB: {}, BC: { surface: 'gravel' }, CD: {}, BEFC: {} };
    const map = await drawMap(drawing, ways, { cellSizeM: 1000 });

    expect(await map.computeNodes('AD')).toBe(DETOUR);
  });

  test('lead to a stop, with a warning of their length', async () => {
    const map = await drawMap('A--B--C', { AB: {}, BC: { surface: 'gravel' } });

    expect((await map.computeRoute('AC')).warningDetails).toMatchObject([
      { kind: 'unpaved', roadName: 'BC', distanceM: expect.closeTo(300, -1) },
    ]);
  });

  test('are kept short where a leg must cross them', async () => {
    const drawing = `
      A-B-C-D-E-F
        |     |
        |     |
        G-----H`;
    const gravel = { surface: 'gravel' };
    const map = await drawMap(
      drawing,
      { AB: {}, BC: gravel, CD: {}, DE: gravel, EF: {}, BGHE: gravel },
      { cellSizeM: 500 },
    );

    expect(await map.computeNodes('AF')).toBe('ABCDEF');
  });

  test('lead to a paved campground that has no other access', async () => {
    const map = await drawMap('A--B--C--D', { AB: {}, BC: { surface: 'gravel' }, CD: {} });

    expect(await map.computeNodes('AD')).toBe('ABCD');
  });
});

describe('hazardous passes', () => {
  const overrides = [{ at: 'M', kind: 'hazardousPass', road_name: 'BMC', radius_m: 2000 }];
  const drawPassMap = (detourDepth: number) => {
    const drawing = [
      'A---B-b---M-----C---D',
      ...Array<string>(detourDepth - 1).fill(''),
      '    E-----------F',
    ];
    return drawMap(
      drawing.join('\n'),
      { AB: {}, BMC: {}, CD: {}, BEFC: {} },
      { overrides, cellSizeM: 300 },
    );
  };

  test('are avoided when that adds 40% to the time', async () => {
    const map = await drawPassMap(4);

    const route = await map.computeRoute('AD');

    expect([map.listNodes(route), route.warnings]).toEqual([DETOUR, []]);
  });

  test('are driven with a warning when avoiding them adds 60%', async () => {
    const map = await drawPassMap(6);

    expect((await map.computeRoute('AD')).warningDetails).toMatchObject([
      { kind: 'hazardousPass', roadName: 'BMC' },
    ]);
  });

  test('lead to a stop on them', async () => {
    const map = await drawPassMap(4);

    expect(listWarningKinds(await map.computeRoute('Ab'))).toEqual(['hazardousPass']);
  });

  test('are not traded for a dirt road', async () => {
    const drawing = 'A---B-----M-----C---D\n    E-----------F';
    const ways = { AB: {}, BMC: { maxspeed: '30' }, CD: {}, BEFC: { surface: 'gravel' } };
    const map = await drawMap(drawing, ways, { overrides, cellSizeM: 300 });

    expect(await map.computeNodes('AD')).toBe(DIRECT);
  });
});

describe('excluded points', () => {
  test('close their road', async () => {
    const map = await drawDetourMap({});

    expect(await map.computeNodes('AD', { excludedPoints: [map.positions.b] })).toBe(DETOUR);
  });

  test('with a heading leave the other direction open', async () => {
    const map = await drawDetourMap({});
    const excludedPoints = [{ ...map.positions.b, headingDeg: WEST }];

    expect(await map.computeNodes('AD', { excludedPoints })).toBe(DIRECT);
  });

  test('behind the driver do not close the road ahead', async () => {
    const map = await drawDetourMap({});

    expect(await map.computeNodes('cD', { excludedPoints: [map.positions.b] })).toBe('CD');
  });
});

describe.each([
  ['tolls', { toll: 'yes' }, 'toll'],
  ['highways', { highway: 'motorway' }, 'highway'],
] as const)('%s', (roadType, tags, warningKind) => {
  test('are used unless the request avoids them', async () => {
    const map = await drawDetourMap(tags);

    expect(await map.computeNodes('AD')).toBe(DIRECT);
    expect(await map.computeNodes('AD', { avoidRoadTypes: [roadType] })).toBe(DETOUR);
  });

  test('are a warning when they cannot be avoided', async () => {
    const map = await drawMap('A--B--C--D', { AB: {}, BC: tags, CD: {} });

    const route = await map.computeRoute('AD', { avoidRoadTypes: [roadType] });

    expect(listWarningKinds(route)).toEqual([warningKind]);
  });
});

test('a remote minor road is used when it is the only connection', async () => {
  const ways = { AB: {}, BC: { highway: 'residential' }, CD: {} };
  const map = await drawMap('A---------B-C---------D', ways, { cellSizeM: 2000 });

  expect(await map.computeNodes('AD')).toBe('ABCD');
});

test('a stop in a yard behind bollards is reached from the nearest connected road', async () => {
  const drawing = `A${'-'.repeat(600)}B--C\n\n${' '.repeat(601)}D-E`;
  const map = await drawMap(
    drawing,
    { ABC: {}, BDE: {} },
    { nodes: { D: { barrier: 'bollard' } } },
  );

  const route = await map.computeRoute('AE');

  expect(route.warningDetails).toMatchObject([{ kind: 'stopOffset' }]);
});

test('speeds are capped at 105 km/h', async () => {
  const map = await drawMap('A---------B', { AB: { maxspeed: '80 mph' } }, { cellSizeM: 1050 });

  expect((await map.computeRoute('AB')).durationS).toBeCloseTo(360, -1);
});
