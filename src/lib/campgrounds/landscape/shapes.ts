/** SVG path builders. Every path uses the `LANDSCAPE_WIDTH` × `LANDSCAPE_HEIGHT` view box. */

export const LANDSCAPE_WIDTH = 400;
export const LANDSCAPE_HEIGHT = 244;

/** Returns a number in [min, max). */
export type RandomRange = (min: number, max: number) => number;
type Vertex = readonly [x: number, y: number];

/** Paths cross to the native renderer as text, so their numbers are kept short. */
function round(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatPolygon(vertices: readonly Vertex[]): string {
  return `M${vertices.map(([x, y]) => `${round(x)} ${round(y)}`).join('L')}Z`;
}

function formatTerrain(skyline: readonly Vertex[]): string {
  return formatPolygon([...skyline, [LANDSCAPE_WIDTH, LANDSCAPE_HEIGHT], [0, LANDSCAPE_HEIGHT]]);
}

/** The vertices of a jagged line after `start`, up to and including `end`. */
function roughenLine(random: RandomRange, start: Vertex, end: Vertex, jitter: number): Vertex[] {
  const innerVertices = [1, 2, 3, 4, 5].map((step): Vertex => [
    start[0] + ((end[0] - start[0]) * step) / 6 + random(-jitter, jitter),
    start[1] + ((end[1] - start[1]) * step) / 6 + random(-jitter, jitter),
  ]);
  return [...innerVertices, end];
}

export interface Landform {
  outline: string;
  litFaces: string;
}

export function drawPeaks(random: RandomRange, baseY: number, height: number): Landform {
  let valley: Vertex = [random(-70, -20), baseY - height * 0.3];
  const skyline = [valley];
  let litFaces = '';
  while (valley[0] < LANDSCAPE_WIDTH) {
    const summit: Vertex = [valley[0] + random(50, 85), baseY - height * random(0.65, 1)];
    const nextValley: Vertex = [summit[0] + random(45, 80), baseY - height * random(0.2, 0.4)];
    const litSlope = roughenLine(random, summit, nextValley, 3.5);
    const spine = roughenLine(random, [summit[0] + random(10, 35), baseY], summit, 8);
    skyline.push(...roughenLine(random, valley, summit, 3.5), ...litSlope);
    litFaces += formatPolygon([...spine, ...litSlope]);
    valley = nextValley;
  }
  return { outline: formatTerrain(skyline), litFaces };
}

export function drawMesas(random: RandomRange, baseY: number, height: number): Landform {
  let x = random(-50, 0);
  const skyline: Vertex[] = [[x, baseY]];
  let litFaces = '';
  while (x < LANDSCAPE_WIDTH) {
    const topY = baseY - height * random(0.55, 1);
    const talusY = baseY - (baseY - topY) * 0.45;
    const left = x + random(26, 42);
    const right = left + random(18, 84);
    x = right + random(32, 48);
    const litCliff: Vertex[] = [
      [right - 5, topY],
      [right - 3, topY + 6],
      [right + 1, topY + 8],
      [right + 4, talusY],
      [right + 15, talusY + 9],
      [x, baseY],
    ];
    const notchX = left + (right - left) * random(0.25, 0.5);
    skyline.push(
      [left - 14, talusY + 8],
      [left - 4, talusY],
      [left, topY + 9],
      [left + 3, topY + 4],
    );
    skyline.push([notchX, topY + 3], [notchX + 2, topY], ...litCliff);
    const shadowX = notchX + (right - notchX) * 0.4;
    litFaces += formatPolygon([
      [shadowX, topY],
      ...litCliff,
      [shadowX + 16, baseY],
      [shadowX - 3, talusY + 3],
      [shadowX + 2, talusY - 8],
    ]);
    x += random(0, 36);
    skyline.push([x, baseY]);
  }
  return { outline: formatTerrain(skyline), litFaces };
}

export interface Hills {
  outline: string;
  getGroundY: (x: number) => number;
}

export function drawHills(random: RandomRange, baseY: number, height: number): Hills {
  const wavelength = random(48, 80);
  const phase = random(0, 2 * Math.PI);
  const getGroundY = (x: number) =>
    baseY - height * (0.7 * Math.sin(x / wavelength + phase) + 0.3 * Math.sin(x / 27 + 2 * phase));
  const skyline = Array.from({ length: 41 }, (_, step): Vertex => [
    step * 10,
    getGroundY(step * 10),
  ]);
  return { outline: formatTerrain(skyline), getGroundY };
}

export function drawPine(x: number, groundY: number, height: number): string {
  // Pairs of [distance from the trunk, distance from the top], as fractions of `height`.
  const profile: Vertex[] = [
    [0.09, 0.24],
    [0.04, 0.23],
    [0.15, 0.46],
    [0.07, 0.44],
    [0.2, 0.68],
    [0.1, 0.65],
    [0.25, 0.9],
    [0.025, 0.87],
    [0.025, 1.1],
  ];
  const topY = groundY - height;
  const getSide = (direction: number) =>
    profile.map(([dx, dy]): Vertex => [x + direction * dx * height, topY + dy * height]);
  return formatPolygon([[x, topY], ...getSide(1), ...getSide(-1).reverse()]);
}

export function drawDisc(x: number, y: number, exactRadius: number): string {
  const radius = round(exactRadius);
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${round(x - radius)} ${round(y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** A rectangle with semicircular ends on its shorter sides. */
export function drawCapsule(x: number, y: number, width: number, height: number): string {
  const radius = round(Math.min(width, height) / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  const [run, rise] = [round(width - 2 * radius), round(height - 2 * radius)];
  return (
    `M${round(x + radius)} ${round(y)}h${run}${arc} ${radius} ${radius}v${rise}${arc} ${-radius} ${radius}` +
    `h${-run}${arc} ${-radius} ${-radius}v${-rise}${arc} ${radius} ${-radius}Z`
  );
}

export function drawCactus(x: number, groundY: number, height: number): string {
  const unit = height / 10;
  const topY = groundY - height;
  return [
    drawCapsule(x - 0.6 * unit, topY, 1.2 * unit, 11 * unit),
    drawCapsule(x - 2.4 * unit, topY + 3 * unit, 0.9 * unit, 3.4 * unit),
    drawCapsule(x - 2.4 * unit, topY + 5.5 * unit, 2.6 * unit, 0.9 * unit),
    drawCapsule(x + 1.5 * unit, topY + 1.8 * unit, 0.9 * unit, 3.2 * unit),
    drawCapsule(x - 0.2 * unit, topY + 4.1 * unit, 2.6 * unit, 0.9 * unit),
  ].join('');
}

export function drawBroadleafTree(x: number, groundY: number, height: number): string {
  const unit = height / 10;
  const topY = groundY - height;
  return [
    drawCapsule(x - 0.35 * unit, topY + 4 * unit, 0.7 * unit, 7 * unit),
    drawDisc(x, topY + 2.2 * unit, 2.2 * unit),
    drawDisc(x - 1.8 * unit, topY + 4.6 * unit, 2.1 * unit),
    drawDisc(x + 1.7 * unit, topY + 4.3 * unit, 2.3 * unit),
  ].join('');
}

/** Side views of a travel trailer and a motorhome, standing on the given point. */
export function drawRv(x: number, groundY: number, isTrailer: boolean) {
  const origin = `M${x} ${groundY}`;
  return isTrailer
    ? {
        body: `${origin}m0 -5v-14q0 -13 14 -13h28q14 0 14 13v11h11v2h-11v1Z`,
        stripe: `${origin}m0 -13h56v3h-56Z${origin}m33 -26h9v21h-9Z`,
        windows: `${origin}m8 -25h18v8h-18Z${origin}m35 -24h5v7h-5Z`,
        wheels: drawDisc(x + 21, groundY - 4, 5),
      }
    : {
        body: `${origin}m0 -5v-25q0 -3 3 -3h53q6 0 6 5t-6 5h-3l6 8l6 2q2 1 2 3v5Z`,
        stripe: `${origin}m0 -14h50v3h-50Z${origin}m31 -27h8v22h-8Z`,
        windows: `${origin}m6 -27h18v8h-18Z${origin}m45 -22h6l5 7h-11Z`,
        wheels: drawDisc(x + 15, groundY - 4, 5) + drawDisc(x + 55, groundY - 4, 5),
      };
}
