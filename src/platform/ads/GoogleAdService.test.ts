import { AdsConsent, InterstitialAd } from 'react-native-google-mobile-ads';

import { GoogleAdService } from './GoogleAdService';

jest.mock('react-native-google-mobile-ads', () => ({
  AdEventType: { CLOSED: 'closed', ERROR: 'error' },
  AdsConsent: {
    gatherConsent: jest.fn(),
    getConsentInfo: jest.fn(),
    getGdprApplies: jest.fn(),
    getUserChoices: jest.fn(),
    showPrivacyOptionsForm: jest.fn(),
  },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
  InterstitialAd: { createForAdRequest: jest.fn() },
}));

const ANSWERED_INFO = { canRequestAds: true, privacyOptionsRequirementStatus: 'REQUIRED' };
const consent = jest.mocked(AdsConsent);
let service: GoogleAdService;

/** Loads an interstitial that emits `eventType` when it is shown. */
function loadInterstitial({ loaded = true, eventType = 'closed' } = {}) {
  const listeners = new Map<string, (payload: unknown) => void>();
  const interstitial = {
    loaded,
    load: jest.fn(),
    destroy: jest.fn(),
    addAdEventListener: (type: string, listener: () => void) => listeners.set(type, listener),
    show: jest.fn(async () => listeners.get(eventType)?.(new Error('show failed'))),
  };
  jest.mocked(InterstitialAd.createForAdRequest).mockReturnValue(interstitial);
  service.loadInterstitial();
  return interstitial;
}

afterEach(() => void jest.useRealTimers());

beforeEach(() => {
  consent.gatherConsent.mockResolvedValue(ANSWERED_INFO);
  consent.showPrivacyOptionsForm.mockResolvedValue(ANSWERED_INFO);
  consent.getGdprApplies.mockResolvedValue(true);
  consent.getUserChoices.mockResolvedValue({ storeAndAccessInformationOnDevice: true });
  service = new GoogleAdService({ bannerUnitId: 'banner', interstitialUnitId: 'interstitial' });
});

test('refusing storage on the device is a denied answer that can be changed', async () => {
  consent.getUserChoices.mockResolvedValue({ storeAndAccessInformationOnDevice: false });

  expect(await service.gatherConsent()).toEqual({
    canRequestAds: true,
    answer: 'denied',
    canChange: true,
  });
});

test('a region without a consent form has no answer to change', async () => {
  consent.gatherConsent.mockResolvedValue({
    canRequestAds: true,
    privacyOptionsRequirementStatus: 'NOT_REQUIRED',
  });
  consent.getGdprApplies.mockResolvedValue(false);

  expect(await service.gatherConsent()).toEqual({
    canRequestAds: true,
    answer: 'unknown',
    canChange: false,
  });
});

test('an unreachable consent server falls back to the previous answer', async () => {
  consent.gatherConsent.mockRejectedValue(new Error('offline'));
  consent.getConsentInfo.mockResolvedValue(ANSWERED_INFO);

  expect((await service.gatherConsent()).answer).toBe('granted');
});

test('an unreachable consent server rejects when there is no previous answer', async () => {
  consent.gatherConsent.mockRejectedValue(new Error('offline'));
  consent.getConsentInfo.mockResolvedValue({ canRequestAds: false });

  await expect(service.gatherConsent()).rejects.toThrow('offline');
});

test('a change of consent discards the loaded interstitial', async () => {
  const interstitial = loadInterstitial();

  await service.changeConsent();
  await service.showInterstitial();

  expect(interstitial.show).not.toHaveBeenCalled();
});

test('a loaded interstitial is shown until it closes', async () => {
  const interstitial = loadInterstitial();

  await service.showInterstitial();

  expect(interstitial.show).toHaveBeenCalledTimes(1);
});

test('an interstitial that is still loading is skipped', async () => {
  const interstitial = loadInterstitial({ loaded: false });

  await service.showInterstitial();

  expect(interstitial.show).not.toHaveBeenCalled();
});

test('an interstitial that fails to open rejects', async () => {
  loadInterstitial({ eventType: 'error' });

  await expect(service.showInterstitial()).rejects.toThrow('show failed');
});

test('an interstitial whose show was rejected is replaced by a new one', async () => {
  loadInterstitial().show.mockRejectedValue(new Error('null-activity'));
  await expect(service.showInterstitial()).rejects.toThrow('null-activity');
  const nextInterstitial = loadInterstitial();

  await service.showInterstitial();

  expect(nextInterstitial.show).toHaveBeenCalledTimes(1);
});

describe('an interstitial that was requested an hour ago', () => {
  function loadExpiredInterstitial() {
    jest.useFakeTimers();
    const interstitial = loadInterstitial();
    jest.advanceTimersByTime(60 * 60 * 1000);
    return interstitial;
  }

  test('is skipped', async () => {
    const interstitial = loadExpiredInterstitial();

    await service.showInterstitial();

    expect(interstitial.show).not.toHaveBeenCalled();
  });

  test('is replaced by the next load', () => {
    loadExpiredInterstitial();

    expect(loadInterstitial().load).toHaveBeenCalledTimes(1);
  });
});
