import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  createStyles,
  Icon,
  type IconName,
  Text,
  useIsTextCrowded,
  useTheme,
  useUnitSystem,
} from '@/components/ui';
import { RvSilhouette } from '@/components/vehicles/RvSilhouette';
import { useActiveRv } from '@/components/vehicles/useActiveRv';
import { describeHookups, formatDownloadSpeed } from '@/lib/campgrounds/describeCampground';
import { getSiteFit, getSiteLimitM, isTrailerRefused } from '@/lib/campgrounds/filters';
import { formatRating } from '@/lib/campgrounds/ratingColors';
import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';
import { getToneColors, spacing } from '@/lib/theme';
import { formatDimension, formatDimensionLimit } from '@/lib/units';

import { FIT_APPEARANCES } from '../CampgroundCard';

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string | null }) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const isTextCrowded = useIsTextCrowded();
  return (
    <View accessible style={[styles.fact, isTextCrowded && styles.halfWidth]}>
      <Icon name={icon} size={22} color={value === null ? 'textMuted' : 'accentText'} />
      <Text
        variant="figure"
        color={value === null ? 'textMuted' : 'text'}
        align="center"
        style={[styles.factValue, value === null && styles.unknownValue]}
      >
        {value ?? t('unknown')}
      </Text>
      <Text variant="meta" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

/** Whether the active RV fits, over the four facts that decide a stay. */
export function FitCard({
  campground,
  detail,
}: {
  campground: Campground;
  detail?: CampgroundDetail;
}) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const isTextCrowded = useIsTextCrowded();
  const rv = useActiveRv();
  const fit = getSiteFit(campground, rv);
  const { foreground, background } = getToneColors(useTheme().colors, FIT_APPEARANCES[fit].tone);
  const verdict = isTrailerRefused(campground, rv) ? 'noTrailers' : fit;
  const limitM =
    verdict === 'noTrailers' ? campground.maxSiteLengthM : getSiteLimitM(campground, rv);
  const limit = limitM === null ? null : formatDimensionLimit(limitM, unitSystem);
  const spacingScore = detail?.scores.spacing.average ?? null;
  const { amenities, avgDownMbps } = campground;
  const lengths = { limit, rvLength: rv && formatDimension(rv.lengthM, unitSystem) };

  return (
    <Card isPadded={false}>
      {rv && (
        <View style={[styles.verdict, { backgroundColor: background }]}>
          {!isTextCrowded && <RvSilhouette type={rv.type} width={84} />}
          <View style={styles.verdictText}>
            <Text variant="card" style={{ color: foreground }}>
              {t(`detail.fit.${verdict}.title`, lengths)}
            </Text>
            <Text variant="support" color="textSecondary">
              {t(`detail.fit.${verdict}.message`, lengths)}
            </Text>
          </View>
        </View>
      )}
      <View style={styles.facts}>
        <Fact icon="mci:rv-truck" label={t('detail.facts.length')} value={limit} />
        <Fact
          icon="mci:power-plug-outline"
          label={t('detail.facts.hookups')}
          value={describeHookups(amenities, detail?.absentAmenities ?? [])}
        />
        <Fact
          icon="mci:signal-cellular-3"
          label={t('detail.facts.speed')}
          value={avgDownMbps === null ? null : formatDownloadSpeed(avgDownMbps)}
        />
        <Fact
          icon="mci:arrow-expand-horizontal"
          label={t('detail.facts.spacing')}
          value={
            spacingScore === null
              ? null
              : t('detail.facts.score', { score: formatRating(spacingScore) })
          }
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  verdictText: { flex: 1, gap: spacing.xxs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  fact: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xxs },
  halfWidth: { minWidth: '50%' },
  unknownValue: { fontSize: 18 },
  factValue: { fontSize: 21, lineHeight: 26, marginTop: spacing.xxs },
}));
