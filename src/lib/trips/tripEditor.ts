import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/client';
import { hasErrorStatus, isTransientError } from '../api/errors';
import { getBackoffDelayMs } from '../backoff';
import { i18n } from '../i18n';
import { createTrip, fetchTrip, putTrip } from './api';
import { createTripCopy, getTripContent, updateAutomaticName } from './tripContent';
import type { Trip, TripContent } from './types';

const MAX_UNDO_COUNT = 100;

export type ConflictChoice = 'local' | 'remote';

export interface TripEditorState {
  /** The server's copy that `draft` is based on. */
  savedTrip: Trip;
  draft: TripContent;
  undoStack: TripContent[];
  redoStack: TripContent[];
  isSaving: boolean;
  saveError: unknown;
  /** `remoteTrip` is null when another device deleted the trip. */
  conflict: { remoteTrip: Trip | null } | null;
}

export interface TripEditor {
  store: StoreApi<TripEditorState>;
  edit(change: (draft: TripContent) => TripContent): void;
  undo(): void;
  redo(): void;
  /** Saves the draft. The outcome is in the store; a transient failure is retried with backoff. */
  save(): Promise<void>;
  /** Makes one version the trip, and stores the other as a new trip. Rejects if that fails. */
  resolveConflict(choice: ConflictChoice): Promise<void>;
  /** Adopts a newer server copy, unless that would discard edits. */
  receiveTrip(trip: Trip): void;
  /** Cancels the scheduled save, and the retry of one in flight. */
  cancelSaving(): void;
}

interface TripEditorOptions {
  api: ApiClient;
  trip: Trip;
  createUuid(): string;
  /** Called with every trip that the editor stores, conflict copies included. */
  onTripSaved(trip: Trip): Promise<void> | void;
  /** Without it, only `save` saves. */
  autosaveDelayMs?: number;
}

function isSameContent(first: TripContent, second: TripContent): boolean {
  return replaceEqualDeep(first, second) === first;
}

/** After a failed save the server's copy is unknown, so even an undone edit counts. */
export function hasUnsavedChanges({ draft, savedTrip, saveError }: TripEditorState): boolean {
  return saveError !== null || !isSameContent(draft, getTripContent(savedTrip));
}

function createInitialState(trip: Trip): TripEditorState {
  return {
    savedTrip: trip,
    draft: getTripContent(trip),
    undoStack: [],
    redoStack: [],
    isSaving: false,
    saveError: null,
    conflict: null,
  };
}

export function createTripEditor(options: TripEditorOptions): TripEditor {
  const { api, trip, createUuid, onTripSaved, autosaveDelayMs } = options;
  const store = createStore(() => createInitialState(trip));
  const { getState, setState } = store;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;
  let failureCount = 0;
  /**
   * Content whose request got no answer, and may have committed. It is sent again before any
   * later edit, which would otherwise conflict with this editor's own write.
   */
  let unconfirmedContent: TripContent | null = null;
  /** Stable across attempts, so that a retried resolution stores one copy. */
  let conflictCopyId = createUuid();

  function scheduleSave(delayMs: number): void {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(save, delayMs);
  }

  function setDraft(state: Pick<TripEditorState, 'draft' | 'undoStack' | 'redoStack'>): void {
    setState(state);
    if (autosaveDelayMs !== undefined) scheduleSave(autosaveDelayMs);
  }

  async function sendContent(content: TripContent): Promise<void> {
    unconfirmedContent = content;
    try {
      const savedTrip = await putTrip(api, trip.id, getState().savedTrip.version, content);
      const isDraftSent = getState().draft === content;
      setState({ savedTrip, ...(isDraftSent && { draft: getTripContent(savedTrip) }) });
      await onTripSaved(savedTrip);
    } catch (error) {
      if (!hasErrorStatus(error, 409) && !hasErrorStatus(error, 404)) throw error;
      setState({ conflict: { remoteTrip: await fetchTrip(api, trip.id) } });
    }
    unconfirmedContent = null;
    failureCount = 0;
    setState({ saveError: null });
  }

  async function save(): Promise<void> {
    clearTimeout(saveTimer);
    isCancelled = false;
    if (getState().isSaving) return;
    setState({ isSaving: true });
    try {
      while (getState().conflict === null && hasUnsavedChanges(getState())) {
        await sendContent(unconfirmedContent ?? getState().draft);
      }
    } catch (error) {
      setState({ saveError: error });
      if (!isTransientError(error)) unconfirmedContent = null;
      else if (!isCancelled) scheduleSave(getBackoffDelayMs(++failureCount));
    } finally {
      setState({ isSaving: false });
    }
  }

  async function resolveConflict(choice: ConflictChoice): Promise<void> {
    const { conflict, draft } = getState();
    if (conflict === null) return;
    const { remoteTrip } = conflict;
    if (remoteTrip === null) {
      const restoredTrip = await createTrip(api, trip.id, draft);
      await onTripSaved(restoredTrip);
      return setState(createInitialState(restoredTrip));
    }

    const otherVersion = choice === 'local' ? getTripContent(remoteTrip) : draft;
    const copy = createTripCopy(otherVersion, i18n.t('trips:conflict.copySuffix'));
    await onTripSaved(await createTrip(api, conflictCopyId, copy));
    conflictCopyId = createUuid();
    if (choice === 'remote') {
      await onTripSaved(remoteTrip);
      return setState(createInitialState(remoteTrip));
    }
    setState({ savedTrip: remoteTrip, conflict: null });
    await save();
  }

  return {
    store,
    edit(change) {
      const { draft, undoStack } = getState();
      const changedDraft = updateAutomaticName(draft, change(draft));
      if (isSameContent(draft, changedDraft)) return;
      setDraft({
        draft: changedDraft,
        undoStack: [...undoStack, draft].slice(-MAX_UNDO_COUNT),
        redoStack: [],
      });
    },
    undo() {
      const { draft, undoStack, redoStack } = getState();
      const previousDraft = undoStack.at(-1);
      if (!previousDraft) return;
      setDraft({
        draft: previousDraft,
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, draft],
      });
    },
    redo() {
      const { draft, undoStack, redoStack } = getState();
      const nextDraft = redoStack.at(-1);
      if (!nextDraft) return;
      setDraft({
        draft: nextDraft,
        undoStack: [...undoStack, draft],
        redoStack: redoStack.slice(0, -1),
      });
    },
    save,
    resolveConflict,
    receiveTrip(receivedTrip) {
      const state = getState();
      const isIdle = !state.isSaving && !hasUnsavedChanges(state);
      if (isIdle && receivedTrip.version > state.savedTrip.version) {
        setState(createInitialState(receivedTrip));
      }
    },
    cancelSaving() {
      isCancelled = true;
      clearTimeout(saveTimer);
    },
  };
}
