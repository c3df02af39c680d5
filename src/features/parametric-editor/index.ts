export { loadParametricSolid } from './loadParametricSolid';
export { ParametricEditorScreen } from './ParametricEditorScreen';
export { PresetPicture } from './PresetPicture';
