import { expect, test } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';

test('a preference persists across a restart', async () => {
  const { storage, reopenStorage } = await createTestStorage();

  await storage.preferences.updatePreferences({ units: 'in' });

  expect((await reopenStorage()).preferences.getPreferences().units).toBe('in');
});

test('a failed save leaves the preference unchanged', async () => {
  const { storage, database } = await createTestStorage();
  database.isDiskFull = true;

  await storage.preferences.updatePreferences({ units: 'in' }).catch(() => {});

  expect(storage.preferences.getPreferences().units).toBe('mm');
});

test.each(['"furlong"', '{not json'])(
  'the stored value %s falls back to the default',
  async (valueJson) => {
    const { database, reopenStorage } = await createTestStorage();
    await database.runTransaction([
      { sql: "INSERT INTO preferences VALUES ('units', ?)", parameters: [valueJson] },
    ]);

    expect((await reopenStorage()).preferences.getPreferences().units).toBe('mm');
  },
);
