import { loadAssetFile } from '../files/fileOperations';
import { createBundledAssetReader } from './createBundledAssetReader';

jest.mock('../files/fileOperations');
jest.mock('./engineAssets', () => ({ getEngineAssetModule: () => 1 }));

test.each([
  ['once for all of its chunks', true, 1],
  ['again after the system has deleted its copy', false, 2],
])('an asset is loaded %s', async (_, exists, expectedLoadCount) => {
  jest.mocked(loadAssetFile).mockReset().mockResolvedValue({ exists });
  const readAsset = createBundledAssetReader();

  await readAsset('step-binary.wasm', 0, 100);
  await readAsset('step-binary.wasm', 100, 100);

  expect(loadAssetFile).toHaveBeenCalledTimes(expectedLoadCount);
});
