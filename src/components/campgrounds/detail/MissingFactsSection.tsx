import { useTranslation } from 'react-i18next';

import { ListRow, Section, type IconName } from '@/components/ui';
import { listMissingFacts, type ParkFact } from '@/lib/campgrounds/missingFacts';
import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';

import { openCampgroundForm } from '../navigation';

const FACT_ICONS: Record<ParkFact, IconName> = {
  amenities: 'mci:power-plug-outline',
  discounts: 'pricetag-outline',
  speed: 'mci:signal-cellular-3',
  reports: 'mci:arrow-expand-horizontal',
};

interface MissingFactsSectionProps {
  campground: Campground;
  detail: CampgroundDetail | undefined;
  onWriteReview: () => void;
}

/** What nobody has reported yet. Each row opens the form that supplies it. */
export function MissingFactsSection({
  campground,
  detail,
  onWriteReview,
}: MissingFactsSectionProps) {
  const { t } = useTranslation('campgrounds', { keyPrefix: 'detail.missing' });
  const facts = listMissingFacts(campground, detail);
  if (facts.length === 0) return null;
  const openCorrection = () => openCampgroundForm(campground, 'correction');
  return (
    <Section title={t('title')}>
      {facts.map((fact) => (
        <ListRow
          key={fact}
          icon={FACT_ICONS[fact]}
          tone="accent"
          title={t(`${fact}.title`)}
          subtitle={t(`${fact}.message`)}
          onPress={fact === 'speed' || fact === 'reports' ? onWriteReview : openCorrection}
        />
      ))}
    </Section>
  );
}
