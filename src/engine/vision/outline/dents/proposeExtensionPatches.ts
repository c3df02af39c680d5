import { computeDistance, type Point } from '../../../../core/geometry/point';
import type { Boundary } from '../../../contours/fit/Boundary';
import {
  advanceAnchor,
  computeArcPosition,
  computeOffset,
  moveAnchorNear,
  wrapAngle,
  type Curve,
} from '../../../contours/fit/curve';
import { MIN_CORNER_TURN_RAD } from '../../../contours/fit/mergePieces';
import { partitionBoundary } from '../../../contours/fit/partitionBoundary';
import { getRangeLength, joinRanges, type Piece } from '../../../contours/fit/Piece';
import { simplifyPieces } from '../../../contours/fit/simplifyPieces';
import { getPoint, type Polyline } from '../../../contours/Polyline';
import { sampleArc, type Patch } from './Patch';

/** A shorter piece gives no reliable direction. */
const MIN_ANCHOR_LENGTH_PX = 10;
/** A piece is extended by at most this multiple of its length. */
const MAX_EXTENSION_RATIO = 1.5;
/** These bound the time, and the size of a real feature that could be mistaken for a dent. */
const MAX_DENT_LENGTH_PX = 150;
const MAX_DENT_PIECE_COUNT = 7;
/** Two extensions meet when they pass within this distance. */
const MAX_MEETING_GAP_PX = 1.5;
/** A dent may hide a fillet. Fillets that take these shares of the shorter extension are tried too. */
const FILLET_SHARES = [0.6, 0.8, 1];
/** A shorter fillet cannot be told from a blurred corner. */
const MIN_FILLET_SETBACK_PX = 6;

/** Two curves, anchored at the ends of a dent, and how far each must be extended to meet the other. */
interface Meeting {
  readonly before: Curve;
  readonly after: Curve;
  readonly forwardPx: number;
  readonly backwardPx: number;
}

/** Returns the closest meeting within the lengths of `limits`, or null when there is none. */
function findMeeting(limits: Meeting): Meeting | null {
  const { before, after } = limits;
  let meeting: Meeting | null = null;
  let minGapPx = MAX_MEETING_GAP_PX;
  for (let forwardPx = 0; forwardPx <= limits.forwardPx; forwardPx++) {
    const point = advanceAnchor(before, forwardPx);
    const gapPx = Math.abs(computeOffset(after, point));
    if (gapPx >= minGapPx) {
      continue;
    }
    const backwardPx = -computeArcPosition(after, point);
    if (backwardPx >= 0 && backwardPx <= limits.backwardPx) {
      minGapPx = gapPx;
      meeting = { before, after, forwardPx, backwardPx };
    }
  }
  return meeting;
}

function computeCornerTurn({ before, after, forwardPx, backwardPx }: Meeting): number {
  return wrapAngle(
    advanceAnchor(after, -backwardPx).headingRad - advanceAnchor(before, forwardPx).headingRad,
  );
}

/** Returns the points of both extensions, joined by a fillet that starts `setbackPx` before they meet. */
function sampleMeeting(meeting: Meeting, setbackPx: number): Point[] {
  const { before, after, forwardPx, backwardPx } = meeting;
  const filletStart = advanceAnchor(before, forwardPx - setbackPx);
  const filletEnd = advanceAnchor(after, setbackPx - backwardPx);
  const turnRad = wrapAngle(filletEnd.headingRad - filletStart.headingRad);
  const curvature = (2 * Math.sin(turnRad / 2)) / computeDistance(filletStart, filletEnd);
  return [
    ...sampleArc(before, before, forwardPx - setbackPx),
    ...(setbackPx > 0 && curvature !== 0
      ? sampleArc({ ...filletStart, curvature }, filletStart, turnRad / curvature)
      : []),
    ...sampleArc(after, filletEnd, backwardPx - setbackPx),
  ];
}

/** Returns the patches that replace the inner `pieces` by extending the first and the last one. */
function extendOuterPieces(samples: Polyline, pieces: readonly Piece[]): Patch[] {
  const first = pieces[0];
  const last = pieces[pieces.length - 1];
  const start = first.end;
  const { end } = joinRanges(pieces.slice(0, -1));
  const [forwardPx, backwardPx] = [first, last].map((piece) =>
    Math.min(MAX_EXTENSION_RATIO * getRangeLength(piece), 2 * (end - start)),
  );
  const meeting = findMeeting({
    before: moveAnchorNear(first.curve, getPoint(samples, start)),
    after: moveAnchorNear(last.curve, getPoint(samples, end)),
    forwardPx,
    backwardPx,
  });
  if (!meeting) {
    return [];
  }
  const isCorner = Math.abs(computeCornerTurn(meeting)) >= MIN_CORNER_TURN_RAD;
  const filletSetbacksPx = FILLET_SHARES.map(
    (share) => share * Math.min(meeting.forwardPx, meeting.backwardPx),
  ).filter((setbackPx) => isCorner && setbackPx >= MIN_FILLET_SETBACK_PX);
  return [0, ...filletSetbacksPx].map((setbackPx) => ({
    start,
    end,
    points: sampleMeeting(meeting, setbackPx),
  }));
}

/** Returns patches for each pair of nearby lines or arcs of `boundary` whose extensions meet. */
export function proposeExtensionPatches(boundary: Boundary): Patch[] {
  const pieces = simplifyPieces(boundary, partitionBoundary(boundary));
  const isAnchor = (piece: Piece): boolean => getRangeLength(piece) >= MIN_ANCHOR_LENGTH_PX;
  const maxPieceCount = Math.min(MAX_DENT_PIECE_COUNT, pieces.length - 1);
  return pieces.flatMap((first, index) => {
    const patches: Patch[] = [];
    const dent: Piece[] = [];
    while (isAnchor(first) && dent.length < maxPieceCount) {
      dent.push(pieces[(index + dent.length + 1) % pieces.length]);
      if (getRangeLength(joinRanges(dent)) > MAX_DENT_LENGTH_PX) {
        break;
      }
      const last = pieces[(index + dent.length + 1) % pieces.length];
      if (isAnchor(last)) {
        patches.push(...extendOuterPieces(boundary.samples, [first, ...dent, last]));
      }
    }
    return patches;
  });
}
