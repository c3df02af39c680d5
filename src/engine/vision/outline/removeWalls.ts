import type { Matrix3 } from '../../../core/geometry/matrix3';
import type { RgbaImage } from '../../photos/RgbaImage';
import { paintStroke } from '../image/paintRaster';
import type { PhotoRaster } from '../image/Raster';
import { clampValue } from '../image/statistics';
import { smoothCyclic, type EdgePath } from './EdgePath';
import { computeContrast, convertToLinear, Q, sampleLine, scoreContrast } from './edgeProfile';
import { findBestStates } from './findBestStates';
import { computeWalls } from './wallGeometry';

export function computeBottomShares(
  image: RgbaImage,
  path: EdgePath,
  reachPx: number,
): Float64Array {
  const { pointCount, coordinates: c, normals: n } = path;
  const colors = new Float32Array(6);
  const shares = new Float64Array(pointCount);
  for (let i = 0; i < pointCount; i++) {
    sampleLine(
      image,
      c[2 * i] - reachPx * n[2 * i],
      c[2 * i + 1] - reachPx * n[2 * i + 1],
      2 * reachPx * n[2 * i],
      2 * reachPx * n[2 * i + 1],
      2,
      colors,
      0,
    );
    let product = 0,
      norm = 1e-9;
    for (let k = 0; k < 3; k++) {
      const top = convertToLinear(colors[k]),
        outside = convertToLinear(colors[3 + k]);
      product += (Q.wall * top - outside) * (top - outside);
      norm += (top - outside) ** 2;
    }
    shares[i] = clampValue(product / norm, 0, 1);
  }
  return smoothCyclic(shares, 1, 8);
}

export function measureWallFractions(
  image: RgbaImage,
  path: EdgePath,
  topToBottom: Matrix3,
  cellSizePx: number,
) {
  const { pointCount, coordinates: c, normals: n } = path;
  const walls = computeWalls(path, topToBottom);
  const { vectors: w, widthsPx } = walls;
  const maxWidth = widthsPx.reduce((a, b) => Math.max(a, b), 0);
  const fractions = new Float64Array(pointCount);
  if (maxWidth < 2) return { fractions, walls };
  const stepPx = Math.max(1, cellSizePx / 2);
  const steps = Math.min(24, Math.ceil(maxWidth / stepPx));
  const margin = 2;
  const stateCount = steps + 1 + 2 * margin;
  const count = 2 * steps + 3 + 2 * margin;
  const shares = computeBottomShares(image, path, cellSizePx + 1);
  const contrasts = new Float64Array(pointCount * count);
  const profile = new Float32Array(9);
  const deltas = new Float64Array(pointCount * count * 3);
  const a = new Float32Array(count * 3),
    b = new Float32Array(count * 3);
  for (let i = 0; i < pointCount; i++) {
    if (widthsPx[i] <= 0) continue;
    const sx = w[2 * i] / steps,
      sy = w[2 * i + 1] / steps,
      k = steps + margin + 1;
    sampleLine(
      image,
      c[2 * i] - k * sx - stepPx * 0.75 * n[2 * i],
      c[2 * i + 1] - k * sy - stepPx * 0.75 * n[2 * i + 1],
      sx,
      sy,
      count,
      a,
      0,
    );
    sampleLine(
      image,
      c[2 * i] - k * sx + stepPx * 0.75 * n[2 * i],
      c[2 * i + 1] - k * sy + stepPx * 0.75 * n[2 * i + 1],
      sx,
      sy,
      count,
      b,
      0,
    );
    for (let j = 0; j < count * 3; j++) deltas[i * count * 3 + j] = b[j] - a[j];
  }
  const d = smoothCyclic(deltas, count * 3, 2);
  const scores = new Float32Array(pointCount * stateCount);
  const E = (o: number) =>
    scoreContrast(Math.sqrt((d[o * 3] ** 2 + d[o * 3 + 1] ** 2 + d[o * 3 + 2] ** 2) / 3));
  for (let i = 0; i < pointCount; i++) {
    if (widthsPx[i] <= 0) continue;
    const weight = clampValue((widthsPx[i] - 1) / 3, 0, 1);
    for (let s = 0; s < stateCount; s++) {
      // s - margin steps inward
      const top = i * count + steps + margin + 1 - (s - margin);
      const fraction = clampValue((s - margin) / steps, 0, 1);
      scores[i * stateCount + s] =
        weight * (E(top) + E(top + steps)) + Q.prior * (2 * shares[i] - 1) * fraction;
    }
  }
  const states = findBestStates(scores, stateCount, (Q.wchange * 4) / steps);
  for (let i = 0; i < pointCount; i++)
    fractions[i] = widthsPx[i] > 0 ? clampValue((states[i] - margin) / steps, 0, 1) : 0;
  return { fractions, walls };
}

export function removeWalls(
  image: RgbaImage,
  mask: PhotoRaster,
  paths: readonly EdgePath[],
  topToBottom: Matrix3,
): void {
  const { width, height, cellSizePx, values } = mask;
  for (const path of paths) {
    const { fractions, walls } = measureWallFractions(image, path, topToBottom, cellSizePx);
    const c = path.coordinates,
      w = walls.vectors;
    for (let i = 0; i < path.pointCount; i++) {
      if (fractions[i] <= 0) continue;
      const len = Math.hypot(w[2 * i], w[2 * i + 1]);
      const r = 0.6 * cellSizePx;
      const depth = fractions[i] * len;
      if (depth < r) continue;
      const k = (depth - r) / len;
      const ox = path.normals[2 * i] * r * 0.5,
        oy = path.normals[2 * i + 1] * r * 0.5;
      paintStroke(
        mask,
        [
          { xPx: c[2 * i] + ox, yPx: c[2 * i + 1] + oy },
          { xPx: c[2 * i] - k * w[2 * i], yPx: c[2 * i + 1] - k * w[2 * i + 1] },
        ],
        r,
        0,
      );
    }
  }
}
