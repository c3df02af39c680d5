import {
  PAPER_SIZES,
  type PaperReference,
  type PhotoInfo,
  type Quadrilateral,
} from '../../../../core/calibration/calibration';
import { computeAreaPx2 } from '../../../../core/calibration/quadrilateral';
import { getReferenceSides } from '../../../../core/calibration/referenceSize';
import type { RgbaImage } from '../../../photos/RgbaImage';
import type { SnappedQuadrilateral } from '../edges/snapQuadrilateral';
import { measureInteriorDetail, measureMargin, type MarginAppearance } from './appearance';
import type { Candidate } from './Candidate';
import { measureCornerMatches } from './cornerRadius';
import { createFace } from './face';
import { computeShapeConfidence, computeShapeMisfit, MAX_SHAPE_MISFIT } from './shapeMisfit';

/** A sheet fills this much of the photo from about a metre away. */
const MIN_AREA_FRACTION = 0.04;
/** A sheet curls. The aspect ratios of A4 and Letter differ by 0.09. */
const SHAPE_TOLERANCE = { relativeSigma: 0.01, cornerSigmaPx: 0.4 };
/** White paper under warm light, or grey in front of a light box, stays within these limits. */
const MAX_SATURATION = 0.35;
const MIN_LUMA = 70;
const MAX_MARGIN_DETAIL = 0.12;
/** A hard shadow or an overhanging part may cover the rest of the margin. */
const MIN_MARGIN_UNIFORMITY = 0.7;
/** A deep shadow dims one side to this ratio. A darker side is the edge of another object, such as a frame. */
const MIN_SIDE_LUMA_RATIO = 0.5;
/** On the scale of a sheet, a card's corners have a radius of 11 mm and a tablet's more. */
const CORNER_RADIUS_RANGE_MM = [0, 4] as const;
const MIN_CORNER_MATCH = 0.55;
/** The other corners may be folded, curled or covered. */
const MIN_SHARP_CORNER_COUNT = 2;
/** A 15 mm part gives this much detail. With less, the sheet is empty or is itself a part. */
const MIN_INTERIOR_DETAIL = 0.002;
const EMPTY_SHEET_FACTOR = 0.5;
/** A sheet is darker than its surround only on a light box. */
const DARKER_THAN_SURROUND_FACTOR = 0.8;
/** Below this, too many cues are missing to offer the candidate at all. */
const MIN_CONFIDENCE = 0.35;

export function hasPaperArea(corners: Quadrilateral, { widthPx, heightPx }: PhotoInfo): boolean {
  return computeAreaPx2(corners) > MIN_AREA_FRACTION * widthPx * heightPx;
}

function isBlankPaper({
  saturation,
  luma,
  uniformity,
  sideLumaRatio,
  detail,
}: MarginAppearance): boolean {
  return (
    saturation < MAX_SATURATION &&
    luma > MIN_LUMA &&
    uniformity > MIN_MARGIN_UNIFORMITY &&
    sideLumaRatio > MIN_SIDE_LUMA_RATIO &&
    detail < MAX_MARGIN_DETAIL
  );
}

/** Reads `snapped` as an A4 or Letter sheet by its rectified shape, its corners and its margin, or returns null. */
export function classifyPaper(
  image: RgbaImage,
  { corners, support }: SnappedQuadrilateral,
  photoInfo: PhotoInfo,
): Candidate | null {
  const [a4Misfit, letterMisfit] = [PAPER_SIZES.a4, PAPER_SIZES.letter].map((size) =>
    computeShapeMisfit(corners, size, photoInfo, SHAPE_TOLERANCE),
  );
  const misfit = Math.min(a4Misfit, letterMisfit);
  if (!(misfit < MAX_SHAPE_MISFIT && hasPaperArea(corners, photoInfo))) {
    return null;
  }
  const face = createFace(image, corners);
  const margin = measureMargin(face);
  if (!isBlankPaper(margin)) {
    return null;
  }
  const reference: PaperReference = {
    method: 'paper',
    paperSize: a4Misfit <= letterMisfit ? 'a4' : 'letter',
    corners,
  };
  const sharpCornerCount = measureCornerMatches(
    face,
    getReferenceSides(reference, photoInfo),
    CORNER_RADIUS_RANGE_MM,
  ).filter((match) => match > MIN_CORNER_MATCH).length;
  const confidence =
    support *
    computeShapeConfidence(misfit) *
    margin.uniformity ** 2 *
    (margin.luma > margin.surroundLuma ? 1 : DARKER_THAN_SURROUND_FACTOR) *
    (measureInteriorDetail(face) > MIN_INTERIOR_DETAIL ? 1 : EMPTY_SHEET_FACTOR);
  return sharpCornerCount >= MIN_SHARP_CORNER_COUNT && confidence > MIN_CONFIDENCE
    ? { reference, confidence }
    : null;
}
