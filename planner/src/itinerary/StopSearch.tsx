import { useCombobox } from 'downshift';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLocationOutline, IoSearchOutline } from 'react-icons/io5';
import { MdRvHookup } from 'react-icons/md';

import { MAX_QUERY_LENGTH } from '@/lib/search/placesApi';
import { MAX_STOP_COUNT } from '@/lib/trips/limits';

import { Spinner } from '../ui/Button';
import { useWorkspace } from '../workspace/workspaceContext';
import styles from './StopSearch.module.css';
import { useStopResults, type StopResult } from './useStopResults';

const { InputBlur, InputKeyDownEnter, ItemClick } = useCombobox.stateChangeTypes;

/** Appends the chosen place or park, and stays focused for the next. */
export function StopSearch() {
  const { t } = useTranslation(['planner', 'search', 'trips']);
  const { draft, canAddStop, addStop, setFocus } = useWorkspace();
  const [text, setText] = useState('');
  const query = text.trim();
  const { results, status, isSearchable } = useStopResults(query, draft.stops.at(-1) ?? null);

  const combobox = useCombobox<StopResult>({
    items: results,
    inputValue: text,
    selectedItem: null,
    defaultHighlightedIndex: 0,
    itemToString: () => '',
    stateReducer(state, { type, changes }) {
      // By default, leaving the field picks the highlighted result.
      if (type === InputBlur) return { ...state, isOpen: false };
      const isWaiting = type === InputKeyDownEnter && results.length === 0;
      return isWaiting ? state : changes;
    },
    onSelectedItemChange({ type, selectedItem }) {
      if (!selectedItem || (type !== InputKeyDownEnter && type !== ItemClick)) return;
      setText('');
      addStop(selectedItem.candidate);
      setFocus({ type: 'trip' });
    },
  });

  const isOpen = combobox.isOpen && isSearchable;
  const prompt = t(draft.stops.length === 0 ? 'search.firstStop' : 'search.nextStop');
  const statusMessages = {
    pending: t('search.searching'),
    error: t('search:failed'),
    success: t('search:noResults.title', { query }),
  };
  return (
    <div className={styles.search}>
      <span className={styles.icon}>
        {isOpen && status === 'pending' ? <Spinner /> : <IoSearchOutline size={20} aria-hidden />}
      </span>
      <input
        {...combobox.getInputProps({
          'aria-label': t('trips:editor.addStop'),
          placeholder: canAddStop ? prompt : t('trips:stopLimit', { count: MAX_STOP_COUNT }),
          autoFocus: draft.stops.length === 0,
          disabled: !canAddStop,
          maxLength: MAX_QUERY_LENGTH,
          // Downshift reports text changes after the render, by when they may be out of date.
          onChange: (event) => setText(event.currentTarget.value),
          onKeyDown: ({ key }) => key === 'Escape' && setText(''),
        })}
        data-typing={text !== '' || undefined}
      />
      <div className={styles.results} hidden={!isOpen}>
        {results.length === 0 && <p role="status">{statusMessages[status]}</p>}
        <ul {...combobox.getMenuProps({ 'aria-label': t('search.results') })}>
          {results.map((item, index) => (
            <li
              key={index}
              data-highlighted={combobox.highlightedIndex === index || undefined}
              {...combobox.getItemProps({ item, index })}
            >
              {item.candidate.campgroundId ? (
                <MdRvHookup aria-hidden />
              ) : (
                <IoLocationOutline aria-hidden />
              )}
              <div>
                <strong>{item.candidate.label}</strong>
                <span>{item.description}</span>
              </div>
            </li>
          ))}
        </ul>
      </div>
    </div>
  );
}
