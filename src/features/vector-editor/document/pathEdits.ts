import type { Contour } from '../../../core/geometry/contour';
import { createContourCache } from '../../../core/geometry/ContourCache';
import type { Matrix3 } from '../../../core/geometry/matrix3';
import { transformContour } from '../../../core/geometry/transformContour';
import { getDefaultKerfMode } from '../../../core/vector/createVectorPaths';
import type { KerfMode, VectorDocument, VectorPath } from '../../../core/vector/vectorDocument';

/** Returns the kerf side that each enabled path gets from its nesting among the enabled paths. */
export function computeDefaultKerfModes(
  paths: readonly VectorPath[],
  cache = createContourCache(),
): Map<string, KerfMode> {
  const enabledPaths = paths.filter(({ enabled }) => enabled);
  const nestings = cache.computeNesting(enabledPaths.map(({ contour }) => contour));
  return new Map(
    enabledPaths.map(({ id, contour }, index) => [
      id,
      getDefaultKerfMode(contour, nestings[index].depth),
    ]),
  );
}

/**
 * Switches paths on or off. Kerf sides that were at their default follow the new nesting, so
 * switching off a frame makes the part inside it an outline.
 */
export function setPathsEnabled(
  paths: readonly VectorPath[],
  pathIds: ReadonlySet<string>,
  enabled: boolean,
  cache = createContourCache(),
): VectorPath[] {
  const toggledPaths = paths.map((path) => (pathIds.has(path.id) ? { ...path, enabled } : path));
  const previousDefaults = computeDefaultKerfModes(paths, cache);
  const defaults = computeDefaultKerfModes(toggledPaths, cache);
  return toggledPaths.map((path) => {
    const kerfMode = defaults.get(path.id) ?? path.kerfMode;
    const wasDefault = previousDefaults.get(path.id) === path.kerfMode;
    return wasDefault && kerfMode !== path.kerfMode ? { ...path, kerfMode } : path;
  });
}

export function transformPaths(paths: readonly VectorPath[], matrix: Matrix3): VectorPath[] {
  return paths.map((path) => ({ ...path, contour: transformContour(path.contour, matrix) }));
}

export function setPathEnabled(
  vectorDocument: VectorDocument,
  pathId: string,
  enabled: boolean,
  cache = createContourCache(),
): VectorDocument {
  const paths = setPathsEnabled(vectorDocument.paths, new Set([pathId]), enabled, cache);
  return { ...vectorDocument, paths };
}

export function setKerfMode(
  vectorDocument: VectorDocument,
  pathId: string,
  kerfMode: KerfMode,
): VectorDocument {
  const paths = vectorDocument.paths.map((path) =>
    path.id === pathId ? { ...path, kerfMode } : path,
  );
  return { ...vectorDocument, paths };
}

/** Replaces the paths, which is a manual edit. */
export function replacePaths(
  vectorDocument: VectorDocument,
  paths: readonly VectorPath[],
): VectorDocument {
  const pathIds = new Set(paths.map(({ id }) => id));
  const typedPathIds = vectorDocument.typedPathIds.filter((id) => pathIds.has(id));
  return { ...vectorDocument, paths, typedPathIds, hasManualEdits: true };
}

/** Replaces the contour of a path, whose size then no longer counts as typed. */
export function setContour(
  vectorDocument: VectorDocument,
  pathId: string,
  contour: Contour,
): VectorDocument {
  const paths = vectorDocument.paths.map((path) =>
    path.id === pathId ? { ...path, contour } : path,
  );
  const typedPathIds = vectorDocument.typedPathIds.filter((id) => id !== pathId);
  return { ...replacePaths(vectorDocument, paths), typedPathIds };
}
