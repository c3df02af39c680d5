import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';

import { useFormat } from '../../../i18n/useFormat';
import { usePlatform } from '../../../platform/PlatformContext';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { useLayout } from '../../../ui/theme';
import type { OutlineEditorModel } from '../useOutlineEditor';

/** Names the contours that the kerf collapsed. Render it only when there is one. */
export function CollapseNotice({ editor }: { readonly editor: OutlineEditorModel }): ReactNode {
  const { t } = useLingui();
  const { haptics } = usePlatform();
  const { isSmallPhone } = useLayout();
  const { formatLength } = useFormat();
  const { paths, drawing, unit } = editor;
  const { collapsedPathIds } = editor.cut;
  const count = collapsedPathIds.size;

  useEffect(() => haptics.playFeedback('warning'), [haptics]);

  function getMessage(): string {
    if (editor.vectorDocument?.router) {
      return t`The bit is too wide to cut there. Choose a smaller one, or drill by hand.`;
    }
    if (count > 1) {
      return t`They are too small for this kerf. Lower the kerf to bring them back.`;
    }
    const hole = drawing.roundHoles.find(({ pathId }) => collapsedPathIds.has(pathId));
    if (hole) {
      const diameter = formatLength(2 * hole.circle.radius, unit);
      return t`The Ø\u00a0${diameter} hole is too small for this kerf. Lower the kerf to bring it back.`;
    }
    const number = paths.findIndex(({ id }) => collapsedPathIds.has(id)) + 1;
    return t`Contour ${number} is too small for this kerf. Lower the kerf to bring it back.`;
  }

  const title = t`${plural(count, { one: '# contour switched off', other: '# contours switched off' })}`;
  // On a small phone the title would hide the kerf's value, so a message that names its contour has none.
  const needsTitle = !isSmallPhone || count > 1 || Boolean(editor.vectorDocument?.router);
  return (
    <InlineNotice tone="warning" title={needsTitle ? title : undefined} message={getMessage()} />
  );
}
