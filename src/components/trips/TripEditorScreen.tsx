import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp, useIsPro } from '@/components/app/runtimeContext';
import { UpgradeScreen } from '@/components/billing/UpgradeScreen';
import { PlaceSearch } from '@/components/search/PlaceSearch';
import {
  Banner,
  Button,
  IconButton,
  Screen,
  StatusView,
  Text,
  useToast,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { spacing } from '@/lib/theme';
import { describeSaveError } from '@/lib/trips/describeTrip';
import { MAX_STOP_COUNT } from '@/lib/trips/limits';
import { canAddStop, createStop, insertStop } from '@/lib/trips/tripContent';
import { createTripEditor, hasUnsavedChanges } from '@/lib/trips/tripEditor';
import { getTripList } from '@/lib/trips/tripRepository';
import type { StopCandidate, Trip } from '@/lib/trips/types';

import { ConflictSheet } from './ConflictSheet';
import { EditableStopRow } from './EditableStopRow';
import { TripLoader } from './TripLoader';

function useTripEditor(trip: Trip) {
  const app = useApp();
  const [editor] = useState(() =>
    createTripEditor({
      api: app.api,
      trip,
      createUuid: app.services.createUuid,
      onTripSaved: getTripList(app).storeTrip,
    }),
  );
  useEffect(() => editor.receiveTrip(trip), [editor, trip]);
  useEffect(() => editor.cancelSaving, [editor]);
  return editor;
}

function TripEditorForm({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips');
  const { services } = useApp();
  const router = useRouter();
  const toast = useToast();
  const editor = useTripEditor(trip);
  const state = useStore(editor.store);
  const { draft, undoStack, isSaving, saveError, conflict } = state;
  const isDirty = hasUnsavedChanges(state);
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  const [isSearching, setIsSearching] = useState(false);
  const [isSaveRequested, setIsSaveRequested] = useState(false);

  // A save can also finish later: on a retry, or once a conflict is resolved.
  const isFinished = isSaveRequested && !isDirty && !isSaving && conflict === null;
  useEffect(() => {
    if (!isFinished) return;
    toast.show({ message: t('editor.saved'), tone: 'success' });
    leaveScreen(() => router.dismissTo(`/trips/${trip.id}`));
  }, [isFinished, leaveScreen, router, t, toast, trip.id]);

  function saveTrip() {
    setIsSaveRequested(true);
    void editor.save();
  }

  function addStop(candidate: StopCandidate) {
    editor.edit((content) => insertStop(content, createStop(services.createUuid(), candidate)));
    setIsSearching(false);
  }

  const addAction = { label: t('editor.addStop'), onPress: () => setIsSearching(true) };
  const footer = (
    <>
      {saveError !== null && (
        <Banner tone="error" title={t('saveError.title')} message={describeSaveError(saveError)} />
      )}
      <Button
        label={t('editor.save')}
        disabled={!isDirty}
        isLoading={isSaving}
        onPress={saveTrip}
      />
    </>
  );
  return (
    <Screen
      title={t('editor.title')}
      subtitle={draft.name}
      footer={(isDirty || draft.stops.length > 0) && footer}
      headerRight={
        <IconButton
          icon="arrow-undo-outline"
          label={t('editor.undo')}
          disabled={undoStack.length === 0}
          onPress={editor.undo}
        />
      }
    >
      {draft.stops.length === 0 ? (
        <StatusView
          icon="location-outline"
          title={t('editor.emptyTitle')}
          message={t('editor.emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <View style={styles.list}>
            {draft.stops.map((stop, index, stops) => (
              <EditableStopRow
                key={stop.id}
                editor={editor}
                stop={stop}
                index={index}
                isLast={index === stops.length - 1}
              />
            ))}
          </View>
          {canAddStop(draft) ? (
            <Button {...addAction} icon="add" variant="secondary" />
          ) : (
            <Text variant="support" color="textSecondary" align="center">
              {t('stopLimit', { count: MAX_STOP_COUNT })}
            </Text>
          )}
        </>
      )}
      {isSearching && (
        <Modal
          statusBarTranslucent
          animationType="slide"
          onRequestClose={() => setIsSearching(false)}
        >
          <PlaceSearch
            near={draft.stops.at(-1) ?? null}
            onSelect={addStop}
            onBack={() => setIsSearching(false)}
          />
        </Modal>
      )}
      {conflict && isSaveRequested && (
        <ConflictSheet
          draft={draft}
          remoteTrip={conflict.remoteTrip}
          onChoose={editor.resolveConflict}
          onLeaveDeleted={() => leaveScreen(() => router.dismissTo('/trips'))}
          onClose={() => setIsSaveRequested(false)}
        />
      )}
    </Screen>
  );
}

export function TripEditorScreen() {
  const isPro = useIsPro();
  // Expiry must not unmount an open editor, which would discard its edits.
  const [wasProAtStart] = useState(isPro);
  if (!isPro && !wasProAtStart) return <UpgradeScreen />;
  return <TripLoader Content={TripEditorForm} keepsDeletedTrip />;
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
