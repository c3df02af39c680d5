import {
  CARD_SIZE,
  type PhotoInfo,
  type Quadrilateral,
} from '../../../../core/calibration/calibration';
import { mapImageToPlane, mapPlaneToImage } from '../../../../core/calibration/camera';
import type { EdgeMeasurement } from '../../../../core/calibration/fitRectangle';
import { computeAreaPx2 } from '../../../../core/calibration/quadrilateral';
import { solveCamera } from '../../../../core/calibration/solveCamera';
import type { RgbaImage } from '../../../photos/RgbaImage';
import { intersectCurves, measureOffsetPx, shiftCurve, type EdgeCurve } from './edgeCurve';
import { averageProfiles, sampleStrip, selectTypicalProfiles } from './edgeStrip';
import { locateCardEdge, measureStepWidthPx, type EdgeLocation } from './locateCardEdge';
import type { SnappedQuadrilateral } from './snapQuadrilateral';
import { trackEdge, type TrackedEdge } from './trackEdge';

const FIRST_PASS = { stepPx: 1, maxLineCount: 128 };
const FINAL_PASS = { stepPx: 1, maxLineCount: 640 };
/** Neighbouring profiles share the errors of print and texture, which the fit takes as independent. */
const CORRELATION_FACTOR = 2;
/** An edge that was located away from the tracked step may diverge from it by this fraction of the distance. */
const DIVERGENCE_RATIO = 0.04;
/** Whatever makes the offset of an edge uncertain varies along it by about this fraction. */
const OFFSET_VARIATION_RATIO = 0.12;
/** How far an edge seems to shift when its contrast changes by its own size, as on a printed gradient. */
const SHADING_SHIFT_PX = 0.5;
/** The mean profile of a card's side spans this far each way: past the wall and a long shadow. */
const PROFILE_REACH_MM = 1.3;
const MIN_PROFILE_STEP_PX = 0.25;
const PROFILE_LAYOUT = { profileCount: 24, linesPerProfile: 4, radius: 28 };
/** A sheet has no wall, and its shadow is too thin to matter. */
const SHEET_EDGE: EdgeLocation = { offsetPx: 0, sigmaPx: 0.2 };

export interface MeasuredEdges {
  /** Clockwise. */
  readonly corners: Quadrilateral;
  readonly edges: readonly EdgeMeasurement[];
}

function trackFinely(image: RgbaImage, curve: EdgeCurve): TrackedEdge {
  return trackEdge(image, trackEdge(image, curve, FIRST_PASS).curve, FINAL_PASS);
}

function combineEdges(
  tracks: readonly TrackedEdge[],
  locations: readonly EdgeLocation[],
): MeasuredEdges {
  return {
    corners: intersectCurves(
      tracks.map(({ curve }, index) => shiftCurve(curve, [locations[index].offsetPx, 0, 0])),
    ),
    edges: tracks.map(({ curve, sigmas, contrastVariation }, index) => {
      const { offsetPx, sigmaPx } = locations[index];
      const [offsetSigmaPx, slopeSigmaPx, bowSigmaPx] = sigmas.map(
        (sigma) => sigma * CORRELATION_FACTOR,
      );
      const shadingSigmaPx = SHADING_SHIFT_PX * contrastVariation;
      return {
        offsetSigmaPx: Math.hypot(offsetSigmaPx, sigmaPx),
        slopeSigmaPx: Math.hypot(
          slopeSigmaPx,
          shadingSigmaPx,
          DIVERGENCE_RATIO * offsetPx,
          OFFSET_VARIATION_RATIO * sigmaPx,
        ),
        bowPx: curve.bowPx,
        bowSigmaPx: Math.hypot(bowSigmaPx, shadingSigmaPx),
      };
    }),
  };
}

/** Returns how wide the wall below each of a card's top edges appears. */
function computeWallWidthsPx(
  { corners, curves }: SnappedQuadrilateral,
  photoInfo: PhotoInfo,
): number[] {
  const camera = solveCamera({ method: 'card', corners }, photoInfo);
  return curves.map((curve) => {
    const { start, end } = curve;
    const middle = { xPx: (start.xPx + end.xPx) / 2, yPx: (start.yPx + end.yPx) / 2 };
    const foot = camera
      ? mapPlaneToImage(camera, mapImageToPlane(camera, middle, CARD_SIZE.thicknessMm), 0)
      : middle;
    return Math.max(0, measureOffsetPx(curve, foot));
  });
}

/** Measures the edges of a sheet or another thin rectangle to a fraction of a pixel. */
export function measureSheetEdges(
  image: RgbaImage,
  { curves }: SnappedQuadrilateral,
): MeasuredEdges {
  return combineEdges(
    curves.map((curve) => trackFinely(image, curve)),
    curves.map(() => SHEET_EDGE),
  );
}

/** Measures the edges of a card's top face, without its walls and shadow, to a fraction of a pixel. */
export function measureCardEdges(
  image: RgbaImage,
  card: SnappedQuadrilateral,
  photoInfo: PhotoInfo,
): MeasuredEdges {
  const pxPerMm = Math.sqrt(
    computeAreaPx2(card.corners) / (CARD_SIZE.longSideMm * CARD_SIZE.shortSideMm),
  );
  const stepPx = Math.max(
    MIN_PROFILE_STEP_PX,
    (PROFILE_REACH_MM * pxPerMm) / PROFILE_LAYOUT.radius,
  );
  const tracks = card.curves.map((curve) => trackFinely(image, curve));
  const profiles = tracks.map(({ curve }) =>
    averageProfiles(
      selectTypicalProfiles(sampleStrip(image, curve, { ...PROFILE_LAYOUT, stepPx })),
    ),
  );
  const blurWidthPx = Math.min(...profiles.map((profile) => measureStepWidthPx(profile, stepPx)));
  const locations = computeWallWidthsPx(card, photoInfo).map((wallWidthPx, index) =>
    locateCardEdge(profiles[index], { stepPx, pxPerMm, wallWidthPx, blurWidthPx }),
  );
  return combineEdges(tracks, locations);
}
