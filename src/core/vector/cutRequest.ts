import {
  hasScale,
  type RouterSettings,
  type VectorDocument,
  type VectorPath,
} from './vectorDocument';

export interface CutRequest {
  readonly paths: readonly VectorPath[];
  /** The width of the cut. Each path moves by half of it. */
  readonly kerfMm: number;
  /** Moves the outermost contours inwards. */
  readonly fitClearanceMm?: number;
  /** Adds the dogbones and the reach test of a bit, whatever `kerfMm` is. */
  readonly router?: RouterSettings | null;
}

/** Kerf, clearance and bit are physical lengths, so a drawing without a scale has none. */
export function createCutRequest(vectorDocument: VectorDocument): CutRequest {
  const { paths, kerfMm, fitClearanceMm, router } = vectorDocument;
  return hasScale(vectorDocument)
    ? { paths, kerfMm: router?.bitDiameterMm ?? kerfMm, fitClearanceMm, router }
    : { paths, kerfMm: 0 };
}
