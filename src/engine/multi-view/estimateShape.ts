import { flattenContour } from '../../core/geometry/flatten';
import {
  carveSilhouette,
  GRID_SIDE,
  rasterizeSilhouette,
  type PlacedField,
} from './carveSilhouette';
import { computeDepthMap } from './depthMap';
import { DistanceField } from './DistanceField';
import { fitProfiles } from './fitProfiles';
import type { Observation } from './Observation';
import { solveViewLayout, type Shape } from './solveViewLayout';
import type { Profile } from './Profile';
import { applyRoundSections, findRoundSections } from './roundSections';
import {
  normalizeSilhouette,
  RELATIVE_FLATTENING_TOLERANCE,
  UNIT_SQUARE,
  type Silhouette,
} from './Silhouette';
import { mapPlanes, VIEW_FRAMES, type Plane } from './viewFrames';

/**
 * For each round, the share of the size within which two faces count as flush. The first covers the
 * whole parallax: otherwise a step that only perspective shows would confirm itself in the depths.
 */
const FLUSH_TOLERANCES = [0.08, 0.04, 0.02];
/** Finer than the carving grid, so that sampling rounds no corner further. */
const FIELD_CELL_COUNT = 1.5 * GRID_SIDE;

export interface ShapeEstimate {
  /** As carved, for each plane that a view shows. */
  readonly silhouettes: ReadonlyMap<Plane, Silhouette>;
  /** Width, depth and height in the front view's unit. */
  readonly size: readonly number[];
}

/** Returns the shape that ignores parallax: the first observed outline of each plane. */
export function createInitialShape(observations: readonly Observation[]): Shape {
  return mapPlanes((plane) => {
    const observation = observations.find(({ label }) => VIEW_FRAMES[label].plane === plane);
    return observation ? normalizeSilhouette(observation.silhouette) : UNIT_SQUARE;
  });
}

function createFields({ silhouette }: Observation): Omit<PlacedField, 'placement'> {
  const outlineField = new DistanceField([silhouette[0]], FIELD_CELL_COUNT);
  const nearField =
    silhouette.length > 1 ? new DistanceField(silhouette, FIELD_CELL_COUNT) : outlineField;
  return { outlineField, nearField };
}

/** The last round's solid. The first round has no profiles yet. */
interface Candidate {
  readonly shape: Shape;
  readonly profiles: readonly Profile[];
  readonly size: readonly number[];
}

function carvePlanes(
  views: readonly PlacedField[],
  { shape, profiles, size }: Candidate,
  flushTolerance: number,
): Map<Plane, Silhouette> | null {
  const getPlane = ({ placement }: PlacedField): Plane =>
    VIEW_FRAMES[placement.observation.label].plane;
  const masks = {
    side: GRID_SIDE,
    values: mapPlanes((plane) => rasterizeSilhouette(shape[plane])),
  };
  const roundSections = profiles.map((profile) => findRoundSections(masks, profile, size));
  const radius = Math.round(flushTolerance * GRID_SIDE);
  const silhouettes = new Map<Plane, Silhouette>();
  for (const plane of new Set(views.map(getPlane))) {
    const depthMap = computeDepthMap(masks, plane, radius);
    roundSections.forEach((sections) => applyRoundSections(depthMap, plane, sections, radius));
    const silhouette = carveSilhouette(
      views.filter((view) => getPlane(view) === plane),
      depthMap,
    );
    if (!silhouette) {
      return null;
    }
    silhouettes.set(plane, silhouette);
  }
  return silhouettes;
}

/** A face that carving left slightly bowed would give wrong depths, so the next round takes the fitted one. */
function createFittedShape(profiles: readonly Profile[], size: readonly number[]): Shape {
  const tolerance = RELATIVE_FLATTENING_TOLERANCE * Math.max(...size);
  return mapPlanes((plane) => {
    const contours = profiles.find((profile) => profile.plane === plane)?.contours;
    return contours
      ? normalizeSilhouette(contours.map((contour) => flattenContour(contour, { tolerance })))
      : UNIT_SQUARE;
  });
}

/**
 * Finds the orthographic silhouettes whose intersection, seen in perspective, gives the observed
 * outlines. Each round takes the depths from the last round's solid. Returns null when the views
 * of a plane leave nothing.
 */
export function estimateShape(
  observations: readonly Observation[],
  assumedDepth: number,
): ShapeEstimate | null {
  const fields = observations.map(createFields);
  let shape = createInitialShape(observations);
  let layout = solveViewLayout(observations, shape, assumedDepth);
  let profiles: readonly Profile[] = [];
  let silhouettes: ShapeEstimate['silhouettes'] | null = null;
  for (const flushTolerance of FLUSH_TOLERANCES) {
    const views = layout.placements.map((placement, index) => ({ placement, ...fields[index] }));
    silhouettes = carvePlanes(views, { shape, profiles, size: layout.size }, flushTolerance);
    if (!silhouettes) {
      return null;
    }
    profiles = fitProfiles(silhouettes, layout.size);
    shape = createFittedShape(profiles, layout.size);
    layout = solveViewLayout(observations, shape, assumedDepth);
  }
  return silhouettes && { silhouettes, size: layout.size };
}
