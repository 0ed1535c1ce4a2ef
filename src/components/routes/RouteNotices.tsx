import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Text, useUnitSystem } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import {
  describeRoadDataDate,
  describeWarning,
  listAvoidanceNotices,
} from '@/lib/routes/describeRoute';
import type { Route } from '@/lib/routes/types';
import { spacing } from '@/lib/theme';

import { RouteNotice } from './RouteNotice';

interface RouteNoticesProps {
  route: Route;
  onSelect?: (position: LatLng) => void;
}

/** A route's warnings, then what it avoids, which is information and never styled as a warning. */
export function RouteNotices({ route, onSelect }: RouteNoticesProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const avoidances = listAvoidanceNotices(route, unitSystem);
  return (
    <View style={styles.stack}>
      {route.warningDetails.map((warning, index) => (
        <RouteNotice
          key={index}
          testID="route-warning"
          tone="warning"
          icon="warning-outline"
          {...describeWarning(warning, unitSystem)}
          onPress={onSelect && (() => onSelect(warning))}
        />
      ))}
      {avoidances.map(({ restriction, title, detail }, index) => (
        <RouteNotice
          key={index}
          testID="route-avoidance"
          tone="neutral"
          icon="shield-checkmark-outline"
          title={title}
          detail={detail}
          onPress={onSelect && (() => onSelect(restriction))}
        />
      ))}
      {route.warningDetails.length === 0 && avoidances.length === 0 && (
        <RouteNotice tone="success" icon="checkmark-circle-outline" title={t('noConflicts')} />
      )}
      <Text variant="meta" color="textMuted">
        {describeRoadDataDate(route)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({ stack: { gap: spacing.sm } }));
