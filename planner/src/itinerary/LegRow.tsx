import { useTranslation } from 'react-i18next';
import { IoHandLeftOutline, IoShieldCheckmarkOutline, IoWarningOutline } from 'react-icons/io5';

import {
  describeDay,
  describeDriving,
  describeLeg,
  listLegNotices,
} from '@/lib/trips/describeTrip';
import type { DrivingDay } from '@/lib/trips/drivingDays';

import { useUnitSystem } from '../app/browser';
import { Spinner } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useWorkspace } from '../workspace/workspaceContext';
import styles from './Itinerary.module.css';
import { OverrunCard } from './OverrunCard';

const NOTICE_APPEARANCES = {
  failure: { tone: 'error', icon: IoHandLeftOutline },
  warning: { tone: 'warning', icon: IoWarningOutline },
  avoidance: { tone: 'neutral', icon: IoShieldCheckmarkOutline },
} as const;

export function DayHeader({ day }: { day: DrivingDay }) {
  const unitSystem = useUnitSystem();
  return (
    <div className={styles.day}>
      <h2 className={styles.dayTitle}>{describeDay(day)}</h2>
      {day.isComplete && <span>{describeDriving(day, unitSystem)}</span>}
    </div>
  );
}

export function LegRow({ legIndex }: { legIndex: number }) {
  const { t } = useTranslation(['trips', 'planner']);
  const unitSystem = useUnitSystem();
  const { legs, days, rv, routeQuery, editorState, setFocus } = useWorkspace();
  const leg = legs[legIndex];
  const overrunDay = days.find((day) => day.overrun?.legIndex === legIndex);
  const isRoutingBlocked =
    rv === null ||
    routeQuery.isError ||
    editorState.saveError !== null ||
    editorState.conflict !== null;
  return (
    <div className={styles.leg} data-status={leg.status}>
      {leg.status === 'routed' && <p>{describeLeg(leg, unitSystem)}</p>}
      {leg.status === 'pending' && (
        <p>
          {!isRoutingBlocked && <Spinner />}
          {t(isRoutingBlocked ? 'planner:itinerary.notRouted' : 'routing')}
        </p>
      )}
      {listLegNotices(leg, unitSystem).map(({ kind, position, ...text }, index) => (
        <Notice
          key={index}
          {...NOTICE_APPEARANCES[kind]}
          {...text}
          onClick={() => setFocus({ type: 'position', position })}
        />
      ))}
      {overrunDay?.overrun && <OverrunCard day={overrunDay} overrun={overrunDay.overrun} />}
    </div>
  );
}
