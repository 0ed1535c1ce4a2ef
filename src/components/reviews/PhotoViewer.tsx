import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ServerPhoto } from '@/components/campgrounds/ServerPhoto';
import { createStyles, IconButton, Text } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { palettes, spacing } from '@/lib/theme';

interface PhotoViewerProps {
  photos: Schemas['Photo'][];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos, paged by swiping or with the arrows. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation('reviews', { keyPrefix: 'photos' });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const listRef = useRef<FlatList>(null);
  const [index, setIndex] = useState(initialIndex);
  const total = photos.length;

  const showPhoto = (photoIndex: number) =>
    listRef.current?.scrollToOffset({ offset: photoIndex * width });

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('title')}
      onRequestClose={onClose}
    >
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        windowSize={3}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: itemIndex * width,
        })}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index: itemIndex }) => (
          <View style={{ width, height }}>
            <ServerPhoto
              path={item.path}
              contentFit="contain"
              accessible
              accessibilityLabel={t('label', { number: itemIndex + 1, total })}
            />
          </View>
        )}
        style={styles.pages}
      />
      <View style={[styles.toolbar, { top: insets.top }]}>
        <IconButton icon="close" variant="overlay" label={t('close')} onPress={onClose} />
      </View>
      <View style={[styles.toolbar, { bottom: insets.bottom }]}>
        <IconButton
          icon="chevron-back"
          variant="overlay"
          label={t('previous')}
          disabled={index <= 0}
          onPress={() => showPhoto(index - 1)}
        />
        <Text variant="label" color="onInverse">
          {t('position', { number: index + 1, total })}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="overlay"
          label={t('next')}
          disabled={index >= total - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </Modal>
  );
}

const useStyles = createStyles(() => ({
  pages: { backgroundColor: palettes.dark.background },
  toolbar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
}));
