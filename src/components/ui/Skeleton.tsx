import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/lib/theme';

import { Card } from './Card';
import { createStyles, useTheme } from './theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 16, radius = radii.xs }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

/** Presents its skeletons to screen readers as one loading indicator. */
export function SkeletonGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[styles.group, style]}
    >
      {children}
    </View>
  );
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(() => ({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
}));
