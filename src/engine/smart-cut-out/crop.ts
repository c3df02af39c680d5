import { clampValue } from '../../core/clampValue';
import type { ImagePoint } from '../../core/geometry/point';
import { computeMedian } from '../../core/statistics';
import type { Raster } from '../vision/image/Raster';
import type { ReducedImage } from '../vision/image/reduceImage';

/** The model's input and output are squares of this many samples a side. */
export const MODEL_SIDE = 320;
export const SAMPLE_COUNT = MODEL_SIDE * MODEL_SIDE;

/** The ImageNet statistics with which U²-Net was trained. */
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];
/** Each sample averages four points at these offsets, which limits aliasing in a large crop. */
const SUBSAMPLE_OFFSETS = [0.25, 0.75];

/** A rectangle in photo pixels. */
export interface Crop {
  readonly leftPx: number;
  readonly topPx: number;
  readonly widthPx: number;
  readonly heightPx: number;
}

/** A photo, and the mask of its cells that can show the part. */
export interface MaskedImage {
  readonly image: ReducedImage;
  readonly searchMask: Raster;
}

/** Returns the crop of the given size around `center`, moved and shrunk to fit `image`. */
export function createCrop(
  image: ReducedImage,
  center: ImagePoint,
  size: Pick<Crop, 'widthPx' | 'heightPx'>,
): Crop {
  const photoWidthPx = image.width * image.cellSizePx;
  const photoHeightPx = image.height * image.cellSizePx;
  const widthPx = Math.min(size.widthPx, photoWidthPx);
  const heightPx = Math.min(size.heightPx, photoHeightPx);
  return {
    leftPx: clampValue(center.xPx - widthPx / 2, 0, photoWidthPx - widthPx),
    topPx: clampValue(center.yPx - heightPx / 2, 0, photoHeightPx - heightPx),
    widthPx,
    heightPx,
  };
}

/** Maps a position in the model's samples to the photo. */
export function mapSampleToPhoto(crop: Crop, x: number, y: number): ImagePoint {
  return {
    xPx: crop.leftPx + (x * crop.widthPx) / MODEL_SIDE,
    yPx: crop.topPx + (y * crop.heightPx) / MODEL_SIDE,
  };
}

/** Returns the image cell under each sample, at an offset of 0–1 inside the sample. */
function listCells(image: ReducedImage, crop: Crop, offsetX: number, offsetY: number): Int32Array {
  return new Int32Array(SAMPLE_COUNT).map((_, sample) => {
    const x = (sample % MODEL_SIDE) + offsetX;
    const { xPx, yPx } = mapSampleToPhoto(crop, x, Math.floor(sample / MODEL_SIDE) + offsetY);
    return Math.floor(yPx / image.cellSizePx) * image.width + Math.floor(xPx / image.cellSizePx);
  });
}

/**
 * Returns the model's input for `crop`: normalised planar RGB. Cells outside the search mask take
 * the crop's median colour.
 */
export function createInputTensor({ image, searchMask }: MaskedImage, crop: Crop): Float32Array {
  const cellGrids = SUBSAMPLE_OFFSETS.flatMap((offsetY) =>
    SUBSAMPLE_OFFSETS.map((offsetX) => listCells(image, crop, offsetX, offsetY)),
  );
  const visibleCells = cellGrids[0].filter((cell) => searchMask.values[cell]);
  const levels = new Float32Array(3 * SAMPLE_COUNT);
  for (let channel = 0; channel < 3; channel++) {
    const medianLevel = computeMedian(visibleCells.map((cell) => image.data[cell * 4 + channel]));
    for (const cells of cellGrids) {
      cells.forEach((cell, sample) => {
        levels[channel * SAMPLE_COUNT + sample] += searchMask.values[cell]
          ? image.data[cell * 4 + channel]
          : medianLevel;
      });
    }
  }
  const maxLevel = levels.reduce((max, level) => Math.max(max, level), 1);
  return levels.map((level, index) => {
    const channel = Math.floor(index / SAMPLE_COUNT);
    return (level / maxLevel - CHANNEL_MEANS[channel]) / CHANNEL_DEVIATIONS[channel];
  });
}
