import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/components/app/runtimeContext';
import { createStyles, IconButton } from '@/components/ui';
import type { LocalPhoto } from '@/lib/reviews/types';
import { radii, spacing } from '@/lib/theme';

/** Photos that have not left the phone yet. */
export function LocalPhotoGrid({
  photos,
  onRemove,
}: {
  photos: LocalPhoto[];
  onRemove?: (photo: LocalPhoto) => void;
}) {
  const { t } = useTranslation('reviews', { keyPrefix: 'photos' });
  const styles = useStyles();
  const { getPhotoUri } = useServices().photos;
  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Image
            source={getPhotoUri(photo.path)}
            accessible
            accessibilityLabel={t('label', { number: index + 1, total: photos.length })}
            style={styles.photo}
          />
          {onRemove && (
            <IconButton
              icon="close"
              variant="overlay"
              label={t('remove', { number: index + 1 })}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: 100, height: 100, borderRadius: radii.md, backgroundColor: colors.skeleton },
  removeButton: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
}));
