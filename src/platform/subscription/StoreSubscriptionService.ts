import { Platform } from 'react-native';

import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';
import {
  FREE_ENTITLEMENT,
  PLAN_IDS,
  type Entitlement,
  type Plan,
  type PlanId,
  type PurchaseResult,
  type SubscriptionService,
} from './SubscriptionService';

/** Decides what the answers of StoreKit and Play Billing mean. */
export class StoreSubscriptionService implements SubscriptionService {
  readonly managementUrl = Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    default: 'https://play.google.com/store/account/subscriptions',
  });

  constructor(
    private readonly billing: StoreBillingModule,
    private readonly productIds: Readonly<Record<PlanId, string>>,
  ) {}

  /** Every other method calls this too, because the connection at launch can fail. */
  init(): Promise<void> {
    return this.billing.connect();
  }

  async getPlans(): Promise<Plan[]> {
    await this.init();
    const productIds = Object.values(this.productIds);
    const products = await this.billing.getProducts(productIds);
    const plans = PLAN_IDS.flatMap((id) =>
      products
        .filter(({ productId }) => productId === this.productIds[id])
        .map(({ priceText, priceAmount, currencyCode }) => ({
          id,
          priceText,
          priceAmount,
          currencyCode,
        })),
    );
    if (plans.length === 0) {
      throw new Error(`The store returned none of the products ${productIds.join(', ')}`);
    }
    return plans;
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    await this.init();
    const status = await this.billing.purchase(this.productIds[planId]);
    if (status !== 'completed') {
      return { status };
    }
    // The user may have paid by now, so an unconfirmed purchase is pending and never failed.
    const entitlement = await this.getEntitlement().catch((error: unknown) => {
      console.warn(`Could not confirm the purchase of plan ${planId}`, error);
      return FREE_ENTITLEMENT;
    });
    return entitlement.isPro ? { status: 'purchased', entitlement } : { status: 'pending' };
  }

  async restore(): Promise<Entitlement | null> {
    await this.init();
    const status = await this.billing.syncPurchases?.();
    return status === 'cancelled' ? null : this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.init();
    const purchases = (await this.billing.getPurchases()).filter(isActivePurchase);
    purchases.forEach((purchase) => this.acknowledgePurchase(purchase));
    for (const plan of PLAN_IDS) {
      const purchase = purchases.find(({ productIds }) =>
        productIds.includes(this.productIds[plan]),
      );
      if (purchase !== undefined) {
        const { expiresAtMs } = purchase;
        const expiresAt = expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
        return { isPro: true, plan, expiresAt };
      }
    }
    return FREE_ENTITLEMENT;
  }

  subscribeToChanges(listener: () => void): () => void {
    const subscription = this.billing.addListener('onPurchasesChange', listener);
    return () => subscription.remove();
  }

  /** Play refunds a purchase that stays unacknowledged for three days, so each query retries. */
  private acknowledgePurchase({ isAcknowledged, purchaseToken, productIds }: StorePurchase): void {
    if (isAcknowledged === false && purchaseToken !== undefined) {
      this.billing
        .acknowledgePurchase?.(purchaseToken)
        .catch((error: unknown) =>
          console.warn(`Could not acknowledge ${productIds.join(', ')}`, error),
        );
    }
  }
}

function isActivePurchase({
  isPaid = true,
  isSuspended,
  isRevoked,
  isUpgraded,
}: StorePurchase): boolean {
  return isPaid && !isSuspended && !isRevoked && !isUpgraded;
}
