import type { Boundary } from './Boundary';
import { createMeetingConstraint, enforceConstraints, type Constraint } from './constraints';
import { findRegularities } from './findRegularities';
import { computeDeviations } from './fitCurve';
import { createJoint, reassignSamples, relocateJoint } from './joints';
import { trimRange, type Piece } from './Piece';
import { createPrimitive, refitPrimitive, type Chain, type Primitive } from './Primitive';

/** Rounds that refit the samples, and rounds that only remove the constraints' remaining violation. */
const REFIT_ROUND_COUNT = 3;
const PROJECTION_ROUND_COUNT = 3;
/** Constraints may raise a primitive's mean deviation by this many times the uncertainty. */
const MAX_ADDED_DEVIATION = 1.25;

export interface PiecewiseBoundary {
  readonly boundary: Boundary;
  readonly pieces: readonly Piece[];
}

function createChain(
  { boundary, pieces }: PiecewiseBoundary,
  freePieces: ReadonlySet<Piece>,
): Chain {
  const primitives = pieces.map((piece) => createPrimitive(boundary, piece));
  const isLoop = boundary.samples.closed && pieces.length > 1;
  const joints = primitives.slice(0, isLoop ? undefined : -1).map((before, index) => {
    const nextIndex = (index + 1) % pieces.length;
    const allowsTangency = !freePieces.has(pieces[index]) && !freePieces.has(pieces[nextIndex]);
    return createJoint(before, primitives[nextIndex], allowsTangency);
  });
  return { boundary, primitives, joints };
}

function optimizeChains(chains: readonly Chain[], regularities: readonly Constraint[]): void {
  const primitives = chains.flatMap((chain) => chain.primitives);
  const joints = chains.flatMap((chain) => chain.joints);
  const constrainedJoints = joints.filter(({ kind }) => kind !== 'corner');
  for (let round = 0; round < REFIT_ROUND_COUNT + PROJECTION_ROUND_COUNT; round++) {
    if (round > 0 && round < REFIT_ROUND_COUNT) {
      joints.forEach(reassignSamples);
      primitives.forEach(refitPrimitive);
    }
    const meetings = constrainedJoints.map(({ before, after, point }) =>
      createMeetingConstraint(before, after, point),
    );
    enforceConstraints([...meetings, ...regularities]);
    constrainedJoints.forEach(relocateJoint);
  }
  joints.forEach(relocateJoint);
}

function computeMeanDeviation(boundary: Boundary, piece: Piece): number {
  const deviations = computeDeviations(boundary.samples, trimRange(boundary, piece), piece.curve);
  return deviations.reduce((sum, deviation) => sum + deviation, 0) / deviations.length;
}

function isDistorted({ boundary, range, curve }: Primitive, original: Piece): boolean {
  const deviationPx = computeMeanDeviation(boundary, { ...original, ...range, curve });
  const allowancePx = MAX_ADDED_DEVIATION * boundary.uncertaintyPx;
  return !(
    deviationPx <= allowancePx ||
    deviationPx <= allowancePx + computeMeanDeviation(boundary, original)
  );
}

function solveWithout(
  boundaries: readonly PiecewiseBoundary[],
  freePieces: ReadonlySet<Piece>,
): Chain[] {
  const chains = boundaries.map((boundary) => createChain(boundary, freePieces));
  const freePrimitives = new Set(
    chains.flatMap(({ primitives }, chainIndex) =>
      primitives.filter((_, index) => freePieces.has(boundaries[chainIndex].pieces[index])),
    ),
  );
  const regularities = findRegularities(chains).filter(
    ({ first, second }) => !freePrimitives.has(first) && !freePrimitives.has(second),
  );
  optimizeChains(chains, regularities);
  return chains;
}

/**
 * Fits all pieces together, subject to continuity, tangency and regularity. Constraints that are
 * each plausible can conflict, so the pieces that they distort are released and the fit is repeated.
 */
export function solveChains(boundaries: readonly PiecewiseBoundary[]): Chain[] {
  const chains = solveWithout(boundaries, new Set());
  const distortedPieces = boundaries.flatMap(({ pieces }, chainIndex) =>
    pieces.filter((piece, index) => isDistorted(chains[chainIndex].primitives[index], piece)),
  );
  return distortedPieces.length === 0 ? chains : solveWithout(boundaries, new Set(distortedPieces));
}
