import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { Button, FieldError, ModalSheet, useConfirmDiscard } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { submitFlag } from '@/lib/reviews/contributions';
import { FLAG_REASONS, flagSchema } from '@/lib/reviews/forms';

import { useAnnounceOutcome } from '../useAnnounceOutcome';
import { CountedTextField } from './CountedTextField';
import { SingleChoiceField } from './SingleChoiceField';

interface FlagSheetProps extends Pick<Schemas['FlagRequest'], 'targetType' | 'targetId'> {
  onClose: () => void;
}

export function FlagSheet({ targetType, targetId, onClose }: FlagSheetProps) {
  const { t } = useTranslation('reviews');
  const app = useApp();
  const announceOutcome = useAnnounceOutcome('flag');
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit, getValues, setError, formState } = useForm({
    resolver: zodResolver(flagSchema),
    defaultValues: { reason: null, details: '' },
  });

  const sendFlag = handleSubmit(async ({ reason, details }) => {
    const reasonText = [t(`flag.reasons.${reason}`), details].filter(Boolean).join(': ');
    const id = app.services.createUuid();
    try {
      await submitFlag(app, { id, targetType, targetId, reason: reasonText });
      onClose();
      void announceOutcome(id, t('flag.success'));
    } catch {
      setError('root', { message: t('form.saveFailed') });
    }
  });

  async function closeSheet() {
    if (getValues('details') === '' || (await confirmDiscard())) onClose();
  }

  return (
    <ModalSheet
      isVisible
      title={t(`flag.title.${targetType}`)}
      onClose={() => void closeSheet()}
      footer={
        <Button label={t('flag.submit')} isLoading={formState.isSubmitting} onPress={sendFlag} />
      }
    >
      <SingleChoiceField
        control={control}
        name="reason"
        label={t('flag.reason')}
        options={FLAG_REASONS.map((value) => ({ value, label: t(`flag.reasons.${value}`) }))}
      />
      <CountedTextField
        control={control}
        name="details"
        limits="flagDetails"
        label={t('flag.details')}
      />
      <FieldError message={formState.errors.root?.message} />
    </ModalSheet>
  );
}
