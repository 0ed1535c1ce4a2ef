import { useSortable } from '@dnd-kit/sortable';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoClose, IoMoonOutline, IoRemove } from 'react-icons/io5';
import { MdDragIndicator } from 'react-icons/md';

import { MAX_LABEL_LENGTH, MAX_NIGHTS } from '@/lib/trips/limits';
import { removeStop, updateStop } from '@/lib/trips/tripContent';
import type { TripStop } from '@/lib/trips/types';

import { IconButton } from '../ui/Button';
import { InlineInput } from '../ui/InlineInput';
import { useWorkspace } from '../workspace/workspaceContext';
import styles from './Itinerary.module.css';

function NightsStepper({ stop }: { stop: TripStop }) {
  const { t } = useTranslation(['planner', 'trips']);
  const { editor, isEditable } = useWorkspace();
  const { id, label, nights } = stop;
  const setNights = (count: number) =>
    editor.edit((content) => updateStop(content, id, { nights: count }));
  return (
    <div className={styles.nights} data-overnight={nights > 0 || undefined}>
      <IconButton
        icon={IoRemove}
        size="small"
        label={t('itinerary.removeNight', { label })}
        disabled={!isEditable || nights === 0}
        onClick={() => setNights(nights - 1)}
      />
      <output>
        {nights > 0 && <IoMoonOutline size={13} aria-hidden />}
        {nights > 0 ? t('trips:nightCount', { count: nights }) : t('itinerary.noNights')}
      </output>
      <IconButton
        icon={IoAdd}
        size="small"
        label={t('itinerary.addNight', { label })}
        disabled={!isEditable || nights === MAX_NIGHTS}
        onClick={() => setNights(nights + 1)}
      />
    </div>
  );
}

export function StopRow({ stop, index }: { stop: TripStop; index: number }) {
  const { t } = useTranslation(['planner', 'trips']);
  const { editor, draft, isEditable, setFocus, setSelection } = useWorkspace();
  const { id, label } = stop;
  const {
    attributes,
    listeners,
    setNodeRef,
    setActivatorNodeRef,
    transform,
    transition,
    isDragging,
  } = useSortable({ id, disabled: !isEditable });

  function showOnMap() {
    setFocus({ type: 'position', position: stop });
    setSelection({ type: 'stop', stopId: id });
  }
  return (
    <div
      ref={setNodeRef}
      className={styles.stop}
      data-dragging={isDragging || undefined}
      style={{ transform: transform ? `translateY(${transform.y}px)` : undefined, transition }}
    >
      <button
        ref={setActivatorNodeRef}
        className={styles.handle}
        aria-label={t('itinerary.reorder', { label })}
        disabled={!isEditable}
        {...attributes}
        {...listeners}
      >
        <MdDragIndicator size={18} aria-hidden />
      </button>
      <button
        className={styles.number}
        aria-label={t('itinerary.showOnMap', { label })}
        onClick={showOnMap}
      >
        {index + 1}
      </button>
      <div className={styles.label}>
        <InlineInput
          label={t('itinerary.stopName', { number: index + 1 })}
          value={label}
          maxLength={MAX_LABEL_LENGTH}
          readOnly={!isEditable}
          onCommit={(text) => editor.edit((content) => updateStop(content, id, { label: text }))}
        />
      </div>
      {isEditable && (
        <IconButton
          icon={IoClose}
          size="small"
          label={t('trips:editor.remove', { label })}
          onClick={() => editor.edit((content) => removeStop(content, id))}
        />
      )}
      {index > 0 && index < draft.stops.length - 1 && <NightsStepper stop={stop} />}
    </div>
  );
}
