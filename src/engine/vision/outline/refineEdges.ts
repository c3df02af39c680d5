import type { Matrix3 } from '../../../core/geometry/matrix3';
import type { RgbaImage } from '../../photos/RgbaImage';
import { createEdgePath, smoothCyclic, type EdgePath } from './EdgePath';
import { computeContrast, locateStep, Q, sampleLine, scoreContrast } from './edgeProfile';
import { findBestStates } from './findBestStates';
import { computeBottomShares } from './removeWalls';
import { computeWalls } from './wallGeometry';

function snapPath(
  image: RgbaImage,
  path: EdgePath,
  topToBottom: Matrix3,
  radius: number,
  reach: number,
): Float64Array {
  const { pointCount, coordinates: c, normals: n } = path;
  const { vectors: w, widthsPx } = computeWalls(path, topToBottom);
  const shares = computeBottomShares(image, path, 4);
  const half = radius + reach,
    count = 2 * half + 1,
    stateCount = 2 * radius + 1;
  const tops = new Float32Array(pointCount * count * 3);
  const bottoms = new Float32Array(pointCount * count * 3);
  const scores = new Float32Array(pointCount * stateCount);
  for (let i = 0; i < pointCount; i++) {
    const h = widthsPx[i];
    const shift = h > 0 && h < Q.thin ? shares[i] * h : 0;
    const x = c[2 * i] - half * n[2 * i],
      y = c[2 * i + 1] - half * n[2 * i + 1];
    sampleLine(
      image,
      x + shift * n[2 * i],
      y + shift * n[2 * i + 1],
      n[2 * i],
      n[2 * i + 1],
      count,
      tops,
      i * count * 3,
    );
    if (h >= Q.thin)
      sampleLine(
        image,
        x + w[2 * i],
        y + w[2 * i + 1],
        n[2 * i],
        n[2 * i + 1],
        count,
        bottoms,
        i * count * 3,
      );
    for (let s = 0; s < stateCount; s++) {
      const o = (i * count + reach + s) * 3;
      let score = scoreContrast(computeContrast(tops, o));
      if (h >= Q.thin)
        score =
          score * (1 - (1 - Q.minor) * shares[i]) +
          scoreContrast(computeContrast(bottoms, o)) * (Q.minor + (1 - Q.minor) * shares[i]);
      scores[i * stateCount + s] = score - Q.dist * Math.abs(s - radius);
    }
  }
  const states = findBestStates(scores, stateCount, Q.change);
  const preferences = new Float64Array(pointCount);
  for (let i = 0; i < pointCount; i++) {
    const o = (i * count + reach + states[i]) * 3;
    if (widthsPx[i] >= Q.thin)
      preferences[i] =
        Q.topv * computeContrast(bottoms, o) * (0.3 + shares[i]) - computeContrast(tops, o);
  }
  const smoothed = smoothCyclic(preferences, 1, 4);
  const result = new Float64Array(pointCount * 2);
  for (let i = 0; i < pointCount; i++) {
    const o = (i * count + reach + states[i]) * 3;
    const offset =
      states[i] -
      radius +
      locateStep(widthsPx[i] >= Q.thin && smoothed[i] > 0 ? bottoms : tops, o, reach);
    result[2 * i] = c[2 * i] + offset * n[2 * i];
    result[2 * i + 1] = c[2 * i + 1] + offset * n[2 * i + 1];
  }
  return result;
}

export function refineBoundary(
  image: RgbaImage,
  boundary: Float64Array,
  topToBottom: Matrix3,
  cellSizePx: number,
): Float64Array {
  const coarse = snapPath(
    image,
    createEdgePath(boundary, Math.max(2, cellSizePx)),
    topToBottom,
    cellSizePx + 2,
    2,
  );
  return snapPath(image, createEdgePath(coarse, 2), topToBottom, 2, 2);
}
