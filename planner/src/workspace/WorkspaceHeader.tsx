import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoAlertCircleOutline,
  IoArrowBack,
  IoArrowRedoOutline,
  IoArrowUndoOutline,
  IoCloudDoneOutline,
  IoPhonePortraitOutline,
} from 'react-icons/io5';

import { MAX_NAME_LENGTH } from '@/lib/trips/limits';
import { hasUnsavedChanges, type TripEditorState } from '@/lib/trips/tripEditor';

import { LIBRARY_HREF, navigateTo } from '../app/navigation';
import { TopBar } from '../app/TopBar';
import { TripMenu } from '../library/TripMenu';
import { Button, IconButton, Spinner } from '../ui/Button';
import { InlineInput } from '../ui/InlineInput';
import { HandOffDialog } from './HandOffDialog';
import { useWorkspace } from './workspaceContext';
import styles from './WorkspacePage.module.css';

const STATUS_ICONS = {
  saved: <IoCloudDoneOutline size={18} aria-hidden />,
  saving: <Spinner />,
  failed: <IoAlertCircleOutline size={18} aria-hidden />,
};

function getSaveStatus(state: TripEditorState) {
  if (state.saveError !== null || state.conflict !== null) return 'failed';
  return hasUnsavedChanges(state) ? 'saving' : 'saved';
}

export function WorkspaceHeader() {
  const { t } = useTranslation(['planner', 'trips']);
  const { trip, editor, editorState, draft, isEditable } = useWorkspace();
  const [isHandingOff, setIsHandingOff] = useState(false);
  const saveStatus = getSaveStatus(editorState);

  const actions = (
    <>
      <IconButton
        icon={IoArrowUndoOutline}
        label={t('undo')}
        disabled={editorState.undoStack.length === 0}
        onClick={editor.undo}
      />
      <IconButton
        icon={IoArrowRedoOutline}
        label={t('redo')}
        disabled={editorState.redoStack.length === 0}
        onClick={editor.redo}
      />
      <TripMenu trip={trip} />
      <Button
        icon={IoPhonePortraitOutline}
        label={t('handOff.title')}
        variant="primary"
        onClick={() => setIsHandingOff(true)}
      />
    </>
  );
  return (
    <TopBar actions={actions}>
      <IconButton
        icon={IoArrowBack}
        label={t('allTrips')}
        onClick={() => navigateTo(LIBRARY_HREF)}
      />
      <h1 className={styles.name}>
        <InlineInput
          label={t('trips:create.name')}
          value={draft.name}
          maxLength={MAX_NAME_LENGTH}
          readOnly={!isEditable}
          onCommit={(name) => editor.edit((content) => ({ ...content, name }))}
        />
      </h1>
      <span className={styles.saveStatus} role="status" data-status={saveStatus}>
        {STATUS_ICONS[saveStatus]}
        {t(`saveStatus.${saveStatus}`)}
      </span>
      {isHandingOff && <HandOffDialog tripId={trip.id} onClose={() => setIsHandingOff(false)} />}
    </TopBar>
  );
}
