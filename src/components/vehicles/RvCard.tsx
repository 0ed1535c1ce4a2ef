import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  createStyles,
  Divider,
  IconButton,
  StatRow,
  Text,
  useUnitSystem,
} from '@/components/ui';
import { spacing } from '@/lib/theme';
import { formatDimension, formatWeight } from '@/lib/units';
import { getRouteDimensions } from '@/lib/vehicles/routeDimensions';
import { hasSecondVehicle, isTrailer, type RvProfile } from '@/lib/vehicles/rvProfile';

import { RvScene } from './RvScene';
import { useActivateRv } from './useActivateRv';
import { useActiveRvId } from './useActiveRv';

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
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
