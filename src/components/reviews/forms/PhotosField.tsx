import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '@/components/app/runtimeContext';
import { TitledGroup } from '@/components/campgrounds/TitledGroup';
import { Button, createStyles, FieldError } from '@/components/ui';
import { MAX_PHOTO_COUNT } from '@/lib/reviews/forms';
import type { LocalPhoto } from '@/lib/reviews/types';
import type { PhotoRefusal, PhotoSource } from '@/lib/services/photos';
import { spacing } from '@/lib/theme';

import { LocalPhotoGrid } from '../LocalPhotoGrid';

const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' } as const;

export function PhotosField({
  value,
  onChange,
}: {
  value: LocalPhoto[];
  onChange: (photos: LocalPhoto[]) => void;
}) {
  const { t } = useTranslation('reviews', { keyPrefix: 'photos' });
  const styles = useStyles();
  const { services, queue, userId } = useApp();
  const [openSource, setOpenSource] = useState<PhotoSource | null>(null);
  const [refusal, setRefusal] = useState<PhotoRefusal>();

  async function addPhotos(source: PhotoSource) {
    setOpenSource(source);
    try {
      const { paths, refusals } = await services.photos.pickPhotos({
        userId,
        source,
        maxCount: MAX_PHOTO_COUNT - value.length,
      });
      onChange([...value, ...paths.map((path) => ({ id: services.createUuid(), path }))]);
      setRefusal(refusals[0]);
    } catch {
      setRefusal('unreadable');
    }
    setOpenSource(null);
  }

  function removePhoto(photo: LocalPhoto) {
    onChange(value.filter(({ id }) => id !== photo.id));
    // The file of a queued photo belongs to the queue until the edit is submitted.
    const isQueued = queue.store.getState().writes.some(({ id }) => id === photo.id);
    if (!isQueued) services.photos.deletePhoto(photo.path);
  }

  return (
    <TitledGroup title={t('title')} hint={t('hint', { max: MAX_PHOTO_COUNT })}>
      <LocalPhotoGrid photos={value} onRemove={openSource === null ? removePhoto : undefined} />
      <View style={styles.actions}>
        {(['library', 'camera'] as const).map((source) => (
          <Button
            key={source}
            label={t(source)}
            icon={SOURCE_ICONS[source]}
            variant="secondary"
            isLoading={openSource === source}
            disabled={value.length >= MAX_PHOTO_COUNT || openSource !== null}
            onPress={() => void addPhotos(source)}
            style={styles.action}
          />
        ))}
      </View>
      <FieldError message={refusal && t(`refusals.${refusal}`)} />
    </TitledGroup>
  );
}

const useStyles = createStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
