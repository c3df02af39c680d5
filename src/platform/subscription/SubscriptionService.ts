/** In the order in which the Paywall lists them. */
export const PLAN_IDS = ['yearly', 'monthly', 'weekly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  readonly id: PlanId;
  /** The price of one period, formatted by the store. */
  readonly priceText: string;
  readonly priceAmount: number;
  /** ISO 4217 */
  readonly currencyCode: string;
}

export interface Entitlement {
  readonly isPro: boolean;
  readonly plan: PlanId | null;
  /** ISO 8601, for display only: Play reports none, and Apple's is past during a grace period. */
  readonly expiresAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, plan: null, expiresAt: null };

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly entitlement: Entitlement }
  | { readonly status: 'pending' | 'cancelled' };

/** The phone's app store. Each method rejects when the store fails, and may take any time. */
export interface SubscriptionService {
  /** The store's page on which the user changes or cancels a subscription. */
  readonly managementUrl: string;
  init(): Promise<void>;
  /** Returns the plans that the store sells, in the order of `PLAN_IDS`. Rejects without any. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Returns null when the user dismisses the store's sign-in prompt. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports a renewal, a refund or a completed pending payment. Returns the unsubscriber. */
  subscribeToChanges(listener: () => void): () => void;
}
