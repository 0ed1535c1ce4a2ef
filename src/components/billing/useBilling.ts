import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApp } from '@/components/app/runtimeContext';
import type { BillingOutcome } from '@/lib/services/billing';

export function useBilling() {
  const app = useApp();
  const billing = useMemo(() => app.services.createBilling(app.api), [app]);
  const status = useQuery({ queryKey: ['billing'], queryFn: () => billing.getStatus() });
  const transaction = useMutation({
    async mutationFn(request: { productId: string } | 'restore') {
      const outcome = await (request === 'restore'
        ? billing.restore()
        : billing.purchase(request.productId));
      if (outcome === 'succeeded') await app.reloadUser();
      return outcome;
    },
  });
  const outcome: BillingOutcome | undefined = transaction.isError ? 'failed' : transaction.data;

  return {
    status,
    outcome,
    isPurchasing: transaction.isPending && transaction.variables !== 'restore',
    isRestoring: transaction.isPending && transaction.variables === 'restore',
    purchase: (productId: string) => transaction.mutate({ productId }),
    restore: () => transaction.mutate('restore'),
  };
}
