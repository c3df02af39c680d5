export { Make3DSheet } from './extrusion/Make3DSheet';
export { MeshEditorScreen } from './MeshEditorScreen';
export { MeshPicture } from './MeshPicture';
export { loadMeshSolid } from './meshSource';
