import type { StorePurchase } from '../../../modules/store-billing';
import { StoreSubscriptionService } from './StoreSubscriptionService';

const PRODUCT_IDS = { weekly: 'pro.week', monthly: 'pro.month', yearly: 'pro.year' };
const PLAY_PURCHASE: StorePurchase = {
  productIds: ['pro.month'],
  isPaid: true,
  isSuspended: false,
  isAcknowledged: false,
  purchaseToken: 'token',
};
const APPLE_PURCHASE: StorePurchase = {
  productIds: ['pro.year'],
  isRevoked: false,
  isUpgraded: false,
  expiresAtMs: Date.parse('2020-01-01T00:00:00Z'),
};

function createProduct(productId: string) {
  return { productId, priceText: '1,99 €', priceAmount: 1.99, currencyCode: 'EUR' };
}

function createService(purchases: StorePurchase[] = []) {
  const billing = {
    connect: jest.fn().mockResolvedValue(undefined),
    getProducts: jest.fn().mockResolvedValue(Object.values(PRODUCT_IDS).map(createProduct)),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    purchase: jest.fn().mockResolvedValue('completed'),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue('completed'),
    addListener: jest.fn(),
  };
  return { billing, service: new StoreSubscriptionService(billing, PRODUCT_IDS) };
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));

describe('getPlans', () => {
  test('lists the longest period first, with the store’s price text', async () => {
    const plans = await createService().service.getPlans();

    expect(plans.map(({ id, priceText }) => [id, priceText])).toEqual([
      ['yearly', '1,99 €'],
      ['monthly', '1,99 €'],
      ['weekly', '1,99 €'],
    ]);
  });

  test('omits a plan that the store does not sell', async () => {
    const { billing, service } = createService();
    billing.getProducts.mockResolvedValue([createProduct('pro.month')]);

    expect(await service.getPlans()).toMatchObject([{ id: 'monthly' }]);
  });

  test('rejects when the store returns no product', async () => {
    const { billing, service } = createService();
    billing.getProducts.mockResolvedValue([]);

    await expect(service.getPlans()).rejects.toThrow('pro.week');
  });
});

describe('getEntitlement', () => {
  test('a Play purchase is Pro without an expiry', async () => {
    const entitlement = await createService([PLAY_PURCHASE]).service.getEntitlement();

    expect(entitlement).toEqual({ isPro: true, plan: 'monthly', expiresAt: null });
  });

  test('an Apple purchase in its grace period is Pro', async () => {
    const entitlement = await createService([APPLE_PURCHASE]).service.getEntitlement();

    expect(entitlement).toEqual({
      isPro: true,
      plan: 'yearly',
      expiresAt: '2020-01-01T00:00:00.000Z',
    });
  });

  test.each([
    ['pending', { ...PLAY_PURCHASE, isPaid: false }],
    ['suspended', { ...PLAY_PURCHASE, isSuspended: true }],
    ['revoked', { ...APPLE_PURCHASE, isRevoked: true }],
    ['upgraded', { ...APPLE_PURCHASE, isUpgraded: true }],
    ['of another product', { ...APPLE_PURCHASE, productIds: ['other'] }],
  ])('a purchase that is %s grants nothing', async (_description, purchase) => {
    expect((await createService([purchase]).service.getEntitlement()).isPro).toBe(false);
  });

  test('a failed connection rejects instead of reporting a free user', async () => {
    const { billing, service } = createService();
    billing.connect.mockRejectedValue(new Error('unavailable'));

    await expect(service.getEntitlement()).rejects.toThrow('unavailable');
  });

  test('only paid purchases without an acknowledgement are acknowledged', async () => {
    const { billing, service } = createService([
      PLAY_PURCHASE,
      { ...PLAY_PURCHASE, purchaseToken: 'pending', isPaid: false },
      { ...PLAY_PURCHASE, purchaseToken: 'acknowledged', isAcknowledged: true },
    ]);

    await service.getEntitlement();

    expect(billing.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  test('a failed acknowledgement still grants Pro', async () => {
    const { billing, service } = createService([PLAY_PURCHASE]);
    billing.acknowledgePurchase.mockRejectedValue(new Error('offline'));

    expect((await service.getEntitlement()).isPro).toBe(true);
  });
});

describe('purchase', () => {
  test('buys the plan’s product and returns the new entitlement', async () => {
    const { billing, service } = createService([PLAY_PURCHASE]);

    const result = await service.purchase('monthly');

    expect(billing.purchase).toHaveBeenCalledWith('pro.month');
    expect(result).toMatchObject({ status: 'purchased', entitlement: { plan: 'monthly' } });
  });

  test('a completed sheet with an unpaid purchase is pending', async () => {
    const { service } = createService([{ ...PLAY_PURCHASE, isPaid: false }]);

    expect(await service.purchase('monthly')).toEqual({ status: 'pending' });
  });

  test('a completed sheet whose confirmation fails is pending', async () => {
    const { billing, service } = createService();
    billing.getPurchases.mockRejectedValue(new Error('offline'));

    expect(await service.purchase('monthly')).toEqual({ status: 'pending' });
  });

  test.each(['cancelled', 'pending'])('the store’s "%s" is passed on', async (status) => {
    const { billing, service } = createService();
    billing.purchase.mockResolvedValue(status);

    expect(await service.purchase('weekly')).toEqual({ status });
  });
});

test('only restore synchronises with the App Store, which may ask for a password', async () => {
  const { billing, service } = createService();

  await service.getEntitlement();
  await service.restore();

  expect(billing.syncPurchases).toHaveBeenCalledTimes(1);
});

test('a dismissed sign-in prompt gives restore no result', async () => {
  const { billing, service } = createService();
  billing.syncPurchases.mockResolvedValue('cancelled');

  expect(await service.restore()).toBeNull();
});
