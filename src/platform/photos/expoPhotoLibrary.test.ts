import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getImageMetaData, Image } from 'react-native-compressor';

import { readPhoto } from '../../../test/support/readPhoto';
import { MAX_PHOTO_BYTE_COUNT } from '../../core/photoLimits';
import { writeBase64File } from '../files/fileOperations';
import { expoPhotoLibrary } from './expoPhotoLibrary';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('react-native-compressor', () => ({
  getImageMetaData: jest.fn(),
  Image: { compress: jest.fn() },
}));

const SIZE_200_MP = { width: 16_320, height: 12_240 };
const SIZE_400_MP = { width: 20_000, height: 20_000 };

async function stubPickedFile(fields = {}) {
  const file = new File(Paths.cache, 'ImagePicker/photo.jpg');
  await writeBase64File(file, 'AAEC');
  const asset = { uri: file.uri, type: 'image', width: 4032, height: 3024, ...fields };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

function pickPhoto() {
  return expoPhotoLibrary.pickPhoto(jest.fn());
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(File.prototype, 'base64');
  jest.mocked(getImageMetaData).mockResolvedValue({ exif: {} });
  jest.mocked(Image.compress).mockResolvedValue('/9j/');
});

test('a 12 MP photo is returned unchanged', async () => {
  await stubPickedFile();

  expect(await pickPhoto()).toEqual({ data: 'AAEC', focalLength35Mm: null });
});

test('a PNG with the extension .jpg is returned unchanged, for the engine to identify', async () => {
  const { data } = readPhoto('test/fixtures/photo-formats/palette.png');
  await writeBase64File(await stubPickedFile({ mimeType: 'image/jpeg' }), data);

  expect(await pickPhoto()).toMatchObject({ data });
});

test('a cancelled picker gives null', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toBeNull();
});

test('a photo past the pixel limit is refused unread', async () => {
  await stubPickedFile(SIZE_400_MP);

  await expect(pickPhoto()).rejects.toMatchObject({ problem: 'tooLarge' });

  expect(File.prototype.base64).not.toHaveBeenCalled();
});

test('a file past the byte limit is refused unread', async () => {
  await stubPickedFile();
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(MAX_PHOTO_BYTE_COUNT + 1);

  await expect(pickPhoto()).rejects.toMatchObject({ problem: 'tooLarge' });

  expect(File.prototype.base64).not.toHaveBeenCalled();
});

test('a 200 MP photo is reduced without passing through JavaScript', async () => {
  await stubPickedFile(SIZE_200_MP);

  expect(await pickPhoto()).toMatchObject({ data: '/9j/' });
  expect(File.prototype.base64).not.toHaveBeenCalled();
});

test.each([
  ['iOS', { '{Exif}': { FocalLenIn35mmFilm: 24 } }],
  ['Android', { FocalLengthIn35mmFilm: '24' }],
])('a reduced photo keeps the focal length that %s reports', async (_system, exif) => {
  await stubPickedFile(SIZE_200_MP);
  jest.mocked(getImageMetaData).mockResolvedValue({ exif });

  expect(await pickPhoto()).toMatchObject({ focalLength35Mm: 24 });
});

test('a failed reduction is named as the problem', async () => {
  await stubPickedFile(SIZE_200_MP);
  jest.mocked(Image.compress).mockRejectedValue(new Error('OutOfMemoryError'));

  await expect(pickPhoto()).rejects.toMatchObject({ problem: 'notReduced' });
});

test.each([
  ['read', {}],
  ['reduced', SIZE_200_MP],
  ['refused', SIZE_400_MP],
])('the copy of a photo that was %s is deleted', async (_outcome, size) => {
  const file = await stubPickedFile(size);

  await Promise.allSettled([pickPhoto()]);

  expect(file.exists).toBe(false);
});

test("the user's own file, which Android returns without a media type, is kept", async () => {
  const file = await stubPickedFile({ type: null, width: 0, height: 0 });

  await pickPhoto();

  expect(file.exists).toBe(true);
});
