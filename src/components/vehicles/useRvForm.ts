import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useUnitSystem, useUnsavedChangesGuard } from '@/components/ui';
import { createRvFormSchema, toRvFormValues, type RvDraft } from '@/lib/vehicles/rvForm';

export function useRvForm(initialDraft: RvDraft) {
  const [saved] = useState(initialDraft);
  const context = { saved, unitSystem: useUnitSystem() };
  const form = useForm({
    resolver: zodResolver(createRvFormSchema(context)),
    defaultValues: toRvFormValues(context),
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  return { form, context, leaveScreen };
}
