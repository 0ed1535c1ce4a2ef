import { useMutation } from '@tanstack/react-query';
import { useState, type FormEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoCopyOutline,
  IoDownloadOutline,
  IoEllipsisHorizontal,
  IoCreateOutline,
  IoTrashOutline,
} from 'react-icons/io5';

import { deleteTrip, exportTripGpx } from '@/lib/trips/api';
import { MAX_NAME_LENGTH } from '@/lib/trips/limits';
import { createTripCopy, normalizeText } from '@/lib/trips/tripContent';
import { hasUnsavedChanges } from '@/lib/trips/tripEditor';
import type { Trip } from '@/lib/trips/types';

import { useAccount, useIsPro, useTripEditor } from '../app/account';
import { api, downloadTextFile } from '../app/browser';
import { LIBRARY_HREF, navigateTo } from '../app/navigation';
import { Button, IconButton } from '../ui/Button';
import { ConfirmDialog, Dialog, DialogActions } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Menu, MenuItem, MenuSeparator } from '../ui/Menu';
import { showToast } from '../ui/Toast';
import styles from './LibraryPage.module.css';
import { useTripCreation } from './useTripCreation';

function RenameDialog({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const { t } = useTranslation(['planner', 'trips', 'ui']);
  const { editor, state } = useTripEditor(trip);
  const [text, setText] = useState(state.draft.name);
  const name = normalizeText(text, MAX_NAME_LENGTH);

  function renameTrip(event: FormEvent) {
    event.preventDefault();
    editor.edit((draft) => ({ ...draft, name }));
    onClose();
  }
  return (
    <Dialog title={t('menu.renameTitle')} onClose={onClose}>
      <form className={styles.form} onSubmit={renameTrip}>
        <Field label={t('trips:create.name')}>
          <input
            value={text}
            maxLength={MAX_NAME_LENGTH}
            onFocus={(event) => event.target.select()}
            onChange={(event) => setText(event.target.value)}
          />
        </Field>
        <DialogActions>
          <Button label={t('ui:cancel')} onClick={onClose} />
          <Button type="submit" variant="primary" label={t('menu.rename')} disabled={name === ''} />
        </DialogActions>
      </form>
    </Dialog>
  );
}

export function TripMenu({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['planner', 'trips']);
  const { discardTrip } = useAccount();
  const isPro = useIsPro();
  const { state } = useTripEditor(trip);
  const { draft } = state;
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const creation = useTripCreation();
  const gpxExport = useMutation({
    mutationFn: () => exportTripGpx(api, trip.id),
    onSuccess: (gpx) => downloadTextFile(`${draft.name}.gpx`, gpx, 'application/gpx+xml'),
    onError: () => showToast(t('requestFailed')),
  });
  const deletion = useMutation({
    mutationFn: () => deleteTrip(api, trip.id),
    async onSuccess() {
      navigateTo(LIBRARY_HREF);
      await discardTrip(trip.id);
      showToast(t('trips:delete.done'));
    },
    onError() {
      closeDialog();
      showToast(t('requestFailed'));
    },
  });

  return (
    <>
      <Menu
        trigger={
          <IconButton icon={IoEllipsisHorizontal} label={t('menu.label', { name: draft.name })} />
        }
      >
        <MenuItem
          icon={IoCreateOutline}
          label={t('menu.rename')}
          disabled={!isPro}
          onSelect={() => setOpenDialog('rename')}
        />
        <MenuItem
          icon={IoCopyOutline}
          label={t('menu.duplicate')}
          disabled={!isPro}
          onSelect={() => creation.mutate(createTripCopy(draft, t('menu.copySuffix')))}
        />
        <MenuItem
          icon={IoDownloadOutline}
          label={t('menu.export')}
          disabled={hasUnsavedChanges(state) || draft.stops.length === 0}
          onSelect={gpxExport.mutate}
        />
        <MenuSeparator />
        <MenuItem
          icon={IoTrashOutline}
          label={t('trips:delete.action')}
          isDestructive
          onSelect={() => setOpenDialog('delete')}
        />
      </Menu>
      {openDialog === 'rename' && <RenameDialog trip={trip} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('trips:delete.title', { name: draft.name })}
          message={t('trips:delete.message')}
          confirmLabel={t('trips:delete.confirm')}
          isLoading={deletion.isPending}
          onConfirm={deletion.mutate}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
