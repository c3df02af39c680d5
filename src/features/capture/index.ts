export { CaptureScreen } from './CaptureScreen';
export { useSampleProject, type SampleProject } from './useSampleProject';
export { MeshCaptureScreen } from './mesh/MeshCaptureScreen';
export { StlFailureNotice, StlImportProgress } from './mesh/StlImportStatus';
export { useStlImport, type StlImport } from './mesh/useStlImport';
export { VIEW_TEXTS } from './mesh/viewTexts';
export { ViewSheet } from './mesh/ViewSheet';
export { ViewSlot, ViewSlotRow, type ViewSlotState } from './mesh/ViewSlot';
