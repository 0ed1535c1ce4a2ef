import { useState, type ChangeEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/lib/trips/describeTrip';
import { getDailyLimit, type DailyLimit } from '@/lib/trips/drivingDays';
import type { DrivingMeasure } from '@/lib/trips/legGeometry';
import { METERS_PER_MILE, type UnitSystem } from '@/lib/units';
import { formatRvDimensions } from '@/lib/vehicles/routeDimensions';

import { useUnitSystem } from '../app/browser';
import { Field } from '../ui/Field';
import { useWorkspace } from './workspaceContext';
import styles from './WorkspacePage.module.css';

const MEASURES: DrivingMeasure[] = ['durationS', 'distanceM'];
const DURATION_LIMITS_S = [1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10].map((hours) => hours * 3600);
const DISTANCE_LIMITS_M: Record<UnitSystem, number[]> = {
  imperial: [25, 50, 100, 150, 200, 250, 300, 330, 400, 500, 600].map((miles) =>
    Math.round(miles * METERS_PER_MILE),
  ),
  metric: [50, 100, 200, 300, 400, 500, 600, 800, 1000].map((kilometers) => kilometers * 1000),
};

/** Includes the current limit, which may have been chosen in other units. */
function listLimitAmounts(
  measure: DrivingMeasure,
  current: DailyLimit | null,
  unitSystem: UnitSystem,
) {
  const amounts = new Set(
    measure === 'durationS' ? DURATION_LIMITS_S : DISTANCE_LIMITS_M[unitSystem],
  );
  if (current?.measure === measure) amounts.add(current.amount);
  return [...amounts].sort((first, second) => first - second);
}

function DailyLimitSelect() {
  const { t } = useTranslation('planner', { keyPrefix: 'settings' });
  const unitSystem = useUnitSystem();
  const { editor, draft, isEditable } = useWorkspace();
  const limit = getDailyLimit(draft);

  function changeLimit(event: ChangeEvent<HTMLSelectElement>) {
    const [measure, amount] = event.target.value.split(':');
    editor.edit((content) => ({
      ...content,
      dailyLimitS: measure === 'durationS' ? Number(amount) : null,
      dailyLimitM: measure === 'distanceM' ? Number(amount) : null,
    }));
  }
  return (
    <Field label={t('dailyLimit')}>
      <select
        value={limit ? `${limit.measure}:${limit.amount}` : ''}
        disabled={!isEditable}
        onChange={changeLimit}
      >
        <option value="">{t('noLimit')}</option>
        {MEASURES.map((measure) => (
          <optgroup key={measure} label={t(measure)}>
            {listLimitAmounts(measure, limit, unitSystem).map((amount) => (
              <option key={amount} value={`${measure}:${amount}`}>
                {formatAmount(measure, amount, unitSystem)}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
    </Field>
  );
}

function StartDateInput() {
  const { t } = useTranslation('planner', { keyPrefix: 'settings' });
  const { editor, draft, isEditable } = useWorkspace();
  // Typing a year passes through dates such as 0002-03-05, which must not be saved.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  function changeDate({ target }: ChangeEvent<HTMLInputElement>) {
    const isValid = target.validity.valid;
    setIncompleteValue(isValid ? null : target.value);
    if (isValid) editor.edit((content) => ({ ...content, startDate: target.value || null }));
  }
  return (
    <Field label={t('startDate')}>
      <input
        type="date"
        min="2000-01-01"
        max="2099-12-31"
        value={incompleteValue ?? draft.startDate ?? ''}
        disabled={!isEditable}
        onChange={changeDate}
        onBlur={() => setIncompleteValue(null)}
      />
    </Field>
  );
}

export function TripSettings() {
  const { t } = useTranslation('planner', { keyPrefix: 'settings' });
  const unitSystem = useUnitSystem();
  const { editor, rv, rvs, isEditable } = useWorkspace();
  return (
    <div className={styles.settings}>
      <Field label={t('rv')}>
        <select
          value={rv?.id ?? ''}
          title={rv ? formatRvDimensions(rv, unitSystem) : undefined}
          disabled={!isEditable || rv === null}
          onChange={({ target }) => editor.edit((content) => ({ ...content, rvId: target.value }))}
        >
          {rvs.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </Field>
      <StartDateInput />
      <DailyLimitSelect />
    </div>
  );
}
