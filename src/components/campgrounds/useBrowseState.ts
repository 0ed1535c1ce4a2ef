import { useStore } from 'zustand';

import { useApp } from '@/components/app/runtimeContext';
import { getBrowseStore, type BrowseState } from '@/lib/campgrounds/browseStore';

export function useBrowseState<Value>(select: (state: BrowseState) => Value): Value {
  return useStore(getBrowseStore(useApp()), select);
}

export function useSetBrowseState(): (changes: Partial<BrowseState>) => void {
  return getBrowseStore(useApp()).setState;
}
