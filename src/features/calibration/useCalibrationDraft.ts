import { useEffect, useMemo, useReducer } from 'react';

import {
  DEFAULT_PAPER_SIZES,
  type Calibration,
  type Photo,
} from '../../core/calibration/calibration';
import { createQuadrilateral, validateQuadrilateral } from '../../core/calibration/quadrilateral';
import { useEngine } from '../../engine/client/EngineContext';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import { usePlatform } from '../../platform/PlatformContext';
import { usePreferences } from '../../storage/StorageContext';
import {
  createDraft,
  reduceDraft,
  type CalibrationDraft,
  type DraftAction,
} from './calibrationDraft';
import { evaluateDraft, type DraftEvaluation } from './evaluateDraft';
import { isSameOutline, type Candidate } from './outlines';
import { isUnplaced } from './placement';
import { useDetection, type Detection, type DetectionControl } from './useDetection';

export interface CalibrationModel extends DetectionControl {
  readonly draft: CalibrationDraft;
  readonly evaluation: DraftEvaluation;
  /** True while the screen has nothing to show until the detection ends. */
  readonly isSearching: boolean;
  /** The other objects that the user can choose with a tap. */
  readonly alternatives: readonly Candidate[];
  readonly dispatch: (action: DraftAction) => void;
}

/** Keeps one candidate for each object. A clear result offers only those of the selected kind. */
function listAlternatives(
  { kind, placements }: CalibrationDraft,
  detection: Detection,
): Candidate[] {
  if (kind === 'ruler') {
    return [];
  }
  return detection.candidates
    .filter(({ method }) => detection.isAmbiguous || method === kind)
    .filter(({ corners }) => !isSameOutline(corners, placements[kind].points))
    .filter(
      ({ corners }, index, candidates) =>
        !candidates.slice(0, index).some((earlier) => isSameOutline(corners, earlier.corners)),
    );
}

/** Asks the engine for the edges near hand-placed corners each time that they change. */
function useCornerSnapping(
  photo: Photo,
  { kind, placements }: CalibrationDraft,
  dispatch: (action: DraftAction) => void,
): void {
  const engine = useEngine();
  const placement = placements[kind];
  const isPlacedByHand = kind !== 'ruler' && !placement.isFound && !isUnplaced(placement);
  const roughPoints = isPlacedByHand ? placement.points : null;

  useEffect(() => {
    const roughCorners = roughPoints && createQuadrilateral((index) => roughPoints[index]);
    if (!roughCorners || validateQuadrilateral(roughCorners) !== 'valid') {
      return undefined;
    }
    const controller = new AbortController();
    engine
      .call('refineCorners', { photo, corners: roughCorners }, { signal: controller.signal })
      .then(
        (corners) => corners && dispatch({ type: 'snapCorners', roughPoints, corners }),
        (error: unknown) => {
          // The hand-placed corners remain usable, so the user is not told.
          if (!hasEngineErrorCode(error, 'cancelled')) {
            console.warn(`refineCorners failed for ${photo.path}`, error);
          }
        },
      );
    return () => controller.abort();
  }, [engine, photo, roughPoints, dispatch]);
}

/** Holds the calibration that the user is editing, and improves it with the engine's results. */
export function useCalibrationDraft(photo: Photo, initial: Calibration): CalibrationModel {
  const { haptics } = usePlatform();
  const { units } = usePreferences();
  const [draft, dispatch] = useReducer(
    reduceDraft,
    createDraft(photo, initial, DEFAULT_PAPER_SIZES[units]),
  );
  const evaluation = useMemo(() => evaluateDraft(draft, photo), [draft, photo]);
  const detectionControl = useDetection(photo, ({ candidates }) =>
    dispatch({ type: 'applyDetection', candidates }),
  );
  const { detection } = detectionControl;
  const alternatives = useMemo(() => listAlternatives(draft, detection), [draft, detection]);
  useCornerSnapping(photo, draft, dispatch);

  const { isFound } = draft.placements[draft.kind];
  useEffect(() => {
    if (isFound) {
      haptics.playFeedback('success');
    }
  }, [isFound, haptics]);

  const isInvalid = evaluation.status === 'invalid';
  useEffect(() => {
    if (isInvalid) {
      haptics.playFeedback('error');
    }
  }, [isInvalid, haptics]);

  return {
    ...detectionControl,
    draft,
    evaluation,
    isSearching:
      detection.status === 'running' && Object.values(draft.placements).every(isUnplaced),
    alternatives,
    dispatch,
  };
}
