import { FakeSubscriptionService } from '../dev/FakeSubscriptionService';
import { loadPlans, PLANS_TIMEOUT_MS } from '../src/features/subscription/paywall/usePlans';

beforeEach(() => void jest.useFakeTimers());

afterEach(() => void jest.useRealTimers());

function loadFromStore(delayMs: number) {
  const store = new FakeSubscriptionService();
  store.delayMs = delayMs;
  const plans = loadPlans(store, new AbortController().signal);
  jest.advanceTimersByTime(Math.min(delayMs, PLANS_TIMEOUT_MS));
  return plans;
}

test('a store that answers within the timeout gives its plans', async () => {
  expect(await loadFromStore(PLANS_TIMEOUT_MS - 1)).toHaveLength(3);
});

test('a store that never answers rejects at the timeout', async () => {
  await expect(loadFromStore(Infinity)).rejects.toThrow(`${PLANS_TIMEOUT_MS} ms`);
});
