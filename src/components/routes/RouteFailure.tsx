import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  createStyles,
  type IconName,
  IconTile,
  Text,
  useIsTextCrowded,
  useUnitSystem,
} from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import {
  describeMargin,
  describeRestriction,
  describeRouteError,
} from '@/lib/routes/describeRoute';
import type { RouteError, RouteErrorReason } from '@/lib/routes/routeError';
import { spacing, type Tone } from '@/lib/theme';

import { RouteNotice } from './RouteNotice';

const BLOCKED = { icon: 'hand-left-outline', tone: 'error' } as const;
const FAILED = { icon: 'alert-circle-outline', tone: 'error' } as const;
const OFFLINE = { icon: 'cloud-offline-outline', tone: 'warning' } as const;
const APPEARANCES: Record<RouteErrorReason, { icon: IconName; tone: Tone }> = {
  no_safe_route: BLOCKED,
  no_safe_exit: BLOCKED,
  outside_coverage: { icon: 'map-outline', tone: 'warning' },
  no_road_data: FAILED,
  unavailable: FAILED,
  invalid_request: FAILED,
  offline: OFFLINE,
  offline_needs_pro: OFFLINE,
  outside_packs: OFFLINE,
};

interface RouteFailureProps {
  error: RouteError;
  /** The RV's height, to explain a clearance that only the safety margin closes. */
  heightM?: number;
  onRetry?: () => void;
  onSelect?: (position: LatLng) => void;
}

export function RouteFailure({ error, heightM, onRetry, onSelect }: RouteFailureProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  const unitSystem = useUnitSystem();
  const { title, message } = describeRouteError(error);
  const restrictionsByTitle = new Map(
    error.limitingRestrictions.map((each) => [describeRestriction(each, unitSystem), each]),
  );
  return (
    <View style={styles.stack}>
      <View role="alert" style={styles.heading}>
        {!isTextCrowded && <IconTile {...APPEARANCES[error.reason]} size={48} shape="circle" />}
        <View style={styles.body}>
          <Text variant="sheet" role="heading">
            {title}
          </Text>
          <Text variant="support" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {[...restrictionsByTitle].map(([restrictionTitle, restriction]) => (
        <RouteNotice
          key={restrictionTitle}
          tone="error"
          icon="remove-circle-outline"
          title={restrictionTitle}
          detail={
            restriction.marginOnly && heightM ? describeMargin(heightM, unitSystem) : undefined
          }
          onPress={onSelect && (() => onSelect(restriction))}
        />
      ))}
      {onRetry && <Button label={t('retry')} variant="secondary" onPress={onRetry} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  stack: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
}));
