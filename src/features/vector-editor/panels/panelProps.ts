import type { VectorDocument } from '../../../core/vector/vectorDocument';
import type { EntryRequest } from '../../editing';
import type { OutlineEditorModel } from '../useOutlineEditor';

export interface PanelProps {
  readonly editor: OutlineEditorModel;
  readonly vectorDocument: VectorDocument;
  readonly openEntry: (request: EntryRequest) => void;
  readonly onCalibrate: () => void;
}
