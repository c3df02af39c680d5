import type { Line } from '../../../core/geometry/carrier';
import { mirrorContour } from '../../../core/geometry/editing/mirror';
import { formatPathId, getNextPathNumber } from '../../../core/vector/createVectorPaths';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import { computeDefaultKerfModes, replacePaths } from './pathEdits';

/**
 * Keeps the enabled paths on the left of `axis` and replaces those on the right with their mirror
 * image. An image inherits the typed size and a chosen kerf side of its source.
 */
export function mirrorDocument(vectorDocument: VectorDocument, axis: Line): VectorDocument {
  const { paths, typedPathIds } = vectorDocument;
  let nextPathNumber = getNextPathNumber(paths);
  const copies = paths.flatMap((source) =>
    (source.enabled ? mirrorContour(source.contour, axis) : [source.contour]).map(
      (contour, index) => {
        const id = index === 0 ? source.id : formatPathId(nextPathNumber++);
        return { source, path: { ...source, id, contour } };
      },
    ),
  );
  // A notch that crosses the axis can close into a hole, which needs the other kerf side.
  const previousDefaults = computeDefaultKerfModes(paths);
  const defaults = computeDefaultKerfModes(copies.map(({ path }) => path));
  const mirroredPaths = copies.map(({ source, path }) =>
    previousDefaults.get(source.id) === source.kerfMode
      ? { ...path, kerfMode: defaults.get(path.id) ?? path.kerfMode }
      : path,
  );
  return {
    ...replacePaths(vectorDocument, mirroredPaths),
    typedPathIds: copies
      .filter(({ source }) => typedPathIds.includes(source.id))
      .map(({ path }) => path.id),
  };
}
