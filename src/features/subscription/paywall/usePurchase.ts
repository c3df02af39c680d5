import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';

import { usePlatform } from '../../../platform/PlatformContext';
import type { PlanId } from '../../../platform/subscription/SubscriptionService';
import { useStorage } from '../../../storage/StorageContext';
import { useToast } from '../../../ui/components/ToastProvider';

export interface Purchase {
  /** `pending`: the store waits for a payment or for a family organiser's approval. */
  readonly state: 'idle' | 'purchasing' | 'pending';
  purchasePlan(planId: PlanId): void;
}

export function usePurchase(): Purchase {
  const { t } = useLingui();
  const { subscriptions, haptics } = usePlatform();
  const { entitlement } = useStorage();
  const showToast = useToast();
  const [state, setState] = useState<Purchase['state']>('idle');
  // A ref, unlike state, is already set when the second press of a double tap arrives.
  const isRunning = useRef(false);

  async function runPurchase(planId: PlanId): Promise<Purchase['state']> {
    try {
      const result = await subscriptions.purchase(planId);
      if (result.status === 'purchased') {
        await entitlement.checkEntitlement(async () => result.entitlement);
      } else if (result.status === 'cancelled') {
        showToast({ message: t`Purchase cancelled` });
      }
      return result.status === 'pending' ? 'pending' : 'idle';
    } catch (error) {
      console.warn(`Could not purchase plan ${planId}`, error);
      haptics.playFeedback('error');
      showToast({
        tone: 'error',
        message: t`The store couldn’t complete the purchase. Try again.`,
      });
      return 'idle';
    }
  }

  async function purchasePlan(planId: PlanId): Promise<void> {
    if (!isRunning.current) {
      isRunning.current = true;
      setState('purchasing');
      setState(await runPurchase(planId));
      isRunning.current = false;
    }
  }

  return { state, purchasePlan: (planId) => void purchasePlan(planId) };
}
