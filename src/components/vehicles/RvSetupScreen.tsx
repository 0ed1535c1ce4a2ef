import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/account/useSignOut';
import { useApp, useUser } from '@/components/app/runtimeContext';
import {
  Button,
  describeRequestError,
  Screen,
  SubmitButton,
  Text,
  useToast,
} from '@/components/ui';
import { ApiError } from '@/lib/api/errors';
import { NEW_RV_DRAFT, type RvDetails } from '@/lib/vehicles/rvForm';
import { createRv } from '@/lib/vehicles/rvRepository';

import { RvFormFields } from './RvFormFields';
import { useRvForm } from './useRvForm';

export function RvSetupScreen() {
  const { t } = useTranslation(['vehicles', 'account']);
  const app = useApp();
  const toast = useToast();
  const signOut = useSignOut();
  const [isFirstRv] = useState(useUser().activeRvId === null);
  // One id for every attempt: a retry after a lost response creates no second RV.
  const [rvId] = useState(() => app.services.createUuid());
  const { form, context, leaveScreen } = useRvForm(NEW_RV_DRAFT);

  const creation = useMutation({
    mutationFn: (details: RvDetails) => createRv(app, rvId, details),
    onSuccess: ({ id, name }) => {
      toast.show({
        message: t(isFirstRv ? 'form.savedActive' : 'form.saved', { name }),
        tone: 'success',
      });
      leaveScreen(() =>
        isFirstRv
          ? router.replace('/')
          : router.dismissTo({ pathname: '/garage', params: { rvId: id } }),
      );
    },
  });
  const describeError = (error: Error) =>
    error instanceof ApiError && error.code === 'too_many_rvs'
      ? t('errors.tooManyRvs')
      : describeRequestError(error);

  return (
    <Screen
      variant={isFirstRv ? 'root' : 'stack'}
      title={t(isFirstRv ? 'form.firstTitle' : 'addRv')}
      footer={
        <SubmitButton
          label={t('form.save')}
          mutation={creation}
          describeError={describeError}
          onPress={form.handleSubmit((details) => creation.mutate(details))}
        />
      }
    >
      {isFirstRv && <Text color="textSecondary">{t('form.firstSubtitle')}</Text>}
      <RvFormFields form={form} context={context} hasOdometerField />
      {isFirstRv && (
        <Button
          label={t('account:signOut.action')}
          variant="plain"
          onPress={() => leaveScreen(signOut)}
        />
      )}
    </Screen>
  );
}
