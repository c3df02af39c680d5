import { computeSignedArea } from '../../core/geometry/area';
import type { Contour } from '../../core/geometry/contour';
import {
  extrudeContours,
  intersectSolids,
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
import { AXES, PLANE_AXES } from './viewFrames';

/** Relative to the size. A flat at an extent that another profile sets moves out by this. */
const RELATIVE_CLEARANCE = 0.001;
/** Each later attempt shifts the profiles against each other by this, which parts edges that touch. */
const SHIFT_STEP_MM = 0.013;
const MAX_ATTEMPT_COUNT = 3;
/** How far a prism extends beyond the solid at each end. */
const PRISM_MARGIN = 1;

export interface BuiltSolid {
  readonly bodies: readonly CsgBody[];
  readonly metrics: SolidMetrics;
}

function createPrism({ plane, contours }: Profile, length: number, margin: number): CsgNode {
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

/** Keeps a flat at 0 or `length` from touching the arc of another profile along a line. */
function clearExtent(coordinate: number, length: number): number {
  const direction = Number(coordinate === length) - Number(coordinate === 0);
  return coordinate + direction * RELATIVE_CLEARANCE * length;
}

async function intersectProfiles(
  profiles: readonly Profile[],
  size: readonly number[],
  shiftMm: number,
): Promise<CsgNode> {
  const manifold = await loadManifold();
  // The roundest profile sets each extent, and the others clear it.
  const roundestFirst = [...profiles].sort(
    (first, second) => measureArcArea(second) - measureArcArea(first),
  );
  const owners = AXES.map((axis) => roundestFirst.find(({ plane }) => plane !== axis));
  const prisms = profiles.map((profile) => {
    const [moveX, moveY] = PLANE_AXES[profile.plane].map(
      (axis) => (coordinate: number) =>
        owners[axis] === profile ? coordinate : clearExtent(coordinate, size[axis]) + shiftMm,
    );
    const contours = profile.contours.map(({ vertices }) => ({
      vertices: vertices.map(({ x, y, bulge }) => ({ x: moveX(x), y: moveY(y), bulge })),
      closed: true,
    }));
    return createPrism(
      { ...profile, contours: resolveProfile(contours, manifold) },
      size[profile.plane],
      owners[profile.plane] ? PRISM_MARGIN : 0,
    );
  });
  return prisms.length === 1 ? prisms[0] : intersectSolids(prisms);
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
