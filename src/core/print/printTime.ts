import type { PrintGeometry } from './printGeometry';
import type { PrintSettings } from './printSettings';
import { computeExtrusionSpacing } from './slicerProfile';

/** Allows for travel, retraction and acceleration. */
const OVERHEAD_FACTOR = 1.3;
const FLOWS_MM3_PER_S = { standard: 8, fast: 15 } as const;

/** A classic printer is limited by the speed of its head. Fitted to PrusaSlicer's MK3S profile. */
const CLASSIC_PRINTER = {
  shellMmPerS: 50,
  /** At a density near 0. The curves of denser infill are tighter, and up to half as fast. */
  sparseInfillMmPerS: 41,
  /** A shorter layer is slowed so that it can cool, but not below `minMmPerS`. */
  minLayerS: 16,
  minMmPerS: 15,
} as const;

interface ExtrudedVolumes {
  readonly shellMm3: number;
  readonly infillMm3: number;
}

function computeClassicSeconds(
  { shellMm3, infillMm3 }: ExtrudedVolumes,
  { heightMm, bandVolumeFractions }: PrintGeometry,
  settings: PrintSettings,
): number {
  const { shellMmPerS, sparseInfillMmPerS, minLayerS, minMmPerS } = CLASSIC_PRINTER;
  const { infillPct, layerMm } = settings;
  const crossSectionMm2 = computeExtrusionSpacing(settings) * layerMm;
  const computeSeconds = (volumeMm3: number, speedMmPerS: number): number =>
    (OVERHEAD_FACTOR * volumeMm3) /
    Math.min(speedMmPerS * crossSectionMm2, FLOWS_MM3_PER_S.standard);

  // Solid infill is straight lines, like the solid layers of the shell.
  const infillMmPerS = infillPct === 100 ? shellMmPerS : sparseInfillMmPerS / (1 + infillPct / 100);
  const fastestS = computeSeconds(shellMm3, shellMmPerS) + computeSeconds(infillMm3, infillMmPerS);
  const slowestS = computeSeconds(shellMm3 + infillMm3, minMmPerS);
  const bandCoolingS = (minLayerS * heightMm) / layerMm / bandVolumeFractions.length;
  // The hypotenuse is a smooth maximum: the layers of one band differ in size.
  return bandVolumeFractions.reduce(
    (sum, fraction) =>
      sum + Math.min(Math.hypot(fraction * fastestS, bandCoolingS), fraction * slowestS),
    0,
  );
}

export function computePrintSeconds(
  volumes: ExtrudedVolumes,
  geometry: PrintGeometry,
  settings: PrintSettings,
): number {
  if (settings.speedProfile === 'classic') {
    return computeClassicSeconds(volumes, geometry, settings);
  }
  const volumeMm3 = volumes.shellMm3 + volumes.infillMm3;
  return (OVERHEAD_FACTOR * volumeMm3) / FLOWS_MM3_PER_S[settings.speedProfile];
}
