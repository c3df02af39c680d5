export { VectorExportScreen } from './vector/VectorExportScreen';
