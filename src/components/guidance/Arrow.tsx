import { G, Path } from 'react-native-svg';

import type { ArrowShape } from './arrowShapes';

const BACKDROP_OPACITY = 0.3;

interface ArrowProps {
  shape: ArrowShape;
  color: string;
  strokeWidth: number;
}

/** One arrow, for an `Svg` with a 48×48 view box. */
export function Arrow({ shape, color, strokeWidth }: ArrowProps) {
  const { x, y, angleDeg } = shape.head;
  const halfWidth = strokeWidth * 1.45;
  const stroke = {
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  return (
    <G transform={shape.isMirrored ? 'translate(48 0) scale(-1 1)' : undefined}>
      {shape.backdrop && <Path d={shape.backdrop} {...stroke} opacity={BACKDROP_OPACITY} />}
      <Path d={shape.shaft} {...stroke} />
      <Path
        d={`M${-halfWidth} 0H${halfWidth}L0 ${-strokeWidth * 1.85}Z`}
        transform={`translate(${x} ${y}) rotate(${angleDeg})`}
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}
