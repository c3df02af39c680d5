import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ConfirmationSheet } from '../../ui/components/ConfirmationSheet';
import type { OutlineEditorModel } from './useOutlineEditor';

/** Asks before a new trace replaces manual edits. It belongs in the screen's overlays. */
export function RetraceSheet({ editor }: { readonly editor: OutlineEditorModel }): ReactNode {
  const { t } = useLingui();
  const { retrace } = editor;
  return (
    <ConfirmationSheet
      isOpen={retrace.pending?.status === 'unconfirmed' && !retrace.isAdjusting}
      title={t`Trace again?`}
      message={t`A new trace replaces your edits to nodes and holes. Undo brings them back.`}
      confirmLabel={t`Trace again`}
      cancelLabel={t`Keep my edits`}
      onConfirm={retrace.runPendingTrace}
      onCancel={retrace.discardPendingTrace}
    />
  );
}
