import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';
import { FREE_ENTITLEMENT, type Entitlement } from '../platform/subscription/SubscriptionService';

const PRO: Entitlement = { isPro: true, plan: 'monthly', expiresAt: '2027-04-01T00:00:00.000Z' };
const CHECK_TIME = '2027-03-01T12:00:00.000Z';

beforeEach(() => void vi.setSystemTime(new Date(CHECK_TIME)));

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a check is stored with its time', async () => {
  const { storage, reopenStorage } = await createTestStorage();

  await storage.entitlement.checkEntitlement(async () => PRO);

  const { entitlement } = await reopenStorage();
  expect(entitlement.getEntitlement()).toEqual({ ...PRO, checkedAt: CHECK_TIME });
});

test('a failed check leaves checkedAt unchanged', async () => {
  const { entitlement } = (await createTestStorage()).storage;
  await entitlement.checkEntitlement(async () => PRO);
  vi.setSystemTime(new Date('2027-03-05T12:00:00Z'));

  const check = entitlement.checkEntitlement(() => Promise.reject(new Error('offline')));

  await expect(check).rejects.toThrow('offline');
  expect(entitlement.getEntitlement()).toEqual({ ...PRO, checkedAt: CHECK_TIME });
});

test('a slow check does not replace the result of a later one', async () => {
  const { entitlement } = (await createTestStorage()).storage;
  let resolveSlowCheck = (result: Entitlement): void => void result;
  const slowCheck = entitlement.checkEntitlement(
    () => new Promise((resolve) => (resolveSlowCheck = resolve)),
  );
  await entitlement.checkEntitlement(async () => PRO);

  resolveSlowCheck(FREE_ENTITLEMENT);
  await slowCheck;

  expect(entitlement.getEntitlement()?.isPro).toBe(true);
});

test('a check takes effect on a full disk', async () => {
  const { storage, database } = await createTestStorage();
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  database.isDiskFull = true;

  await storage.entitlement.checkEntitlement(async () => PRO);

  expect(storage.entitlement.getEntitlement()?.isPro).toBe(true);
});

test('an invalid row reads as no entitlement', async () => {
  const { storage, database, reopenStorage } = await createTestStorage();
  await storage.entitlement.checkEntitlement(async () => PRO);

  await database.runTransaction([{ sql: "UPDATE entitlement SET checked_at = 'never'" }]);

  expect((await reopenStorage()).entitlement.getEntitlement()).toBeNull();
});
