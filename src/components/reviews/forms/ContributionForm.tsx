import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useApp } from '@/components/app/runtimeContext';
import {
  Banner,
  Button,
  FieldError,
  Screen,
  SkeletonList,
  useUnsavedChangesGuard,
} from '@/components/ui';
import {
  selectWrites,
  type ContributionKind,
  type ContributionWrite,
} from '@/lib/reviews/contributions';
import { deleteDraft, readDraft, saveDraft, type Draft } from '@/lib/reviews/drafts';
import { describeWriteFailure } from '@/lib/reviews/overlays';

import { useAnnounceOutcome } from '../useAnnounceOutcome';

interface ContributionFormProps<Kind extends ContributionKind, Values extends FieldValues, Output> {
  kind: Kind;
  /** Keeps a separate draft for each campground. */
  campgroundId?: string;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Shown once the server has accepted the contribution. */
  successMessage: string;
  schema: z.ZodType<Output, Values>;
  /** The values of a new form, or those of the queued `write` that is being edited. */
  getValues(write?: ContributionWrite<Kind>): Values;
  /** Queues the contribution under the client UUID `id`. */
  onSubmit(id: string, output: Output): Promise<void>;
  children(form: UseFormReturn<Values, unknown, Output>): ReactNode;
}

interface LoadedFormProps<
  Kind extends ContributionKind,
  Values extends FieldValues,
  Output,
> extends ContributionFormProps<Kind, Values, Output> {
  draftKey: string;
  draft: Draft<Values> | null;
  editedWrite: ContributionWrite<Kind> | undefined;
}

function LoadedForm<Kind extends ContributionKind, Values extends FieldValues, Output>(
  props: LoadedFormProps<Kind, Values, Output>,
) {
  const { draftKey, draft, editedWrite, schema, getValues, onSubmit, children } = props;
  const { t } = useTranslation('reviews', { keyPrefix: 'form' });
  const app = useApp();
  const announceOutcome = useAnnounceOutcome(props.kind);
  const [id] = useState(() => editedWrite?.id ?? app.services.createUuid());
  const [isQueued, setIsQueued] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (draft?.values ?? getValues(editedWrite)) as DefaultValues<Values>,
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  // A new contribution is kept as a draft, so leaving it needs no question.
  const { leaveScreen } = useUnsavedChangesGuard(
    isDirty && (editedWrite !== undefined || hasSaveFailed),
  );

  useEffect(() => {
    if (editedWrite || isQueued) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        void saveDraft(app, draftKey, { id, values }).catch(() => setHasSaveFailed(true)),
    });
  }, [app, form, draftKey, id, editedWrite, isQueued]);

  async function submitForm(output: Output) {
    // A restored draft may have been queued just before the app was killed. Unchanged, it keeps
    // its id and is written once; changed, it needs a new id, or the server would ignore it.
    const writeId = draft && !isDirty ? draft.id : id;
    try {
      await onSubmit(writeId, output);
    } catch {
      setHasSaveFailed(true);
      return;
    }
    setIsQueued(true);
    leaveScreen();
    void announceOutcome(writeId, props.successMessage);
    if (!editedWrite) await deleteDraft(app, draftKey);
  }

  const footer = (
    <>
      <FieldError message={Object.keys(errors).length > 0 ? t('fixErrors') : undefined} />
      <FieldError message={hasSaveFailed ? t('saveFailed') : undefined} />
      <Button
        label={editedWrite ? t('sendAgain') : props.submitLabel}
        size="large"
        isLoading={isSubmitting || isQueued}
        onPress={form.handleSubmit(submitForm)}
      />
    </>
  );
  return (
    <Screen title={props.title} subtitle={props.subtitle} footer={footer}>
      {editedWrite?.failure && (
        <Banner tone="error" message={describeWriteFailure(editedWrite.failure)} />
      )}
      {draft && <Banner icon="document-text-outline" message={t('draftRestored')} />}
      {children(form)}
    </Screen>
  );
}

/**
 * A form that queues a contribution. It saves a draft on every change, and edits the queued write
 * that the route's `writeId` parameter names.
 */
export function ContributionForm<Kind extends ContributionKind, Values extends FieldValues, Output>(
  props: ContributionFormProps<Kind, Values, Output>,
) {
  const app = useApp();
  const { writeId } = useLocalSearchParams<{ writeId?: string }>();
  const [editedWrite] = useState(() =>
    selectWrites(app.queue.store.getState().writes, props.kind).find(({ id }) => id === writeId),
  );
  const draftKey = [props.kind, props.campgroundId].filter(Boolean).join('/');
  const { data: draft = null, isPending } = useQuery({
    queryKey: ['draft', draftKey, editedWrite?.id],
    queryFn: () => (editedWrite ? null : readDraft<Values>(app, draftKey)),
    staleTime: 'static',
    gcTime: 0,
  });

  if (!isPending)
    return <LoadedForm {...props} draftKey={draftKey} draft={draft} editedWrite={editedWrite} />;
  return (
    <Screen title={props.title} subtitle={props.subtitle}>
      <SkeletonList rowCount={2} />
    </Screen>
  );
}
