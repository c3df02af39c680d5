import {
  hasScale,
  type RouterSettings,
  type VectorDocument,
  type VectorPath,
} from './vectorDocument';

export interface CutSettings {
  /** The width of the cut. Each path moves by half of it. */
  readonly kerfMm: number;
  /** Moves the outermost contours inwards. */
  readonly fitClearanceMm?: number;
  /** Adds the dogbones and the reach test of a bit, whatever `kerfMm` is. */
  readonly router?: RouterSettings | null;
}

export interface CutRequest extends CutSettings {
  readonly paths: readonly VectorPath[];
}

/** Returns whether the part that the cut leaves differs from the drawn one. */
export function isPartReshaped({ fitClearanceMm = 0, router }: CutSettings): boolean {
  return fitClearanceMm > 0 || router?.hasDogbones === true;
}

/** Kerf, clearance and bit are physical lengths, so a drawing without a scale has none. */
export function createCutRequest(vectorDocument: VectorDocument): CutRequest {
  const { paths, kerfMm, fitClearanceMm, router } = vectorDocument;
  return hasScale(vectorDocument)
    ? { paths, kerfMm: router?.bitDiameterMm ?? kerfMm, fitClearanceMm, router }
    : { paths, kerfMm: 0 };
}
