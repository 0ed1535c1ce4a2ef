import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/lib/theme';

/** Returns the `contentContainerStyle` of a list that reaches the bottom of the screen. */
export function useListContentStyle(sideMargin = 0) {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: spacing.gutter + sideMargin,
      paddingTop: spacing.md,
      paddingBottom: spacing.xl + bottom,
    }),
    [sideMargin, bottom],
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function ListGap() {
  return <View style={styles.gap} />;
}

/** The `list` of a `Screen`. On a tablet, the margins beside its cards scroll it too. */
export function ScreenList<Item>(listProps: FlashListProps<Item>) {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const contentStyle = useListContentStyle(Math.max(0, width - sizes.contentMaxWidth) / 2);
  return (
    <FlashList
      ItemSeparatorComponent={ListGap}
      contentContainerStyle={contentStyle}
      // An item that is inserted at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      // The first tap in a sheet that an item opens must not only dismiss the keyboard.
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: spacing.md } });
