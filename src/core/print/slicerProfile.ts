import type { PrintSettings } from './printSettings';

/** Extrusion width relative to the nozzle diameter: the usual 0.45 mm from a 0.4 mm nozzle. */
export const EXTRUSION_WIDTH_RATIO = 1.125;

/** An extrusion has rounded sides, so adjacent ones are closer than their width. */
export function computeExtrusionSpacing({ nozzleMm, layerMm }: PrintSettings): number {
  return nozzleMm * EXTRUSION_WIDTH_RATIO - layerMm * (1 - Math.PI / 4);
}

/** Returns the solid layers of common slicer profiles: about 1 mm on top and 0.8 mm below. */
export function countSolidLayers(layerMm: number): { top: number; bottom: number } {
  return {
    top: Math.max(4, Math.round(1 / layerMm)),
    bottom: Math.max(3, Math.round(0.8 / layerMm)),
  };
}
