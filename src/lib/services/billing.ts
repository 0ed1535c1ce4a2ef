export interface Plan {
  productId: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

export interface BillingStatus {
  isPro: boolean;
  proExpiresAt: string | null;
  /** Empty when this build cannot sell. */
  plans: Plan[];
}

export type BillingOutcome =
  | 'succeeded'
  | 'cancelled'
  | 'pending'
  | 'failed'
  | 'unavailable'
  | 'nothingToRestore'
  | 'usedByOtherAccount';

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(productId: string): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
}
