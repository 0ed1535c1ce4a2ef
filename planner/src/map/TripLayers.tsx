import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTimeOutline } from 'react-icons/io5';
import { Marker, type MarkerDragEvent } from 'react-map-gl/maplibre';

import { createSignLayers } from '@/lib/map/markerLayers';
import { ROUTE_LINE_LAYERS } from '@/lib/map/routeLayers';
import { createRouteLineFeatures, createSignFeatures } from '@/lib/routes/routeFeatures';
import type { Route } from '@/lib/routes/types';
import { relocateStop, updateStop } from '@/lib/trips/tripContent';
import { getBlockingRestrictions } from '@/lib/trips/tripLegs';
import type { TripStop } from '@/lib/trips/types';

import { useUnitSystem } from '../app/browser';
import { useWorkspace } from '../workspace/workspaceContext';
import { Overlay } from './Overlay';
import styles from './PlannerMap.module.css';

const AVOIDED_SIGN_LAYERS = createSignLayers('avoided');
const BLOCKING_SIGN_LAYERS = createSignLayers('blocking');
const OUTDATED_LINE_OPACITY = 0.25;

/** The previous route stays visible, faded, until the server has routed an edit. */
const OUTDATED_LINE_LAYERS = ROUTE_LINE_LAYERS.map((layer) =>
  layer.type === 'line'
    ? { ...layer, paint: { ...layer.paint, 'line-opacity': OUTDATED_LINE_OPACITY } }
    : layer,
);

function StopMarker({ stop, index }: { stop: TripStop; index: number }) {
  const { editor, isEditable, setSelection, setFocus } = useWorkspace();

  function dropMarker({ lngLat }: MarkerDragEvent) {
    const { lat, lng } = lngLat.wrap();
    setFocus({ type: 'free' });
    editor.edit((content) => updateStop(content, stop.id, relocateStop(stop, { lat, lng })));
  }
  return (
    <Marker
      latitude={stop.lat}
      longitude={stop.lng}
      anchor="bottom"
      style={{ zIndex: 1 }}
      draggable={isEditable}
      onDragEnd={dropMarker}
      onClick={({ originalEvent }) => {
        originalEvent.stopPropagation();
        setSelection({ type: 'stop', stopId: stop.id });
      }}
    >
      <span className={styles.stopMarker} title={stop.label}>
        {index + 1}
      </span>
    </Marker>
  );
}

export function TripLayers({ currentSections }: { currentSections: Route[] }) {
  const { t } = useTranslation('planner');
  const unitSystem = useUnitSystem();
  const { draft, legs, days, routeQuery } = useWorkspace();
  const sections = routeQuery.data?.sections;
  const isOutdated = currentSections.length !== sections?.length;

  const lines = useMemo(() => createRouteLineFeatures(sections ?? []), [sections]);
  const avoidedSigns = useMemo(
    () =>
      createSignFeatures(
        currentSections.flatMap((section) => section.avoidedRestrictions),
        unitSystem,
      ),
    [currentSections, unitSystem],
  );
  const blockingSigns = useMemo(
    () => createSignFeatures(getBlockingRestrictions(legs), unitSystem),
    [legs, unitSystem],
  );
  return (
    <>
      <Overlay
        id="route"
        slot="route"
        data={lines}
        layers={isOutdated ? OUTDATED_LINE_LAYERS : ROUTE_LINE_LAYERS}
      />
      <Overlay id="avoided" slot="top" data={avoidedSigns} layers={AVOIDED_SIGN_LAYERS} />
      <Overlay id="blocking" slot="top" data={blockingSigns} layers={BLOCKING_SIGN_LAYERS} />
      {days.map(
        ({ dayNumber, overrun }) =>
          overrun && (
            <Marker key={dayNumber} latitude={overrun.point.lat} longitude={overrun.point.lng}>
              <span className={styles.limitMarker}>
                <span>
                  <IoTimeOutline size={15} aria-hidden />
                  {t('map.dayLimit', { number: dayNumber })}
                </span>
              </span>
            </Marker>
          ),
      )}
      {draft.stops.map((stop, index) => (
        <StopMarker key={stop.id} stop={stop} index={index} />
      ))}
    </>
  );
}
