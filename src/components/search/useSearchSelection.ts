import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import { getSearchStore } from '@/lib/search/searchStore';

/** The result that the user chose on the search screen, until it is cleared. */
export function useSearchSelection() {
  const { store, clearSelection } = getSearchStore(useApp());
  return { selection: useStore(store, (state) => state.selection), clearSelection };
}
