import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ViewLabel } from '../../../core/mesh/views';

interface ViewTexts {
  /** Fits below a slot. */
  readonly name: MessageDescriptor;
  readonly title: MessageDescriptor;
  /** How to lay the part for this view. */
  readonly instruction: MessageDescriptor;
  /** The side of the part that points to the top of the photo. */
  readonly orientation: MessageDescriptor;
}

const TOP_POINTS_UP = msg`Top of the part this way`;

export const VIEW_TEXTS: Readonly<Record<ViewLabel, ViewTexts>> = {
  front: {
    name: msg({ message: 'Front', context: 'side of a part' }),
    title: msg`Front view`,
    instruction: msg`Lay the part front up, beside a card`,
    orientation: TOP_POINTS_UP,
  },
  back: {
    name: msg({ message: 'Back', context: 'side of a part' }),
    title: msg`Back view`,
    instruction: msg`Turn its back to the camera`,
    orientation: TOP_POINTS_UP,
  },
  left: {
    name: msg({ message: 'Left', context: 'side of a part' }),
    title: msg`Left view`,
    instruction: msg`Turn its left side to the camera`,
    orientation: TOP_POINTS_UP,
  },
  right: {
    name: msg({ message: 'Right', context: 'side of a part' }),
    title: msg`Right view`,
    instruction: msg`Turn its right side to the camera`,
    orientation: TOP_POINTS_UP,
  },
  top: {
    name: msg({ message: 'Top', context: 'side of a part' }),
    title: msg`Top view`,
    instruction: msg`Stand it upright, top to the camera`,
    orientation: msg`Back of the part this way`,
  },
};
