import { listTripTotals } from '@/lib/trips/describeTrip';

import { useUnitSystem } from '../app/browser';
import { useWorkspace } from './workspaceContext';
import styles from './WorkspacePage.module.css';

export function TripTotals() {
  const unitSystem = useUnitSystem();
  const { draft, legs } = useWorkspace();
  if (legs.length === 0) return null;
  return (
    <dl className={styles.totals}>
      {listTripTotals(draft, legs, unitSystem).map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
