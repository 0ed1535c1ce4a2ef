import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Landscape } from '@/lib/campgrounds/landscape/landscape';
import { LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH } from '@/lib/campgrounds/landscape/shapes';

const SKY_STOP_OFFSETS = [0, 0.4, 0.72];

/** Fills its parent. Cropping keeps the bottom right corner, where the RV stands. */
export const LandscapePicture = memo(function LandscapePicture({
  landscape,
}: {
  landscape: Landscape;
}) {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
      preserveAspectRatio="xMaxYMax slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {landscape.sky.map((color, index) => (
            <Stop key={index} offset={SKY_STOP_OFFSETS[index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={LANDSCAPE_WIDTH} height={LANDSCAPE_HEIGHT} fill={`url(#${gradientId})`} />
      {landscape.layers.map(({ path, fill, opacity }, index) => (
        <Path key={index} d={path} fill={fill} fillOpacity={opacity} />
      ))}
    </Svg>
  );
});
