import type { ApiClient } from '../api/client';
import { hasErrorStatus } from '../api/errors';
import type { Schemas } from '../api/types';
import type { BillingOutcome, BillingStatus } from '../services/billing';
import { hasActivePro } from '../session/membership';

export async function fetchMembership(api: ApiClient): Promise<Omit<BillingStatus, 'plans'>> {
  const user = await api.get('/me');
  return { isPro: hasActivePro(user), proExpiresAt: user.proExpiresAt };
}

/** Hands a store's receipt to the server, which alone decides whether it grants Pro. */
export async function redeemReceipt(
  api: ApiClient,
  body: Schemas['ReceiptRequest'],
): Promise<BillingOutcome> {
  try {
    await api.post('/billing/receipts', { body });
    return 'succeeded';
  } catch (error) {
    if (hasErrorStatus(error, 409)) return 'usedByOtherAccount';
    if (hasErrorStatus(error, 422) && error.code === 'receipt_expired') return 'nothingToRestore';
    return 'failed';
  }
}
