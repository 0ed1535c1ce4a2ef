import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import {
  Chip,
  createStyles,
  MaxFontScaleContext,
  ModalSheet,
  SegmentedControl,
  Text,
  useUnitSystem,
} from '@/components/ui';
import { listAppliedFilters } from '@/lib/campgrounds/appliedFilters';
import { SORT_ORDERS } from '@/lib/campgrounds/sorting';
import { MAX_OVERLAY_FONT_SCALE, spacing } from '@/lib/theme';

import { useBrowseState, useSetBrowseState } from '../useBrowseState';

function SortButton() {
  const { t } = useTranslation('campgrounds');
  const sortOrder = useBrowseState((state) => state.sortOrder);
  const setBrowseState = useSetBrowseState();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t(`list.sortOrders.${sortOrder}`);
  return (
    <>
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        <Chip
          icon="swap-vertical"
          label={label}
          accessibilityLabel={t('list.sortButton', { order: label })}
          onPress={() => setIsChoosing(true)}
        />
      </MaxFontScaleContext>
      <ModalSheet
        isVisible={isChoosing}
        title={t('list.sortBy')}
        onClose={() => setIsChoosing(false)}
      >
        <SegmentedControl
          label={t('list.sortBy')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`list.sortOrders.${value}`) }))}
          value={sortOrder}
          onChange={(value) => {
            setBrowseState({ sortOrder: value });
            setIsChoosing(false);
          }}
        />
      </ModalSheet>
    </>
  );
}

function AppliedFilterChips() {
  const { t } = useTranslation('campgrounds');
  const styles = useStyles();
  const filters = useBrowseState((state) => state.filters);
  const setBrowseState = useSetBrowseState();
  const appliedFilters = listAppliedFilters(filters, useUnitSystem());
  if (appliedFilters.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {appliedFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          role="button"
          isSelected
          icon="close"
          label={label}
          accessibilityLabel={t('list.removeFilter', { name: label })}
          onPress={() => setBrowseState({ filters: { ...filters, ...removal } })}
        />
      ))}
    </ScrollView>
  );
}

export function SheetHeader({ title, subtitle }: { title: string; subtitle: string }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text
            variant="sheet"
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            {title}
          </Text>
          <Text variant="meta" color="textMuted" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {subtitle}
          </Text>
        </View>
        <SortButton />
      </View>
      <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
        <AppliedFilterChips />
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  chipScroller: { marginHorizontal: -spacing.sheetGutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.sheetGutter },
}));
