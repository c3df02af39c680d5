export { SolidExportScreen } from './solid/SolidExportScreen';
export type { SavedSolid } from './solid/useSolidExportSource';
export { VectorExportScreen } from './vector/VectorExportScreen';
