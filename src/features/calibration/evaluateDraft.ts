import type { Calibration, PhotoInfo, Reference } from '../../core/calibration/calibration';
import {
  createQuadrilateral,
  validateQuadrilateral,
  type QuadrilateralValidity,
} from '../../core/calibration/quadrilateral';
import { computeMmPerPx } from '../../core/calibration/scale';
import { isShapePlausible } from '../../core/calibration/solveCamera';
import type { CalibrationDraft } from './calibrationDraft';
import { computeImageDistancePx } from './outlines';
import { isUnplaced } from './placement';

/** On a shorter line, one pixel of placement error changes the scale by more than 5%. */
const MIN_RULER_LENGTH_PX = 20;

export type MeasuredReference = Exclude<Reference, { method: 'none' }>;

export type DraftProblem =
  Exclude<QuadrilateralValidity, 'valid'> | 'lineTooShort' | 'partTooThick';

export type DraftEvaluation =
  /** A handle or a typed length is still missing. */
  | { readonly status: 'incomplete' }
  | { readonly status: 'invalid'; readonly problem: DraftProblem }
  | {
      readonly status: 'valid';
      readonly calibration: Calibration & { readonly reference: MeasuredReference };
      readonly mmPerPx: number;
      /** False when no view of the stated rectangle has these corners. It is only a warning. */
      readonly isShapePlausible: boolean;
    };

/** Tells whether the typed thickness, and not the handles, makes `evaluation` invalid. */
export function hasThicknessProblem(evaluation: DraftEvaluation): boolean {
  return evaluation.status === 'invalid' && evaluation.problem === 'partTooThick';
}

function findPlacementProblem({ kind, placements }: CalibrationDraft): DraftProblem | null {
  const { points } = placements[kind];
  if (kind === 'ruler') {
    return computeImageDistancePx(points[0], points[1]) < MIN_RULER_LENGTH_PX
      ? 'lineTooShort'
      : null;
  }
  const validity = validateQuadrilateral(createQuadrilateral((index) => points[index]));
  return validity === 'valid' ? null : validity;
}

function createReference(draft: CalibrationDraft): MeasuredReference | null {
  const { kind, sheetSize, placements } = draft;
  const { lineLength: lengthMm, width: widthMm, height: heightMm } = draft.lengthsMm;
  const { points } = placements[kind];
  if (kind === 'ruler') {
    return lengthMm === null
      ? null
      : { method: 'ruler', lengthMm, endpoints: [points[0], points[1]] };
  }
  const corners = createQuadrilateral((index) => points[index]);
  if (kind === 'card') {
    return { method: 'card', corners };
  }
  if (sheetSize !== 'custom') {
    return { method: 'paper', paperSize: sheetSize, corners };
  }
  return widthMm === null || heightMm === null
    ? null
    : { method: 'rectangle', widthMm, heightMm, corners };
}

/** Returns the calibration that `draft` describes, or the reason why it describes none. */
export function evaluateDraft(draft: CalibrationDraft, photo: PhotoInfo): DraftEvaluation {
  const problem = findPlacementProblem(draft);
  if (problem !== null) {
    return { status: 'invalid', problem };
  }
  const reference = createReference(draft);
  if (reference === null || isUnplaced(draft.placements[draft.kind])) {
    return { status: 'incomplete' };
  }
  const calibration = { reference, thicknessMm: draft.lengthsMm.thickness };
  const mmPerPx = computeMmPerPx(calibration, photo);
  // The scale is not positive when the part's top face would be at or above the camera.
  if (mmPerPx === null || !(mmPerPx > 0)) {
    return { status: 'invalid', problem: 'partTooThick' };
  }
  return {
    status: 'valid',
    calibration,
    mmPerPx,
    isShapePlausible: reference.method === 'ruler' || isShapePlausible(reference, photo),
  };
}
