import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePlatform } from '../../../platform/PlatformContext';
import type { Plan, SubscriptionService } from '../../../platform/subscription/SubscriptionService';

/** Longer keeps the user waiting for an unreachable store; shorter fails on a slow connection. */
export const PLANS_TIMEOUT_MS = 10_000;

export function usePlans(): UseQueryResult<Plan[]> {
  const { subscriptions } = usePlatform();
  return useQuery({
    queryKey: ['plans'],
    queryFn: ({ signal }) => loadPlans(subscriptions, signal),
  });
}

/** Rejects after `PLANS_TIMEOUT_MS`. `signal` stops the timer when the Paywall closes. */
export function loadPlans(
  subscriptions: SubscriptionService,
  signal: AbortSignal,
): Promise<Plan[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getPlans did not settle within ${PLANS_TIMEOUT_MS} ms`)),
      PLANS_TIMEOUT_MS,
    );
    signal.addEventListener('abort', () => clearTimeout(timer));
    subscriptions
      .getPlans()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
