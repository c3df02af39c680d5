export { OutlineEditor } from './OutlineEditor';
export { InitialTracePanel } from './panels/InitialTracePanel';
export { RetraceSheet } from './RetraceSheet';
export { useOutlineEditor, type OutlineEditorModel } from './useOutlineEditor';
export { VectorEditorScreen } from './VectorEditorScreen';
