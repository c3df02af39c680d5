import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { RetakeReason } from '../../../core/mesh/views';

interface RetakeText {
  readonly cause: MessageDescriptor;
  readonly advice: MessageDescriptor;
}

export const RETAKE_TEXTS: Readonly<Record<RetakeReason, RetakeText>> = {
  photoUnreadable: {
    cause: msg`The photo can’t be read`,
    advice: msg`Its file is missing or damaged. Take the photo again.`,
  },
  noOutline: {
    cause: msg`No clear outline`,
    advice: msg`Use a plain background that contrasts with the part.`,
  },
  outlineCutOff: {
    cause: msg`The part is cut off`,
    advice: msg`Step back until there’s room all around it.`,
  },
  mismatch: {
    cause: msg`Doesn’t match the other views`,
    advice: msg`Rotate the photo upright, or retake it from the side that it names.`,
  },
};
