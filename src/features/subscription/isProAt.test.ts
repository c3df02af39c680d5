import type { CachedEntitlement } from '../../storage/EntitlementStore';
import { isProAt } from './isProAt';

const PRO: CachedEntitlement = {
  isPro: true,
  plan: 'yearly',
  expiresAt: null,
  checkedAt: '2027-03-01T12:00:00Z',
};

test.each([
  ['exactly 7 days after the check', '2027-03-08T12:00:00.000Z', true],
  ['1 ms after the 7 days', '2027-03-08T12:00:00.001Z', false],
  ['with checkedAt a minute in the future', '2027-03-01T11:59:00Z', true],
  ['with checkedAt a day in the future', '2027-02-28T12:00:00Z', false],
])('%s (%s), isProAt is %s', (_description, now, expected) => {
  expect(isProAt(PRO, new Date(now))).toBe(expected);
});

test('a past expiresAt does not end Pro', () => {
  const inGracePeriod = { ...PRO, expiresAt: '2027-02-20T00:00:00Z' };

  expect(isProAt(inGracePeriod, new Date(PRO.checkedAt))).toBe(true);
});

test('a recent free answer is not Pro', () => {
  expect(isProAt({ ...PRO, isPro: false }, new Date(PRO.checkedAt))).toBe(false);
});

test('a user whom the store has never confirmed is not Pro', () => {
  expect(isProAt(null, new Date())).toBe(false);
});
