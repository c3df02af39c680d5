import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Plan } from '../../../platform/subscription/SubscriptionService';

type PlanTexts = Readonly<Record<'title' | 'period' | 'action' | 'terms', MessageDescriptor>>;

/** Returns whole sentences for each period, because other languages inflect them. */
export function getPlanTexts({ id, priceText: price }: Plan): PlanTexts {
  switch (id) {
    case 'yearly':
      return {
        title: msg`Yearly`,
        period: msg`/ year`,
        action: msg`Subscribe for ${price} a year`,
        terms: msg`Renews automatically at ${price} a year. Cancel in your store account at least 24\u00a0hours before renewal.`,
      };
    case 'monthly':
      return {
        title: msg`Monthly`,
        period: msg`/ month`,
        action: msg`Subscribe for ${price} a month`,
        terms: msg`Renews automatically at ${price} a month. Cancel in your store account at least 24\u00a0hours before renewal.`,
      };
    case 'weekly':
      return {
        title: msg`Weekly`,
        period: msg`/ week`,
        action: msg`Subscribe for ${price} a week`,
        terms: msg`Renews automatically at ${price} a week. Cancel in your store account at least 24\u00a0hours before renewal.`,
      };
  }
}
