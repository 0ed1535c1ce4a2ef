import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { VehicleDrawing, type VehiclePaint } from '@/components/vehicles/VehicleDrawing';
import { rvShapes } from '@/components/vehicles/vehicleShapes';
import { palettes } from '@/lib/theme';

const GROUND_COLOR = palettes.dark.background;

const SKY_COLORS = ['#14243A', '#3B4668', '#A8626A', '#E98F58', '#FAC97E'];

const STAR_POSITIONS = [
  [36, 132],
  [92, 158],
  [148, 112],
  [204, 146],
  [246, 60],
  [288, 118],
  [332, 74],
  [362, 150],
  [310, 176],
  [196, 28],
  [70, 24],
  [372, 26],
] as const;

/** Terrain layers, far to near. */
const TERRAIN_LAYERS = [
  { color: '#D9825C', path: 'M0 370l40-14 34 8 44-16 40 14 50 10 60-4 56-14 66 12v120H0z' },
  {
    color: '#AD5A45',
    path: 'M-6 400l22-20 6-52 5-8h46l4 10 3 28 5-2 2-30h7l3 52 34 26 50 8 110-4 26-20 4-40 4-5h14l3 14 4-22h24l5 8 4 46 40 22v90H-6z',
  },
  { color: '#743A30', path: 'M0 420q70-12 150 2t240-8v80H0z' },
  { color: '#45241F', path: 'M0 444q120-10 220-2t170-4v60H0z' },
];

const SAGUARO_PATH =
  'M-4 0v-24h-6q-7 0-7-7v-16a3 3 0 0 1 6 0v14q0 3 3 3h4v-34a4 4 0 0 1 8 0v24h3q3 0 3-3v-12a3 3 0 0 1 6 0v14q0 7-7 7H4V0z';

const DUSK_PAINT: VehiclePaint = {
  body: '#F8E6CF',
  outline: '#5A3429',
  windows: '#2B2F42',
  stripe: '#AD5A33',
  tire: '#120D0C',
};

/** A motorhome in the desert at dusk. It covers its parent and fades into the dark background. */
export function DesertLandscape() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 520"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          {SKY_COLORS.map((color, index) => (
            <Stop key={color} offset={index / (SKY_COLORS.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
        <RadialGradient id="sunGlow">
          <Stop offset={0} stopColor="#FFE9B8" stopOpacity={0.85} />
          <Stop offset={1} stopColor="#FFE9B8" stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="foreground" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#261614" />
          <Stop offset={1} stopColor={GROUND_COLOR} />
        </LinearGradient>
        <LinearGradient id="headlight" x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor="#FFE9B8" stopOpacity={0.5} />
          <Stop offset={1} stopColor="#FFE9B8" stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={410} fill="url(#sky)" />
      {STAR_POSITIONS.map(([x, y], index) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={index % 3 === 0 ? 1.3 : 0.9}
          fill="#FFF8EF"
          opacity={0.7}
        />
      ))}
      <Circle cx={226} cy={346} r={120} fill="url(#sunGlow)" />
      <Circle cx={226} cy={346} r={36} fill="#FFF1CC" />
      {TERRAIN_LAYERS.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
      <Path d={SAGUARO_PATH} transform="translate(34 470) scale(1.05)" fill="#261614" />
      <Path d={SAGUARO_PATH} transform="translate(352 446) scale(-0.55 0.55)" fill="#45241F" />
      <Rect y={466} width={390} height={55} fill="url(#foreground)" />
      <Path
        d="M0 484h390"
        stroke="#E7BD62"
        strokeOpacity={0.45}
        strokeWidth={1.6}
        strokeDasharray="20 16"
      />
      <Path d="M248 455l112-4v23z" fill="url(#headlight)" />
      <G transform="translate(104 400) scale(0.78)">
        <VehicleDrawing shape={rvShapes.classC} paint={DUSK_PAINT} />
      </G>
    </Svg>
  );
}
