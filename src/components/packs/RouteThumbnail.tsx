import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { decodePolyline } from '@/lib/geo/polyline';
import { projectPosition } from '@/lib/map/camera';
import { MAP_PALETTES, SIGN_COLORS } from '@/lib/map/palette';
import { radii } from '@/lib/theme';

const SIZE = 60;
const LINE_EXTENT = 40;

function fitToThumbnail(polyline: string) {
  const points = decodePolyline(polyline).map(projectPosition);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = LINE_EXTENT / Math.max(right - left, bottom - top, Number.EPSILON);
  return points.map(({ x, y }) => ({
    x: SIZE / 2 + (x - (left + right) / 2) * scale,
    y: SIZE / 2 + (y - (top + bottom) / 2) * scale,
  }));
}

export function RouteThumbnail({ polyline }: { polyline: string }) {
  const { scheme, colors } = useTheme();
  const points = fitToThumbnail(polyline);
  const [start, end] = [points[0], points[points.length - 1]];
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Rect width={SIZE} height={SIZE} rx={radii.md} fill={MAP_PALETTES[scheme].park} />
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={SIGN_COLORS.route}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={start.x}
        cy={start.y}
        r={3}
        fill={SIGN_COLORS.white}
        stroke={SIGN_COLORS.routeCasing}
        strokeWidth={2}
      />
      <Circle
        cx={end.x}
        cy={end.y}
        r={4}
        fill={colors.accent}
        stroke={SIGN_COLORS.white}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
