import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoStrip } from '@/components/reviews/PhotoStrip';
import { Button, createStyles } from '@/components/ui';
import type { Campground } from '@/lib/campgrounds/types';
import { getDistanceM } from '@/lib/geo/geometry';
import { spacing } from '@/lib/theme';

import { CampgroundCard } from '../CampgroundCard';
import { ExpandableText } from '../ExpandableText';
import { TitledGroup } from '../TitledGroup';
import { useCampgroundIndex } from '../useCampgroundIndex';
import { AmenitiesSection, DiscountsSection } from './AmenitySections';
import { ContactSection, SourceSection } from './ContactSections';
import { ScoresSection, SpeedSection } from './FeedbackSections';
import { FitCard } from './FitCard';
import type { DetailTabProps } from './tabProps';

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

export function OverviewTab({
  campground,
  detail,
  placeholder,
  onOpenForm,
}: DetailTabProps & { onOpenForm: (form: 'review' | 'tip') => void }) {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  return (
    <>
      <FitCard campground={campground} detail={detail} />
      <View style={styles.actions}>
        <Button
          label={t('actions.writeReview')}
          icon="star-outline"
          variant="secondary"
          size="small"
          onPress={() => onOpenForm('review')}
          style={styles.action}
        />
        <Button
          label={t('actions.addTip')}
          icon="bulb-outline"
          variant="secondary"
          size="small"
          onPress={() => onOpenForm('tip')}
          style={styles.action}
        />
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
      {detail ? (
        <>
          <SpeedSection detail={detail} />
          <ScoresSection detail={detail} />
          <ContactSection detail={detail} />
        </>
      ) : (
        placeholder
      )}
      <SourceSection campground={campground} sources={detail?.sources} />
      <NearbyParks campground={campground} />
    </>
  );
}

const useStyles = createStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
