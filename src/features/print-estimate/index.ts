export { PrintEstimateTable } from './PrintEstimateTable';
export { PrintPanel } from './PrintPanel';
export { useEstimateSlots } from './useEstimateSlots';
export { usePrintHelper, type PrintHelper } from './usePrintHelper';
