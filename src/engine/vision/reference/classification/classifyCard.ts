import {
  CARD_SIZE,
  type PhotoInfo,
  type Quadrilateral,
} from '../../../../core/calibration/calibration';
import { fitRectangle } from '../../../../core/calibration/fitRectangle';
import { computeAreaPx2, computeSideLengthsPx } from '../../../../core/calibration/quadrilateral';
import { getReferenceSides } from '../../../../core/calibration/referenceSize';
import { computeMean } from '../../../../core/statistics';
import type { RgbaImage } from '../../../photos/RgbaImage';
import { measureCardEdges, type MeasuredEdges } from '../edges/measureEdges';
import type { SnappedQuadrilateral } from '../edges/snapQuadrilateral';
import { measureInteriorDetail } from './appearance';
import type { Candidate } from './Candidate';
import { measureCornerMatches } from './cornerRadius';
import { createFace } from './face';
import { computeShapeConfidence, computeShapeMisfit, MAX_SHAPE_MISFIT } from './shapeMisfit';

/** A smaller card lies a metre away, or has corners too coarse to tell it from a chip or a key. */
const MIN_AREA_FRACTION = 0.004;
const MIN_AREA_PX2 = 100 * 63;
/** The sides of a snapped card may still follow its shadow. */
const SNAPPED_TOLERANCE = { relativeSigma: 0.01, cornerSigmaPx: 0.5 };
const RELATIVE_SHAPE_SIGMA = 0.006;
const MIN_CORNER_SIGMA_PX = 0.2;
/** How far a worn or bent card's edges miss the camera fit. */
const EXCESS_SIGMA_MM = 0.04;
/** How far the sides of a bent card seem to bow. */
const BOW_SIGMA_MM = 0.2;
/** ISO/IEC 7810 allows 2.88–3.48 mm; wear and shadows add the rest. */
const CORNER_RADIUS_RANGE_MM = [2.25, 4] as const;
/** Allows one corner to be lost to glare. Grid lines and ribs reach about 0.65 by chance. */
const MIN_MEAN_CORNER_MATCH = 0.78;
/** Saves measuring the edges of clutter. A shadow spoils at most two corners of the snapped outline. */
const MIN_SNAPPED_CORNER_MATCH = 0.4;
/** An outline that is doubtful in several ways at once is clutter. */
const MIN_OUTLINE_CONFIDENCE = 0.42;
/** With less print than this, the card might as well be a part. */
const MIN_INTERIOR_DETAIL = 0.01;
const PLAIN_FACE_FACTOR = 0.45;
/** A card that fills more of the photo leaves little room for a part: it may be a tray or a frame. */
const MAX_TYPICAL_AREA_FRACTION = 0.3;
const OVERSIZED_FACTOR = 0.5;

export function hasCardArea(corners: Quadrilateral, { widthPx, heightPx }: PhotoInfo): boolean {
  return computeAreaPx2(corners) > Math.max(MIN_AREA_PX2, MIN_AREA_FRACTION * widthPx * heightPx);
}

function computeCardMisfit({ corners, edges }: MeasuredEdges, photoInfo: PhotoInfo): number {
  const cornerSigmaPx = Math.max(
    MIN_CORNER_SIGMA_PX,
    ...edges.map(({ slopeSigmaPx }) => slopeSigmaPx),
  );
  const tolerance = { relativeSigma: RELATIVE_SHAPE_SIGMA, cornerSigmaPx };
  const { excessSigmaMm } = fitRectangle({ method: 'card', corners }, photoInfo, edges);
  const mmPerPx = CARD_SIZE.longSideMm / Math.max(...computeSideLengthsPx(corners));
  return Math.max(
    computeShapeMisfit(corners, CARD_SIZE, photoInfo, tolerance),
    (excessSigmaMm / EXCESS_SIGMA_MM) ** 2,
    ...edges.map(({ bowPx }) => ((bowPx * mmPerPx) / BOW_SIGMA_MM) ** 2),
  );
}

/** Reads `snapped` as an ID-1 card by its rectified shape, its corner radius and its print, or returns null. */
export function classifyCard(
  image: RgbaImage,
  snapped: SnappedQuadrilateral,
  photoInfo: PhotoInfo,
): Candidate | null {
  if (
    !hasCardArea(snapped.corners, photoInfo) ||
    computeShapeMisfit(snapped.corners, CARD_SIZE, photoInfo, SNAPPED_TOLERANCE) > MAX_SHAPE_MISFIT
  ) {
    return null;
  }
  const sidesMm = getReferenceSides({ method: 'card', corners: snapped.corners }, photoInfo);
  const matchCorners = (outline: Quadrilateral): number[] =>
    measureCornerMatches(createFace(image, outline), sidesMm, CORNER_RADIUS_RANGE_MM);
  const snappedMatches = matchCorners(snapped.corners);
  if (computeMean(snappedMatches) < MIN_SNAPPED_CORNER_MATCH) {
    return null;
  }
  const measured = measureCardEdges(image, snapped, photoInfo);
  const { corners } = measured;
  // A dark card's corner may show only in the outline of its shadow, which the snapped sides follow.
  const roundness = computeMean(
    matchCorners(corners).map((match, index) => Math.max(match, snappedMatches[index])),
  );
  const misfit =
    roundness > MIN_MEAN_CORNER_MATCH ? computeCardMisfit(measured, photoInfo) : Infinity;
  const outlineConfidence = (snapped.support * roundness) ** 2 * computeShapeConfidence(misfit);
  if (!(outlineConfidence > MIN_OUTLINE_CONFIDENCE)) {
    return null;
  }
  const areaFraction = computeAreaPx2(corners) / (photoInfo.widthPx * photoInfo.heightPx);
  const confidence =
    outlineConfidence *
    (areaFraction > MAX_TYPICAL_AREA_FRACTION ? OVERSIZED_FACTOR : 1) *
    (measureInteriorDetail(createFace(image, corners)) > MIN_INTERIOR_DETAIL
      ? 1
      : PLAIN_FACE_FACTOR);
  return { reference: { method: 'card', corners }, confidence };
}
