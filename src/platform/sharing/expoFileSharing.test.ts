import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getDataDirectory } from '../files/dataDirectory';
import { ExpoFileStore } from '../files/ExpoFileStore';
import { StorageFullError } from '../files/StorageFullError';
import { expoFileSharing } from './expoFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { fileName: 'part.dxf', mimeType: 'image/vnd.dxf', path: 'staged.export' };

beforeEach(() => new ExpoFileStore(getDataDirectory()).writeFile(FILE.path, 'AAAA'));

afterEach(() => void jest.restoreAllMocks());

function stubPickedDirectory() {
  const directory = new Directory(Paths.cache, 'picked');
  directory.create({ intermediates: true, idempotent: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'a picker that rejects with %s is a cancellation',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await expoFileSharing.saveFile(FILE)).toBe('cancelled');
  },
);

test('a saved file has the content of the stored file', async () => {
  const directory = stubPickedDirectory();

  await expoFileSharing.saveFile(FILE);

  expect(await new File(directory, 'part.dxf').base64()).toBe('AAAA');
});

test('a save to a full disk rejects with StorageFullError', async () => {
  stubPickedDirectory();
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(expoFileSharing.saveFile(FILE)).rejects.toThrow(StorageFullError);
});

test.each(['50% #2.dxf', '100%25.dxf', '🔩 حشية 歯.dxf'])(
  '%s is shared under that name',
  async (fileName) => {
    await expoFileSharing.shareFile({ ...FILE, fileName });

    const [uri] = jest.mocked(shareAsync).mock.lastCall;
    expect(decodeURIComponent(new URL(uri).pathname)).toContain(`/shared/${fileName}`);
  },
);

test('a shared file name with brackets gives a URI that Android can parse', async () => {
  await expoFileSharing.shareFile({ ...FILE, fileName: 'Plate [v2].dxf' });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/\/shared\/Plate%20%5Bv2%5D\.dxf$/);
});
