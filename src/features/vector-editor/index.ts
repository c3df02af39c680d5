export { OutlineEditor } from './OutlineEditor';
export { RetraceSheet } from './RetraceSheet';
export { useOutlineEditor, type OutlineEditorModel } from './useOutlineEditor';
export { VectorEditorScreen } from './VectorEditorScreen';
