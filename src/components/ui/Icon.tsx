import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { getToneColors, type ColorName, type Tone } from '@/lib/theme';

import { useTheme } from './theme';

const MATERIAL_PREFIX = 'mci:';

type MaterialGlyph = keyof typeof MaterialCommunityIcons.glyphMap;
type MaterialIconName = `${typeof MATERIAL_PREFIX}${MaterialGlyph}`;

/** An Ionicons name, or a MaterialCommunityIcons name prefixed with `mci:`. */
export type IconName = keyof typeof Ionicons.glyphMap | MaterialIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A literal colour, which overrides `color`. */
  tint?: string;
}

function isMaterialIcon(name: IconName): name is MaterialIconName {
  return name.startsWith(MATERIAL_PREFIX);
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'textSecondary', tint }: IconProps) {
  const { colors } = useTheme();
  const glyphProps = { size, color: tint ?? colors[color], 'aria-hidden': true };
  return isMaterialIcon(name) ? (
    <MaterialCommunityIcons
      name={name.slice(MATERIAL_PREFIX.length) as MaterialGlyph}
      {...glyphProps}
    />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'rounded' | 'circle';
}

export function IconTile({ icon, tone = 'accent', size = 40, shape = 'rounded' }: IconTileProps) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (shape === 'circle' ? 0.5 : 0.28),
        backgroundColor: background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} tint={foreground} />
    </View>
  );
}
