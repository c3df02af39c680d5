/** Renders each preset's SCAD export with other values (`-D`), and compares it with the engine. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { subtractVectors3 } from '../../src/core/geometry/vector3';
import {
  buildModelBodies,
  createModel,
  type ParametricModel,
} from '../../src/core/presets/parametricModel';
import { PARAMETRIC_MODEL_SCHEMA } from '../../src/core/presets/validation';
import { measureMesh } from '../../src/engine/meshes/measureMesh';
import { connectMesh } from '../../src/engine/meshes/topology';
import type { SolidMetrics, SolidSource } from '../../src/engine/protocol/solidApi';
import { evaluateSolid } from '../../src/engine/solids/evaluateCsg';
import { EXPORT_TESSELLATION } from '../../src/engine/solids/tessellation';
import { writeSolidFile } from '../engine/writeSolidFile';
import { runInTemporaryDirectory } from '../runInTemporaryDirectory';

const VOLUME_TOLERANCE = 0.002;
const BOUNDS_TOLERANCE_MM = 0.02;

/** Together they change every parameter and take each branch of each template. */
const MODELS: readonly ParametricModel[] = [
  createModel('l_bracket', { widthMm: 18, depthMm: 55, heightMm: 70, holeCountPerLeg: 3 }),
  createModel('l_bracket', { wallMm: 2.5, boreMm: 0, chamferMm: 0 }),
  createModel('spur_gear', { teeth: 9, moduleMm: 3, boreMm: 6, chamferMm: 1, backlashMm: 0.3 }),
  createModel('spur_gear', { teeth: 41, moduleMm: 0.8, heightMm: 3, chamferMm: 0 }),
  createModel('flange', {
    widthMm: 50,
    heightMm: 12,
    wallMm: 3,
    boreMm: 10,
    chamferMm: 3,
    boltCount: 3,
    boltCircleDiameterMm: 30,
    boltHoleDiameterMm: 4,
  }),
  createModel('flange', { boreMm: 0, chamferMm: 0, boltCount: 0 }),
  createModel('enclosure', { widthMm: 45, depthMm: 70, heightMm: 20, chamferMm: 2, hasLid: true }),
  createModel('enclosure', { wallMm: 16, boreMm: 0, chamferMm: 0, clearanceMm: 1, hasLid: true }),
];

function renderScad(scadPath: string, definitions: object): SolidMetrics {
  const stlPath = `${scadPath}.stl`;
  const options = Object.entries(definitions).flatMap((entry) => ['-D', entry.join('=')]);
  execFileSync(
    'openscad',
    ['--hardwarnings', '--export-format=asciistl', ...options, '-o', stlPath, scadPath],
    { stdio: 'pipe' },
  );
  const vertexLines = [...readFileSync(stlPath, 'utf8').matchAll(/vertex (\S+) (\S+) (\S+)/g)];
  return measureMesh(
    connectMesh({
      positions: new Float32Array(vertexLines.flatMap((match) => match.slice(1).map(Number))),
      indices: Uint32Array.from(vertexLines.keys()),
    }),
  );
}

function compareMetrics(label: string, actual: SolidMetrics, expected: SolidMetrics): void {
  const volumeError = Math.abs(actual.volumeMm3 / expected.volumeMm3 - 1);
  const boundsErrorMm = Math.max(
    ...subtractVectors3(actual.bounds.min, expected.bounds.min).map(Math.abs),
    ...subtractVectors3(actual.bounds.max, expected.bounds.max).map(Math.abs),
  );
  const isMatch = volumeError <= VOLUME_TOLERANCE && boundsErrorMm <= BOUNDS_TOLERANCE_MM;
  const errors = `volume ${(100 * volumeError).toFixed(3)}%, bounds ${boundsErrorMm.toFixed(4)} mm`;
  console.log(`${isMatch ? 'valid' : 'FAIL '}  ${label}  ${errors}`);
  if (!isMatch) {
    process.exitCode = 1;
  }
}

async function checkModel(model: ParametricModel, directory: string): Promise<void> {
  const bodies = buildModelBodies(PARAMETRIC_MODEL_SCHEMA.assert(model));
  const expected = measureMesh(await evaluateSolid(bodies, EXPORT_TESSELLATION));

  const defaultSource: SolidSource = { kind: 'preset', model: createModel(model.preset) };
  const templatePath = await writeSolidFile(defaultSource, 'scad', directory);
  compareMetrics(`${model.preset} template`, renderScad(templatePath, model.params), expected);

  const treePath = await writeSolidFile({ kind: 'csg', bodies }, 'scad', directory);
  compareMetrics(`${model.preset} CSG tree`, renderScad(treePath, {}), expected);
}

for (const model of MODELS) {
  await runInTemporaryDirectory((directory) => checkModel(model, directory));
}
