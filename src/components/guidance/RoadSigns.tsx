import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Icon, Text, useUnitSystem } from '@/components/ui';
import type { Restriction } from '@/lib/guidance/types';
import { formatLimit } from '@/lib/routes/describeRoute';
import { fontFamilies, radii, spacing } from '@/lib/theme';

import { SIGN_COLORS } from './signColors';

const DIAMOND_SIZE = 64;
const { black, white, warningYellow } = SIGN_COLORS;

/** A yellow warning diamond. `hasClearanceArrows` adds the arrows of a low-clearance sign. */
export function WarningSign(props: { hasClearanceArrows?: boolean; children: ReactNode }) {
  return (
    <View style={styles.diamond}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={DIAMOND_SIZE} height={DIAMOND_SIZE} viewBox="0 0 64 64" aria-hidden>
          <Rect
            x={8}
            y={8}
            width={48}
            height={48}
            rx={6}
            fill={warningYellow}
            transform="rotate(45 32 32)"
          />
          <Rect
            x={10.5}
            y={10.5}
            width={43}
            height={43}
            rx={4}
            fill="none"
            stroke={black}
            strokeWidth={1.5}
            transform="rotate(45 32 32)"
          />
          {props.hasClearanceArrows && (
            <Path d="M32 9l6 7h-4v5h-4v-5h-4zM32 55l6-7h-4v-5h-4v5h-4z" fill={black} />
          )}
        </Svg>
      </View>
      {props.children}
    </View>
  );
}

/** A white regulatory plate with a heading over a figure. */
export function RegulatorySign({ heading, figure }: { heading: string; figure: string }) {
  return (
    <View style={styles.plate}>
      <View style={styles.plateBorder}>
        <Text allowFontScaling={false} style={styles.heading}>
          {heading}
        </Text>
        <Text
          allowFontScaling={false}
          style={[styles.figure, figure.length <= 3 && styles.largeFigure]}
        >
          {figure}
        </Text>
      </View>
    </View>
  );
}

/** A restriction, drawn as the sign that the driver will see. */
export function RestrictionSign({ restriction }: { restriction: Restriction }) {
  const { t } = useTranslation('guidance');
  const figure = formatLimit(restriction, useUnitSystem());
  const { kind } = restriction;
  if (figure !== null && (kind === 'weight' || kind === 'length' || kind === 'width')) {
    return <RegulatorySign heading={t(`signs.${kind}`)} figure={figure} />;
  }
  if (figure !== null && kind === 'height') {
    return (
      <WarningSign hasClearanceArrows>
        <Text allowFontScaling={false} style={styles.figure}>
          {figure}
        </Text>
      </WarningSign>
    );
  }
  return (
    <WarningSign>
      <Icon name="mci:exclamation-thick" size={28} tint={black} />
    </WarningSign>
  );
}

const styles = StyleSheet.create({
  diamond: {
    width: DIAMOND_SIZE,
    height: DIAMOND_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: { padding: spacing.xxs, borderRadius: radii.sm, backgroundColor: white },
  plateBorder: {
    minWidth: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm - spacing.xxs,
    borderWidth: 2,
    borderColor: black,
  },
  heading: { fontFamily: fontFamilies.condensedBold, fontSize: 13, lineHeight: 14, color: black },
  figure: { fontFamily: fontFamilies.condensedBold, fontSize: 18, lineHeight: 22, color: black },
  largeFigure: { fontSize: 28, lineHeight: 29 },
});
