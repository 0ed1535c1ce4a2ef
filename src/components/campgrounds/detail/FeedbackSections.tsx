import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui';
import { formatDownloadSpeed } from '@/lib/campgrounds/describeCampground';
import { hasSiteReports } from '@/lib/campgrounds/missingFacts';
import { formatRating } from '@/lib/campgrounds/ratingColors';
import type { CampgroundDetail } from '@/lib/campgrounds/types';
import { DETAIL_SCORES, MAX_SCORE } from '@/lib/reviews/types';

import { TitledGroup } from '../TitledGroup';
import { BarRow } from './BarRow';

/** A bar is full at this speed, unless a faster carrier sets the scale. */
const FULL_BAR_MBPS = 50;
/** Enough for a video call. */
const WORKABLE_MBPS = 5;

export function SpeedSection({ detail: { carrierSpeeds } }: { detail: CampgroundDetail }) {
  const { t } = useTranslation(['campgrounds', 'reviews']);
  if (carrierSpeeds.length === 0) return null;
  const scaleMbps = Math.max(
    FULL_BAR_MBPS,
    ...carrierSpeeds.map(({ medianDownMbps }) => medianDownMbps),
  );
  return (
    <TitledGroup title={t('detail.speed')} hint={t('detail.speedHint')}>
      <Card>
        {carrierSpeeds.map(({ carrier, medianDownMbps, reportCount }) => (
          <BarRow
            key={carrier}
            label={t(`reviews:carriers.${carrier}`)}
            caption={t('reportCount', { count: reportCount })}
            value={formatDownloadSpeed(medianDownMbps)}
            fraction={medianDownMbps / scaleMbps}
            tone={medianDownMbps >= WORKABLE_MBPS ? 'success' : 'warning'}
          />
        ))}
      </Card>
    </TitledGroup>
  );
}

export function ScoresSection({ detail }: { detail: CampgroundDetail }) {
  const { t } = useTranslation(['campgrounds', 'reviews']);
  if (!hasSiteReports(detail)) return null;
  const { scores, towParking } = detail;
  const towReportCount = towParking.yesCount + towParking.noCount;
  return (
    <TitledGroup title={t('detail.reports')}>
      <Card>
        {DETAIL_SCORES.map((name) => {
          const { average, count } = scores[name];
          return (
            <BarRow
              key={name}
              label={t(`reviews:scores.${name}`)}
              caption={count > 0 ? t('reportCount', { count }) : undefined}
              value={
                average === null
                  ? t('detail.notRated')
                  : t('detail.facts.score', { score: formatRating(average) })
              }
              fraction={(average ?? 0) / MAX_SCORE}
            />
          );
        })}
        <BarRow
          label={t('detail.towParking')}
          value={
            towReportCount === 0
              ? t('unknown')
              : t('detail.towParkingCounts', {
                  yesCount: towParking.yesCount,
                  total: towReportCount,
                })
          }
          fraction={towParking.yesCount / Math.max(towReportCount, 1)}
        />
      </Card>
    </TitledGroup>
  );
}
