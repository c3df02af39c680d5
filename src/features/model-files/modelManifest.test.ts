import { MODEL_MANIFEST, parseManifest } from './modelManifest';

test.each([
  ['url', 'http://127.0.0.1/model.onnx'],
  ['sha256', '309c8469'],
  ['sizeBytes', 0],
  ['id', 'unused'],
])('an entry with the %s %s is refused', (name, value) => {
  expect(() => parseManifest([{ ...MODEL_MANIFEST[0], [name]: value }])).toThrow(name);
});
