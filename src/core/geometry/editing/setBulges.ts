import type { Contour } from '../contour';

/** Returns `contour` with the bulges of some segments replaced, by segment index. */
export function setBulges(
  contour: Contour,
  bulges: Readonly<Record<number, number | undefined>>,
): Contour {
  const vertices = contour.vertices.map((vertex, index) => {
    const bulge = bulges[index];
    return bulge === undefined ? vertex : { ...vertex, bulge };
  });
  return { ...contour, vertices };
}
