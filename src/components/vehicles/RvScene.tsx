import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import type { ColorScheme } from '@/lib/theme';
import type { RvProfile } from '@/lib/vehicles/rvProfile';

import { VehicleDrawing, vehiclePaints } from './VehicleDrawing';
import { GROUND_Y, layOutCombination } from './vehicleShapes';

const SCENE_WIDTH = 360;
const SCENE_HEIGHT = 124;
const SCENE_GROUND_Y = 112;

const SCENE_COLORS: Record<
  ColorScheme,
  { sky: string; sun: string; far: string; near: string; ground: string }
> = {
  light: { sky: '#FAEDE0', sun: '#F8D49A', far: '#F0CFB6', near: '#E3B092', ground: '#C98E6B' },
  dark: { sky: '#1C2230', sun: '#C9CBC0', far: '#2F2B38', near: '#412F32', ground: '#241B1B' },
};

/** The RV and its second vehicle in a desert landscape. */
export function RvScene({ type, towing }: Pick<RvProfile, 'type' | 'towing'>) {
  const { scheme } = useTheme();
  const colors = SCENE_COLORS[scheme];
  const { vehicles, width } = layOutCombination(type, towing);
  const scale = Math.min(0.95, 280 / width);
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: colors.sky }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Circle cx={316} cy={30} r={13} fill={colors.sun} />
        <Path
          d="M0 84l14-10 5-34h34l6 32 40 14 150 2 50-10 8-20h30l6 18 17 6v42H0z"
          fill={colors.far}
        />
        <Path d="M0 98q60-14 140-2t220-4v32H0z" fill={colors.near} />
        <Path
          d={`M0 ${SCENE_GROUND_Y - 2}h${SCENE_WIDTH}V${SCENE_HEIGHT}H0z`}
          fill={colors.ground}
        />
        <G
          transform={`translate(${(SCENE_WIDTH - width * scale) / 2} ${SCENE_GROUND_Y - GROUND_Y * scale}) scale(${scale})`}
        >
          {vehicles.map(({ shape, x }) => (
            <VehicleDrawing key={x} shape={shape} x={x} paint={vehiclePaints[scheme]} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
});
