import {
  CARD_SIZE,
  PAPER_SIZES,
  type CardReference,
  type PaperReference,
  type PhotoInfo,
  type Quadrilateral,
} from '../../../core/calibration/calibration';
import { computeAreaPx2 } from '../../../core/calibration/quadrilateral';
import { getReferenceSides } from '../../../core/calibration/referenceSize';
import type { RgbaImage } from '../../photos/RgbaImage';
import { computeMedian } from '../image/statistics';
import {
  createFace,
  measureCornerRadiiMm,
  measureInteriorDetail,
  measureMargin,
} from './appearance';
import { measureCardEdges } from './edges/measureEdges';
import type { SnappedQuadrilateral } from './edges/snapQuadrilateral';
import { computeShapeMisfit } from './shapeMisfit';

/** Relative shape error of a snapped card, whose edges may still follow its shadow. */
const SNAPPED_CARD_SHAPE_SIGMA = 0.01;
const CARD_SHAPE_SIGMA = 0.007;
/** Relative shape error of a sheet, which curls. A4 and Letter differ by 0.09. */
const PAPER_SHAPE_SIGMA = 0.01;
const PROPOSAL_SHAPE_SIGMA = 0.025;
/** Chi-square limit: four standard deviations. */
const MAX_SHAPE_MISFIT = 16;
/** ISO/IEC 7810 allows 0.3 mm; wear and shadows add the rest. */
const CORNER_RADIUS_TOLERANCE_MM = 0.9;
/** One corner can be lost to glare, or to print of the background's colour. */
const MIN_ROUNDED_CORNER_COUNT = 3;
/** A card that fills more of the photo leaves little room for a part: it may be a tray or a frame. */
const MAX_TYPICAL_CARD_AREA_FRACTION = 0.25;
/** A card without print might as well be a part, and an empty sheet has no part on it. */
const MIN_INTERIOR_DETAIL = 0.01;
const MIN_PAPER_AREA_FRACTION = 0.04;
/** White paper under warm light, or grey in front of a light box, stays within these limits. */
const MAX_PAPER_SATURATION = 0.35;
const MIN_PAPER_LUMA = 70;
const MAX_PAPER_MARGIN_DETAIL = 0.12;
/** A hard shadow or an overhanging part may cover the rest of a sheet's margin. */
const MIN_PAPER_MARGIN_UNIFORMITY = 0.6;
/** On the scale of a sheet, a card's corners have a radius of 11 mm and a tablet's more. */
const MAX_PAPER_CORNER_RADIUS_MM = 5;
/** A reference may reach this fraction of the photo's size beyond its border. */
const MAX_OVERHANG_FRACTION = 0.03;
/** The factor by which each missing cue lowers the confidence. */
const PLAIN_FACE_FACTOR = 0.45;
const OVERSIZED_CARD_FACTOR = 0.5;
const DARKER_THAN_SURROUND_FACTOR = 0.8;

export interface Candidate {
  readonly reference: CardReference | PaperReference;
  /** 0–1. */
  readonly confidence: number;
}

function computeAreaFraction(corners: Quadrilateral, { widthPx, heightPx }: PhotoInfo): number {
  return computeAreaPx2(corners) / (widthPx * heightPx);
}

/** Tells whether rough `corners` are close enough to a card or a sheet to be worth snapping. */
export function isEligibleProposal(corners: Quadrilateral, photoInfo: PhotoInfo): boolean {
  const isInPhoto = corners.every(
    ({ xPx, yPx }) =>
      Math.max(Math.abs(xPx / photoInfo.widthPx - 0.5), Math.abs(yPx / photoInfo.heightPx - 0.5)) <
      0.5 + MAX_OVERHANG_FRACTION,
  );
  const canBePaper = computeAreaFraction(corners, photoInfo) > MIN_PAPER_AREA_FRACTION;
  return (
    isInPhoto &&
    [CARD_SIZE, ...(canBePaper ? Object.values(PAPER_SIZES) : [])].some(
      (size) =>
        computeShapeMisfit(corners, size, photoInfo, PROPOSAL_SHAPE_SIGMA) < MAX_SHAPE_MISFIT,
    )
  );
}

function computeShapeConfidence(misfit: number, support: number): number {
  return support * (1 - misfit / (2 * MAX_SHAPE_MISFIT));
}

function classifyAsCard(
  image: RgbaImage,
  snapped: SnappedQuadrilateral,
  photoInfo: PhotoInfo,
): Candidate | null {
  if (
    computeShapeMisfit(snapped.corners, CARD_SIZE, photoInfo, SNAPPED_CARD_SHAPE_SIGMA) >
    MAX_SHAPE_MISFIT
  ) {
    return null;
  }
  const { corners } = measureCardEdges(image, snapped, photoInfo);
  const misfit = computeShapeMisfit(corners, CARD_SIZE, photoInfo, CARD_SHAPE_SIGMA);
  if (!(misfit < MAX_SHAPE_MISFIT)) {
    return null;
  }
  const reference: CardReference = { method: 'card', corners };
  const face = createFace(image, corners);
  const roundedCornerCount = measureCornerRadiiMm(
    face,
    getReferenceSides(reference, photoInfo),
  ).filter(
    (radiusMm) => Math.abs(radiusMm - CARD_SIZE.cornerRadiusMm) < CORNER_RADIUS_TOLERANCE_MM,
  ).length;
  if (roundedCornerCount < MIN_ROUNDED_CORNER_COUNT) {
    return null;
  }
  const confidence =
    computeShapeConfidence(misfit, snapped.support) *
    Math.sqrt(roundedCornerCount / 4) *
    (computeAreaFraction(corners, photoInfo) > MAX_TYPICAL_CARD_AREA_FRACTION
      ? OVERSIZED_CARD_FACTOR
      : 1) *
    (measureInteriorDetail(face) > MIN_INTERIOR_DETAIL ? 1 : PLAIN_FACE_FACTOR);
  return { reference, confidence };
}

function classifyAsPaper(
  image: RgbaImage,
  { corners, support }: SnappedQuadrilateral,
  photoInfo: PhotoInfo,
): Candidate | null {
  const a4Misfit = computeShapeMisfit(corners, PAPER_SIZES.a4, photoInfo, PAPER_SHAPE_SIGMA);
  const letterMisfit = computeShapeMisfit(
    corners,
    PAPER_SIZES.letter,
    photoInfo,
    PAPER_SHAPE_SIGMA,
  );
  const misfit = Math.min(a4Misfit, letterMisfit);
  if (
    misfit > MAX_SHAPE_MISFIT ||
    computeAreaFraction(corners, photoInfo) < MIN_PAPER_AREA_FRACTION
  ) {
    return null;
  }
  const paperSize = a4Misfit <= letterMisfit ? 'a4' : 'letter';
  const reference: PaperReference = { method: 'paper', paperSize, corners };
  const face = createFace(image, corners);
  const margin = measureMargin(face);
  const radiusMm = computeMedian(
    measureCornerRadiiMm(face, getReferenceSides(reference, photoInfo)),
  );
  if (
    margin.saturation > MAX_PAPER_SATURATION ||
    margin.luma < MIN_PAPER_LUMA ||
    margin.uniformity < MIN_PAPER_MARGIN_UNIFORMITY ||
    margin.detail > MAX_PAPER_MARGIN_DETAIL ||
    radiusMm > MAX_PAPER_CORNER_RADIUS_MM
  ) {
    return null;
  }
  const confidence =
    computeShapeConfidence(misfit, support) *
    margin.uniformity *
    (margin.luma > margin.surroundLuma ? 1 : DARKER_THAN_SURROUND_FACTOR) *
    (measureInteriorDetail(face) > MIN_INTERIOR_DETAIL ? 1 : PLAIN_FACE_FACTOR);
  return { reference, confidence };
}

/** Returns the card or sheet that `quadrilateral` shows, by its shape, corners and surface, or null. */
export function classifyQuadrilateral(
  image: RgbaImage,
  quadrilateral: SnappedQuadrilateral,
  photoInfo: PhotoInfo,
): Candidate | null {
  return (
    classifyAsCard(image, quadrilateral, photoInfo) ??
    classifyAsPaper(image, quadrilateral, photoInfo)
  );
}
