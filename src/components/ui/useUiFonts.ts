import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/lib/theme';

/** Returns true once font loading has ended. After a failure, text uses the system font. */
export function useUiFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.condensed]: BarlowCondensed_600SemiBold,
    [fontFamilies.condensedBold]: BarlowCondensed_700Bold,
    ...Ionicons.font,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
