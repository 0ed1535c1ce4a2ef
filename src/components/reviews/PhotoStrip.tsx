import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ServerPhoto } from '@/components/campgrounds/ServerPhoto';
import { createStyles, Icon, IconButton, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { palettes, radii, spacing } from '@/lib/theme';

type Photo = Schemas['Photo'];

interface PhotoViewerProps {
  photos: Photo[];
  index: number;
  /** Null closes the viewer. */
  onIndexChange: (index: number | null) => void;
}

function PhotoViewer({ photos, index, onIndexChange }: PhotoViewerProps) {
  const { t } = useTranslation('reviews', { keyPrefix: 'photos' });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = { number: index + 1, total: photos.length };
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      aria-label={t('title')}
      onRequestClose={() => onIndexChange(null)}
    >
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.toolbar}>
          <IconButton
            icon="close"
            variant="overlay"
            label={t('close')}
            onPress={() => onIndexChange(null)}
          />
        </View>
        <View style={styles.fill}>
          <ServerPhoto path={photos[index].path} contentFit="contain" alt={t('label', position)} />
        </View>
        <View style={styles.toolbar}>
          <IconButton
            icon="chevron-back"
            variant="overlay"
            label={t('previous')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <Text variant="label" color="onInverse">
            {t('position', position)}
          </Text>
          <IconButton
            icon="chevron-forward"
            variant="overlay"
            label={t('next')}
            disabled={index === photos.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
}

/** A row of thumbnails that open full screen. */
export function PhotoStrip({ photos, size }: { photos: Photo[]; size: number }) {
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
      {openIndex !== null && openIndex < photos.length && (
        <PhotoViewer photos={photos} index={openIndex} onIndexChange={setOpenIndex} />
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
  viewer: { flex: 1, backgroundColor: palettes.dark.background },
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
}));
