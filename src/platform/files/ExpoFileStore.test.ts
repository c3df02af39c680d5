import { Directory, Paths } from 'expo-file-system';

import { ExpoFileStore } from './ExpoFileStore';
import { StorageFullError } from './StorageFullError';

// jest-expo's mock of the native module keeps files in memory.
function createStore() {
  return new ExpoFileStore(new Directory(Paths.document, expect.getState().currentTestName ?? ''));
}

test('a write creates its parent directories', async () => {
  const store = createStore();

  await store.writeFile('projects/a/photo', 'AAEC');

  expect(await store.readFile('projects/a/photo')).toBe('AAEC');
});

test('a copy creates its parent directories', async () => {
  const store = createStore();
  await store.writeFile('projects/a/photo', 'AAEC');

  await store.copyFile('projects/a/photo', 'projects/b/photo');

  expect(await store.listNames('projects/b')).toEqual(['photo']);
});

test('deleting a directory removes its files', async () => {
  const store = createStore();
  await store.writeFile('projects/a/photo', 'AAEC');

  await store.deletePath('projects/a');

  expect(await store.listNames('projects')).toEqual([]);
});

test('deleting a missing path is no error', async () => {
  await expect(createStore().deletePath('projects/missing')).resolves.toBeUndefined();
});

test('an append that cannot fit is refused before the native write', async () => {
  const store = createStore();
  await store.writeFile('backup.zip', 'AAEC');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(2);

  await expect(store.appendFile('backup.zip', 'AwQF')).rejects.toThrow(StorageFullError);
});
