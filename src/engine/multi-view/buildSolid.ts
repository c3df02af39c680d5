import { computeSignedArea } from '../../core/geometry/area';
import type { Contour } from '../../core/geometry/contour';
import {
  extrudeContours,
  intersectSolids,
  subtractSolids,
  transformSolid,
  UPRIGHT_ROTATION_DEG,
  type CsgBody,
  type CsgNode,
} from '../../core/geometry/csg';
import { measureMesh } from '../meshes/measureMesh';
import { hasEngineErrorCode } from '../protocol/EngineError';
import type { SolidMetrics } from '../protocol/solidApi';
import { evaluateSolid } from '../solids/evaluateCsg';
import { loadManifold } from '../solids/manifoldModule';
import { resolveProfile } from '../solids/resolveProfile';
import { EXPORT_TESSELLATION } from '../solids/tessellation';
import type { Profile } from './Profile';
import { AXES, PLANE_AXES, type Plane } from './viewFrames';

/** Relative to the size. A flat at an extent that another prism sets moves out by this. */
const RELATIVE_CLEARANCE = 0.001;
/** Each later attempt shifts the profiles against each other by this, which parts edges that touch. */
const SHIFT_STEP_MM = 0.013;
const MAX_ATTEMPT_COUNT = 3;
/** How far a prism extends beyond the solid at each end. */
const PRISM_MARGIN_MM = 1;

export interface BuiltSolid {
  readonly bodies: readonly CsgBody[];
  readonly metrics: SolidMetrics;
}

function createPrism(
  plane: Plane,
  contours: readonly Contour[],
  length: number,
  margin: number,
): CsgNode {
  const extrusion = extrudeContours(contours, length + 2 * margin);
  switch (plane) {
    case 0:
      return transformSolid(extrusion, { rotationDeg: [90, 0, 90], translation: [-margin, 0, 0] });
    case 1:
      return transformSolid(extrusion, {
        rotationDeg: UPRIGHT_ROTATION_DEG,
        translation: [0, length + margin, 0],
      });
    case 2:
      return transformSolid(extrusion, { translation: [0, 0, -margin] });
  }
}

/** Returns the area that the outline's arcs add to its polygon, or take from it. */
function measureArcArea({ contours: [outline] }: Profile): number {
  const vertices = outline.vertices.map((vertex) => ({ ...vertex, bulge: 0 }));
  return Math.abs(computeSignedArea(outline) - computeSignedArea({ ...outline, vertices }));
}

/**
 * Returns, for each axis, the profile whose prism sets the solid's extent. The others clear it,
 * because a flat that touches an arc along a line breaks a boolean operation. It is the roundest
 * profile that shows the axis or, when none of those has an arc, the roundest one by its two ends.
 */
function selectExtentOwners(profiles: readonly Profile[]): Profile[] {
  const roundestFirst = [...profiles].sort(
    (first, second) => measureArcArea(second) - measureArcArea(first),
  );
  return AXES.map(
    (axis) =>
      roundestFirst.find((profile) => profile.plane !== axis && measureArcArea(profile) > 0) ??
      roundestFirst[0],
  );
}

function clearExtent(coordinate: number, length: number): number {
  const direction = Number(coordinate === length) - Number(coordinate === 0);
  return coordinate + direction * RELATIVE_CLEARANCE * length;
}

/** Intersects the outlines, then subtracts the holes, which stay separate features in SCAD and STEP. */
async function intersectProfiles(
  profiles: readonly Profile[],
  size: readonly number[],
  shiftMm: number,
): Promise<CsgNode> {
  const manifold = await loadManifold();
  const owners = selectExtentOwners(profiles);
  const prisms: CsgNode[] = [];
  const drills: CsgNode[] = [];
  for (const profile of profiles) {
    const { plane } = profile;
    const [moveX, moveY] = PLANE_AXES[plane].map(
      (axis) => (coordinate: number) =>
        owners[axis] === profile ? coordinate : clearExtent(coordinate, size[axis]) + shiftMm,
    );
    const [outline, ...holes] = profile.contours.map(({ vertices }) => ({
      vertices: vertices.map(({ x, y, bulge }) => ({ x: moveX(x), y: moveY(y), bulge })),
      closed: true,
    }));
    const margin = owners[plane] === profile ? 0 : PRISM_MARGIN_MM;
    prisms.push(createPrism(plane, resolveProfile([outline], manifold), size[plane], margin));
    const holeContours = resolveProfile(holes, manifold);
    if (holeContours.length > 0) {
      drills.push(createPrism(plane, holeContours, size[plane], PRISM_MARGIN_MM));
    }
  }
  return subtractSolids(prisms.length === 1 ? prisms[0] : intersectSolids(prisms), drills);
}

/** Intersects the prisms of `profiles` in a box of `size`. Returns null when nothing remains. */
export async function buildSolid(
  profiles: readonly Profile[],
  size: readonly number[],
  attemptIndex = 0,
): Promise<BuiltSolid | null> {
  const bodies = [
    { name: 'part', node: await intersectProfiles(profiles, size, attemptIndex * SHIFT_STEP_MM) },
  ];
  try {
    const metrics = measureMesh(await evaluateSolid(bodies, EXPORT_TESSELLATION));
    return metrics.isManifold || attemptIndex === MAX_ATTEMPT_COUNT - 1
      ? { bodies, metrics }
      : await buildSolid(profiles, size, attemptIndex + 1);
  } catch (error) {
    if (hasEngineErrorCode(error, 'solidEmpty')) {
      return null;
    }
    throw error;
  }
}
