import { drawDetourMap, drawMap, listWarningKinds, type MapOptions } from './support/drawnMap';

const EAST = 90;
const WEST = 270;

describe('turn restrictions', () => {
  const drawing = `
    A---B---C---G
        |   |   |
        D---E---F
            |
            H`;
  const ways = { AB: {}, BC: {}, CG: {}, BD: {}, DE: {}, CE: {}, EF: {}, GF: {}, EH: {} };

  test('a forbidden turn is not taken', async () => {
    const turns: MapOptions['turns'] = [['AB', 'B', 'BD', { restriction: 'no_right_turn' }]];
    const map = await drawMap(drawing, ways, { turns });

    expect(await map.computeNodes('AD')).toBe('ABCED');
  });

  test('a mandatory turn forbids the others', async () => {
    const turns: MapOptions['turns'] = [['AB', 'B', 'BD', { restriction: 'only_right_turn' }]];
    const map = await drawMap(drawing, ways, { turns });

    expect(await map.computeNodes('AC')).toBe('ABDEC');
  });

  test('a restriction that exempts cars is ignored', async () => {
    const tags = { restriction: 'no_right_turn', except: 'motorcar' };
    const map = await drawMap(drawing, ways, { turns: [['AB', 'B', 'BD', tags]] });

    expect(await map.computeNodes('AD')).toBe('ABD');
  });

  test.each([100, 3000])('a via-way restriction holds with cells of %s m', async (cellSizeM) => {
    const turns: MapOptions['turns'] = [['AB', 'BC', 'CG', { restriction: 'no_straight_on' }]];
    const map = await drawMap(drawing, ways, { turns, cellSizeM });

    expect(await map.computeNodes('AG')).not.toContain('ABCG');
  });

  test('a via way stays open to traffic from another road', async () => {
    const turns: MapOptions['turns'] = [['AB', 'BC', 'CG', { restriction: 'no_straight_on' }]];
    const map = await drawMap(drawing, { AB: {}, BC: {}, CG: {}, AD: {}, DB: {} }, { turns });

    expect(await map.computeNodes('AG')).toBe('ADBCG');
  });
});

describe('turning round', () => {
  test('without a heading, a leg leaves in either direction', async () => {
    const map = await drawDetourMap({});

    expect(await map.computeNodes('aA')).toBe('A');
  });

  test('a driver heading away goes round the block', async () => {
    const map = await drawDetourMap({});

    const route = await map.computeRoute('bA', { headingDeg: EAST });

    expect([map.listNodes(route), route.warnings]).toEqual(['MCFEBA', []]);
  });

  test('a dead end with a loop is not entered while a block exists', async () => {
    const drawing = `
          G-H
           J
      A-a--B-------C
      |            |
      D------------E`;
    const ways = {
      ABC: {},
      CEDA: {},
      BJ: { highway: 'residential' },
      JGHJ: { highway: 'residential' },
    };
    const map = await drawMap(drawing, ways);

    expect(await map.computeNodes('aA', { headingDeg: EAST })).toBe('BCEDA');
  });

  test('a gap in the median is not used while a block exists', async () => {
    const drawing = `
      F---E-----------D--------G
      A-a-B-----------C        |
                      |        |
                      J--------H`;
    const oneWay = { oneway: 'yes' };
    const ways = { ABC: oneWay, DEF: oneWay, BE: {}, CJHGD: {} };
    const map = await drawMap(drawing, ways, { cellSizeM: 20 });

    expect(await map.computeNodes('aF', { headingDeg: EAST })).toBe('BCJHGDEF');
  });

  test('an unavoidable U-turn is made at a junction, with a warning', async () => {
    const drawing = `
      A-a-B---C-D---E
          |
          F`;
    const map = await drawMap(drawing, { ABC: {}, CD: { maxheight: '3' }, DE: {}, BF: {} });

    const route = await map.computeRoute('aA', { headingDeg: EAST });

    expect([map.listNodes(route), listWarningKinds(route)]).toEqual(['BA', ['uTurn']]);
  });

  test('a driver facing a low bridge turns round before it, not at its mouth', async () => {
    const map = await drawMap('A-a---C-D---E', { AC: {}, CD: { maxheight: '3' }, DE: {} });

    const route = await map.computeRoute('aA', { headingDeg: EAST });

    expect(map.listNodes(route)).toBe('A');
    expect(route.maneuvers.map(({ type }) => type)).toEqual(['depart', 'uturnLeft', 'arrive']);
  });

  test('the heading chooses between two carriageways', async () => {
    const drawing = `
      D------------------C
      A--------a---------B`;
    const oneWay = { oneway: 'yes' };
    const map = await drawMap(drawing, { AB: oneWay, CD: oneWay }, { cellSizeM: 10 });

    expect(await map.computeNodes('aD', { headingDeg: WEST })).toBe('D');
  });
});
