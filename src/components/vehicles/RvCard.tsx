import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  Badge,
  Button,
  Card,
  createStyles,
  Divider,
  IconButton,
  StatRow,
  Text,
  useTheme,
  useUnitSystem,
} from '@/components/ui';
import { spacing, type ColorScheme } from '@/lib/theme';
import { formatDimension, formatWeight } from '@/lib/units';
import { getRouteDimensions } from '@/lib/vehicles/routeDimensions';
import { hasSecondVehicle, isTrailer, type RvProfile } from '@/lib/vehicles/rvProfile';

import { useActivateRv } from './useActivateRv';
import { useActiveRvId } from './useActiveRv';
import { VehicleDrawing, vehiclePaints } from './VehicleDrawing';
import { GROUND_Y, layOutCombination } from './vehicleShapes';

const SCENE_WIDTH = 360;
const SCENE_HEIGHT = 124;
const SCENE_GROUND_Y = 112;

const SCENE_COLORS: Record<
  ColorScheme,
  { sky: string; sun: string; far: string; near: string; ground: string }
> = {
  light: { sky: '#FAEDE0', sun: '#F8D49A', far: '#F0CFB6', near: '#E3B092', ground: '#C98E6B' },
  dark: { sky: '#1C2230', sun: '#C9CBC0', far: '#2F2B38', near: '#412F32', ground: '#241B1B' },
};

function RvScene({ type, towing }: Pick<RvProfile, 'type' | 'towing'>) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const colors = SCENE_COLORS[scheme];
  const { vehicles, width } = layOutCombination(type, towing);
  const scale = Math.min(0.95, 280 / width);
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: colors.sky }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Circle cx={316} cy={30} r={13} fill={colors.sun} />
        <Path
          d="M0 84l14-10 5-34h34l6 32 40 14 150 2 50-10 8-20h30l6 18 17 6v42H0z"
          fill={colors.far}
        />
        <Path d="M0 98q60-14 140-2t220-4v32H0z" fill={colors.near} />
        <Path
          d={`M0 ${SCENE_GROUND_Y - 2}h${SCENE_WIDTH}V${SCENE_HEIGHT}H0z`}
          fill={colors.ground}
        />
        <G
          transform={`translate(${(SCENE_WIDTH - width * scale) / 2} ${SCENE_GROUND_Y - GROUND_Y * scale}) scale(${scale})`}
        >
          {vehicles.map(({ shape, x }) => (
            <VehicleDrawing key={x} shape={shape} x={x} paint={vehiclePaints[scheme]} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

/** `children` are rows that follow the RV's figures. */
export function RvCard({ rv, children }: { rv: RvProfile; children: ReactNode }) {
  const { t } = useTranslation('vehicles');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const isActive = useActiveRvId() === rv.id;
  const activateRv = useActivateRv();
  const { heightM, lengthM, weightKg } = getRouteDimensions(rv);
  const isCombination = hasSecondVehicle(rv);
  const type = t(`types.${rv.type}`);

  return (
    <Card isPadded={false} testID="rv-card">
      <RvScene type={rv.type} towing={rv.towing} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <View style={styles.identity}>
            <Text variant="sheet" role="heading" aria-level={2}>
              {rv.name}
            </Text>
            <View style={styles.tags}>
              <Text variant="support" color="textSecondary">
                {isCombination
                  ? t(isTrailer(rv.type) ? 'withTowVehicle' : 'towingVehicle', { type })
                  : type}
              </Text>
              {isActive && <Badge label={t('active')} tone="success" icon="checkmark" />}
            </View>
          </View>
          <IconButton
            icon="create-outline"
            variant="filled"
            label={t('editRv', { name: rv.name })}
            onPress={() => router.push(`/rv/${rv.id}`)}
          />
        </View>
        <StatRow
          items={[
            { label: t('height'), value: formatDimension(heightM, unitSystem) },
            {
              label: t(isCombination ? 'totalLength' : 'length'),
              value: formatDimension(lengthM, unitSystem),
            },
            {
              label: t(isCombination ? 'totalWeight' : 'weight'),
              value: formatWeight(weightKg, unitSystem),
            },
          ]}
        />
        {!isActive && (
          <Button label={t('setActive')} variant="secondary" onPress={() => activateRv(rv)} />
        )}
      </View>
      <Divider />
      {children}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  scene: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
