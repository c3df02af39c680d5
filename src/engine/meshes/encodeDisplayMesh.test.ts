import { expect, test } from 'vitest';

import { createBox, evaluateNode } from '../../../test/support/solidFixtures';
import { createCircle } from '../../core/geometry/contour';
import { extrudeContours, type CsgNode } from '../../core/geometry/csg';
import { getVector3 } from '../../core/geometry/vector3';
import { createRectangle } from '../../core/presets/profiles';
import {
  decodeDisplayMesh,
  NORMAL_SCALE,
  type DisplayMesh,
} from '../../core/rendering/displayMesh';
import { encodeDisplayMesh } from './encodeDisplayMesh';
import { measureMesh } from './measureMesh';
import { connectMesh } from './topology';

const CIRCLE = createCircle({ x: 0, y: 0 }, 2);

async function createDisplayMesh(node: CsgNode): Promise<DisplayMesh> {
  return decodeDisplayMesh(encodeDisplayMesh(await evaluateNode(node)));
}

function measureVolume({ positions, indices }: DisplayMesh): number {
  return measureMesh(connectMesh({ positions, indices: new Uint32Array(indices) })).volumeMm3;
}

test('the decoded triangles enclose the original volume', async () => {
  expect(measureVolume(await createDisplayMesh(createBox([3, 4, 5], [7, 8, 9])))).toBeCloseTo(60);
});

test('a box has its twelve edges as creases', async () => {
  const { creaseEdges } = await createDisplayMesh(createBox([3, 4, 5]));

  expect(creaseEdges.length / 6).toBe(12);
});

test('the side of a cylinder has radial normals', async () => {
  const { positions, normals } = await createDisplayMesh(extrudeContours([CIRCLE], 5));

  const errors = Array.from({ length: positions.length / 3 }, (_, index) => index)
    .filter((index) => normals[3 * index + 2] === 0)
    .map((index) => {
      const [x, y] = getVector3(positions, index);
      const [normalX, normalY] = getVector3(normals, index);
      return Math.hypot(normalX / NORMAL_SCALE - x / 2, normalY / NORMAL_SCALE - y / 2);
    });

  expect(errors).toHaveLength(128);
  expect(Math.max(...errors)).toBeLessThan(0.01);
});

test.each([
  ['a cylinder', [CIRCLE], 64],
  ['a hole', [createRectangle(9, 9), CIRCLE], 0],
])(
  'the silhouette candidates of %s are its convex smooth edges',
  async (_, contours, edgeCount) => {
    const { smoothEdges } = await createDisplayMesh(extrudeContours(contours, 5));

    expect(smoothEdges.length / 6).toBe(edgeCount);
  },
);

test('more than 65,536 vertices take 32-bit indices', async () => {
  const pins = Array.from({ length: 260 }, (_, index) =>
    createCircle({ x: 5 * (index % 20), y: 5 * Math.floor(index / 20) }, 2),
  );

  const mesh = await createDisplayMesh(extrudeContours(pins, 1));

  expect(mesh.indices).toBeInstanceOf(Uint32Array);
  expect(measureVolume(mesh) / (260 * Math.PI * 4)).toBeCloseTo(1, 2);
});
