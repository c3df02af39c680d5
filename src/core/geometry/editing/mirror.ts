import {
  computeCarrierFraction,
  computeLineOffset,
  getCarrier,
  intersectCarriers,
  projectOntoLine,
  sliceSegment,
  type Line,
} from '../carrier';
import { collectRuns } from '../collectRuns';
import { getSegments, joinSegments, reverseContour, type Contour, type Segment } from '../contour';
import { createHoleContour, recognizeHole } from '../hole';
import { createReflection } from '../matrix3';
import { computeDistance, type Point } from '../point';
import { computeSegmentLength, computeSegmentPoint } from '../segment';
import { transformContour } from '../transformContour';
import { deleteNode, MIN_SEGMENT_LENGTH_MM, removeStraightNode } from './nodes';
import { isNodeSmooth } from './tangency';

/** A hole whose centre is within this share of its diameter from the axis belongs on the axis. */
const CENTERING_RATIO = 0.2;
/** A slot within this angle of being parallel or square to the axis is meant to be. */
const SLOT_ALIGNMENT_TOLERANCE_RAD = (5 * Math.PI) / 180;

function isOnAxis(axis: Line, point: Point): boolean {
  return Math.abs(computeLineOffset(axis, point)) <= MIN_SEGMENT_LENGTH_MM;
}

function reflectContour(contour: Contour, { origin, angleRad }: Line): Contour {
  return reverseContour(transformContour(contour, createReflection(origin, angleRad)));
}

/** Returns a hole that straddles `axis` exactly on it, where cutting it would give two arcs. */
function centerHole(contour: Contour, axis: Line): Contour | null {
  const hole = recognizeHole(contour);
  if (!hole || Math.abs(computeLineOffset(axis, hole.center)) > CENTERING_RATIO * hole.diameter) {
    return null;
  }
  const quarterTurnCount = Math.round((hole.angleRad - axis.angleRad) / (Math.PI / 2));
  const angleRad = axis.angleRad + (quarterTurnCount * Math.PI) / 2;
  const isAligned = Math.abs(angleRad - hole.angleRad) <= SLOT_ALIGNMENT_TOLERANCE_RAD;
  return isAligned || hole.length === hole.diameter
    ? createHoleContour({ ...hole, angleRad, center: projectOntoLine(axis, hole.center) })
    : null;
}

function splitAtAxis(segment: Segment, axis: Line): Segment[] {
  const margin = MIN_SEGMENT_LENGTH_MM / computeSegmentLength(segment);
  const innerFractions = intersectCarriers(getCarrier(segment), axis)
    .map((point) => computeCarrierFraction(segment, point))
    .filter((fraction) => fraction > margin && fraction < 1 - margin)
    .sort((first, second) => first - second);
  const fractions = [0, ...innerFractions, 1];
  return fractions
    .slice(1)
    .map((endFraction, index) => sliceSegment(segment, fractions[index], endFraction));
}

/** Merges the two halves of a line or an arc that crosses the axis at a right angle. */
function removeSeamNode(contour: Contour, nodeIndex: number): Contour {
  return isNodeSmooth(contour, nodeIndex) && contour.vertices.length > 2
    ? (deleteNode(contour, nodeIndex) ?? contour)
    : removeStraightNode(contour, nodeIndex);
}

function completeRun(run: readonly Segment[], axis: Line): Contour[] {
  const half = joinSegments(run, false);
  const image = reflectContour(half, axis);
  const { start } = run[0];
  const { end } = run[run.length - 1];
  if (!isOnAxis(axis, start) || !isOnAxis(axis, end) || computeDistance(start, end) === 0) {
    return [half, image];
  }
  const loop = joinSegments([...run, ...getSegments(image)], true);
  return [removeSeamNode(removeSeamNode(loop, run.length), 0)];
}

/**
 * Returns what `contour` contributes to the drawing that keeps the left of `axis` and replaces the
 * right with its mirror image: nothing, itself and its image, or a loop for each run on the left.
 */
export function mirrorContour(contour: Contour, axis: Line): Contour[] {
  const centeredHole = centerHole(contour, axis);
  if (centeredHole) {
    return [centeredHole];
  }
  const pieces = getSegments(contour).flatMap((segment) => splitAtAxis(segment, axis));
  const isKept = (piece: Segment): boolean =>
    computeLineOffset(axis, computeSegmentPoint(piece, 0.5)) > MIN_SEGMENT_LENGTH_MM / 100;
  if (pieces.every(isKept)) {
    return [contour, reflectContour(contour, axis)];
  }
  return collectRuns(pieces, contour.closed, isKept).flatMap((run) => completeRun(run, axis));
}

/** Returns the same line with its sides exchanged. */
export function reverseAxis(axis: Line): Line {
  return { ...axis, angleRad: axis.angleRad + Math.PI };
}
