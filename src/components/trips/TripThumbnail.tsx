import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { IconTile, useTheme } from '@/components/ui';
import { MAP_PALETTES, SIGN_COLORS } from '@/lib/map/palette';
import { radii } from '@/lib/theme';
import { projectTripOutline } from '@/lib/trips/outline';
import type { Trip } from '@/lib/trips/types';

export function TripThumbnail({ trip, size }: { trip: Trip; size: number }) {
  const { colors, scheme } = useTheme();
  if (trip.stops.length === 0) return <IconTile icon="trail-sign-outline" size={size} />;
  const { path, stops } = projectTripOutline(trip, {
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
        {stops.map(({ id, x, y }) => (
          <Circle
            key={id}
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
