import { useTranslation } from 'react-i18next';
import { IoStar } from 'react-icons/io5';

import { describeRating } from '@/lib/campgrounds/describeCampground';
import { formatRating, STAR_COLOR } from '@/lib/campgrounds/ratingColors';
import type { Campground } from '@/lib/campgrounds/types';

export function Rating({ campground }: { campground: Campground }) {
  const { t } = useTranslation('campgrounds');
  const { avgRating, reviewCount } = campground;
  if (avgRating === null) return t('noReviews');
  return (
    <span role="img" aria-label={describeRating(campground)}>
      <IoStar color={STAR_COLOR} style={{ verticalAlign: '-0.1em' }} />{' '}
      <strong>{formatRating(avgRating)}</strong> ({reviewCount})
    </span>
  );
}
