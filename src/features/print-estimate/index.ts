export { PrintEstimateTable } from './PrintEstimateTable';
export { PrintPanel } from './PrintPanel';
export { usePrintHelper, type PrintHelper } from './usePrintHelper';
