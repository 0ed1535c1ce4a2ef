import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline, IoTrailSignOutline } from 'react-icons/io5';

import { SIGN_COLORS } from '@/lib/map/palette';
import { describeTripDates, describeTripEnds, describeTripSize } from '@/lib/trips/describeTrip';
import { projectTripOutline } from '@/lib/trips/outline';
import type { Trip } from '@/lib/trips/types';

import { useTripEditor } from '../app/account';
import { useUnitSystem } from '../app/browser';
import { getTripHref } from '../app/navigation';
import { Badge } from '../ui/Notice';
import styles from './LibraryPage.module.css';
import { TripMenu } from './TripMenu';

const OUTLINE_FRAME = { width: 320, height: 170, padding: 30 };

function TripOutline({ trip }: { trip: Trip }) {
  if (trip.stops.length === 0) return <IoTrailSignOutline size={36} aria-hidden />;
  const { path, stops } = projectTripOutline(
    trip.routeSummary?.outline ?? [],
    trip.stops,
    OUTLINE_FRAME,
  );
  return (
    <svg
      className={styles.outline}
      viewBox={`0 0 ${OUTLINE_FRAME.width} ${OUTLINE_FRAME.height}`}
      aria-hidden
    >
      <path d={path} stroke={SIGN_COLORS.routeCasing} strokeWidth={6} />
      <path d={path} stroke={SIGN_COLORS.route} strokeWidth={3.5} />
      {stops.map(({ x, y }, index) => (
        <circle key={index} cx={x} cy={y} r={6} />
      ))}
    </svg>
  );
}

export function TripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation('planner');
  const unitSystem = useUnitSystem();
  const { draft, saveError, conflict } = useTripEditor(trip).state;
  return (
    <li className={styles.card}>
      <div className={styles.thumbnail}>
        <TripOutline trip={trip} />
      </div>
      <div className={styles.cardBody}>
        <p className={styles.dates}>{describeTripDates(trip) ?? t('library.noDates')}</p>
        <h2>
          <a href={getTripHref(trip.id)}>{draft.name}</a>
        </h2>
        <p className={styles.ends}>{describeTripEnds(trip)}</p>
        <div className={styles.cardFooter}>
          {saveError !== null || conflict !== null ? (
            <Badge tone="error" icon={IoAlertCircleOutline} label={t('saveStatus.failed')} />
          ) : (
            <span>{describeTripSize(trip, unitSystem)}</span>
          )}
          <TripMenu trip={trip} />
        </div>
      </div>
    </li>
  );
}
