import { memo } from 'react';
import Svg from 'react-native-svg';

import { Icon } from '@/components/ui';
import type { Maneuver } from '@/lib/guidance/types';

import { Arrow } from './Arrow';
import { createRoundaboutShape, MANEUVER_SHAPES } from './arrowShapes';

interface ManeuverIconProps {
  maneuver: Pick<Maneuver, 'type'>;
  size: number;
  color: string;
  /** Where a roundabout is left: 0 is straight on and 90 is right. */
  exitAngleDeg?: number;
}

export const ManeuverIcon = memo(function ManeuverIcon({
  maneuver: { type },
  size,
  color,
  exitAngleDeg = 0,
}: ManeuverIconProps) {
  const isRoundabout = type === 'roundaboutEnter';
  const shape = isRoundabout ? createRoundaboutShape(exitAngleDeg) : MANEUVER_SHAPES[type];
  if (shape === null) {
    const name = type === 'ferryEnter' ? 'mci:ferry' : 'mci:map-marker';
    return <Icon name={name} size={size} tint={color} />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Arrow shape={shape} color={color} strokeWidth={isRoundabout ? 4.6 : 6} />
    </Svg>
  );
});
