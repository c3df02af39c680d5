export { SaveFailureNotice } from './SaveFailureNotice';
export { UnsavedChangesGuard } from './UnsavedChangesGuard';
export { useAutosave, type Autosave } from './useAutosave';
export { useUndoHistory, type EditHistory } from './useUndoHistory';
