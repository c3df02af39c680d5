export { AdBannerSlot } from './AdBannerSlot';
export { AdConsentRow } from './AdConsentRow';
export { AdProvider } from './AdProvider';
export { useExportInterstitial } from './useExportInterstitial';
