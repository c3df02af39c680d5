import { expect, test } from 'vitest';

import { createBox, evaluateNode } from '../../../test/support/solidFixtures';
import { uniteSolids, type CsgNode } from '../../core/geometry/csg';
import type { PrintGeometry } from '../../core/print/printGeometry';
import { measureMesh } from './measureMesh';
import { measurePrintGeometry } from './measurePrintGeometry';

async function measureNode(node: CsgNode): Promise<PrintGeometry> {
  const mesh = await evaluateNode(node);
  return measurePrintGeometry(mesh, measureMesh(mesh));
}

test('a box has its side area, skin area and rim length', async () => {
  expect(await measureNode(createBox([10, 20, 5]))).toMatchObject({
    heightMm: 5,
    sides: { areaMm2: 300 },
    skins: { areaMm2: 400 },
    rimLengthMm: 120,
  });
});

test('the vertical thickness of a plate is its height everywhere', async () => {
  const { skins } = await measureNode(createBox([10, 20, 5]));

  expect(new Set(skins.thicknessSamplesMm)).toEqual(new Set([5]));
});

test('a thin fin gets a share of the samples equal to its share of the side area', async () => {
  const node = uniteSolids([createBox([20, 20, 10]), createBox([20, 0.5, 20], [0, 0, 10])]);

  const { thicknessSamplesMm } = (await measureNode(node)).sides;

  const thinCount = thicknessSamplesMm.filter((thicknessMm) => thicknessMm < 1).length;
  expect(thinCount / thicknessSamplesMm.length).toBeCloseTo(800 / 1620, 1);
});

test('the bands of a stepped part follow its cross-section', async () => {
  const node = uniteSolids([createBox([30, 10, 8]), createBox([10, 10, 8], [0, 0, 8])]);

  const { bandVolumeFractions } = await measureNode(node);

  expect([bandVolumeFractions[0], bandVolumeFractions[15]]).toEqual([3 / 32, 1 / 32]);
});
