import { useId, useMemo } from 'react';

import { createLandscape, type LandscapeSubject } from '@/lib/campgrounds/landscape/landscape';
import { LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH } from '@/lib/campgrounds/landscape/shapes';

export const WELCOME_SCENE: LandscapeSubject = {
  name: 'Red Rock Mesa',
  lat: 34.8,
  lng: -111.8,
  types: [],
};

/** The drawing that the app shows for a park. It covers the box that `className` gives it. */
export function Landscape({
  subject,
  className,
}: {
  subject: LandscapeSubject;
  className: string;
}) {
  const skyId = useId();
  const { sky, layers } = useMemo(() => createLandscape(subject), [subject]);
  return (
    <svg
      className={className}
      viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
      preserveAspectRatio="xMaxYMax slice"
      aria-hidden
    >
      <linearGradient id={skyId} x2={0} y2={1}>
        {sky.map((color, index) => (
          <stop key={index} offset={index / (sky.length - 1)} stopColor={color} />
        ))}
      </linearGradient>
      <rect width={LANDSCAPE_WIDTH} height={LANDSCAPE_HEIGHT} fill={`url(#${skyId})`} />
      {layers.map(({ path, fill, opacity }, index) => (
        <path key={index} d={path} fill={fill} opacity={opacity} />
      ))}
    </svg>
  );
}
