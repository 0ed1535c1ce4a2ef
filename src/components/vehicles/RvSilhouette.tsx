import Svg from 'react-native-svg';

import { useTheme } from '@/components/ui';
import type { RvType } from '@/lib/vehicles/rvProfile';

import { VehicleDrawing, vehiclePaints } from './VehicleDrawing';
import { rvShapes } from './vehicleShapes';

const VIEW_BOX_WIDTH = 220;
const VIEW_BOX_HEIGHT = 98;

/** A decorative side view. All types share one scale, so their sizes compare. */
export function RvSilhouette({ type, width }: { type: RvType; width: number }) {
  const shape = rvShapes[type];
  const paint = vehiclePaints[useTheme().scheme];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <VehicleDrawing shape={shape} paint={paint} x={(VIEW_BOX_WIDTH - shape.width) / 2} />
    </Svg>
  );
}
