import type {
  Calibration,
  PaperSize,
  PhotoInfo,
  Quadrilateral,
} from '../../core/calibration/calibration';
import type { ImagePoint } from '../../core/geometry/point';
import type { Candidate } from './outlines';
import {
  applyFoundCorners,
  createDefaultPlacement,
  createStoredPlacement,
  isUnplaced,
  moveHandle,
  snapToCorners,
  type Placement,
  type ReferenceKind,
} from './placement';

export type SheetSize = PaperSize | 'custom';
export type LengthField = 'lineLength' | 'width' | 'height' | 'thickness';

/** Everything that the user has set. Each kind of reference keeps its own handles. */
export interface CalibrationDraft {
  readonly kind: ReferenceKind;
  readonly sheetSize: SheetSize;
  readonly placements: Readonly<Record<ReferenceKind, Placement>>;
  readonly lengthsMm: Readonly<Record<LengthField, number | null>>;
  /** The handle that the next tap on the photo moves. */
  readonly selectedIndex: number | null;
  /** True once the user has moved a handle or typed a length. */
  readonly hasEdits: boolean;
}

export type DraftAction =
  | { readonly type: 'selectKind'; readonly kind: ReferenceKind }
  | { readonly type: 'selectSheetSize'; readonly sheetSize: SheetSize }
  | { readonly type: 'setLength'; readonly field: LengthField; readonly lengthMm: number | null }
  | { readonly type: 'selectHandle'; readonly index: number | null }
  | { readonly type: 'moveHandle'; readonly index: number; readonly point: ImagePoint }
  | { readonly type: 'selectCandidate'; readonly candidate: Candidate }
  | { readonly type: 'applyDetection'; readonly candidates: readonly Candidate[] }
  /** `roughPoints` are the points that were refined. The action is dropped when they have changed. */
  | {
      readonly type: 'snapCorners';
      readonly roughPoints: readonly ImagePoint[];
      readonly corners: Quadrilateral;
    };

function setPlacement(
  draft: CalibrationDraft,
  kind: ReferenceKind,
  placement: Placement,
): CalibrationDraft {
  return { ...draft, placements: { ...draft.placements, [kind]: placement } };
}

function applyCandidate(draft: CalibrationDraft, candidate: Candidate): CalibrationDraft {
  const placement = applyFoundCorners(draft.placements[candidate.method], candidate.corners);
  const sheetSize = candidate.method === 'paper' ? candidate.paperSize : draft.sheetSize;
  return { ...setPlacement(draft, candidate.method, placement), sheetSize };
}

/** Gives each unplaced reference its best candidate, and shows the best of all in a new draft. */
function applyDetection(
  draft: CalibrationDraft,
  candidates: readonly Candidate[],
): CalibrationDraft {
  const isNew = Object.values(draft.placements).every(isUnplaced);
  const placedDraft = candidates.reduce(
    (current, candidate) =>
      isUnplaced(current.placements[candidate.method])
        ? applyCandidate(current, candidate)
        : current,
    draft,
  );
  return isNew && candidates.length > 0
    ? { ...placedDraft, kind: candidates[0].method }
    : placedDraft;
}

export function reduceDraft(draft: CalibrationDraft, action: DraftAction): CalibrationDraft {
  const placement = draft.placements[draft.kind];
  switch (action.type) {
    case 'selectKind':
      return { ...draft, kind: action.kind, selectedIndex: null };
    case 'selectSheetSize':
      return { ...draft, sheetSize: action.sheetSize };
    case 'setLength':
      return {
        ...draft,
        lengthsMm: { ...draft.lengthsMm, [action.field]: action.lengthMm },
        hasEdits: true,
      };
    case 'selectHandle':
      return { ...draft, selectedIndex: action.index };
    case 'moveHandle':
      return {
        ...setPlacement(draft, draft.kind, moveHandle(placement, action.index, action.point)),
        selectedIndex: null,
        hasEdits: true,
      };
    case 'selectCandidate':
      return {
        ...applyCandidate(draft, action.candidate),
        kind: action.candidate.method,
        selectedIndex: null,
      };
    case 'applyDetection':
      return applyDetection(draft, action.candidates);
    case 'snapCorners':
      return placement.points === action.roughPoints
        ? setPlacement(draft, draft.kind, snapToCorners(placement, action.corners))
        : draft;
  }
}

/** Returns the draft that shows `calibration`. The method `none` leaves every reference unplaced. */
export function createDraft(
  photo: PhotoInfo,
  calibration: Calibration,
  defaultSheetSize: SheetSize = 'a4',
): CalibrationDraft {
  const { reference, thicknessMm } = calibration;
  const draft: CalibrationDraft = {
    kind: 'card',
    sheetSize: defaultSheetSize,
    placements: {
      card: createDefaultPlacement('card', photo),
      paper: createDefaultPlacement('paper', photo),
      ruler: createDefaultPlacement('ruler', photo),
    },
    lengthsMm: { lineLength: null, width: null, height: null, thickness: thicknessMm },
    selectedIndex: null,
    hasEdits: false,
  };
  const restorePoints = (kind: ReferenceKind, points: readonly ImagePoint[]): CalibrationDraft => ({
    ...setPlacement(draft, kind, createStoredPlacement(points)),
    kind,
  });

  switch (reference.method) {
    case 'none':
      return draft;
    case 'card':
      return restorePoints('card', reference.corners);
    case 'paper':
      return { ...restorePoints('paper', reference.corners), sheetSize: reference.paperSize };
    case 'rectangle':
      return {
        ...restorePoints('paper', reference.corners),
        sheetSize: 'custom',
        lengthsMm: { ...draft.lengthsMm, width: reference.widthMm, height: reference.heightMm },
      };
    case 'ruler':
      return {
        ...restorePoints('ruler', reference.endpoints),
        lengthsMm: { ...draft.lengthsMm, lineLength: reference.lengthMm },
      };
  }
}
