import type { Campground } from '../types';
import { ARID_PALETTES, WOODED_PALETTES, type LandscapePalette } from './palettes';
import {
  drawBroadleafTree,
  drawCactus,
  drawCapsule,
  drawDisc,
  drawHills,
  drawMesas,
  drawPeaks,
  drawPine,
  drawRv,
  LANDSCAPE_HEIGHT,
  LANDSCAPE_WIDTH,
  type RandomRange,
} from './shapes';

export type LandscapeSubject = Pick<Campground, 'name' | 'lat' | 'lng' | 'types'>;
export type Terrain = 'mountains' | 'desert' | 'hills';

export interface LandscapeLayer {
  path: string;
  fill: string;
  opacity?: number;
}

export interface Landscape {
  sky: LandscapePalette['sky'];
  /** The fill of the bottom edge, for surfaces that continue the picture. */
  groundColor: string;
  /** Painted in order, over the sky. */
  layers: LandscapeLayer[];
}

const WATER_WORDS =
  /\b(lakes?|creek|river|shore|beach|cove|bay|marina|reservoir|dam|pond|harbor|island|anglers?)\b/i;
const DESERT_WORDS = /\b(desert|mesa|butte|bluffs?|cliffs?|wash|dunes?|sage\w*|cactus|dry|rock)\b/i;
const GREAT_PLAINS_LNG = -103;
const DESERT_SOUTHWEST_LAT = 40;
const SHORE_Y = 188;
const FOREGROUND_Y = 236;
const RV_COLORS = { body: '#F4EBDD', stripe: '#AD5A33', windows: '#FFC861' };

/** A linear congruential generator, seeded with the FNV-1a hash of `seed`. */
function createRandomRange(seed: string): RandomRange {
  let state = 0x811c9dc5;
  for (const character of seed) {
    state = Math.imul(state ^ character.charCodeAt(0), 0x01000193);
  }
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

/** A plausible setting for the illustration. It is a guess from the name and region, not data. */
export function chooseTerrain({ name, lat, lng, types }: LandscapeSubject): Terrain {
  if (lng > GREAT_PLAINS_LNG) return 'hills';
  if (DESERT_WORDS.test(name)) return 'desert';
  if (types.includes('forestService') || WATER_WORDS.test(name)) return 'mountains';
  return lat < DESERT_SOUTHWEST_LAT ? 'desert' : 'mountains';
}

function repeatPath(count: number, draw: () => string): string {
  return Array.from({ length: count }, draw).join('');
}

function drawSky(random: RandomRange, palette: LandscapePalette): LandscapeLayer[] {
  const [sunX, sunY] = [random(190, 310), random(66, 104)];
  const sunRadius = palette.hasStars ? 11 : random(15, 22);
  const drawStar = () => drawDisc(random(0, LANDSCAPE_WIDTH), random(0, 130), random(0.4, 1.1));
  const drawCloud = () => {
    const [x, y, width] = [random(-20, 360), random(34, 104), random(50, 96)];
    return drawCapsule(x, y, width, 6) + drawCapsule(x + width * 0.2, y - 5, width * 0.45, 7);
  };
  return [
    { path: drawDisc(sunX, sunY, sunRadius * 3), fill: palette.sun, opacity: 0.08 },
    { path: drawDisc(sunX, sunY, sunRadius * 1.8), fill: palette.sun, opacity: 0.14 },
    { path: drawDisc(sunX, sunY, sunRadius), fill: palette.sun },
    palette.hasStars
      ? { path: repeatPath(44, drawStar), fill: palette.sun, opacity: 0.8 }
      : { path: repeatPath(4, drawCloud), fill: palette.sun, opacity: 0.26 },
  ];
}

function drawBackdrop(
  random: RandomRange,
  palette: LandscapePalette,
  terrain: Terrain,
): LandscapeLayer[] {
  const [farFill] = palette.terrain;
  if (terrain === 'hills') {
    return [
      { path: drawHills(random, 128, 18).outline, fill: farFill, opacity: 0.5 },
      { path: drawHills(random, 152, 16).outline, fill: farFill },
    ];
  }
  const drawLandform = terrain === 'desert' ? drawMesas : drawPeaks;
  const distant = drawLandform(random, 160, 60);
  const main = drawLandform(random, 180, terrain === 'desert' ? 92 : 122);
  return [
    { path: distant.outline, fill: farFill, opacity: 0.4 },
    { path: main.outline, fill: farFill },
    { path: main.litFaces, fill: palette.highlight, opacity: 0.75 },
  ];
}

function drawLake(random: RandomRange, palette: LandscapePalette): LandscapeLayer[] {
  const drawRipple = () =>
    drawCapsule(random(0, 370), random(SHORE_Y + 3, FOREGROUND_Y - 6), random(18, 60), 1.3);
  return [
    { path: `M0 ${SHORE_Y}H${LANDSCAPE_WIDTH}V${LANDSCAPE_HEIGHT}H0Z`, fill: palette.sky[1] },
    { path: `M0 ${SHORE_Y}H${LANDSCAPE_WIDTH}v9H0Z`, fill: palette.terrain[1], opacity: 0.45 },
    { path: repeatPath(16, drawRipple), fill: palette.sun, opacity: 0.5 },
  ];
}

const TREE_BUILDERS = { mountains: drawPine, desert: drawCactus, hills: drawBroadleafTree };

/** Draws the same scene for a campground every time, and different scenes for different ones. */
export function createLandscape(campground: LandscapeSubject): Landscape {
  const random = createRandomRange(`${campground.name} ${campground.lat} ${campground.lng}`);
  const terrain = chooseTerrain(campground);
  const palettes = terrain === 'desert' ? ARID_PALETTES : WOODED_PALETTES;
  const palette = palettes[Math.floor(random(0, palettes.length))] ?? palettes[0];
  const [, middleFill, nearFill, foregroundFill] = palette.terrain;
  const drawTree = TREE_BUILDERS[terrain];

  function drawWoodedHills(baseY: number, treeCount: number, treeHeight: number): string {
    const hills = drawHills(random, baseY, 6);
    const drawStandingTree = () => {
      const x = random(0, LANDSCAPE_WIDTH);
      return drawTree(x, hills.getGroundY(x), treeHeight * random(0.6, 1));
    };
    const count = terrain === 'desert' ? treeCount / 6 : treeCount;
    return hills.outline + repeatPath(count, drawStandingTree);
  }

  const rv = drawRv(random(262, 280), FOREGROUND_Y, random(0, 1) < 0.5);
  const foreground =
    drawHills(random, FOREGROUND_Y - 1, 1.5).outline +
    drawTree(random(366, 378), FOREGROUND_Y, random(72, 92)) +
    drawTree(random(14, 44), FOREGROUND_Y, random(50, 66));
  return {
    sky: palette.sky,
    groundColor: foregroundFill,
    layers: [
      ...drawSky(random, palette),
      ...drawBackdrop(random, palette, terrain),
      { path: drawWoodedHills(178, 48, 15), fill: middleFill },
      ...(WATER_WORDS.test(campground.name)
        ? drawLake(random, palette)
        : [{ path: drawWoodedHills(208, 24, 28), fill: nearFill }]),
      { path: foreground, fill: foregroundFill },
      { path: rv.body, fill: RV_COLORS.body },
      { path: rv.stripe, fill: RV_COLORS.stripe },
      { path: rv.windows, fill: RV_COLORS.windows },
      { path: rv.wheels, fill: foregroundFill },
    ],
  };
}
