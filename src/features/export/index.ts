export { SolidExportScreen } from './solid/SolidExportScreen';
export { VectorExportScreen } from './vector/VectorExportScreen';
