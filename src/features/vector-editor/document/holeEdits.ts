import {
  createHoleContour,
  createRoundHole,
  estimateHole,
  isSlot,
  recognizeHole,
  type Hole,
} from '../../../core/geometry/hole';
import { createTranslation } from '../../../core/geometry/matrix3';
import { containsPoint } from '../../../core/geometry/nesting';
import { subtractVectors, type Point } from '../../../core/geometry/point';
import { transformContour } from '../../../core/geometry/transformContour';
import type { VectorDocument, VectorPath } from '../../../core/vector/vectorDocument';
import type { Drawing } from './drawing';
import { replacePaths } from './pathEdits';

/** Traces of one size differ by less than this share. Neighbouring screw sizes differ by 17% or more. */
const EQUAL_SIZE_RATIO = 0.07;

/** A new hole's share of the part's shorter side, before rounding. */
const DEFAULT_DIAMETER_RATIO = 0.1;
const DEFAULT_SLOT_LENGTH_RATIO = 3;

export interface HolePath {
  readonly pathId: string;
  readonly hole: Hole;
}

export type HoleSize = Partial<Pick<Hole, 'diameter' | 'length' | 'angleRad'>>;

/**
 * Returns the round hole or slot of the enabled path `pathId`, or null when it is something else.
 * A hole that was moved across the part's edge nests as an outline, but is still cut on the inside.
 */
export function findHolePath(
  { paths, drawing }: { readonly paths: readonly VectorPath[]; readonly drawing: Drawing },
  pathId: string | undefined,
): HolePath | null {
  const path = paths.find(({ id, enabled }) => enabled && id === pathId);
  const role = drawing.cutPaths.find((cutPath) => cutPath.pathId === pathId)?.role;
  const isHole = role === 'hole' || path?.kerfMode === 'inside';
  const hole = path && isHole ? estimateHole(path.contour) : null;
  return path && hole ? { pathId: path.id, hole } : null;
}

/**
 * Returns the ids of the circles or slots that have about the size of `hole`. An estimated circle
 * does not count, because its deviation may be a flat or a keyway that a resize would remove.
 */
export function findEqualHoleIds({ cutPaths }: Drawing, hole: Hole): string[] {
  const isEqual = (other: Hole | null): boolean =>
    other !== null &&
    isSlot(other) === isSlot(hole) &&
    Math.abs(other.diameter - hole.diameter) <= EQUAL_SIZE_RATIO * hole.diameter &&
    Math.abs(other.length - hole.length) <= EQUAL_SIZE_RATIO * hole.length;
  return cutPaths
    .filter(({ role, contour }) => role === 'hole' && isEqual(recognizeHole(contour)))
    .map(({ pathId }) => pathId);
}

/** Returns whether `point` is on the part, as it would be without the hole `ignoredPathId`. */
export function isOnMaterial({ cutPaths }: Drawing, point: Point, ignoredPathId?: string): boolean {
  const enclosingPaths = cutPaths.filter(
    ({ pathId, contour }) => pathId !== ignoredPathId && containsPoint(contour, point),
  );
  return enclosingPaths.length % 2 === 1;
}

/** Returns a hole of whole millimetres, like the part's smallest unless that is out of proportion. */
export function createDefaultHole(
  { roundHoles, bounds }: Drawing,
  center: Point,
  shape: 'round' | 'slot',
): Hole {
  const shortSide = Math.min(bounds?.width ?? 0, bounds?.height ?? 0);
  const smallestDiameter = 2 * (roundHoles.at(-1)?.circle.radius ?? Infinity);
  const diameter = Math.max(
    1,
    Math.round(Math.min(DEFAULT_DIAMETER_RATIO * shortSide, smallestDiameter)),
  );
  const length = shape === 'slot' ? DEFAULT_SLOT_LENGTH_RATIO * diameter : diameter;
  return { ...createRoundHole(center, diameter), length };
}

function resizePath(path: VectorPath, size: HoleSize): VectorPath {
  const hole = estimateHole(path.contour);
  if (!hole) {
    return path;
  }
  const resizedHole = { ...hole, ...size };
  const length = isSlot(hole) ? resizedHole.length : resizedHole.diameter;
  return { ...path, contour: createHoleContour({ ...resizedHole, length }) };
}

/** Makes the holes `pathIds` exact circles or slots of a typed size. Their centres stay. */
export function resizeHoles(
  vectorDocument: VectorDocument,
  pathIds: readonly string[],
  size: HoleSize,
): VectorDocument {
  const ids = new Set(pathIds);
  const paths = vectorDocument.paths.map((path) =>
    ids.has(path.id) ? resizePath(path, size) : path,
  );
  const typedIds = size.angleRad === undefined ? pathIds : [];
  const typedPathIds = [...new Set([...vectorDocument.typedPathIds, ...typedIds])];
  return { ...replacePaths(vectorDocument, paths), typedPathIds };
}

export function moveHole(
  vectorDocument: VectorDocument,
  { pathId, hole }: HolePath,
  center: Point,
): VectorDocument {
  const translation = createTranslation(subtractVectors(center, hole.center));
  const paths = vectorDocument.paths.map((path) =>
    path.id === pathId ? { ...path, contour: transformContour(path.contour, translation) } : path,
  );
  return replacePaths(vectorDocument, paths);
}

/** Adds `hole` as the path `pathId`, which must be unused. Its size counts as typed. */
export function addHole(
  vectorDocument: VectorDocument,
  { pathId, hole }: HolePath,
): VectorDocument {
  const path: VectorPath = {
    id: pathId,
    contour: createHoleContour(hole),
    enabled: true,
    kerfMode: 'inside',
  };
  return {
    ...replacePaths(vectorDocument, [...vectorDocument.paths, path]),
    typedPathIds: [...vectorDocument.typedPathIds, pathId],
  };
}

export function deleteHole(vectorDocument: VectorDocument, pathId: string): VectorDocument {
  return replacePaths(
    vectorDocument,
    vectorDocument.paths.filter(({ id }) => id !== pathId),
  );
}
