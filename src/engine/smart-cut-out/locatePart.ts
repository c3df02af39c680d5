import type { ImagePoint } from '../../core/geometry/point';
import type { PartGuide } from '../../core/vector/partGuide';
import { labelComponents, visitCells, type Component } from '../vision/image/labelComponents';
import type { PhotoRaster } from '../vision/image/Raster';
import type { ReducedImage } from '../vision/image/reduceImage';
import { traceBoundary } from '../vision/image/traceBoundary';
import {
  createCrop,
  createInputTensor,
  mapSampleToPhoto,
  MODEL_SIDE,
  type Crop,
  type MaskedImage,
} from './crop';

/** Each pass is one inference, which takes seconds. Most parts need two; a long one among others, four. */
const MAX_PASS_COUNT = 4;
/** Side of the first crop, as a share of the photo's short side. It holds a typical part. */
const FIRST_CROP_SHARE = 0.7;
/** A crop without an object at the point is too busy, so the next one shrinks by this factor. */
const RETRY_CROP_FACTOR = 0.55;
/** The next crop relative to the object's bounds: when they are complete, and when they were cut. */
const CONTEXT_FACTOR = 1.4;
const GROWTH_FACTOR = 1.9;
/** Stretching a narrower crop to a square would distort the part too much. */
const MAX_ASPECT_RATIO = 2;
/** A crop that would keep this share of its area gains too little from another pass. */
const MIN_SETTLED_AREA_SHARE = 0.6;
const MIN_PROBABILITY = 0.5;
/** In samples: how far a tap may miss the object, and how near to the border an object is cut. */
const TAP_RADIUS = 12;
const BORDER_WIDTH = 3;
/** A smaller object, in samples, is noise. */
const MIN_OBJECT_AREA = 100;
/** The stored outline keeps one boundary point in this many. */
const OUTLINE_STRIDE = 4;

/** Returns the probability that each sample of the model's input belongs to the main object. */
export type PredictSaliency = (inputTensor: Float32Array) => Promise<Float32Array>;

interface Detection {
  readonly outline: ImagePoint[];
  readonly isCutOff: boolean;
}

/** Returns the outermost object that encloses `point` or lies within a tap's reach of it. */
function findTappedObject(mask: PhotoRaster, crop: Crop, point: ImagePoint): Component | null {
  const tapX = (MODEL_SIDE * (point.xPx - crop.leftPx)) / crop.widthPx;
  const tapY = (MODEL_SIDE * (point.yPx - crop.topPx)) / crop.heightPx;
  let nearestObject: Component | null = null;
  let minDistance = TAP_RADIUS;
  for (const component of labelComponents(mask)) {
    let object = component;
    while (object.parent && (object.parent.value === 1 || object.parent.parent)) {
      object = object.parent;
    }
    if (object.value === 1 && object.cellCount >= MIN_OBJECT_AREA) {
      visitCells(component, (cell) => {
        const distance = Math.hypot((cell % MODEL_SIDE) - tapX, cell / MODEL_SIDE - tapY);
        if (distance < minDistance) {
          nearestObject = object;
          minDistance = distance;
        }
      });
    }
  }
  return nearestObject;
}

function detectObject(saliency: Float32Array, crop: Crop, point: ImagePoint): Detection | null {
  const values = Uint8Array.from(saliency, (probability) => Number(probability > MIN_PROBABILITY));
  const mask = { width: MODEL_SIDE, height: MODEL_SIDE, cellSizePx: 1, values };
  const object = findTappedObject(mask, crop, point);
  if (!object) {
    return null;
  }
  const coordinates = traceBoundary(mask, object);
  const outline: ImagePoint[] = [];
  for (let offset = 0; offset < coordinates.length; offset += 2 * OUTLINE_STRIDE) {
    const { xPx, yPx } = mapSampleToPhoto(crop, coordinates[offset], coordinates[offset + 1]);
    outline.push({ xPx: Math.round(xPx), yPx: Math.round(yPx) });
  }
  const isCutOff = coordinates.some((value) => Math.min(value, MODEL_SIDE - value) < BORDER_WIDTH);
  return { outline, isCutOff };
}

function frameObject(image: ReducedImage, { outline, isCutOff }: Detection): Crop {
  const xValues = outline.map(({ xPx }) => xPx);
  const yValues = outline.map(({ yPx }) => yPx);
  const [leftPx, rightPx] = [Math.min(...xValues), Math.max(...xValues)];
  const [topPx, bottomPx] = [Math.min(...yValues), Math.max(...yValues)];
  const factor = isCutOff ? GROWTH_FACTOR : CONTEXT_FACTOR;
  const minSidePx = Math.max(rightPx - leftPx, bottomPx - topPx) / MAX_ASPECT_RATIO;
  return createCrop(
    image,
    { xPx: (leftPx + rightPx) / 2, yPx: (topPx + bottomPx) / 2 },
    {
      widthPx: factor * Math.max(rightPx - leftPx, minSidePx),
      heightPx: factor * Math.max(bottomPx - topPx, minSidePx),
    },
  );
}

function computeCropArea({ widthPx, heightPx }: Crop): number {
  return widthPx * heightPx;
}

/**
 * Finds the object at `point`. A saliency model selects the main object of its input, so each pass
 * fits the crop to the previous pass's object. Returns null when no pass finds one.
 */
export async function locatePart(
  photo: MaskedImage,
  point: ImagePoint,
  predictSaliency: PredictSaliency,
  reportProgress: (fraction: number) => void,
): Promise<PartGuide | null> {
  const { image } = photo;
  let sidePx = FIRST_CROP_SHARE * Math.min(image.width, image.height) * image.cellSizePx;
  let crop = createCrop(image, point, { widthPx: sidePx, heightPx: sidePx });
  let guide: PartGuide | null = null;
  for (let pass = 1; pass <= MAX_PASS_COUNT; pass++) {
    const saliency = await predictSaliency(createInputTensor(photo, crop));
    const detection = detectObject(saliency, crop, point);
    reportProgress(pass / MAX_PASS_COUNT);
    if (detection) {
      guide = { outline: detection.outline };
      const nextCrop = frameObject(image, detection);
      const areaShare = computeCropArea(nextCrop) / computeCropArea(crop);
      if (!detection.isCutOff && areaShare > MIN_SETTLED_AREA_SHARE) {
        break;
      }
      crop = nextCrop;
    } else if (guide) {
      break;
    } else {
      sidePx *= RETRY_CROP_FACTOR;
      crop = createCrop(image, point, { widthPx: sidePx, heightPx: sidePx });
    }
  }
  return guide;
}
