import type { ApiClient } from '@/lib/api/client';
import { fetchMembership } from '@/lib/billing/membershipApi';
import type { Billing } from '@/lib/services/billing';

/** Reads the membership from the server. Selling needs a StoreKit or Play Billing adapter. */
export function createBilling(api: ApiClient): Billing {
  return {
    getStatus: async () => ({ ...(await fetchMembership(api)), plans: [] }),
    purchase: async () => 'unavailable',
    restore: async () => 'unavailable',
  };
}
