import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';

import { CaptureHint } from '../../ui/components/CaptureHint';
import type { IconComponent } from '../../ui/components/Icon';
import type { CalibrationDraft } from './calibrationDraft';
import type { Notice } from './selectNotice';

interface Hint {
  readonly icon: IconComponent;
  readonly message: MessageDescriptor;
  readonly detail?: MessageDescriptor;
}

const TAP_CORNER = msg`You can also tap a corner, then its place`;

/** Returns the instruction for placing the handles, or null when they need none. */
export function selectPlacementHint(
  { kind, placements }: CalibrationDraft,
  notice: Notice | null,
): Hint | null {
  if (notice?.tone === 'error') {
    return null;
  }
  if (kind === 'ruler') {
    const message = msg`Drag the ends onto two marks, far apart`;
    return { icon: Ruler, message, detail: msg`You can also tap an end, then its mark` };
  }
  if (placements[kind].unplacedIndices.length === 0) {
    return null;
  }
  // The notice already says to drag the corners.
  return notice
    ? { icon: Pointer, message: TAP_CORNER }
    : { icon: Move, message: msg`Drag the four corners onto the rectangle`, detail: TAP_CORNER };
}

/** Returns the instruction for the second tap, or null while no handle is selected. */
export function selectTapHint({ kind, selectedIndex }: CalibrationDraft): Hint | null {
  if (selectedIndex === null) {
    return null;
  }
  const detail = msg`Tap the ring again to leave it there`;
  return kind === 'ruler'
    ? { icon: Pointer, message: msg`Tap the mark for this end`, detail }
    : { icon: Pointer, message: msg`Tap where this corner belongs`, detail };
}

export function CalibrationHint({ icon, message, detail }: Hint): ReactNode {
  const { t } = useLingui();
  return <CaptureHint icon={icon} message={t(message)} detail={detail && t(detail)} />;
}
