import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { fontFamilies, radii, spacing } from '@/lib/theme';

import { SIGN_COLORS } from './signColors';

const HEIGHT = 34;
const REF_PATTERN = /^([A-Z]{1,3})[ -](\d{1,4}[A-Z]?)(?: (North|South|East|West))?$/;
const INTERSTATE_OUTLINE =
  'M5 2C10 4 14 4 18 2C22 4 26 4 31 2C34 6 35 10 35 15C35 25 28 31 18 35C8 31 1 25 1 15C1 10 2 6 5 2Z';
const INTERSTATE_BAND = 'M5 2C10 4 14 4 18 2C22 4 26 4 31 2C33 4.5 34 7 34.5 10H1.5C2 7 3 4.5 5 2Z';
const US_OUTLINE =
  'M6 1C10 4 14 4 18 1C22 4 26 4 30 1L35 6C32 11 35 16 35 22C35 31 24 30 18 35C12 30 1 31 1 22C1 16 4 11 1 6Z';

function ShieldShape({ network }: { network: string }) {
  const { white, red, interstateBlue } = SIGN_COLORS;
  if (network === 'US') return <Path d={US_OUTLINE} fill={white} />;
  if (network !== 'I') return <Rect x={0} y={3} width={36} height={30} rx={7} fill={white} />;
  return (
    <>
      <Path d={INTERSTATE_OUTLINE} fill={interstateBlue} />
      <Path d={INTERSTATE_BAND} fill={red} />
      <Path d={INTERSTATE_OUTLINE} fill="none" stroke={white} strokeWidth={1.6} />
    </>
  );
}

/** A route number as its sign shows it. A reference of an unknown form is a plain plate. */
export function RouteShield({ roadRef }: { roadRef: string }) {
  const [, network, number] = REF_PATTERN.exec(roadRef) ?? [];
  if (number === undefined) {
    return (
      <View style={styles.plate}>
        <Text style={styles.number} numberOfLines={1}>
          {roadRef}
        </Text>
      </View>
    );
  }
  const width = HEIGHT + Math.max(0, number.length - 2) * 7;
  return (
    <View role="img" aria-label={roadRef} style={[styles.shield, { width }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={HEIGHT} viewBox="0 0 36 36" preserveAspectRatio="none">
          <ShieldShape network={network} />
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        style={[styles.number, network === 'I' && styles.interstateNumber]}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  plate: {
    maxWidth: 120,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.xs,
    backgroundColor: SIGN_COLORS.white,
  },
  number: {
    fontFamily: fontFamilies.condensedBold,
    fontSize: 19,
    lineHeight: 23,
    color: SIGN_COLORS.black,
  },
  interstateNumber: { marginTop: spacing.xs, color: SIGN_COLORS.white },
});
