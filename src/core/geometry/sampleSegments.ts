import type { Segment } from './contour';
import type { Point } from './point';
import { computeSegmentLength, computeSegmentPoint, computeTangentAngle } from './segment';

export interface EdgeSample {
  readonly point: Point;
  readonly tangentRad: number;
}

export function computeTotalLength(segments: readonly Segment[]): number {
  return segments.reduce((sum, segment) => sum + computeSegmentLength(segment), 0);
}

/** Returns points at equal steps of the positive `spacing` along `segments`. */
export function sampleSegments(segments: readonly Segment[], spacing: number): EdgeSample[] {
  const samples: EdgeSample[] = [];
  let distance = spacing / 2;
  for (const segment of segments) {
    const length = computeSegmentLength(segment);
    for (; distance < length; distance += spacing) {
      samples.push({
        point: computeSegmentPoint(segment, distance / length),
        tangentRad: computeTangentAngle(segment, distance / length),
      });
    }
    distance -= length;
  }
  return samples;
}
