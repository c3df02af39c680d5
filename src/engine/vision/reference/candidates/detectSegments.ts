import { computeMedian } from '../../../../core/statistics';
import type { RgbaImage } from '../../../photos/RgbaImage';
import { accumulateColor, computeColorDifference } from '../colorSamples';
import { createEdgeMap, type EdgeMap } from './edgeMap';
import { RunningLineFit } from './RunningLineFit';

/** A larger distance follows curled paper further, and strays into neighbouring texture sooner. */
const MAX_POINT_DISTANCE_PX = 1;
/** Sine of the largest angle between a point's edge and the line (about 22°). */
const MAX_DIRECTION_SINE = 0.38;
/** Points this much fainter than the segment's mean belong to the background's texture. */
const MIN_RELATIVE_CONTRAST = 0.2;
/** A segment bridges gaps up to this fraction of its points: print can match the background. */
const MAX_GAP_FRACTION = 0.3;
const MIN_GAP_PX = 2;
const MIN_POINT_COUNT = 14;
/** Contrast above this makes a segment no more likely to bound a reference. */
const SATURATING_CONTRAST = 40;
/** Every segment has several points, so it is enough to seed from one point in this many. */
const SEED_INTERVAL = 3;
/** Fainter seeds than these lie in texture that would hide their edge anyway. */
const MAX_SEED_COUNT = 12000;
/** Colours this far from a segment tell the boundary of a surface from a thin line on one. */
const FLANK_DISTANCE_PX = 3;
const FLANK_SAMPLE_COUNT = 7;
/** A thin line still counts with this contrast, since a pale card may show only by its shadow. */
const THIN_LINE_CONTRAST = 5;
/** Bounds the time on grids and wood grain. The weakest segments are dropped. */
const MAX_SEGMENT_COUNT = 300;

export interface LineSegment {
  readonly startX: number;
  readonly startY: number;
  /** Unit vector from the start to the end. */
  readonly directionX: number;
  readonly directionY: number;
  readonly length: number;
  /** 0–1: how distinct the edge is. */
  readonly salience: number;
}

/** Returns the point indices in order of falling contrast (counting sort). */
function sortPointsByContrast({ contrast, pointCount }: EdgeMap): Int32Array {
  const offsets = new Int32Array(257);
  for (let index = 0; index < pointCount; index++) {
    offsets[256 - contrast[index]]++;
  }
  for (let bin = 1; bin < offsets.length; bin++) {
    offsets[bin] += offsets[bin - 1];
  }
  const order = new Int32Array(pointCount);
  for (let index = 0; index < pointCount; index++) {
    order[offsets[255 - contrast[index]]++] = index;
  }
  return order;
}

/** Grows straight segments through an edge map. Each point joins at most one long segment. */
class SegmentGrower {
  private readonly line = new RunningLineFit();
  private readonly isUsed: Uint8Array;
  private readonly isTried: Uint8Array;
  private readonly members: Int32Array;
  private memberCount = 0;
  private contrastSum = 0;

  constructor(
    private readonly image: RgbaImage,
    private readonly edges: EdgeMap,
  ) {
    this.isUsed = new Uint8Array(edges.pointCount);
    this.isTried = new Uint8Array(edges.pointCount);
    this.members = new Int32Array(2 * (edges.width + edges.height));
  }

  growSegment(seed: number): LineSegment | null {
    if (this.isTried[seed]) {
      return null;
    }
    const { line, edges } = this;
    line.resetLine(-edges.normalY[seed], edges.normalX[seed]);
    this.memberCount = this.contrastSum = 0;
    this.addMember(seed);
    const firstEnd = this.extendFrom(seed, 1);
    const start = this.extendFrom(seed, -1);
    // The longer line has a better direction and bridges wider gaps, so the first end is tried again.
    const end = this.memberCount > MIN_POINT_COUNT / 2 ? this.extendFrom(firstEnd, 1) : firstEnd;
    if (this.memberCount < MIN_POINT_COUNT) {
      return null;
    }
    for (let index = 0; index < this.memberCount; index++) {
      this.isUsed[this.members[index]] = 1;
    }
    const startPosition = line.projectPoint(edges.x[start], edges.y[start]);
    const endPosition = line.projectPoint(edges.x[end], edges.y[end]);
    const lineContrast = this.contrastSum / this.memberCount;
    const flankContrast = this.measureFlankContrast(startPosition, endPosition);
    const contrast = Math.min(lineContrast, Math.max(flankContrast, THIN_LINE_CONTRAST));
    return {
      startX: line.centerX + startPosition * line.directionX,
      startY: line.centerY + startPosition * line.directionY,
      directionX: line.directionX,
      directionY: line.directionY,
      length: endPosition - startPosition,
      salience: Math.sqrt(Math.min(1, contrast / SATURATING_CONTRAST)),
    };
  }

  /** Returns the median colour difference between the two sides of the line. */
  private measureFlankContrast(startPosition: number, endPosition: number): number {
    const { centerX, centerY, directionX, directionY } = this.line;
    const colors = new Float32Array(FLANK_SAMPLE_COUNT * 6);
    const differences: number[] = [];
    for (let index = 0; index < FLANK_SAMPLE_COUNT; index++) {
      const position =
        startPosition + ((endPosition - startPosition) * (index + 0.5)) / FLANK_SAMPLE_COUNT;
      const x = centerX + directionX * position;
      const y = centerY + directionY * position;
      const offsetX = directionY * FLANK_DISTANCE_PX;
      const offsetY = -directionX * FLANK_DISTANCE_PX;
      accumulateColor(this.image, x + offsetX, y + offsetY, colors, index * 6);
      accumulateColor(this.image, x - offsetX, y - offsetY, colors, index * 6 + 3);
      differences.push(computeColorDifference(colors, 2 * index, 2 * index + 1));
    }
    return computeMedian(differences);
  }

  private addMember(point: number): void {
    this.members[this.memberCount++] = point;
    this.isTried[point] = 1;
    this.contrastSum += this.edges.contrast[point];
    this.line.addPoint(this.edges.x[point], this.edges.y[point]);
  }

  /** Steps along the line from `origin`, and returns the last point before which hits outnumber misses. */
  private extendFrom(origin: number, sign: number): number {
    const { line, edges } = this;
    const isHorizontal = Math.abs(line.directionX) > Math.abs(line.directionY);
    const step = sign * Math.sign(isHorizontal ? line.directionX : line.directionY);
    const limit = isHorizontal ? edges.width : edges.height;
    let end = origin;
    let acceptedCount = this.memberCount;
    let deficit = 0;
    let coordinate = Math.floor(isHorizontal ? edges.x[origin] : edges.y[origin]) + step;
    for (; coordinate >= 0 && coordinate < limit; coordinate += step) {
      const point = this.findPoint(coordinate, isHorizontal);
      if (point < 0) {
        if (++deficit > MIN_GAP_PX + MAX_GAP_FRACTION * acceptedCount) {
          break;
        }
      } else if (deficit > 0) {
        deficit--;
      } else {
        this.addMember(point);
        acceptedCount++;
        end = point;
      }
    }
    return end;
  }

  /** Returns the edge point that continues the line in one column (or row), or -1. */
  private findPoint(coordinate: number, isHorizontal: boolean): number {
    const { line, edges } = this;
    const crossing = isHorizontal
      ? line.centerY + ((coordinate + 0.5 - line.centerX) * line.directionY) / line.directionX
      : line.centerX + ((coordinate + 0.5 - line.centerY) * line.directionX) / line.directionY;
    if (!(crossing >= 1 && crossing < (isHorizontal ? edges.height : edges.width) - 1)) {
      return -1;
    }
    const stride = isHorizontal ? edges.width : 1;
    const center = Math.floor(crossing) * stride + coordinate * (isHorizontal ? 1 : edges.width);
    let nearest = -1;
    let nearestDistance = MAX_POINT_DISTANCE_PX;
    for (let pixel = center - stride; pixel <= center + stride; pixel += stride) {
      const point = edges.pointIndices[pixel];
      if (point < 0 || this.isUsed[point]) {
        continue;
      }
      const distance = line.measureDistance(edges.x[point], edges.y[point]);
      const sine = edges.normalX[point] * line.directionX + edges.normalY[point] * line.directionY;
      if (
        distance < nearestDistance &&
        Math.abs(sine) < MAX_DIRECTION_SINE &&
        edges.contrast[point] * this.memberCount > MIN_RELATIVE_CONTRAST * this.contrastSum
      ) {
        nearest = point;
        nearestDistance = distance;
      }
    }
    return nearest;
  }
}

/** Length counts less than salience, because a mat's grid lines are longer than any card. */
function computeStrength({ length, salience }: LineSegment): number {
  return Math.sqrt(length) * salience ** 2;
}

/** Returns the most distinct straight edges, each grown from its strongest point. */
export function detectSegments(image: RgbaImage, minStepLevels: number): LineSegment[] {
  const edges = createEdgeMap(image, minStepLevels);
  const grower = new SegmentGrower(image, edges);
  const segments: LineSegment[] = [];
  const seeds = sortPointsByContrast(edges);
  const endIndex = Math.min(seeds.length, MAX_SEED_COUNT * SEED_INTERVAL);
  for (let index = 0; index < endIndex; index += SEED_INTERVAL) {
    const segment = grower.growSegment(seeds[index]);
    if (segment) {
      segments.push(segment);
    }
  }
  return segments
    .sort((first, second) => computeStrength(second) - computeStrength(first))
    .slice(0, MAX_SEGMENT_COUNT);
}
