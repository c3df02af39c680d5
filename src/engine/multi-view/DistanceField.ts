import { computePointBounds } from '../../core/geometry/bounds';
import { createPolygon, getSegments, type Segment } from '../../core/geometry/contour';
import { computeSegmentDistance } from '../../core/geometry/segment';
import { paintPolygon } from '../vision/image/paintRaster';
import { createPhotoRaster } from '../vision/image/Raster';
import type { Silhouette } from './Silhouette';

/** Distances saturate at this many cells. A wider band takes longer to fill. */
const BAND_CELL_COUNT = 3;
const MARGIN_CELL_COUNT = BAND_CELL_COUNT + 1;

/** The truncated signed distance to a silhouette's boundary, negative inside it. */
export class DistanceField {
  private readonly cellSize: number;
  private readonly originX: number;
  private readonly originY: number;
  private readonly width: number;
  private readonly height: number;
  /** In cells, at the centre of each cell. */
  private readonly distances: Float32Array;

  /** `cellCount` cells span the longer side of `silhouette`. */
  constructor(silhouette: Silhouette, cellCount: number) {
    const bounds = computePointBounds(silhouette[0]);
    this.cellSize = Math.max(bounds.width, bounds.height) / cellCount;
    this.originX = bounds.minX - MARGIN_CELL_COUNT * this.cellSize;
    this.originY = bounds.minY - MARGIN_CELL_COUNT * this.cellSize;
    this.width = Math.ceil(bounds.width / this.cellSize) + 2 * MARGIN_CELL_COUNT;
    this.height = Math.ceil(bounds.height / this.cellSize) + 2 * MARGIN_CELL_COUNT;
    this.distances = new Float32Array(this.width * this.height).fill(BAND_CELL_COUNT);

    const mask = createPhotoRaster({ width: this.width, height: this.height, cellSizePx: 1 });
    silhouette.forEach((points, index) => {
      const cellPoints = points.map(({ x, y }) => ({
        x: (x - this.originX) / this.cellSize,
        y: (y - this.originY) / this.cellSize,
      }));
      getSegments(createPolygon(cellPoints)).forEach((segment) => this.addSegment(segment));
      paintPolygon(
        mask,
        cellPoints.map(({ x, y }) => ({ xPx: x, yPx: y })),
        Number(index === 0),
      );
    });
    mask.values.forEach((isInside, cell) => (this.distances[cell] *= isInside ? -1 : 1));
  }

  /** Interpolates bilinearly, in the silhouette's unit. */
  getDistance(x: number, y: number): number {
    const { distances, width, cellSize } = this;
    const column = (x - this.originX) / cellSize - 0.5;
    const row = (y - this.originY) / cellSize - 0.5;
    if (!(column >= 0 && row >= 0 && column < width - 1 && row < this.height - 1)) {
      return BAND_CELL_COUNT * cellSize;
    }
    const cell = Math.floor(row) * width + Math.floor(column);
    const weightX = column - Math.floor(column);
    const lower = distances[cell] + (distances[cell + 1] - distances[cell]) * weightX;
    const upper =
      distances[cell + width] + (distances[cell + width + 1] - distances[cell + width]) * weightX;
    return (lower + (upper - lower) * (row - Math.floor(row))) * cellSize;
  }

  private addSegment(segment: Segment): void {
    const { minX, minY, maxX, maxY } = computePointBounds([segment.start, segment.end]);
    const endRow = Math.min(this.height, maxY + BAND_CELL_COUNT);
    const endColumn = Math.min(this.width, maxX + BAND_CELL_COUNT);
    for (let row = Math.max(0, Math.floor(minY - BAND_CELL_COUNT)); row < endRow; row++) {
      for (
        let column = Math.max(0, Math.floor(minX - BAND_CELL_COUNT));
        column < endColumn;
        column++
      ) {
        const cell = row * this.width + column;
        const distance = computeSegmentDistance(segment, { x: column + 0.5, y: row + 0.5 });
        this.distances[cell] = Math.min(this.distances[cell], distance);
      }
    }
  }
}
