import type { VectorDocument } from '../../../core/vector/vectorDocument';
import type { EntryRequest } from '../../editing';
import type { CadTools } from '../cad/useCadTools';
import type { LengthEntries } from '../cad/useLengthEntries';
import type { OutlineEditorModel } from '../useOutlineEditor';

export interface PanelProps {
  readonly editor: OutlineEditorModel;
  readonly vectorDocument: VectorDocument;
  readonly cadTools: CadTools;
  readonly lengthEntries: LengthEntries;
  readonly openEntry: (request: EntryRequest) => void;
  readonly onCalibrate: () => void;
}
