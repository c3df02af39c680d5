/** The `onnx` module: runs U²-Netp through ONNX Runtime. */
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { serveModule } from '../modules/serveModule';
import { MODEL_SIDE } from './crop';
import { locatePart, type PredictSaliency } from './locatePart';

serveModule<'onnx'>(async ({ binary, input: { model, photo, point } }, reportProgress) => {
  env.wasm.wasmBinary = binary;
  // More threads would need SharedArrayBuffer, which the engine page does not have.
  env.wasm.numThreads = 1;
  const session = await InferenceSession.create(model);
  // The first output fuses the six side outputs that follow it.
  const [outputName] = session.outputNames;
  const predictSaliency: PredictSaliency = async (inputTensor) => {
    const tensor = new Tensor('float32', inputTensor, [1, 3, MODEL_SIDE, MODEL_SIDE]);
    const outputs = await session.run({ [session.inputNames[0]]: tensor }, [outputName]);
    return outputs[outputName].data as Float32Array;
  };
  return locatePart(photo, point, predictSaliency, reportProgress);
});
