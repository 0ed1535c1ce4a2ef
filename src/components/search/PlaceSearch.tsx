import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import {
  createStyles,
  IconButton,
  ListRow,
  OfflineBanner,
  SearchField,
  Section,
  StatusView,
  useListContentStyle,
} from '@/components/ui';
import type { LatLng } from '@/lib/geo/geometry';
import { formatCoordinates, parseCoordinates } from '@/lib/map/coordinates';
import { MAX_QUERY_LENGTH } from '@/lib/search/placesApi';
import { COORDINATES_ZOOM, getSearchStore, type SearchSelection } from '@/lib/search/searchStore';
import { sizes, spacing } from '@/lib/theme';

import { PARK_ICON, SearchResults } from './SearchResults';

interface SelectionProps {
  onSelect: (selection: SearchSelection) => void;
}

function RecentSearches({ onSelect }: SelectionProps) {
  const { t } = useTranslation('search');
  const { store, clearRecents } = getSearchStore(useApp());
  const recents = useStore(store, (state) => state.recents);
  if (recents.length === 0) {
    return (
      <StatusView icon="search-outline" title={t('intro.title')} message={t('intro.message')} />
    );
  }
  return (
    <Section title={t('recent')} action={{ label: t('clearRecent'), onPress: clearRecents }}>
      {recents.map((recent) => (
        <ListRow
          key={JSON.stringify(recent)}
          icon={recent.type === 'campground' ? PARK_ICON : 'time-outline'}
          title={recent.label}
          onPress={() => onSelect(recent)}
        />
      ))}
    </Section>
  );
}

function CoordinatesResult({ position, onSelect }: SelectionProps & { position: LatLng }) {
  const { t } = useTranslation('search');
  const label = formatCoordinates(position);
  return (
    <Section title={t('coordinates')}>
      <ListRow
        icon="locate-outline"
        title={label}
        onPress={() => onSelect({ type: 'place', label, ...position, zoom: COORDINATES_ZOOM })}
      />
    </Section>
  );
}

interface PlaceSearchProps extends SelectionProps {
  /** Results nearest to this point come first. */
  near: LatLng | null;
  onBack: () => void;
}

/** A full screen that searches places and parks by name, and lists the recent choices. */
export function PlaceSearch({ near, onSelect, onBack }: PlaceSearchProps) {
  const { t } = useTranslation(['search', 'ui']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listContentStyle = useListContentStyle();
  const { addRecent } = getSearchStore(useApp());
  const [text, setText] = useState('');
  const query = text.trim();
  const position = parseCoordinates(query);

  function handleSelect(selection: SearchSelection) {
    addRecent(selection);
    onSelect(selection);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.column, styles.header]}>
        <IconButton icon="arrow-back" label={t('ui:back')} onPress={onBack} />
        <View style={styles.field}>
          <SearchField
            autoFocus
            label={t('placeholder')}
            value={text}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setText}
          />
        </View>
      </View>
      <OfflineBanner />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[listContentStyle, styles.column, styles.content]}
      >
        {query === '' && <RecentSearches onSelect={handleSelect} />}
        {position && <CoordinatesResult position={position} onSelect={handleSelect} />}
        {query !== '' && !position && (
          <SearchResults query={query} near={near} onSelect={handleSelect} />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  field: { flex: 1 },
  content: { gap: spacing.md },
}));
