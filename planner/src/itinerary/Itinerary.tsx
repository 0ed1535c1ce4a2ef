import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
  type UniqueIdentifier,
} from '@dnd-kit/core';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { useTranslation } from 'react-i18next';
import { IoLocationOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';

import { describeRoadDataDate } from '@/lib/routes/describeRoute';
import { moveStop } from '@/lib/trips/tripContent';
import { formatRvDimensions } from '@/lib/vehicles/routeDimensions';

import { useUnitSystem } from '../app/browser';
import { EmptyState } from '../ui/Notice';
import { useWorkspace } from '../workspace/workspaceContext';
import styles from './Itinerary.module.css';
import { DayHeader, LegRow } from './LegRow';
import { StopRow } from './StopRow';

function RoadDataNote() {
  const { t } = useTranslation('trips');
  const unitSystem = useUnitSystem();
  const { rv, tripRoute, legs } = useWorkspace();
  const section = tripRoute?.sections[0];
  const isChecked = legs.length > 0 && legs.every((leg) => leg.status !== 'pending');
  if (!rv || !section || !isChecked) return null;
  return (
    <p className={styles.note}>
      <IoShieldCheckmarkOutline size={16} aria-hidden />
      <span>
        <strong>
          {t('overview.checkedFor', { name: rv.name })} · {formatRvDimensions(rv, unitSystem)}
        </strong>
        {describeRoadDataDate(section)}
      </span>
    </p>
  );
}

export function Itinerary() {
  const { t } = useTranslation(['planner', 'trips']);
  const { editor, draft, days, legs } = useWorkspace();
  const { stops } = draft;
  const sensors = useSensors(
    useSensor(PointerSensor),
    useSensor(KeyboardSensor, {
      coordinateGetter: sortableKeyboardCoordinates,
      scrollBehavior: 'auto',
    }),
  );

  if (stops.length === 0) {
    return (
      <EmptyState
        icon={IoLocationOutline}
        title={t('trips:editor.emptyTitle')}
        message={t('itinerary.emptyMessage')}
      />
    );
  }

  const findStopIndex = (stopId: UniqueIdentifier) => stops.findIndex(({ id }) => id === stopId);
  const describeMove = ({ active, over }: Pick<DragEndEvent, 'active' | 'over'>) => ({
    label: stops[findStopIndex(active.id)].label,
    number: findStopIndex((over ?? active).id) + 1,
  });
  const announcements: Announcements = {
    onDragStart: ({ active }) => t('itinerary.dragStarted', describeMove({ active, over: null })),
    onDragOver: (event) => t('itinerary.dragMoved', describeMove(event)),
    onDragEnd: (event) => t('itinerary.dragEnded', describeMove(event)),
    onDragCancel: () => t('itinerary.dragCancelled'),
  };

  function dropStop({ active, over }: DragEndEvent) {
    if (over)
      editor.edit((content) => moveStop(content, String(active.id), findStopIndex(over.id)));
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{
        announcements,
        screenReaderInstructions: { draggable: t('itinerary.dragHelp') },
      }}
      onDragEnd={dropStop}
    >
      <SortableContext items={stops} strategy={verticalListSortingStrategy}>
        <ol className={styles.stops} aria-label={t('trips:totals.stops')}>
          {stops.map((stop, index) => {
            const day = days.find(({ firstStopIndex }) => firstStopIndex === index);
            const dayHeader = day && <DayHeader day={day} />;
            return (
              <li key={stop.id}>
                {index === 0 && dayHeader}
                <StopRow stop={stop} index={index} />
                {index > 0 && dayHeader}
                {index < legs.length && <LegRow legIndex={index} />}
              </li>
            );
          })}
        </ol>
      </SortableContext>
      {stops.length === 1 && <p className={styles.hint}>{t('itinerary.nextStopHint')}</p>}
      <RoadDataNote />
    </DndContext>
  );
}
