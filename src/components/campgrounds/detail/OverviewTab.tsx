import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CONTRIBUTION_ICONS,
  type ContributionTab,
} from '@/components/reviews/ContributionListParts';
import { PhotoStrip } from '@/components/reviews/PhotoStrip';
import { Button, createStyles } from '@/components/ui';
import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';
import { getDistanceM } from '@/lib/geo/geometry';
import { spacing } from '@/lib/theme';

import { CampgroundCard } from '../CampgroundCard';
import { ExpandableText } from '../ExpandableText';
import { TitledGroup } from '../TitledGroup';
import { useCampgroundIndex } from '../useDirectory';
import { AmenitiesSection, DiscountsSection } from './AmenitySections';
import { ContactSection, SourceSection } from './ContactSections';
import { ScoresSection, SpeedSection } from './FeedbackSections';
import { FitCard } from './FitCard';
import { MissingFactsSection } from './MissingFactsSection';

const NEARBY_PARK_COUNT = 3;
const NEARBY_RADIUS_M = 80_000;

function NearbyParks({ campground }: { campground: Campground }) {
  const { t } = useTranslation('campgrounds');
  const nearbyParks = useCampgroundIndex()
    .findNearest(campground, NEARBY_PARK_COUNT + 1)
    .filter(
      (park) => park.id !== campground.id && getDistanceM(campground, park) < NEARBY_RADIUS_M,
    );
  if (nearbyParks.length === 0) return null;
  return (
    <TitledGroup title={t('detail.nearby')}>
      {nearbyParks.map((park) => (
        <CampgroundCard key={park.id} campground={park} origin={campground} />
      ))}
    </TitledGroup>
  );
}

interface OverviewTabProps {
  campground: Campground;
  /** Undefined while loading, and without signal for a park that was never opened. */
  detail: CampgroundDetail | undefined;
  /** The loading, offline or error state to show in place of what needs `detail`. */
  placeholder: ReactNode;
  onOpenForm: (tab: ContributionTab) => void;
}

export function OverviewTab({ campground, detail, placeholder, onOpenForm }: OverviewTabProps) {
  const { t } = useTranslation(['campgrounds', 'reviews']);
  const styles = useStyles();
  return (
    <>
      <FitCard campground={campground} detail={detail} />
      <View style={styles.actions}>
        {(['reviews', 'tips'] as const).map((tab) => (
          <Button
            key={tab}
            label={t(`reviews:list.${tab}.add`)}
            icon={CONTRIBUTION_ICONS[tab]}
            variant="secondary"
            size="small"
            onPress={() => onOpenForm(tab)}
            style={styles.action}
          />
        ))}
      </View>
      {detail && (detail.description !== '' || detail.siteCount !== null) && (
        <TitledGroup
          title={t('detail.about')}
          hint={
            detail.siteCount === null
              ? undefined
              : t('detail.siteCount', { count: detail.siteCount })
          }
        >
          {detail.description !== '' && <ExpandableText text={detail.description} />}
        </TitledGroup>
      )}
      {detail && detail.photos.length > 0 && (
        <TitledGroup title={t('detail.photos')}>
          <PhotoStrip photos={detail.photos} size={132} />
        </TitledGroup>
      )}
      <AmenitiesSection
        amenities={campground.amenities}
        absentAmenities={detail?.absentAmenities}
      />
      <DiscountsSection discounts={campground.discounts} />
      {detail && <SpeedSection detail={detail} />}
      {detail && <ScoresSection detail={detail} />}
      {detail ? <ContactSection detail={detail} /> : placeholder}
      <MissingFactsSection
        campground={campground}
        detail={detail}
        onWriteReview={() => onOpenForm('reviews')}
      />
      <SourceSection campground={campground} sources={detail?.sources} />
      <NearbyParks campground={campground} />
    </>
  );
}

const useStyles = createStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
