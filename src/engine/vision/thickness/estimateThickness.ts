import type { Camera } from '../../../core/calibration/camera';
import { clampValue } from '../../../core/clampValue';
import { computeQuantile } from '../../../core/statistics';
import type { PhotoAnalysis } from '../analyzePhoto';
import { traceBoundary } from '../image/traceBoundary';
import { createEdgePath } from '../outline/EdgePath';
import { findRegions, thresholdMap } from '../outline/selectRegions';
import { computePartProjection } from '../outline/wallGeometry';
import { findParallelEdges, type WallProfile } from './findParallelEdges';
import { MAX_WALL_HEIGHT_MM, measureWallHeight, MIN_MEASURABLE_WALL_PX } from './measureWallHeight';

/** A typed thickness is a nominal value. */
const STATED_SIGMA_MM = 0.15;
/** The middle of the common sheet thicknesses, and of those that leave no measurable wall. */
const TYPICAL_THICKNESS_MM = 2;
const THIN_THICKNESS_MM = 1;
/**
 * The most by which an assumed thickness may change the scale. It binds below a camera height of
 * 100 mm, where a phone cannot focus: such a photo is cropped or magnified, and was taken from farther.
 */
const MAX_ASSUMED_SCALE_SHARE = 0.02;
/** An unmeasured thickness is stated with two standard deviations that reach this value. */
const MAX_COMMON_THICKNESS_MM = 6;
/** Less is erased of an unmeasured wall, because erasing a wall that is not there dents the holes. */
const ASSUMED_WALL_HEIGHT_MM = 1;
/** Systematic errors of a measured wall: blur, sharpening and contact shadow, and the view's angle. */
const WALL_SIGMA_PX = 0.7;
const WALL_SIGMA_SHARE = 0.06;
/** The widest walls decide a measurement, so this quantile of the widths stands for all. */
const WIDTH_QUANTILE = 0.8;
/** These bound the time. Smaller regions and closer profiles add little evidence. */
const MAX_REGION_COUNT = 24;
const MIN_REGION_CELL_COUNT = 12;
const PROFILE_SPACING_CELLS = 1.5;

export interface Thickness {
  /** Height of the traced edges above the table. */
  readonly heightMm: number;
  readonly sigmaMm: number;
  /** Height of the walls that are erased from the silhouette. */
  readonly wallHeightMm: number;
}

export function createStatedThickness(heightMm: number): Thickness {
  return { heightMm, sigmaMm: STATED_SIGMA_MM, wallHeightMm: heightMm };
}

function collectProfiles({ image, map }: PhotoAnalysis, camera: Camera): WallProfile[] {
  const mask = thresholdMap(map, map.automaticThreshold);
  const view = { ...computePartProjection(camera, 1), image, mask, brushMask: null };
  return findRegions(mask)
    .filter(({ cellCount }) => cellCount >= MIN_REGION_CELL_COUNT)
    .sort((first, second) => second.cellCount - first.cellCount)
    .slice(0, MAX_REGION_COUNT)
    .map((region) =>
      createEdgePath(traceBoundary(mask, region), PROFILE_SPACING_CELLS * mask.cellSizePx),
    )
    .flatMap((path) => findParallelEdges(view, path, MAX_WALL_HEIGHT_MM));
}

/** A part that shows no wall is probably too thin to show one, but its wall may also lack contrast. */
function assumeThickness(widthPxPerMm: number, camera: Camera): Thickness {
  const likelyHeightMm = clampValue(
    MIN_MEASURABLE_WALL_PX / widthPxPerMm,
    THIN_THICKNESS_MM,
    TYPICAL_THICKNESS_MM,
  );
  const heightMm = Math.min(likelyHeightMm, MAX_ASSUMED_SCALE_SHARE * camera.heightMm);
  return {
    heightMm,
    sigmaMm: (MAX_COMMON_THICKNESS_MM - heightMm) / 2,
    wallHeightMm: Math.min(ASSUMED_WALL_HEIGHT_MM, heightMm),
  };
}

/**
 * Measures the thickness of the parts in `analysis` from their visible walls, or assumes one when
 * that is more certain. It uses the automatic threshold, so that no slider changes the scale.
 */
export function estimateThickness(analysis: PhotoAnalysis, camera: Camera): Thickness {
  const profiles = collectProfiles(analysis, camera);
  const widthPxPerMm = computeQuantile(
    profiles.map((profile) => profile.widthPxPerMm),
    WIDTH_QUANTILE,
  );
  const assumption = assumeThickness(widthPxPerMm, camera);
  const wall = measureWallHeight(profiles);
  if (!wall) {
    return assumption;
  }
  const { heightMm, ambiguityMm } = wall;
  const sigmaMm = Math.hypot(
    WALL_SIGMA_PX / widthPxPerMm,
    WALL_SIGMA_SHARE * heightMm,
    ambiguityMm,
  );
  return sigmaMm < assumption.sigmaMm ? { heightMm, sigmaMm, wallHeightMm: heightMm } : assumption;
}
