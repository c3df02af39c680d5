import type { RegionCorrection } from '../../core/vector/traceSettings';

export type EditorTab = 'trace' | 'contours' | 'nodes' | 'kerf';

export type RegionTool = RegionCorrection['kind'] | 'cutOut';
