import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { ServerPhoto } from '@/components/campgrounds/ServerPhoto';
import { createStyles, Icon } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { radii, spacing } from '@/lib/theme';

import { PhotoViewer } from './PhotoViewer';

/** A row of thumbnails that open full screen. */
export function PhotoStrip({ photos, size }: { photos: Schemas['Photo'][]; size: number }) {
  const { t } = useTranslation('reviews', { keyPrefix: 'photos' });
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {photos.map(({ id, thumbnailPath }, index) => (
          <Pressable
            key={id}
            role="button"
            aria-label={t('open', { number: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={({ pressed }) => [
              styles.thumbnail,
              { width: size, height: size },
              pressed && styles.pressed,
            ]}
          >
            <Icon name="image-outline" color="textMuted" />
            <ServerPhoto path={thumbnailPath} />
          </Pressable>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { gap: spacing.sm },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
  pressed: { opacity: 0.7 },
}));
