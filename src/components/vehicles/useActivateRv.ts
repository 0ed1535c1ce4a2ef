import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/components/app/runtimeContext';
import { describeRequestError, useToast } from '@/components/ui';
import type { RvProfile } from '@/lib/vehicles/rvProfile';
import { activateRv } from '@/lib/vehicles/rvRepository';

export function useActivateRv(): (rv: RvProfile) => void {
  const { t } = useTranslation('vehicles');
  const app = useApp();
  const toast = useToast();
  return useMutation({
    mutationFn: (rv: RvProfile) => activateRv(app, rv),
    onSuccess: (_, { name }) => toast.show({ message: t('activated', { name }), tone: 'success' }),
    onError: (error) => toast.show({ message: describeRequestError(error), tone: 'error' }),
  }).mutate;
}
