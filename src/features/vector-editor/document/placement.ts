import { computeBounds } from '../../../core/geometry/bounds';
import type { Segment } from '../../../core/geometry/contour';
import { createHoleContour, recognizeHole } from '../../../core/geometry/hole';
import {
  createRotation,
  createScaling,
  createTranslation,
  getSimilarityScale,
  multiplyMatrices,
  type Matrix3,
} from '../../../core/geometry/matrix3';
import { computeTangentAngle } from '../../../core/geometry/segment';
import type { TraceSummary } from '../../../core/vector/traceSettings';
import {
  hasScale,
  type VectorDocument,
  type VectorPath,
} from '../../../core/vector/vectorDocument';
import { transformPaths } from './pathEdits';

/** Applies `matrix` to the paths of `vectorDocument`. A hole with a typed size only moves. */
export function transformKeepingTypedSizes(
  { paths, typedPathIds }: VectorDocument,
  matrix: Matrix3,
): VectorPath[] {
  const typedIds = new Set(typedPathIds);
  return transformPaths(paths, matrix).map((path, index) => {
    const typedHole = typedIds.has(path.id) && recognizeHole(paths[index].contour);
    const movedHole = typedHole && recognizeHole(path.contour);
    if (!typedHole || !movedHole) {
      return path;
    }
    const { diameter, length } = typedHole;
    return { ...path, contour: createHoleContour({ ...movedHole, diameter, length }) };
  });
}

/** Returns `summary` for contours that `matrix` moved. A typed scale voids the photo's error bound. */
export function transformSummary(
  summary: TraceSummary,
  matrix: Matrix3,
  hasTypedScale: boolean,
): TraceSummary {
  const imageToDrawing = multiplyMatrices(matrix, summary.imageToDrawing);
  return { ...summary, imageToDrawing, ...(hasTypedScale && { uncertaintyMm: null, advice: [] }) };
}

/**
 * Applies the similarity `matrix` to the paths, the photo and every later trace. The lower left
 * corner of the drawing stays where it is.
 */
export function transformDocument(vectorDocument: VectorDocument, matrix: Matrix3): VectorDocument {
  const { paths, traceSummary, traceToDrawing, hasTypedScale } = vectorDocument;
  const [before, after] = [paths, transformPaths(paths, matrix)].map((boundedPaths) =>
    computeBounds(boundedPaths.filter(({ enabled }) => enabled).map(({ contour }) => contour)),
  );
  const shift = createTranslation({ x: before.minX - after.minX, y: before.minY - after.minY });
  const change = multiplyMatrices(shift, matrix);
  return {
    ...vectorDocument,
    paths: transformKeepingTypedSizes(vectorDocument, change),
    traceSummary: transformSummary(traceSummary, change, hasTypedScale),
    traceToDrawing: multiplyMatrices(change, traceToDrawing),
  };
}

/** Scales the drawing uniformly by `factor`. A drawing in pixels is in millimetres afterwards. */
export function rescaleDocument(
  vectorDocument: VectorDocument,
  factor: number,
  defaultKerfMm: number,
): VectorDocument {
  // Sizes that were typed in pixels scale like any other.
  const firstScale = !hasScale(vectorDocument) && { kerfMm: defaultKerfMm, typedPathIds: [] };
  return transformDocument(
    { ...vectorDocument, ...firstScale, hasTypedScale: true },
    createScaling(factor),
  );
}

/** Rotates the drawing by the smallest angle that makes the line `edge` horizontal or vertical. */
export function alignEdge(vectorDocument: VectorDocument, edge: Segment): VectorDocument {
  const angleRad = computeTangentAngle(edge, 0.5);
  const alignedRad = (Math.round(angleRad / (Math.PI / 2)) * Math.PI) / 2;
  return transformDocument(vectorDocument, createRotation(alignedRad - angleRad));
}

/** Returns the flips and rotations of `vectorDocument` without its typed scale. */
export function getOrientation({ traceToDrawing }: VectorDocument): Matrix3 {
  return multiplyMatrices(createScaling(1 / getSimilarityScale(traceToDrawing)), traceToDrawing);
}
