import { open } from '@op-engineering/op-sqlite';

import { StorageFullError } from '../files/StorageFullError';
import { openOpSqliteDatabase } from './openOpSqliteDatabase';

const mockConnection = { execute: jest.fn(async () => ({ rows: [] })), executeBatch: jest.fn() };
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn(() => mockConnection) }));

const DIRECTORY_URI = 'file:///Application%20Data/data/';

test('the location is a decoded path', async () => {
  await openOpSqliteDatabase(DIRECTORY_URI);

  expect(open).toHaveBeenLastCalledWith(
    expect.objectContaining({ location: '/Application Data/data/' }),
  );
});

test('SQLITE_FULL rejects with StorageFullError', async () => {
  const database = await openOpSqliteDatabase(DIRECTORY_URI);
  mockConnection.executeBatch.mockRejectedValue(Object.assign(new Error('full'), { code: 13 }));

  await expect(database.runTransaction([{ sql: 'DELETE FROM projects' }])).rejects.toThrow(
    StorageFullError,
  );
});

test('an empty transaction succeeds, although op-sqlite rejects an empty batch', async () => {
  const database = await openOpSqliteDatabase(DIRECTORY_URI);
  mockConnection.executeBatch.mockRejectedValue(new Error('No SQL commands provided'));

  await expect(database.runTransaction([])).resolves.toBeUndefined();
});
