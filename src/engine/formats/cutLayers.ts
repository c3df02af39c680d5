import type { CutPath } from '../protocol/vectorApi';

export interface CutLayer {
  readonly name: string;
  /** The AutoCAD Color Index of `color`. */
  readonly dxfColorIndex: number;
  readonly color: string;
}

/** Pure colours, because laser programs map each exact colour to one operation. */
export const CUT_LAYERS: Readonly<Record<CutPath['role'], CutLayer>> = {
  open: { name: 'OPEN_PATHS', dxfColorIndex: 3, color: '#00FF00' },
  hole: { name: 'HOLES', dxfColorIndex: 5, color: '#0000FF' },
  outline: { name: 'OUTLINES', dxfColorIndex: 1, color: '#FF0000' },
};
