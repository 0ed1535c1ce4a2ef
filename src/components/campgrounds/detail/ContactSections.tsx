import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useQueuedWrites } from '@/components/app/useQueuedWrites';
import { openQueuedWrite } from '@/components/reviews/openQueuedWrite';
import { WriteStatusBadge } from '@/components/reviews/WriteStatus';
import { ListRow, Section, useToast } from '@/components/ui';
import { describeFreshness } from '@/lib/campgrounds/describeCampground';
import type { Campground, CampgroundDetail } from '@/lib/campgrounds/types';
import { selectWrites } from '@/lib/reviews/contributions';

import { openCampgroundForm } from '../navigation';

function useOpenLink() {
  const { t } = useTranslation('campgrounds');
  const toast = useToast();
  return (url: string) =>
    void openURL(url).catch(() => toast.show({ message: t('detail.linkFailed'), tone: 'error' }));
}

export function ContactSection({
  detail: { address, phone, website },
}: {
  detail: CampgroundDetail;
}) {
  const { t } = useTranslation('campgrounds');
  const openLink = useOpenLink();
  if (address === '' && phone === '' && website === '') return null;
  return (
    <Section title={t('detail.contact')}>
      {phone !== '' && (
        <ListRow
          icon="call-outline"
          title={phone}
          subtitle={t('detail.phone')}
          onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      )}
      {website !== '' && (
        <ListRow
          icon="globe-outline"
          title={website.replace(/^https?:\/\/(www\.)?([^/?#]+).*$/i, '$2')}
          subtitle={t('detail.website')}
          onPress={() => openLink(website)}
        />
      )}
      {address !== '' && (
        <ListRow icon="location-outline" title={address} subtitle={t('detail.address')} />
      )}
    </Section>
  );
}

export function SourceSection({
  campground,
  sources = [],
}: {
  campground: Campground;
  sources?: CampgroundDetail['sources'];
}) {
  const { t } = useTranslation('campgrounds');
  const openLink = useOpenLink();
  const urlsBySource = new Map(sources.map(({ source, url }) => [source, url]));
  const correction = selectWrites(useQueuedWrites(), 'correction').findLast(
    ({ body }) => body.campgroundId === campground.id,
  );
  return (
    <Section title={t('detail.sourceTitle')}>
      <ListRow
        icon="calendar-outline"
        tone="success"
        title={describeFreshness(campground)}
        subtitle={t('detail.freshnessHint')}
      />
      {[...urlsBySource].map(([source, url]) => (
        <ListRow
          key={source}
          icon="shield-checkmark-outline"
          title={t(`detail.sources.${source}`)}
          subtitle={t('detail.sourceHint')}
          onPress={url ? () => openLink(url) : undefined}
        />
      ))}
      <ListRow
        icon="create-outline"
        tone="accent"
        title={t('detail.correct')}
        subtitle={t('detail.correctHint')}
        badge={correction && <WriteStatusBadge write={correction} />}
        onPress={() =>
          correction?.failure
            ? openQueuedWrite(correction)
            : openCampgroundForm(campground, 'correction')
        }
      />
    </Section>
  );
}
