import { Circle, G, Path } from 'react-native-svg';

import type { ColorScheme } from '@/lib/theme';

import { GROUND_Y, type VehicleShape } from './vehicleShapes';

export interface VehiclePaint {
  body: string;
  outline: string;
  windows: string;
  stripe: string;
  tire: string;
}

export const vehiclePaints: Record<ColorScheme, VehiclePaint> = {
  light: {
    body: '#FFFDF9',
    outline: '#4F5752',
    windows: '#33414A',
    stripe: '#AD5A33',
    tire: '#1B1F1C',
  },
  dark: {
    body: '#D9D8D0',
    outline: '#69726C',
    windows: '#232D33',
    stripe: '#AD5A33',
    tire: '#3D443F',
  },
};

interface VehicleDrawingProps {
  shape: VehicleShape;
  paint: VehiclePaint;
  x?: number;
}

/** Draws one vehicle in side view. It must be a descendant of an `Svg`. */
export function VehicleDrawing({ shape, paint, x = 0 }: VehicleDrawingProps) {
  const wheelY = GROUND_Y - shape.wheelRadius;
  return (
    <G transform={`translate(${x} 0)`} strokeLinejoin="round" strokeLinecap="round">
      <Path d={shape.equipmentPath} fill={paint.outline} />
      <Path d={shape.bodyPath} fill={paint.body} stroke={paint.outline} strokeWidth={1.6} />
      <Path d={shape.stripePath} fill={paint.stripe} />
      <Path d={shape.windowsPath} fill={paint.windows} />
      <Path d={shape.linesPath} fill="none" stroke={paint.outline} strokeWidth={1.3} />
      {shape.wheelCenters.map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={wheelY} r={shape.wheelRadius} fill={paint.tire} />
          <Circle cx={centerX} cy={wheelY} r={shape.wheelRadius * 0.42} fill={paint.body} />
        </G>
      ))}
    </G>
  );
}
