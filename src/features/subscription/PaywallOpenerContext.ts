import { createRequiredContext } from '../../platform/createRequiredContext';

/** Opens the Paywall above the current screen. It is a context so that no export can omit it. */
export const [PaywallOpenerContext, usePaywallOpener] =
  createRequiredContext<() => void>('PaywallOpenerContext');
