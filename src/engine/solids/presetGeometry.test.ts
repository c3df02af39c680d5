import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createModelArbitrary } from '../../../test/support/presetModels';
import { evaluateNode, measureNode } from '../../../test/support/solidFixtures';
import { intersectSolids, transformSolid, type CsgNode } from '../../core/geometry/csg';
import { getBoundsSize3, type Vector3 } from '../../core/geometry/vector3';
import { LID_GAP_MM } from '../../core/presets/enclosure';
import {
  buildModelBodies,
  createModel,
  PRESET_IDS,
  type ParametricModel,
} from '../../core/presets/parametricModel';
import { measureMesh } from '../meshes/measureMesh';
import { countTriangles, countVertices } from '../meshes/TriangleMesh';
import { evaluateSolid } from './evaluateCsg';
import { EXPORT_TESSELLATION } from './tessellation';

/** Returns the size of the first body. A gear is measured from its centre, as twice its radius. */
function getStatedSize({ preset, params }: ParametricModel): Vector3 {
  switch (preset) {
    case 'flange':
      return [params.widthMm, params.widthMm, params.heightMm];
    case 'spur_gear': {
      const diameterMm = params.moduleMm * (params.teeth + 2);
      return [diameterMm, diameterMm, params.heightMm];
    }
    default:
      return [params.widthMm, params.depthMm, params.heightMm];
  }
}

async function measureSize(model: ParametricModel): Promise<Vector3> {
  const { bounds } = await measureNode(buildModelBodies(model)[0].node);
  // With an odd tooth count, only the tooth on +x is certain to reach the bounding box.
  return model.preset === 'spur_gear'
    ? [2 * bounds.max[0], 2 * bounds.max[0], bounds.max[2]]
    : getBoundsSize3(bounds);
}

describe.each(PRESET_IDS)('every accepted %s', (preset) => {
  const options = { numRuns: preset === 'spur_gear' ? 10 : 30 };

  test('is manifold', async () => {
    const property = fc.asyncProperty(createModelArbitrary(preset), async (model) => {
      const mesh = await evaluateSolid(buildModelBodies(model), EXPORT_TESSELLATION);

      expect(measureMesh(mesh)).toMatchObject({ isManifold: true, openEdgeCount: 0 });
    });

    await fc.assert(property, options);
  });

  test('has the stated size within 0.02 mm', async () => {
    const property = fc.asyncProperty(createModelArbitrary(preset), async (model) => {
      const size = await measureSize(model);

      getStatedSize(model).forEach((expectedMm, axis) =>
        expect(Math.abs(size[axis] - expectedMm)).toBeLessThan(0.02),
      );
    });

    await fc.assert(property, options);
  });
});

test.each([
  [6, createModel('l_bracket', { holeCountPerLeg: 3 })],
  [9, createModel('flange', { boltCount: 8 })],
  [1, createModel('spur_gear')],
  [1, createModel('enclosure')],
  [0, createModel('enclosure', { boreMm: 0 })],
])('a part with %i through holes has that genus (case %#)', async (holeCount, model) => {
  const mesh = await evaluateNode(buildModelBodies(model)[0].node);

  const eulerCharacteristic = countVertices(mesh) - countTriangles(mesh) / 2;

  expect(1 - eulerCharacteristic / 2).toBe(holeCount);
});

test('the chamfers of a bracket remove four triangular prisms', async () => {
  const measureVolume = async (chamferMm: number): Promise<number> =>
    (
      await measureNode(
        buildModelBodies(createModel('l_bracket', { wallMm: 4, chamferMm }))[0].node,
      )
    ).volumeMm3;

  expect((await measureVolume(0)) - (await measureVolume(3))).toBeCloseTo(4 * 4.5 * 4, 2);
});

describe('the lid of an enclosure', () => {
  const params = { widthMm: 50, heightMm: 30, wallMm: 2, clearanceMm: 0.3, hasLid: true };
  const [base, lid] = buildModelBodies(createModel('enclosure', params));

  /** Returns the material shared with the base when the lid is closed and then moved sideways. */
  function findCollision([x, y]: readonly number[]): CsgNode {
    const closedLid = transformSolid(lid.node, {
      rotationDeg: [180, 0, 0],
      translation: [x - params.widthMm - LID_GAP_MM, y, params.heightMm + params.wallMm + 0.001],
    });
    return intersectSolids([base.node, closedLid]);
  }

  const DIRECTIONS = [
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
  ];

  test('lies on the bed beside the base', async () => {
    const { bounds } = await measureNode(lid.node);

    expect(bounds.min).toEqual([25 + LID_GAP_MM, -30, 0]);
  });

  test.each(DIRECTIONS)('is free just inside its clearance towards (%i, %i)', async (x, y) => {
    await expect(measureNode(findCollision([0.29 * x, 0.29 * y]))).rejects.toMatchObject({
      code: 'solidEmpty',
    });
  });

  test.each(DIRECTIONS)('meets the wall just past its clearance towards (%i, %i)', async (x, y) => {
    const { volumeMm3 } = await measureNode(findCollision([0.31 * x, 0.31 * y]));

    expect(volumeMm3).toBeGreaterThan(1);
  });
});
