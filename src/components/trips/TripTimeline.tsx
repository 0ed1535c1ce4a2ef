import { useRouter } from 'expo-router';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RouteNotice } from '@/components/routes/RouteNotice';
import { Badge, createStyles, Icon, Skeleton, Text, useUnitSystem } from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { radii, sizes, spacing } from '@/lib/theme';
import {
  describeDay,
  describeDriving,
  describeLeg,
  describeOverrun,
  listLegNotices,
} from '@/lib/trips/describeTrip';
import { getDrivingDays, type DrivingDay } from '@/lib/trips/drivingDays';
import type { TripLeg } from '@/lib/trips/tripLegs';
import type { Trip } from '@/lib/trips/types';

import { STOP_NUMBER_SIZE, StopNumber } from './StopNumber';

const NOTICE_APPEARANCES = {
  failure: { tone: 'error', icon: 'hand-left-outline' },
  warning: { tone: 'warning', icon: 'warning-outline' },
  avoidance: { tone: 'neutral', icon: 'shield-checkmark-outline' },
} as const;

interface TripTimelineProps {
  trip: Trip;
  legs: TripLeg[];
  isLoading: boolean;
  onShowPosition: (position: LatLng) => void;
}

function StopRow({ trip, index, onShowPosition }: TripTimelineProps & { index: number }) {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const router = useRouter();
  const stop = trip.stops[index];
  const { label, campgroundId, nights } = stop;
  const isOvernight = nights > 0 && index > 0 && index < trip.stops.length - 1;
  return (
    <Pressable
      role="button"
      testID="trip-stop"
      style={({ pressed }) => [styles.stop, pressed && styles.pressed]}
      onPress={() =>
        campgroundId ? router.push(`/campgrounds/${campgroundId}`) : onShowPosition(stop)
      }
    >
      <StopNumber index={index} />
      <View style={styles.stopBody}>
        <Text variant="card" style={styles.stopLabel}>
          {label}
        </Text>
        {isOvernight && (
          <Badge tone="accent" icon="moon-outline" label={t('nightCount', { count: nights })} />
        )}
      </View>
      {campgroundId !== null && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Pressable>
  );
}

function LegRow({ leg, isLoading, onShowPosition }: TripTimelineProps & { leg: TripLeg }) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  return (
    <View style={[styles.leg, leg.status === 'failed' && styles.failedLeg]}>
      {leg.status === 'pending' && isLoading && <Skeleton width={128} height={14} />}
      {leg.status === 'routed' && (
        <Text variant="support" color="textSecondary">
          {describeLeg(leg, unitSystem)}
        </Text>
      )}
      {listLegNotices(leg, unitSystem).map(({ kind, position, ...text }, index) => (
        <RouteNotice
          key={index}
          testID={`trip-${kind}`}
          {...NOTICE_APPEARANCES[kind]}
          {...text}
          onPress={() => onShowPosition(position)}
        />
      ))}
    </View>
  );
}

function DayHeader({ day }: { day: DrivingDay }) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  return (
    <View style={[styles.day, day.firstStopIndex > 0 && styles.laterDay]}>
      <Text variant="eyebrow" color="accentText" role="heading" aria-level={2}>
        {describeDay(day)}
      </Text>
      {day.isComplete && (
        <Text variant="meta" color="textSecondary">
          {describeDriving(day, unitSystem)}
        </Text>
      )}
      {day.overrun && (
        <Badge
          tone="warning"
          icon="time-outline"
          label={describeOverrun(day.overrun, unitSystem)}
        />
      )}
    </View>
  );
}

/** The stops in order, with the leg between each two, under a heading for each driving day. */
export function TripTimeline(props: TripTimelineProps) {
  const { trip, legs } = props;
  const days = useMemo(() => getDrivingDays(trip, legs), [trip, legs]);
  return (
    <View>
      {days[0] && <DayHeader day={days[0]} />}
      {trip.stops.map((stop, index) => {
        const nextDay = index > 0 && days.find((day) => day.firstStopIndex === index);
        return (
          <Fragment key={stop.id}>
            <StopRow {...props} index={index} />
            {nextDay && <DayHeader day={nextDay} />}
            {legs[index] && <LegRow {...props} leg={legs[index]} />}
          </Fragment>
        );
      })}
    </View>
  );
}

const RAIL_WIDTH = 2;

const useStyles = createStyles(({ colors }) => ({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  laterDay: { marginTop: spacing.sm, marginBottom: spacing.sm },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  stopBody: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  stopLabel: { flexShrink: 1 },
  leg: {
    gap: spacing.sm,
    minHeight: spacing.xl,
    marginLeft: (STOP_NUMBER_SIZE - RAIL_WIDTH) / 2,
    paddingLeft: (STOP_NUMBER_SIZE - RAIL_WIDTH) / 2 + spacing.md,
    paddingVertical: spacing.xs,
    borderLeftWidth: RAIL_WIDTH,
    borderLeftColor: colors.borderStrong,
  },
  failedLeg: { borderLeftColor: colors.errorText },
}));
