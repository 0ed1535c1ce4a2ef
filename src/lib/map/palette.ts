export type MapColorScheme = 'light' | 'dark';

const lightPalette = {
  earth: '#F0F2EA',
  water: '#B9D8ED',
  park: '#DBEED4',
  forest: '#D4EAD0',
  grass: '#E4EFDA',
  farmland: '#EEEFDC',
  sand: '#F3EDD8',
  residential: '#ECEFF3',
  commercial: '#F1EBE7',
  building: '#DFE0DC',
  boundary: '#A3A9A6',
  rail: '#B4B8B5',
  track: '#B9AE93',
  highway: '#F8D79B',
  highwayCasing: '#CFA45C',
  majorRoad: '#FFF3CF',
  majorRoadCasing: '#CDB574',
  mediumRoad: '#FFFFFF',
  mediumRoadCasing: '#B5BBB0',
  minorRoad: '#FFFFFF',
  minorRoadCasing: '#D0D4CB',
  label: '#1D221F',
  secondaryLabel: '#4F5752',
  parkLabel: '#35663F',
  waterLabel: '#275C82',
  serviceLabel: '#2C5C8F',
  labelHalo: '#FAFBF7',
};

export type MapPalette = typeof lightPalette;

const darkPalette: MapPalette = {
  earth: '#1B261C',
  water: '#061A2F',
  park: '#1A3322',
  forest: '#162818',
  grass: '#1D2C1E',
  farmland: '#21291C',
  sand: '#2A2B20',
  residential: '#252830',
  commercial: '#2B292B',
  building: '#31363A',
  boundary: '#5E6A61',
  rail: '#4A524D',
  track: '#5C5744',
  highway: '#8F7648',
  highwayCasing: '#141A14',
  majorRoad: '#716A52',
  majorRoadCasing: '#141A14',
  mediumRoad: '#555F59',
  mediumRoadCasing: '#141A14',
  minorRoad: '#404A45',
  minorRoadCasing: '#182019',
  label: '#F1F3EF',
  secondaryLabel: '#C4CAC5',
  parkLabel: '#92C49B',
  waterLabel: '#8DB9DD',
  serviceLabel: '#9FC4EC',
  labelHalo: '#111812',
};

export const MAP_PALETTES: Record<MapColorScheme, MapPalette> = {
  light: lightPalette,
  dark: darkPalette,
};

/** Colours of signs and of the route, which are the same in both themes. */
export const SIGN_COLORS = {
  white: '#FFFFFF',
  black: '#111412',
  route: '#00A7FF',
  routeCasing: '#0563A6',
  carRoute: '#8A938D',
  warning: '#FFC233',
};
