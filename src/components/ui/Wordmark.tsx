import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { spacing, type ColorName } from '@/lib/theme';

import mark from '../../../assets/brand/mark.json';
import { Text } from './Text';

const MARK_PADDING = 12;

interface WordmarkProps {
  /** The side of the mark's tile. The lettering scales with it. */
  size?: number;
  color?: ColorName;
}

export function Wordmark({ size = 40, color = 'text' }: WordmarkProps) {
  const { t } = useTranslation('ui');
  const extent = mark.viewBoxSize + 2 * MARK_PADDING;
  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.row}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-MARK_PADDING} ${-MARK_PADDING} ${extent} ${extent}`}
      >
        <Rect
          x={-MARK_PADDING}
          y={-MARK_PADDING}
          width={extent}
          height={extent}
          rx={extent * 0.24}
          fill={mark.background}
        />
        <Path d={mark.archPath + mark.motorhomePath} fill={mark.foreground} fillRule="evenodd" />
      </Svg>
      <Text
        variant="hero"
        color={color}
        allowFontScaling={false}
        style={[styles.lettering, { fontSize: size * 0.75, lineHeight: size }]}
      >
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lettering: { textTransform: 'uppercase', letterSpacing: 1.5 },
});
