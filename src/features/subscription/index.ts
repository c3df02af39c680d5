export { FREE_EXPORTS_PER_DAY, readRemainingExportCount } from './allowance';
export { ExportAllowance } from './ExportAllowance';
export { PaywallScreen } from './paywall/PaywallScreen';
export { PaywallOpenerContext, usePaywallOpener } from './PaywallOpenerContext';
export { SubscriptionGroup } from './SubscriptionGroup';
export { useEntitlementRefresh } from './useEntitlementRefresh';
export { useIsPro } from './useIsPro';
