import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { StorageFullError } from '../../platform/files/StorageFullError';
import type { DraftProblem } from './evaluateDraft';
import type { CalibrationModel } from './useCalibrationDraft';

export interface Notice {
  readonly tone: 'info' | 'warning' | 'error';
  readonly title?: MessageDescriptor;
  readonly message: MessageDescriptor;
  readonly action?: 'retryDetection' | 'selectNextCandidate';
}

const PROBLEM_TEXTS: Readonly<Record<DraftProblem, Omit<Notice, 'tone'>>> = {
  crossed: {
    title: msg`The corners are crossed`,
    message: msg`Drag them so that no two edges cross.`,
  },
  concave: {
    title: msg`One corner points inward`,
    message: msg`Drag it out to the corner that it belongs on.`,
  },
  degenerate: {
    title: msg`The corners are too close or in line`,
    message: msg`Drag each one onto its own corner.`,
  },
  lineTooShort: {
    title: msg`The line is too short`,
    message: msg`Drag the ends onto two marks, far apart.`,
  },
  partTooThick: {
    title: msg`The part can’t be this thick`,
    message: msg`It would reach the camera. Check the thickness and the size that you entered.`,
  },
};

const NOT_FOUND_NOTICES = {
  card: {
    tone: 'warning',
    title: msg`Card not found`,
    message: msg`Drag each corner onto the card, or tap it and then its place. Or retake without glare.`,
  },
  paper: {
    tone: 'warning',
    title: msg`Paper not found`,
    message: msg`Drag each corner onto the sheet, or tap it and then its place. Or retake with all of it in view.`,
  },
} as const;

const IMPLAUSIBLE_SHAPE_NOTICES = {
  card: {
    tone: 'warning',
    title: msg`This isn’t the shape of a card`,
    message: msg`Put each handle where two edges would meet.`,
  },
  paper: {
    tone: 'warning',
    title: msg`This shape doesn’t match the size`,
    message: msg`Check the four corners and the size that you chose.`,
  },
} as const;

export function describeSaveFailure(error: Error): Notice {
  return error instanceof StorageFullError
    ? {
        tone: 'error',
        title: msg`Not enough storage`,
        message: msg`Free up some space on your phone, then try again.`,
      }
    : {
        tone: 'error',
        title: msg`Couldn’t save`,
        message: msg`Your changes are still here. Try again to save them.`,
      };
}

/** Explains why the corners have to be placed by hand. */
function selectPlacementNotice({ draft, detection }: CalibrationModel): Notice | null {
  if (detection.isBlank) {
    return {
      tone: 'error',
      title: msg`This photo is blank`,
      message: msg`Retake it in good light, with the part in view.`,
    };
  }
  if (draft.kind === 'ruler') {
    return null;
  }
  if (detection.status === 'failed') {
    return {
      tone: 'error',
      title: msg`The search didn’t finish`,
      message: msg`You can still drag the corners into place.`,
      action: 'retryDetection',
    };
  }
  const isTypedRectangle = draft.kind === 'paper' && draft.sheetSize === 'custom';
  return detection.status === 'finished' && !isTypedRectangle
    ? NOT_FOUND_NOTICES[draft.kind]
    : null;
}

/** Returns the most urgent message about the draft. The panel has room for one. */
export function selectNotice(model: CalibrationModel): Notice | null {
  const { draft, evaluation, detection, alternatives } = model;
  const { unplacedIndices, isFound } = draft.placements[draft.kind];
  if (evaluation.status === 'invalid') {
    return { tone: 'error', ...PROBLEM_TEXTS[evaluation.problem] };
  }
  if (unplacedIndices.length > 0) {
    return selectPlacementNotice(model);
  }
  if (draft.kind !== 'ruler' && evaluation.status === 'valid' && !evaluation.isShapePlausible) {
    return IMPLAUSIBLE_SHAPE_NOTICES[draft.kind];
  }
  if (isFound && detection.isAmbiguous) {
    return alternatives.length > 0
      ? {
          tone: 'info',
          message: msg`Several shapes fit. If this is the wrong one, tap the right one.`,
          action: 'selectNextCandidate',
        }
      : { tone: 'info', message: msg`This shape fits more than one size. Check the choice below.` };
  }
  return null;
}
