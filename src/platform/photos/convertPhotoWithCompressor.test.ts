import { getImageMetaData, Image } from 'react-native-compressor';

import { getTemporaryDirectory } from '../files/temporaryFiles';
import { convertPhotoWithCompressor } from './convertPhotoWithCompressor';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('react-native-compressor', () => ({
  getImageMetaData: jest.fn(async () => ({ exif: {} })),
  Image: { compress: jest.fn() },
}));

beforeEach(() => jest.mocked(Image.compress).mockReset().mockResolvedValue('/9j/\nAAAA\n'));

test("Android's line breaks are removed from the result", async () => {
  expect(await convertPhotoWithCompressor('AAEC', 4096)).toBe('/9j/AAAA');
});

test('a file that the system cannot read never reaches the compressor', async () => {
  jest.mocked(getImageMetaData).mockRejectedValueOnce(new Error('NO_PROPERTIES'));

  await expect(convertPhotoWithCompressor('AAEC', 4096)).rejects.toThrow('NO_PROPERTIES');

  expect(Image.compress).not.toHaveBeenCalled();
});

test('a failed conversion leaves no temporary file', async () => {
  jest.mocked(Image.compress).mockRejectedValue(new Error('decode failed'));

  await expect(convertPhotoWithCompressor('AAEC', 4096)).rejects.toThrow('decode failed');

  expect(getTemporaryDirectory('conversion').list()).toEqual([]);
});
