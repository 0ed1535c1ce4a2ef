import { useMutation } from '@tanstack/react-query';
import { useRef, type ChangeEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline } from 'react-icons/io5';

import { ApiError } from '@/lib/api/errors';
import { importTripGpx } from '@/lib/trips/api';

import { useAccount } from '../app/account';
import { api } from '../app/browser';
import { getTripHref, navigateTo } from '../app/navigation';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { showToast } from '../ui/Toast';

const REFUSAL_CODES = [
  'gpx_too_large',
  'gpx_has_entities',
  'gpx_too_many_stops',
  'gpx_no_stops',
  'gpx_invalid',
] as const;

export function ImportButton() {
  const { t } = useTranslation(['planner', 'ui']);
  const { storeTrip } = useAccount();
  const fileInput = useRef<HTMLInputElement>(null);
  const gpxImport = useMutation({
    mutationFn: (file: File) => importTripGpx(api, file),
    async onSuccess({ trip, skippedWaypointCount }) {
      await storeTrip(trip);
      navigateTo(getTripHref(trip.id));
      const imported = t('import.done', { count: trip.stops.length });
      const skipped = t('import.skipped', { count: skippedWaypointCount });
      showToast(skippedWaypointCount > 0 ? `${imported} ${skipped}` : imported);
    },
  });
  const { error } = gpxImport;
  const refusalCode = REFUSAL_CODES.find(
    (code) => error instanceof ApiError && error.code === code,
  );

  function importFile({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) gpxImport.mutate(file);
    // Choosing the same file again must fire another change event.
    target.value = '';
  }

  return (
    <>
      <Button
        icon={IoCloudUploadOutline}
        label={t('import.action')}
        isLoading={gpxImport.isPending}
        onClick={() => fileInput.current?.click()}
      />
      <input
        ref={fileInput}
        hidden
        type="file"
        accept=".gpx,application/gpx+xml"
        onChange={importFile}
      />
      {error && (
        <Dialog
          title={t('import.failedTitle', { name: gpxImport.variables.name })}
          message={refusalCode ? t(`import.refusals.${refusalCode}`) : t('requestFailed')}
          onClose={gpxImport.reset}
        >
          <DialogActions>
            <Button label={t('import.dismiss')} variant="primary" onClick={gpxImport.reset} />
          </DialogActions>
        </Dialog>
      )}
    </>
  );
}
