export interface LandscapePalette {
  /** Gradient stops from the top of the sky to the horizon. */
  sky: readonly [string, string, string];
  sun: string;
  /** The lit faces of the farthest terrain. */
  highlight: string;
  /** Terrain fills, from the farthest layer to the foreground. */
  terrain: readonly [string, string, string, string];
  hasStars: boolean;
}

const SUNSET: LandscapePalette = {
  sky: ['#3B3B6D', '#C8686B', '#FBC687'],
  sun: '#FFF1CF',
  highlight: '#F2AE92',
  terrain: ['#9A6480', '#6B466B', '#402D52', '#1D182E'],
  hasStars: false,
};

const RED_ROCK: LandscapePalette = {
  sky: ['#2C6E91', '#8DBBBF', '#FBE0B2'],
  sun: '#FFF8E4',
  highlight: '#F0A877',
  terrain: ['#C9764F', '#A04F33', '#68301F', '#2C1712'],
  hasStars: false,
};

const GOLDEN_HOUR: LandscapePalette = {
  sky: ['#A8482F', '#E8924C', '#FCDC9A'],
  sun: '#FFF6DC',
  highlight: '#F3B87A',
  terrain: ['#C47748', '#94502F', '#5A3021', '#271712'],
  hasStars: false,
};

const ALPINE_MORNING: LandscapePalette = {
  sky: ['#1F5C99', '#72ACD3', '#E4F0EA'],
  sun: '#FFFDF2',
  highlight: '#DCE9F2',
  terrain: ['#7699B8', '#437483', '#24504F', '#0F2624'],
  hasStars: false,
};

const FOREST_DAWN: LandscapePalette = {
  sky: ['#2F6F73', '#98C0A8', '#F8E8B8'],
  sun: '#FFFBE6',
  highlight: '#DDE4BC',
  terrain: ['#7BA48F', '#4B8069', '#2A5743', '#11281F'],
  hasStars: false,
};

const HIGH_NOON: LandscapePalette = {
  sky: ['#1668A8', '#5DB0DC', '#DDF1F0'],
  sun: '#FFFFFF',
  highlight: '#F7DDB0',
  terrain: ['#D9A873', '#A98B55', '#66623B', '#232617'],
  hasStars: false,
};

const AUTUMN: LandscapePalette = {
  sky: ['#47799A', '#B5C7C4', '#FBE9C4'],
  sun: '#FFFAEA',
  highlight: '#F3E2C8',
  terrain: ['#9A97A3', '#C08A3E', '#8A4A26', '#2B1A12'],
  hasStars: false,
};

const TWILIGHT: LandscapePalette = {
  sky: ['#101B3D', '#33477F', '#C58FA0'],
  sun: '#F6F1DE',
  highlight: '#9A9CC8',
  terrain: ['#555F96', '#37416F', '#21294B', '#0E1226'],
  hasStars: true,
};

export const ARID_PALETTES = [RED_ROCK, GOLDEN_HOUR, HIGH_NOON, SUNSET, TWILIGHT] as const;
export const WOODED_PALETTES = [SUNSET, FOREST_DAWN, ALPINE_MORNING, AUTUMN, TWILIGHT] as const;
