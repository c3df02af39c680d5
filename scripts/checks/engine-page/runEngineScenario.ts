import { computeBounds } from '../../../src/core/geometry/bounds';
import { createModel } from '../../../src/core/presets/parametricModel';
import { createVectorPaths } from '../../../src/core/vector/createVectorPaths';
import { DEFAULT_TRACE_SETTINGS } from '../../../src/core/vector/traceSettings';
import { decodeBase64 } from '../../../src/engine/base64';
import { concatenateBytes } from '../../../src/engine/bytes';
import type { EngineClient } from '../../../src/engine/client/EngineClient';
import { CHUNK_BYTE_COUNT } from '../../../src/engine/protocol/channel';
import type { ExportedFile } from '../../../src/engine/protocol/exportApi';
import { unzipSync } from 'fflate';

export const MODEL_PATH = 'model.onnx';
/** The PDF's font lacks these characters, so a browser draws them on a canvas. */
const PROJECT_NAME = '部品';

/** Uses each WebAssembly module of the engine. Returns figures that every JavaScript engine must agree on. */
export async function runEngineScenario(
  engine: EngineClient,
  photoData: string,
  hasModel: boolean,
): Promise<object> {
  const path = 'sample.photo';
  const prepared = await engine.call('preparePhoto', {
    data: photoData,
    path,
    focalLength35Mm: null,
  });
  if (prepared.status !== 'ready') {
    throw new Error(`preparePhoto must accept the sample, received status ${prepared.status}`);
  }
  const photo = { ...prepared.info, path };
  const { candidates } = await engine.call('detectReferences', { photo });
  const point = { xPx: photo.widthPx / 2, yPx: photo.heightPx / 2 };
  const cutOutRequest = { photo, reference: candidates[0], point, modelPath: MODEL_PATH };
  const guide = hasModel ? (await engine.call('findPartGuide', cutOutRequest)).guide : null;
  const { contours } = await engine.call('traceOutlines', {
    photo,
    calibration: { reference: candidates[0], thicknessMm: null },
    settings: { ...DEFAULT_TRACE_SETTINGS, guides: guide ? [guide] : [] },
  });
  const packOptions = { projectName: PROJECT_NAME, isZipPack: true, unit: 'mm' } as const;
  const vectorPack = await engine.call('exportVector', {
    ...packOptions,
    paths: createVectorPaths(contours),
    kerfMm: 0.2,
    formats: ['dxf', 'svg', 'png', 'jpg', 'pdf'],
    isDxfLinesOnly: false,
  });
  const vectorFileNames = await listPackedFileNames(engine, vectorPack);
  const solidPack = await engine.call('exportSolid', {
    ...packOptions,
    source: { kind: 'preset', model: createModel('flange') },
    formats: ['stl', 'obj', 'glb', '3mf', 'step', 'scad', 'png', 'jpg'],
  });
  const { width, height } = computeBounds(contours);
  return {
    hasGuide: guide !== null,
    contourCount: contours.length,
    sizeMm: [width.toFixed(1), height.toFixed(1)],
    fileNames: [...vectorFileNames, ...(await listPackedFileNames(engine, solidPack))],
  };
}

async function listPackedFileNames(
  engine: EngineClient,
  { exportId, byteCount }: ExportedFile,
): Promise<string[]> {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    chunks.push(decodeBase64(await engine.call('readExportChunk', { exportId, offset })));
  }
  return Object.keys(unzipSync(concatenateBytes(chunks)));
}
