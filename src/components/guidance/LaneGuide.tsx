import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { createStyles, useTheme } from '@/components/ui';
import { describeLanes } from '@/lib/guidance/describeAnnouncement';
import type { Lane, LaneDirection } from '@/lib/guidance/types';
import { spacing } from '@/lib/theme';

import { Arrow } from './Arrow';
import { LANE_SHAPES } from './arrowShapes';

const LANE_SIZE = 44;
const UNUSABLE_COLOR = '#6B746D';

function LaneArrows({ lane }: { lane: Lane }) {
  const { colors } = useTheme();
  const directions: LaneDirection[] = lane.directions.length > 0 ? lane.directions : ['none'];
  const isLit = (direction: LaneDirection) =>
    lane.usable && (lane.activeDirection ?? direction) === direction;
  // The lit arrow is drawn last, over the stem that it shares with the others.
  const ordered = [...directions.filter((each) => !isLit(each)), ...directions.filter(isLit)];
  return (
    <Svg width="100%" height={LANE_SIZE} viewBox="0 0 48 48">
      {ordered.map((direction, index) => (
        <Arrow
          key={index}
          shape={LANE_SHAPES[direction]}
          color={isLit(direction) ? colors.text : UNUSABLE_COLOR}
          strokeWidth={4.6}
        />
      ))}
    </Svg>
  );
}

/** The lanes before a maneuver, from left to right, with the usable ones lit and underlined. */
export const LaneGuide = memo(function LaneGuide({ lanes }: { lanes: readonly Lane[] }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  return (
    <View role="img" aria-label={describeLanes(lanes) ?? t('maneuver.anyLane')} style={styles.row}>
      {lanes.map((lane, index) => (
        <View key={index} style={[styles.lane, index > 0 && styles.divider]}>
          <LaneArrows lane={lane} />
          <View style={[styles.underline, lane.usable && styles.litUnderline]} />
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  lane: { flex: 1, maxWidth: 68, alignItems: 'center', gap: spacing.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.borderStrong },
  underline: { width: '50%', height: 3, borderRadius: 2 },
  litUnderline: { backgroundColor: colors.successText },
}));
