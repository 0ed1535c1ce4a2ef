import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ScrollViewProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { floatingShadow, radii, sizes, spacing } from '@/lib/theme';

import { ActionBar } from './ActionBar';
import { createStyles } from './theme';

const DEFAULT_SNAP_POINTS = ['31%', '58%', '92%'];

export type SheetHandle = BottomSheet;

interface SheetProps {
  ref?: Ref<SheetHandle>;
  /** The sheet's name for screen readers. */
  label: string;
  /** Heights in dp, or as percentages of the parent's height above the footer. */
  snapPoints?: (string | number)[];
  initialIndex?: number;
  onIndexChange?: (index: number) => void;
  /** Receives the distance from the parent's top edge to the sheet's. */
  animatedPosition?: SharedValue<number>;
  topInset?: number;
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The grabber. Pressing it cycles through the snap points, for people who cannot drag. */
function SheetGrabber({ label, snapPointCount }: { label: string; snapPointCount: number }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('resizeSheet', { label })}
      hitSlop={{ top: 10, bottom: 10 }}
      onPress={() => snapToIndex((Math.round(animatedIndex.value) + 1) % snapPointCount)}
      style={styles.grabberArea}
    >
      <View style={styles.grabber} />
    </Pressable>
  );
}

/** A persistent sheet over a map. It fills its parent and passes touches outside itself through. */
export function Sheet({
  label,
  snapPoints = DEFAULT_SNAP_POINTS,
  initialIndex = 0,
  onIndexChange,
  header,
  footer,
  children,
  ...sheetProps
}: SheetProps) {
  const styles = useStyles();
  const snapPointCount = snapPoints.length;
  const renderGrabber = useCallback(
    () => <SheetGrabber label={label} snapPointCount={snapPointCount} />,
    [label, snapPointCount],
  );
  const renderBackground = useCallback(() => <View style={styles.background} />, [styles]);

  return (
    <View style={styles.overlay}>
      <View style={[styles.column, styles.sheetArea]}>
        <BottomSheet
          index={initialIndex}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          onChange={onIndexChange}
          handleComponent={renderGrabber}
          backgroundComponent={renderBackground}
          accessible={false}
          accessibilityRole="summary"
          accessibilityLabel={label}
          {...sheetProps}
        >
          {header ? <View style={styles.header}>{header}</View> : null}
          {children}
        </BottomSheet>
      </View>
      {footer ? (
        <View style={styles.column}>
          <ActionBar>{footer}</ActionBar>
        </View>
      ) : null}
    </View>
  );
}

export function SheetScrollView({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <BottomSheetScrollView
      tabIndex={0}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        styles.stack,
        contentContainerStyle,
      ])}
      {...scrollProps}
    />
  );
}

export function SheetList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const styles = useStyles();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      contentContainerStyle={styles.content}
      renderScrollComponent={renderScrollComponent}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  sheetArea: { flex: 1, pointerEvents: 'box-none' },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  grabberArea: { height: spacing.xl, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  header: { paddingHorizontal: spacing.sheetGutter, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.sheetGutter, paddingBottom: spacing.xl },
  stack: { gap: spacing.lg },
}));
