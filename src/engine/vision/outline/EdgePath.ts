import { resamplePolyline } from '../../contours/Polyline';
import type { SampleLine } from './edgeProfile';

/** A closed boundary in photo pixels, with a unit normal at each point that leaves the part. */
export interface EdgePath {
  readonly pointCount: number;
  /** x0, y0, x1, y1, … */
  readonly coordinates: Float64Array;
  readonly normals: Float64Array;
}

/** Applies the kernel [1, 2, 1] / 4 `passCount` times to a cyclic sequence of `stride` values each. */
export function smoothCyclic(
  values: Float64Array,
  stride: number,
  passCount: number,
): Float64Array {
  const { length } = values;
  let source = values.slice();
  let target = new Float64Array(length);
  for (let pass = 0; pass < passCount; pass++) {
    for (let index = 0; index < length; index++) {
      const previous = source[index < stride ? index - stride + length : index - stride];
      const next = source[index + stride < length ? index + stride : index + stride - length];
      target[index] = (previous + 2 * source[index] + next) / 4;
    }
    [source, target] = [target, source];
  }
  return source;
}

/** Normals come from a smoother curve than the points, so that neighbouring normals do not cross. */
const NORMAL_PASS_COUNT = 3;

/** Resamples `boundary`, which has the part on its right, at `spacingPx` and smooths it slightly. */
export function createEdgePath(boundary: Float64Array, spacingPx: number): EdgePath {
  const samples = resamplePolyline({ coordinates: boundary, closed: true }, spacingPx);
  const coordinates = smoothCyclic(samples.coordinates, 2, 1);
  const guide = smoothCyclic(coordinates, 2, NORMAL_PASS_COUNT);
  const { length } = coordinates;
  const normals = new Float64Array(length);
  for (let offset = 0; offset < length; offset += 2) {
    const previous = (offset + length - 2) % length;
    const next = (offset + 2) % length;
    const tangentX = guide[next] - guide[previous];
    const tangentY = guide[next + 1] - guide[previous + 1];
    const norm = Math.sqrt(tangentX * tangentX + tangentY * tangentY) || 1;
    normals[offset] = tangentY / norm;
    normals[offset + 1] = -tangentX / norm;
  }
  return { pointCount: length / 2, coordinates, normals };
}

/** Returns `count` positions along the normal of point `index`, centred `shiftPx` outside it. */
export function getNormalLine(
  { coordinates, normals }: EdgePath,
  index: number,
  count: number,
  stepPx: number,
  shiftPx: number = 0,
): SampleLine {
  const normalX = normals[index * 2];
  const normalY = normals[index * 2 + 1];
  const startPx = shiftPx - (stepPx * (count - 1)) / 2;
  return {
    xPx: coordinates[index * 2] + startPx * normalX,
    yPx: coordinates[index * 2 + 1] + startPx * normalY,
    stepX: stepPx * normalX,
    stepY: stepPx * normalY,
    count,
  };
}
