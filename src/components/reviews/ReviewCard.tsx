import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { ExpandableText } from '@/components/campgrounds/ExpandableText';
import { Badge, Banner, createStyles, Icon, Text } from '@/components/ui';
import { formatDownloadSpeed } from '@/lib/campgrounds/describeCampground';
import { selectQueuedPhotos } from '@/lib/reviews/contributions';
import type { OverlaidItem } from '@/lib/reviews/overlays';
import { DETAIL_SCORES, type Review } from '@/lib/reviews/types';
import { radii } from '@/lib/theme';

import { ContributionCard } from './ContributionCard';
import { LocalPhotoGrid } from './LocalPhotoGrid';
import { PhotoStrip } from './PhotoStrip';
import { Stars } from './Stars';

function Avatar({ name }: { name: string | null }) {
  const styles = useStyles();
  const [initial] = name ?? '';
  return (
    <View aria-hidden style={styles.avatar}>
      {initial ? (
        <Text variant="card" color="accentText" maxFontSizeMultiplier={1.2}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" color="accentText" />
      )}
    </View>
  );
}

function ReviewFacts({ review }: { review: Review }) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const { downMbps, carrier, towParking } = review;
  const scoreNames = DETAIL_SCORES.filter((name) => review[name] !== null);
  if (scoreNames.length === 0 && downMbps === null && towParking === null) return null;
  return (
    <View style={styles.badges}>
      {downMbps !== null && carrier !== null && (
        <Badge
          icon="cellular"
          label={`${t(`carriers.${carrier}`)} ${formatDownloadSpeed(downMbps)}`}
        />
      )}
      {scoreNames.map((name) => (
        <Badge key={name} label={t(`shortScores.${name}`, { score: review[name] })} />
      ))}
      {towParking !== null && (
        <Badge
          icon="mci:car-side"
          label={t(towParking ? 'item.towParkingYes' : 'item.towParkingNo')}
        />
      )}
    </View>
  );
}

function QueuedPhotos({ item: review, write }: OverlaidItem<Review>) {
  const { t } = useTranslation('reviews', { keyPrefix: 'status' });
  const writes = useQueuedWrites('reviewPhoto');
  const photos = selectQueuedPhotos(writes, review.id).filter(
    ({ id }) => !review.photos.some((photo) => photo.id === id),
  );
  const hasFailed = writes.some(
    ({ resourceKey, failure }) => resourceKey === review.id && failure !== null,
  );
  if (photos.length === 0) return null;
  return (
    <>
      <LocalPhotoGrid photos={photos} />
      {hasFailed && (
        <Banner
          tone="error"
          title={t('photosFailed')}
          action={{ label: t('openSync'), onPress: () => router.push('/sync') }}
        />
      )}
      {!hasFailed && !write && (
        <Badge
          tone="warning"
          icon="time-outline"
          label={t('photosPending', { count: photos.length })}
        />
      )}
    </>
  );
}

export const ReviewCard = memo(function ReviewCard({ item: review, write }: OverlaidItem<Review>) {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  return (
    <ContributionCard
      type="review"
      item={review}
      write={write}
      leading={<Avatar name={review.authorName} />}
    >
      <View style={styles.badges}>
        <Stars rating={review.overall} size={17} />
        {review.isSuperseded && <Badge label={t('item.superseded')} />}
      </View>
      <ExpandableText text={review.text} />
      <ReviewFacts review={review} />
      {review.photos.length > 0 && <PhotoStrip photos={review.photos} size={100} />}
      <QueuedPhotos item={review} write={write} />
    </ContributionCard>
  );
});

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));
