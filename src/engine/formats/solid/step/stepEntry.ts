/** The entry of the disposable Worker that writes STEP files. */
import { exportSTEP, setOC } from 'replicad';
import initializeOpenCascade from 'replicad-opencascadejs';

import { countNodes } from '../../../../core/geometry/csg';
import { SOLID_PALETTES } from '../../../../core/rendering/solidShading';
import { serveModule } from '../../../modules/serveModule';
import { buildShape } from './buildShape';

/** The approximate progress after OpenCascade has started, and after the shapes are built. */
const STARTED_FRACTION = 0.35;
const BUILT_FRACTION = 0.8;

serveModule<'step'>(async ({ binary, input: { bodies, unit } }, reportProgress) => {
  // OpenCascade prints transfer statistics on its standard output.
  setOC(await initializeOpenCascade({ wasmBinary: binary, print: () => {} }));
  reportProgress(STARTED_FRACTION);

  const nodeCount = bodies.reduce((sum, { node }) => sum + countNodes(node), 0);
  let builtNodeCount = 0;
  const reportNodeBuilt = (): void => {
    builtNodeCount++;
    const fraction = builtNodeCount / nodeCount;
    reportProgress(STARTED_FRACTION + (BUILT_FRACTION - STARTED_FRACTION) * fraction);
  };
  const shapes = bodies.map(({ name, node }) => ({
    name,
    shape: buildShape(node, reportNodeBuilt),
    color: SOLID_PALETTES.light.faces[1],
  }));
  const file = exportSTEP(shapes, { unit: unit === 'in' ? 'inch' : 'mm', modelUnit: 'mm' });
  return new Uint8Array(await file.arrayBuffer());
});
