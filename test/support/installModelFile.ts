import type { PartGuide } from '../../src/core/vector/partGuide';
import { MODEL_MANIFEST } from '../../src/features/model-files/modelManifest';
import { getModelFilePath } from '../../src/storage/ModelFileRepository';
import { replaceEngineCalls } from './engineCalls';
import type { TestServices } from './renderWithProviders';

/** Stores a file of the model's size as ready. It cannot run: see `stubPartGuide`. */
export async function installModelFile({ platform, storage }: TestServices): Promise<void> {
  const [model] = MODEL_MANIFEST;
  const data = Buffer.alloc(model.sizeBytes).toString('base64');
  await platform.files.writeFile(getModelFilePath(model), data);
  await storage.modelFiles.saveState(model, 'ready');
}

/** Answers `findPartGuide` with `guide`. The real engine answers every other call. */
export function stubPartGuide(guide: PartGuide | null) {
  return replaceEngineCalls('findPartGuide', () => Promise.resolve({ guide }));
}
