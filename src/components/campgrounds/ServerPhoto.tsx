import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/app/runtimeContext';
import { durations } from '@/lib/theme';

/** Covers its parent with the photo at `path`. It stays transparent when the photo cannot load. */
export function ServerPhoto({ path, ...imageProps }: { path: string } & ImageProps) {
  const { apiBaseUrl } = useServices();
  return (
    <Image
      accessibilityLabel=""
      source={apiBaseUrl + path}
      recyclingKey={path}
      transition={durations.normal}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
