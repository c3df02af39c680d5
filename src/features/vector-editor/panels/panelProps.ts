import type { ComponentProps } from 'react';

import type { VectorDocument } from '../../../core/vector/vectorDocument';
import type { NumericEntry } from '../../../ui/components/NumericEntry';
import type { OutlineEditorModel } from '../useOutlineEditor';

/** A value to type. While it is open, the panel shows nothing else. */
export type EntryRequest = Omit<ComponentProps<typeof NumericEntry>, 'onCancel'>;

export interface PanelProps {
  readonly editor: OutlineEditorModel;
  readonly vectorDocument: VectorDocument;
  readonly openEntry: (request: EntryRequest) => void;
  readonly onCalibrate: () => void;
}
