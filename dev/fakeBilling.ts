import { addMonths } from 'date-fns';

import type { ApiClient } from '@/lib/api/client';
import { fetchMembership, redeemReceipt } from '@/lib/billing/membershipApi';
import type { Services } from '@/lib/services';
import type { Billing, BillingOutcome, Plan } from '@/lib/services/billing';

/** Store `cancelled`, `pending`, `failed` or `unavailable` under this key to force that outcome. */
export const FORCED_OUTCOME_KEY = 'dev.purchaseOutcome';
const RECEIPT_KEY = 'dev.receipt';

const PLANS: Plan[] = [
  { productId: 'app.rigway.pro.yearly', period: 'year', price: '$49.99' },
  { productId: 'app.rigway.pro.monthly', period: 'month', price: '$7.99' },
];

/** A store whose receipts only the development server accepts. */
export function createFakeBilling(
  api: ApiClient,
  { keyValueStore, createUuid }: Pick<Services, 'keyValueStore' | 'createUuid'>,
): Billing {
  const getForcedOutcome = () =>
    keyValueStore.getItem(FORCED_OUTCOME_KEY) as Promise<BillingOutcome | null>;

  async function restore(): Promise<BillingOutcome> {
    const receipt = await keyValueStore.getItem(RECEIPT_KEY);
    return receipt === null ? 'nothingToRestore' : redeemReceipt(api, { store: 'fake', receipt });
  }

  return {
    async getStatus() {
      const plans = (await getForcedOutcome()) === 'unavailable' ? [] : PLANS;
      return { ...(await fetchMembership(api)), plans };
    },
    async purchase(productId) {
      const forcedOutcome = await getForcedOutcome();
      if (forcedOutcome !== null) return forcedOutcome;
      const expiresAt = addMonths(new Date(), productId.endsWith('yearly') ? 12 : 1);
      await keyValueStore.setItem(RECEIPT_KEY, `${createUuid()}|${expiresAt.toISOString()}`);
      return restore();
    },
    restore,
  };
}
