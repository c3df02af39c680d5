import { File, Paths } from 'expo-file-system';

import { deleteTemporaryFiles } from './temporaryFiles';

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

test.each(['shared/part.dxf', 'conversion/1', 'Camera/1.jpg', 'ImagePicker/1.heic'])(
  'the cache file %s is deleted',
  (path) => {
    const file = createCacheFile(path);

    deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

test('the copy of a bundled asset is kept', () => {
  const file = createCacheFile('ExponentAsset-1.wasm');

  deleteTemporaryFiles();

  expect(file.exists).toBe(true);
});
