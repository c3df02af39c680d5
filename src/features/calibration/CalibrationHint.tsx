import { useLingui } from '@lingui/react/macro';
import Move from 'lucide-react-native/icons/move';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';

import { CaptureHint } from '../../ui/components/CaptureHint';
import type { ReferenceKind } from './placement';

/** Explains both ways to place the handles. */
export function CalibrationHint({ kind }: { readonly kind: ReferenceKind }): ReactNode {
  const { t } = useLingui();

  return kind === 'ruler' ? (
    <CaptureHint
      icon={Ruler}
      message={t`Drag the ends onto two marks, far apart`}
      detail={t`You can also tap an end, then its mark`}
    />
  ) : (
    <CaptureHint
      icon={Move}
      message={t`Drag the four corners onto the rectangle`}
      detail={t`You can also tap a corner, then its place`}
    />
  );
}
