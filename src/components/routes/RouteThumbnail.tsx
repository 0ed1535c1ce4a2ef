import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { MAP_PALETTES, SIGN_COLORS } from '@/lib/map/palette';
import { radii } from '@/lib/theme';
import { projectTripOutline } from '@/lib/trips/outline';

interface RouteThumbnailProps {
  routePoints: readonly LatLng[];
  stops: readonly LatLng[];
  size: number;
}

export function RouteThumbnail({ routePoints, stops, size }: RouteThumbnailProps) {
  const { colors, scheme } = useTheme();
  const { path, stops: markers } = projectTripOutline(routePoints, stops, {
    width: size,
    height: size,
    padding: size / 6,
  });
  return (
    <View
      aria-hidden
      style={{ backgroundColor: MAP_PALETTES[scheme].earth, borderRadius: radii.md }}
    >
      <Svg width={size} height={size} fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Path d={path} stroke={SIGN_COLORS.routeCasing} strokeWidth={4.5} />
        <Path d={path} stroke={SIGN_COLORS.route} strokeWidth={2.5} />
        {markers.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.75}
            fill={colors.accent}
            stroke={colors.onAccent}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}
