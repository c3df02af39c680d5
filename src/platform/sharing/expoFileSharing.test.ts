import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getDataDirectory } from '../files/dataDirectory';
import { ExpoFileStore } from '../files/ExpoFileStore';
import { StorageFullError } from '../files/StorageFullError';
import { expoFileSharing } from './expoFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { fileName: 'part.dxf', mimeType: 'image/vnd.dxf', path: 'staged.export' };
const ANDROID_URI = 'content://documents/tree/primary%3ACuts/document/primary%3ACuts%2Fpart.dxf';

beforeEach(() => new ExpoFileStore(getDataDirectory()).writeFile(FILE.path, 'AAAA'));

function stubPickedDirectory(uris: readonly string[] = []) {
  const createdFile = { exists: true, write: jest.fn(), delete: jest.fn() };
  const directory = {
    list: () => uris.map((uri) => ({ uri })),
    createFile: jest.fn(() => createdFile),
  };
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory as unknown as Directory);
  return { directory, createdFile };
}

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'a picker that rejects with %s is a cancellation',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await expoFileSharing.saveFile(FILE)).toBe('cancelled');
  },
);

test('a file of the same name in an Android directory is kept', async () => {
  const { directory } = stubPickedDirectory([ANDROID_URI]);

  await expoFileSharing.saveFile(FILE);

  expect(directory.createFile).toHaveBeenCalledWith('part (2).dxf', expect.any(String));
});

test('a full disk leaves no partial file', async () => {
  const { createdFile } = stubPickedDirectory();
  createdFile.write.mockImplementation(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });

  await expect(expoFileSharing.saveFile(FILE)).rejects.toThrow(StorageFullError);

  expect(createdFile.delete).toHaveBeenCalled();
});

test('a shared file name with brackets gives a URI that Android can parse', async () => {
  await expoFileSharing.shareFile({ ...FILE, fileName: 'Plate [v2].dxf' });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/\/shared\/Plate%20%5Bv2%5D\.dxf$/);
});
