export { CutOutSheet } from './cut-out/CutOutSheet';
export { CutOutStatus } from './cut-out/CutOutStatus';
export { useCutOut, type CutOut } from './cut-out/useCutOut';
export { ModelFilesProvider } from './ModelFilesProvider';
export { ModelFilesScreen } from './ModelFilesScreen';
export { ModelFilesSettingsRow } from './ModelFilesSettingsRow';
