import type { Calibration } from '../../core/calibration/calibration';
import {
  computeDistanceSigmaMm,
  mapImageToPlane,
  type CameraModel,
} from '../../core/calibration/camera';
import { findExtremePoints } from '../../core/geometry/bounds';
import { getSegments, type Contour } from '../../core/geometry/contour';
import { invertMatrix, mapDrawingToImage, type Matrix3 } from '../../core/geometry/matrix3';
import { computeDistance, type ImagePoint } from '../../core/geometry/point';
import type { AccuracyAdvice } from '../../core/vector/traceSettings';
import type { Thickness } from './thickness/estimateThickness';

/** The larger of two normal errors stays within this many standard deviations nine times in ten. */
const COVERAGE_FACTOR = 2;
/** Systematic error of one traced edge: blur, sharpening, contact shadow and the fit. */
const EDGE_SIGMA_PX = 0.5;
/** Share of a visible side wall's width by which its top edge may be misplaced. */
const WALL_SIGMA_FRACTION = 0.04;
/** Advice is given above this uncertainty, which is the clearance of a typical bolt hole. */
const MAX_SMALL_UNCERTAINTY_MM = 0.6;
/** An action is advised when it addresses at least this share of the variance. */
const MIN_ADVICE_SHARE = 0.15;
/** A hand holds a phone within this angle when it follows the level guide. */
const LEVEL_TILT_RAD = (10 * Math.PI) / 180;

export interface Measurement {
  readonly contours: readonly Contour[];
  readonly imageToDrawing: Matrix3;
  readonly camera: CameraModel;
  readonly calibration: Calibration;
  /** The thickness with which the contours were measured. */
  readonly thickness: Thickness;
  /** False for a drawing, which lies flat on the table. */
  readonly hasWalls: boolean;
}

interface Uncertainty {
  readonly uncertaintyMm: number;
  readonly advice: readonly AccuracyAdvice[];
}

/** Variances of one overall dimension in mm², by source. */
interface ErrorBudget {
  readonly calibration: number;
  readonly edges: number;
  /** From the scale change with the thickness. */
  readonly height: number;
  /** From the side walls that the camera sees. */
  readonly walls: number;
}

/** Returns the photo points between which the overall width and height are measured. */
function findSpans({ contours, imageToDrawing }: Measurement): [ImagePoint, ImagePoint][] {
  const points = contours.flatMap(getSegments).flatMap(findExtremePoints);
  const drawingToImage = invertMatrix(imageToDrawing);
  return (['x', 'y'] as const).map((axis) => {
    const lowest = points.reduce((best, point) => (point[axis] < best[axis] ? point : best));
    const highest = points.reduce((best, point) => (point[axis] > best[axis] ? point : best));
    return [mapDrawingToImage(drawingToImage, lowest), mapDrawingToImage(drawingToImage, highest)];
  });
}

function computeBudget(measurement: Measurement, span: [ImagePoint, ImagePoint]): ErrorBudget {
  const { camera, hasWalls } = measurement;
  const { heightMm, sigmaMm: thicknessSigmaMm } = measurement.thickness;
  const [start, end] = span.map((point) => mapImageToPlane(camera, point, heightMm));
  const lengthMm = computeDistance(start, end);
  const lengthPx = Math.hypot(span[1].xPx - span[0].xPx, span[1].yPx - span[0].yPx);
  const distanceMm = camera.heightMm - heightMm;
  // The camera is above the origin, so this is the wall's visible width for each mm of thickness.
  const wallSlope = Math.hypot(start.x + end.x, start.y + end.y) / 2 / distanceMm;
  const wallSigmaMm = wallSlope * Math.hypot(thicknessSigmaMm / 2, WALL_SIGMA_FRACTION * heightMm);
  return {
    calibration: computeDistanceSigmaMm(camera, span, heightMm) ** 2,
    edges: ((2 * EDGE_SIGMA_PX * lengthMm) / (lengthPx || 1)) ** 2,
    height: hasWalls ? ((lengthMm * thicknessSigmaMm) / distanceMm) ** 2 : 0,
    walls: hasWalls ? wallSigmaMm ** 2 : 0,
  };
}

function sumVariances({ calibration, edges, height, walls }: ErrorBudget): number {
  return calibration + edges + height + walls;
}

/** Returns the actions that address a large share of `budget`, most effective first. */
function selectAdvice({ camera, calibration }: Measurement, budget: ErrorBudget): AccuracyAdvice[] {
  const thicknessVariance = budget.height + budget.walls;
  const isTilted = camera.tiltRad > LEVEL_TILT_RAD;
  // Stepping back and levelling reduce an error; the other two actions nearly remove one.
  const reductions: [AccuracyAdvice, number][] = [
    ['enterThickness', calibration.thicknessMm === null ? thicknessVariance : 0],
    ['usePaper', calibration.reference.method === 'paper' ? 0 : budget.calibration],
    ['stepBack', (thicknessVariance + budget.calibration / 2) / 2],
    ['holdLevel', isTilted ? (budget.walls + budget.calibration) / 2 : 0],
  ];
  return reductions
    .filter(([, variance]) => variance >= MIN_ADVICE_SHARE * sumVariances(budget))
    .sort((first, second) => second[1] - first[1])
    .map(([advice]) => advice);
}

/** Propagates each error source to the overall dimensions. `contours` must not be empty. */
export function estimateUncertainty(measurement: Measurement): Uncertainty {
  const [budget] = findSpans(measurement)
    .map((span) => computeBudget(measurement, span))
    .sort((first, second) => sumVariances(second) - sumVariances(first));
  const uncertaintyMm = COVERAGE_FACTOR * Math.sqrt(sumVariances(budget));
  const isLarge = uncertaintyMm > MAX_SMALL_UNCERTAINTY_MM;
  return { uncertaintyMm, advice: isLarge ? selectAdvice(measurement, budget) : [] };
}
