import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type Plan,
  type PlanId,
  type PurchaseResult,
  type SubscriptionService,
} from '../src/platform/subscription/SubscriptionService';

const PRO_ENTITLEMENT: Entitlement = {
  isPro: true,
  plan: 'yearly',
  expiresAt: '2027-01-10T00:00:00Z',
};

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAY_COUNTS: Readonly<Record<PlanId, number>> = { yearly: 365, monthly: 30, weekly: 7 };

const PLANS: readonly Plan[] = [
  { id: 'yearly', priceText: '$29.99', priceAmount: 29.99, currencyCode: 'USD' },
  { id: 'monthly', priceText: '$5.99', priceAmount: 5.99, currencyCode: 'USD' },
  { id: 'weekly', priceText: '$2.49', priceAmount: 2.49, currencyCode: 'USD' },
];

/** A store account in memory. It starts as a yearly subscriber, and its fields change that. */
export class FakeSubscriptionService implements SubscriptionService {
  readonly managementUrl = 'https://example.com/subscriptions';
  entitlement = PRO_ENTITLEMENT;
  purchaseOutcome: PurchaseResult['status'] | 'refused' = 'purchased';
  /** Makes every call reject. */
  isFailing = false;
  /** Delays every call. `Infinity` never answers. */
  delayMs = 0;
  private readonly listeners = new Set<() => void>();

  /** Returns the store of a user without a subscription. */
  static createFreeAccount(): FakeSubscriptionService {
    const service = new FakeSubscriptionService();
    service.entitlement = FREE_ENTITLEMENT;
    return service;
  }

  async init(): Promise<void> {
    this.throwIfFailing();
  }

  async getPlans(): Promise<Plan[]> {
    await this.waitForStore();
    return [...PLANS];
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    await this.waitForStore();
    const status = this.purchaseOutcome;
    if (status === 'refused') {
      throw new Error(`The fake store refused the purchase of plan ${planId}`);
    }
    if (status !== 'purchased') {
      return { status };
    }
    const expiresAt = new Date(Date.now() + PERIOD_DAY_COUNTS[planId] * DAY_MS).toISOString();
    this.entitlement = { isPro: true, plan: planId, expiresAt };
    return { status, entitlement: this.entitlement };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.waitForStore();
    return this.entitlement;
  }

  subscribeToChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Starts or ends the subscription outside the app, as an approval or a refund does. */
  setIsPro(isPro: boolean): void {
    this.entitlement = isPro ? PRO_ENTITLEMENT : FREE_ENTITLEMENT;
    this.listeners.forEach((listener) => listener());
  }

  private async waitForStore(): Promise<void> {
    if (this.delayMs > 0) {
      await new Promise((resolve) => {
        if (Number.isFinite(this.delayMs)) {
          setTimeout(resolve, this.delayMs);
        }
      });
    }
    this.throwIfFailing();
  }

  private throwIfFailing(): void {
    if (this.isFailing) {
      throw new Error('The fake store is unreachable');
    }
  }
}
