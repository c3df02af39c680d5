import { FakeSubscriptionService } from '../FakeSubscriptionService';
import type { Scenario } from '../scenario';

/** Long enough to see each busy state, and within the Paywall's timeout. */
const SLOW_DELAY_MS = 6000;

export function createScenarioStore({
  store,
  purchase,
  network,
}: Scenario): FakeSubscriptionService {
  const service =
    store === 'pro' ? new FakeSubscriptionService() : FakeSubscriptionService.createFreeAccount();
  if (store === 'pro-undated') {
    service.entitlement = { isPro: true, plan: null, expiresAt: null };
  }
  service.isFailing = store === 'failing' || network === 'offline';
  service.delayMs = store === 'slow' ? SLOW_DELAY_MS : 0;
  service.purchaseOutcome = purchase;
  return service;
}
