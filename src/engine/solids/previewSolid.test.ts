import { beforeAll, describe, expect, test } from 'vitest';

import { createNodeContext } from '../../../scripts/engine/createNodeContext';
import { createBodies } from '../../../test/support/solidFixtures';
import { createCircle } from '../../core/geometry/contour';
import { extrudeContours } from '../../core/geometry/csg';
import { createModel, type ParametricModel } from '../../core/presets/parametricModel';
import { createRectangle } from '../../core/presets/profiles';
import { decodeDisplayMesh } from '../../core/rendering/displayMesh';
import type { ConnectedMesh } from '../meshes/topology';
import { countTriangles, countVertices } from '../meshes/TriangleMesh';
import type { PreviewQuality, SolidPreview } from '../protocol/solidApi';
import { evaluateSolid } from './evaluateCsg';
import { buildFullPreview, limitTriangleCount } from './previewSolid';
import { createSolidHandlers } from './solidHandlers';
import { EXPORT_TESSELLATION } from './tessellation';

async function previewModel(
  model: ParametricModel,
  quality: PreviewQuality,
): Promise<SolidPreview> {
  const source = { kind: 'preset', model } as const;
  return createSolidHandlers().previewSolid({ source, quality }, createNodeContext());
}

const DETAILED_MODELS = [
  createModel('spur_gear', { teeth: 40 }),
  createModel('spur_gear', { teeth: 200, moduleMm: 0.3 }),
  createModel('spur_gear', { teeth: 200, moduleMm: 10, backlashMm: 2 }),
  createModel('flange', { widthMm: 1000, boltCircleDiameterMm: 900, boltCount: 36 }),
  createModel('l_bracket', { widthMm: 200, holeCountPerLeg: 8 }),
];

test.each(DETAILED_MODELS)('a draft of $preset is at most 100 kB (case %#)', async (model) => {
  const preview = await previewModel(model, 'draft');

  expect(JSON.stringify(preview).length).toBeLessThanOrEqual(100_000);
});

test.each(DETAILED_MODELS)(
  'a draft of $preset keeps its volume within 1% (case %#)',
  async (model) => {
    const draft = await previewModel(model, 'draft');
    const full = await previewModel(model, 'full');

    expect(Math.abs(draft.metrics.volumeMm3 / full.metrics.volumeMm3 - 1)).toBeLessThan(0.01);
  },
);

test('a draft of a 200-tooth gear keeps every tooth', async () => {
  const model = createModel('spur_gear', { teeth: 200, moduleMm: 1 });
  const { positions } = decodeDisplayMesh((await previewModel(model, 'draft')).mesh);

  const toothIndices = new Set<number>();
  for (let offset = 0; offset < positions.length; offset += 3) {
    const [x, y] = positions.subarray(offset);
    if (Math.hypot(x, y) > 100.9) {
      toothIndices.add((Math.round((Math.atan2(y, x) / Math.PI) * 100) + 200) % 200);
    }
  }

  expect(toothIndices.size).toBe(200);
});

test('a full preview of a denser solid shows at most 50,000 triangles', async () => {
  const pins = Array.from({ length: 220 }, (_, index) => createCircle({ x: 3 * index, y: 0 }, 1));

  const { mesh, metrics } = await buildFullPreview(createBodies(extrudeContours(pins, 1)));

  expect(metrics.triangleCount).toBeGreaterThan(50_000);
  expect(decodeDisplayMesh(mesh).indices.length / 3).toBeLessThanOrEqual(50_000);
});

// A tenth of the viewer's limit, and of the 3,000 contours of the densest trace.
describe.each([240, 260, 299])('a plate of %i holes in 5,000 triangles', (holeCount) => {
  let mesh: ConnectedMesh;

  beforeAll(async () => {
    const holes = Array.from({ length: holeCount }, (_, index) =>
      createCircle({ x: 5 * (index % 20) - 50, y: 5 * Math.floor(index / 20) - 40 }, 1.5),
    );
    const bodies = createBodies(extrudeContours([createRectangle(110, 90), ...holes], 3));
    mesh = await limitTriangleCount(bodies, await evaluateSolid(bodies, EXPORT_TESSELLATION), 5000);
  });

  test('is within that limit', () => {
    expect(countTriangles(mesh)).toBeLessThanOrEqual(5000);
  });

  test('keeps every hole', () => {
    const eulerCharacteristic = countVertices(mesh) - countTriangles(mesh) / 2;

    expect(1 - eulerCharacteristic / 2).toBe(holeCount);
  });
});

test('an invalid model rejects with solidInvalid', async () => {
  const model = createModel('enclosure', { widthMm: 40, wallMm: 25 });

  await expect(previewModel(model, 'draft')).rejects.toMatchObject({ code: 'solidInvalid' });
});
