import {
  DETOUR,
  DIRECT,
  drawDetourMap,
  drawMap,
  listWarningKinds,
  type Tags,
} from './support/drawnMap';

describe.each([
  { key: 'maxheight', limit: '3.9', field: 'heightM', below: 3.79, at: 3.8, above: 3.801 },
  { key: 'maxwidth', limit: '2.5', field: 'widthM', below: 2.49, at: 2.5, above: 2.501 },
  { key: 'maxlength', limit: "40'", field: 'lengthM', below: 12.1, at: 12.192, above: 12.193 },
  { key: 'maxweight', limit: '9 t', field: 'weightKg', below: 8999, at: 9000, above: 9001 },
])('a limit on $field', ({ key, limit, field, below, at, above }) => {
  test.each([
    [below, DIRECT],
    [at, DIRECT],
    [above, DETOUR],
  ])('sends a vehicle of %s along %s', async (value, expectedNodes) => {
    const map = await drawDetourMap({ [key]: limit });

    expect(await map.computeNodes('AD', { [field]: value })).toBe(expectedNodes);
  });
});

test.each([
  [{ motorhome: 'no' }, { type: 'classC' }, DETOUR],
  [{ motorhome: 'no' }, { type: 'fifthWheel' }, DIRECT],
  [{ trailer: 'no' }, { towing: true }, DETOUR],
  [{ trailer: 'no' }, { towing: false }, DIRECT],
  [{ highway: 'trunk', hgv: 'no' }, {}, DETOUR],
  [{ hazmat: 'no', tunnel: 'yes' }, { carriesPropane: true }, DETOUR],
  [{ hazmat: 'no', tunnel: 'yes' }, { carriesPropane: false }, DIRECT],
  [{ '4wd_only': 'yes' }, {}, DETOUR],
  [{ maxheight: 'below_default' }, { heightM: 2 }, DETOUR],
] as const)('a road tagged %j sends %j along %s', async (tags, vehicle, expectedNodes) => {
  const map = await drawDetourMap(tags);

  expect(await map.computeNodes('AD', vehicle)).toBe(expectedNodes);
});

test('a limit in one direction leaves the other open', async () => {
  const map = await drawDetourMap({ 'maxheight:forward': '3' });

  expect([await map.computeNodes('AD'), await map.computeNodes('DA')]).toEqual([DETOUR, 'DCMBA']);
});

test('a limit on a node closes the road through it', async () => {
  const map = await drawDetourMap({}, { nodes: { M: { maxheight: '3' } } });

  expect(await map.computeNodes('AD')).toBe(DETOUR);
});

test('a stop before a height restrictor stays reachable', async () => {
  const map = await drawDetourMap({}, { nodes: { M: { barrier: 'height_restrictor' } } });

  expect(await map.computeNodes('Ab')).toBe('AB');
});

test('a stop behind a height restrictor is reached from the other side', async () => {
  const map = await drawDetourMap({}, { nodes: { M: { barrier: 'height_restrictor' } } });

  expect(await map.computeNodes('Ac')).toBe('ABEFC');
});

test('an override that the map data lacks closes its road', async () => {
  const overrides = [{ at: 'b', kind: 'height', limit_m: 3.2, road_name: 'BMC' }];
  const map = await drawDetourMap({}, { overrides });

  expect(await map.computeNodes('AD')).toBe(DETOUR);
});

describe.each<Tags>([
  { maxweight: '3', 'maxweight:conditional': 'none @ destination' },
  { maxlength: '8', 'maxlength:conditional': 'none @ destination' },
])('the destination-only limit %j', (tags) => {
  test('is closed to through traffic', async () => {
    const map = await drawDetourMap(tags);

    expect(await map.computeNodes('AD')).toBe(DETOUR);
  });

  test.each(['Ab', 'Bc', 'bD'])('admits the stops %s on it, with a warning', async (stops) => {
    const map = await drawDetourMap(tags);

    expect(listWarningKinds(await map.computeRoute(stops))).toEqual(['destinationOnly']);
  });

  test.each([
    ['BD', {}, 'BEFCD'],
    ['BD', { headingDeg: 90 }, 'BEFCD'],
    ['AC', {}, 'ABEFC'],
    ['BC', {}, 'BEFC'],
  ])('does not admit %s %j, at a junction with an open road', async (stops, fields, expected) => {
    const map = await drawDetourMap(tags);

    expect(await map.computeNodes(stops, fields)).toBe(expected);
  });

  test.each(['BD', 'AC'])('admits %s, at a junction without other access', async (stops) => {
    const map = await drawMap('A--B--C--D', { AB: {}, BC: tags, CD: {} });

    expect(listWarningKinds(await map.computeRoute(stops))).toEqual(['destinationOnly']);
  });

  test('is closed without a detour when it is far from both stops', async () => {
    const map = await drawMap('A----B-C----D', { AB: {}, BC: tags, CD: {} }, { cellSizeM: 2000 });

    await expect(map.computeRoute('AD')).rejects.toMatchObject({ reason: 'no_safe_route' });
  });
});

test('a truck ban on a local road is avoided where the detour is short', async () => {
  const map = await drawDetourMap({ hgv: 'no' });

  expect(await map.computeNodes('AD')).toBe(DETOUR);
});

test('an unavoidable truck ban is a warning', async () => {
  const map = await drawMap('A--B--C--D', { AB: {}, BC: { hgv: 'no' }, CD: {} });

  expect(listWarningKinds(await map.computeRoute('AD'))).toEqual(['truckBan']);
});

test('an avoided restriction is no warning', async () => {
  const map = await drawDetourMap({ maxheight: '3.5' });

  expect((await map.computeRoute('AD')).warnings).toEqual([]);
});

test('the route lists the limits that the vehicle passes, where each begins', async () => {
  const map = await drawDetourMap({ maxheight: '4.2' });

  const route = await map.computeRoute('AD');

  expect(route.routeRestrictions).toMatchObject([{ kind: 'height', limitM: 4.2, roadName: 'BMC' }]);
  expect(map.getNodeAt(route, route.routeRestrictions[0].shapeIndex)).toBe('B');
});

test('the route lists a nearby limit with its approach from each side', async () => {
  const map = await drawDetourMap({ maxheight: '3.5' });

  const { nearbyRestrictions } = await map.computeRoute('AD');

  expect(nearbyRestrictions).toMatchObject([
    { limitM: 3.5, approachPolylines: [expect.any(String), expect.any(String)] },
  ]);
});

describe('without a legal route', () => {
  test('the error names the restriction', async () => {
    const map = await drawMap('A--B--C--D', { AB: {}, BC: { maxheight: '3.85' }, CD: {} });

    await expect(map.computeRoute('AD')).rejects.toMatchObject({
      reason: 'no_safe_route',
      limitingRestrictions: [{ kind: 'height', limitM: 3.85, roadName: 'BC', marginOnly: true }],
    });
  });

  test('a stop on a closed road is refused, not moved', async () => {
    const map = await drawDetourMap({ maxheight: '3.5' });

    await expect(map.computeRoute('Ab')).rejects.toMatchObject({
      reason: 'no_safe_route',
      limitingRestrictions: [{ limitM: 3.5 }],
    });
  });

  test('the restriction carries the index of the failing leg', async () => {
    const map = await drawDetourMap({ maxheight: '3.5' });

    await expect(map.computeRoute('Aab')).rejects.toMatchObject({
      limitingRestrictions: [{ legIndex: 1 }],
    });
  });
});

describe('a driver who starts on a closed road', () => {
  test('is led off it by the shortest exit, with a warning', async () => {
    const map = await drawDetourMap({ motorhome: 'no' });

    const route = await map.computeRoute('bD');

    expect(map.listNodes(route)).toBe('BEFCD');
    expect(listWarningKinds(route)).toEqual(['startsOnClosedRoad']);
  });

  test.each([{ maxheight: '3' }, { maxwidth: '2' }, { maxweight: '3', bridge: 'yes' }] as Record<
    string,
    string
  >[])('is never led through %j', async (tags) => {
    const map = await drawDetourMap(tags);

    await expect(map.computeRoute('bD')).rejects.toMatchObject({
      reason: 'no_safe_exit',
      limitingRestrictions: [{ roadName: 'BMC' }],
    });
  });

  test('takes the longer exit when the shorter one has a low bar', async () => {
    const map = await drawDetourMap({ motorhome: 'no' }, { nodes: { B: { maxheight: '3' } } });

    expect(await map.computeNodes('bD')).toBe('MCD');
  });

  test('may not enter a second closed road', async () => {
    const closed = { motorhome: 'no' };
    const map = await drawMap('A-a-B--C--D--E', { AB: closed, BC: {}, CD: closed, DE: {} });

    await expect(map.computeRoute('aE')).rejects.toMatchObject({
      reason: 'no_safe_route',
      limitingRestrictions: [{ roadName: 'CD' }],
    });
  });

  test('may not stay on it to reach a stop', async () => {
    const map = await drawDetourMap({ motorhome: 'no' });

    await expect(map.computeRoute('bc')).rejects.toMatchObject({ reason: 'no_safe_route' });
  });
});

test('a driver just past the start of a low bridge is led back', async () => {
  const map = await drawMap(
    `A${'-'.repeat(30)}Ba--------C`,
    { AB: {}, BC: { maxheight: '3' } },
    { cellSizeM: 3 },
  );

  expect(listWarningKinds(await map.computeRoute('aA', { headingDeg: 90 }))).toEqual(['uTurn']);
});

test('a driver just short of the end of a low bridge is not led through', async () => {
  const map = await drawMap(
    `A${'-'.repeat(30)}Ba--------C`,
    { AB: {}, BC: { maxheight: '3' } },
    { cellSizeM: 3 },
  );

  await expect(map.computeRoute('aA', { headingDeg: 270 })).rejects.toMatchObject({
    reason: 'no_safe_exit',
  });
});

test('a driver at the mouth of a closed road does not count as on it', async () => {
  const map = await drawMap('A--B--C--D', { AB: {}, BC: { motorhome: 'no' }, CD: {} });

  await expect(map.computeRoute('BD')).rejects.toMatchObject({ reason: 'no_safe_route' });
});
