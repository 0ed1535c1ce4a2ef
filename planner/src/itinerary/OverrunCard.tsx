import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoMoonOutline, IoTimeOutline } from 'react-icons/io5';

import { describeSiteFit, joinDetails } from '@/lib/campgrounds/describeCampground';
import { describeOverrun, formatAmount } from '@/lib/trips/describeTrip';
import type { DayOverrun, DrivingDay } from '@/lib/trips/drivingDays';
import {
  fetchOvernightSuggestions,
  type OvernightSuggestion,
} from '@/lib/trips/overnightSuggestions';
import { createCampgroundCandidate, updateStop } from '@/lib/trips/tripContent';
import { getPositionsKey } from '@/lib/trips/tripLegs';
import { formatDuration } from '@/lib/units';

import { api, useUnitSystem } from '../app/browser';
import { Button, Spinner } from '../ui/Button';
import { Rating } from '../ui/Rating';
import { useWorkspace } from '../workspace/workspaceContext';
import styles from './OverrunCard.module.css';

/** A shorter detour is described as on the route. */
const MIN_DETOUR_S = 60;
/** One day's suggestions cost the server up to 16 searches, so later days load on request. */
const MAX_AUTOMATIC_DAY_COUNT = 3;

function StayButton({ label, onClick }: { label: string; onClick: () => void }) {
  const { t } = useTranslation('planner', { keyPrefix: 'overrun' });
  return (
    <Button
      size="small"
      icon={IoMoonOutline}
      label={t('stay')}
      aria-label={t('stayAt', { label })}
      onClick={onClick}
    />
  );
}

function SuggestionRow({
  suggestion,
  overrun,
}: {
  suggestion: OvernightSuggestion;
  overrun: DayOverrun;
}) {
  const { t } = useTranslation('planner', { keyPrefix: 'overrun' });
  const unitSystem = useUnitSystem();
  const { rv, addStop, setFocus, setSelection } = useWorkspace();
  const { campground, detour, dayAmount } = suggestion;

  function showOnMap() {
    setFocus({ type: 'position', position: campground });
    setSelection({ type: 'campground', campground });
  }
  return (
    <li className={styles.option}>
      <div>
        <button className={styles.name} onClick={showOnMap}>
          {campground.name}
        </button>
        <p>
          <Rating campground={campground} /> ·{' '}
          {describeSiteFit(campground, rv, unitSystem) ?? t('unknownLength')}
        </p>
        <p>
          {joinDetails([
            t('dayAmount', { amount: formatAmount(overrun.limit.measure, dayAmount, unitSystem) }),
            detour.addedDurationS < MIN_DETOUR_S
              ? t('onRoute')
              : t('detour', { duration: formatDuration(detour.addedDurationS) }),
          ])}
        </p>
      </div>
      <StayButton
        label={campground.name}
        onClick={() => addStop(createCampgroundCandidate(campground), overrun.legIndex + 1)}
      />
    </li>
  );
}

function Suggestions({ overrun }: { overrun: DayOverrun }) {
  const { t } = useTranslation(['planner', 'ui']);
  const { trip, draft, days, rv } = useWorkspace();
  const { stops } = draft;
  const [isRequested, setIsRequested] = useState(false);
  const { legIndex, ...overrunFigures } = overrun;
  const earlierDayCount = days.filter(
    (day) => day.overrun && day.overrun.legIndex < legIndex,
  ).length;
  const isEnabled = isRequested || earlierDayCount < MAX_AUTOMATIC_DAY_COUNT;
  const legKey = getPositionsKey(stops.slice(legIndex, legIndex + 2));
  const { data, isError, refetch } = useQuery({
    queryKey: ['overnightSuggestions', trip.id, legKey, overrunFigures, rv],
    queryFn: ({ signal }) =>
      rv ? fetchOvernightSuggestions(api, { tripId: trip.id, stops, overrun, rv }, signal) : [],
    staleTime: Infinity,
    enabled: isEnabled,
  });

  if (!isEnabled && !data) {
    return (
      <li className={styles.option}>
        <p>{t('overrun.prompt')}</p>
        <Button size="small" label={t('overrun.find')} onClick={() => setIsRequested(true)} />
      </li>
    );
  }
  if (isError) {
    return (
      <li className={styles.option}>
        <p>{t('overrun.failed')}</p>
        <Button size="small" label={t('ui:retry')} onClick={() => refetch()} />
      </li>
    );
  }
  if (!data || data.length === 0) {
    return (
      <li className={styles.option}>
        <p>{t(data ? 'overrun.noParks' : 'overrun.loading')}</p>
        {!data && <Spinner />}
      </li>
    );
  }
  return data.map((suggestion) => (
    <SuggestionRow key={suggestion.campground.id} suggestion={suggestion} overrun={overrun} />
  ));
}

/** Says that a day is too long, and offers places to end it sooner. */
export function OverrunCard({ day, overrun }: { day: DrivingDay; overrun: DayOverrun }) {
  const { t } = useTranslation('planner', { keyPrefix: 'overrun' });
  const unitSystem = useUnitSystem();
  const { editor, draft, isEditable, canAddStop } = useWorkspace();
  const lastStopInLimit = overrun.legIndex > day.firstStopIndex && draft.stops[overrun.legIndex];
  return (
    <section className={styles.card} aria-label={t('label', { number: day.dayNumber })}>
      <h3>
        <IoTimeOutline size={18} aria-hidden />
        {describeOverrun(overrun, unitSystem)}
      </h3>
      <ul>
        {isEditable && lastStopInLimit && (
          <li className={styles.option}>
            <div>
              <strong>{lastStopInLimit.label}</strong>
              <p>
                {joinDetails([
                  t('dayAmount', {
                    amount: formatAmount(
                      overrun.limit.measure,
                      overrun.amountBeforeLeg,
                      unitSystem,
                    ),
                  }),
                  t('existingStop'),
                ])}
              </p>
            </div>
            <StayButton
              label={lastStopInLimit.label}
              onClick={() =>
                editor.edit((content) => updateStop(content, lastStopInLimit.id, { nights: 1 }))
              }
            />
          </li>
        )}
        {canAddStop && <Suggestions overrun={overrun} />}
      </ul>
    </section>
  );
}
