export { createSolidSummarySaver } from './createSolidSummarySaver';
export { EditorPanel, type EntryRequest } from './EditorPanel';
export { ProjectLoadScreen } from './ProjectLoadScreen';
export { SaveFailureNotice } from './SaveFailureNotice';
export { UnsavedChangesGuard } from './UnsavedChangesGuard';
export { useAutosave, type Autosave } from './useAutosave';
export { useSolidPreview, type BuiltSolid, type SolidPreviewState } from './useSolidPreview';
export { useUndoHistory, type EditHistory } from './useUndoHistory';
