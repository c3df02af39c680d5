import { Paths } from 'expo-file-system';

import { runFileWrite } from './runFileWrite';
import { StorageFullError } from './StorageFullError';

function failWrite(message: string, availableBytes: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableBytes);
  return runFileWrite(() => Promise.reject(new Error(message)));
}

test.each([
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.photo” because the volume “User” is out of space.',
])('"%s" is a full disk', async (message) => {
  await expect(failWrite(message, 1e10)).rejects.toThrow(StorageFullError);
});

test('a translated error with little free space is a full disk', async () => {
  await expect(failWrite('Das Volume ist voll.', 1000)).rejects.toThrow(StorageFullError);
});

test('another error with free space is passed on', async () => {
  await expect(failWrite('Permission denied', 1e10)).rejects.not.toThrow(StorageFullError);
});
