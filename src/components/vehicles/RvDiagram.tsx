import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { useTheme, useUnitSystem } from '@/components/ui';
import { fontFamilies } from '@/lib/theme';
import { formatDimension } from '@/lib/units';
import { hasSecondVehicle, type RvType } from '@/lib/vehicles/rvProfile';

import { VehicleDrawing, vehiclePaints } from './VehicleDrawing';
import { GROUND_Y, layOutCombination } from './vehicleShapes';

const VIEW_WIDTH = 340;
const HEIGHT_LABEL_WIDTH = 66;
const DRAWING_WIDTH = 268;
const LENGTH_LINE_SPACING = 22;
const LABEL_FONT_SIZE = 19;
const LABEL_HALF_WIDTH_PER_CHARACTER = 3.8;

interface RvDiagramProps {
  type: RvType;
  towing: boolean;
  heightM: number | null;
  lengthM: number | null;
  towLengthM: number | null;
}

function DimensionLabel({
  x,
  y,
  text,
  anchor,
}: {
  x: number;
  y: number;
  text: string;
  anchor: 'middle' | 'end';
}) {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + 6}
      textAnchor={anchor}
      fontFamily={fontFamilies.condensedBold}
      fontSize={LABEL_FONT_SIZE}
      fill={colors.text}
    >
      {text}
    </SvgText>
  );
}

function LengthLine({
  startX,
  endX,
  y,
  text,
}: {
  startX: number;
  endX: number;
  y: number;
  text: string;
}) {
  const { colors } = useTheme();
  const centerX = (startX + endX) / 2;
  const labelGap = text.length * LABEL_HALF_WIDTH_PER_CHARACTER + 8;
  return (
    <G>
      <Path
        d={`M${startX} ${y - 5}v10m0-5H${centerX - labelGap}M${endX} ${y - 5}v10m0-5H${centerX + labelGap}`}
        stroke={colors.accentText}
        strokeWidth={1.4}
        fill="none"
      />
      <DimensionLabel x={centerX} y={y} text={text} anchor="middle" />
    </G>
  );
}

/** A side view of the RV and its second vehicle, labelled with the given dimensions. */
export function RvDiagram({ type, towing, heightM, lengthM, towLengthM }: RvDiagramProps) {
  const { t } = useTranslation('vehicles');
  const { colors, scheme } = useTheme();
  const unitSystem = useUnitSystem();
  const formatLabel = (meters: number | null, placeholder: string) =>
    meters === null ? placeholder : formatDimension(meters, unitSystem);

  const { rv, vehicles, width } = layOutCombination(type, towing);
  const scale = Math.min(1.15, DRAWING_WIDTH / width);
  const startX = HEIGHT_LABEL_WIDTH + (DRAWING_WIDTH - width * scale) / 2;
  const heightLineX = startX - 12;
  const topY = rv.shape.top * scale;
  const groundY = GROUND_Y * scale;
  const isCombination = hasSecondVehicle({ type, towing });
  const viewHeight = groundY + LENGTH_LINE_SPACING * (isCombination ? 2 : 1) + 8;
  const totalLengthM = lengthM === null || towLengthM === null ? null : lengthM + towLengthM;
  const unknown = t('diagram.unknown');

  return (
    <View
      accessible
      role="img"
      aria-label={t('diagram.label', {
        height: formatLabel(heightM, unknown),
        length: formatLabel(lengthM, unknown),
      })}
      style={[styles.frame, { aspectRatio: VIEW_WIDTH / viewHeight }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${viewHeight}`}>
        <Path d={`M${heightLineX} ${groundY}H${VIEW_WIDTH}`} stroke={colors.borderStrong} />
        <G transform={`translate(${startX} 0) scale(${scale})`}>
          {vehicles.map(({ shape, x }) => (
            <VehicleDrawing key={x} shape={shape} x={x} paint={vehiclePaints[scheme]} />
          ))}
        </G>
        <Path
          d={`M${heightLineX - 5} ${topY}h10m-5 0V${groundY}m-5 0h10`}
          stroke={colors.accentText}
          strokeWidth={1.4}
          fill="none"
        />
        <DimensionLabel
          x={heightLineX - 7}
          y={(topY + groundY) / 2}
          text={formatLabel(heightM, t('height'))}
          anchor="end"
        />
        <LengthLine
          startX={startX + rv.x * scale}
          endX={startX + (rv.x + rv.shape.width) * scale}
          y={groundY + 18}
          text={formatLabel(lengthM, t('length'))}
        />
        {isCombination && (
          <LengthLine
            startX={startX}
            endX={startX + width * scale}
            y={groundY + 18 + LENGTH_LINE_SPACING}
            text={
              totalLengthM === null
                ? t('totalLength')
                : t('diagram.total', { length: formatDimension(totalLengthM, unitSystem) })
            }
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
