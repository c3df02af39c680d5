import { describe, expect, test } from 'vitest';

import { createBox, evaluateNode } from '../../../../test/support/solidFixtures';
import { createCircle } from '../../../core/geometry/contour';
import { extrudeContours, type CsgNode } from '../../../core/geometry/csg';
import { computeDistance } from '../../../core/geometry/point';
import { getBoundsCorners3 } from '../../../core/geometry/vector3';
import { fitCamera } from '../../../core/rendering/camera';
import { decodeDisplayMesh } from '../../../core/rendering/displayMesh';
import { decodeBase64 } from '../../base64';
import { encodeDisplayMesh } from '../../meshes/encodeDisplayMesh';
import { findVisibleEdges } from './findVisibleEdges';
import { renderFaces } from './renderFaces';
import { renderSolidPicture, renderSolidThumbnails } from './renderSolid';

const CUBE = createBox([20, 20, 20]);

async function countLongVisibleEdges(node: CsgNode): Promise<number> {
  const mesh = decodeDisplayMesh(encodeDisplayMesh(await evaluateNode(node)));
  const area = { x: 10, y: 10, width: 280, height: 280 };
  const camera = fitCamera(mesh.bounds, getBoundsCorners3(mesh.bounds), area);
  const faces = renderFaces(mesh, camera, { width: 300, height: 300 });
  const edges = findVisibleEdges(mesh, camera, faces);
  return edges.filter(([start, end]) => computeDistance(start, end) > 40).length;
}

test('nine edges of a cube are visible', async () => {
  expect(await countLongVisibleEdges(CUBE)).toBe(9);
});

test('a cylinder has two silhouette lines', async () => {
  const cylinder = extrudeContours([createCircle({ x: 0, y: 0 }, 10)], 20);

  expect(await countLongVisibleEdges(cylinder)).toBe(2);
});

describe('the picture of a cube', async () => {
  const { width, height, data } = renderSolidPicture(await evaluateNode(CUBE));
  const readPixel = (x: number, y: number): Uint8ClampedArray =>
    data.subarray(4 * (Math.round(y * height) * width + Math.round(x * width)));

  test('has a transparent background', () => {
    expect(readPixel(0.05, 0.05)[3]).toBe(0);
  });

  test('is brightest on top and darkest on the right', () => {
    const [top, front, right] = [readPixel(0.5, 0.25), readPixel(0.4, 0.6), readPixel(0.68, 0.55)];

    expect(top[0]).toBeGreaterThan(front[0]);
    expect(front[0]).toBeGreaterThan(right[0]);
  });

  test('has a translucent shadow on the right', () => {
    expect(readPixel(0.78, 0.68)[3]).toBeGreaterThan(20);
    expect(readPixel(0.78, 0.68)[3]).toBeLessThan(128);
  });
});

test('the thumbnails are 519 × 420 PNG files that differ by scheme', async () => {
  const { light, dark } = await renderSolidThumbnails(await evaluateNode(CUBE));

  const header = new DataView(decodeBase64(light).buffer);

  expect([header.getUint32(16), header.getUint32(20)]).toEqual([519, 420]);
  expect(dark).not.toBe(light);
});
