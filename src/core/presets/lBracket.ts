import { createCircle } from '../geometry/contour';
import {
  extrudeContours,
  transformSolid,
  uniteSolids,
  UPRIGHT_ROTATION_DEG,
  type CsgBody,
  type CsgNode,
} from '../geometry/csg';
import type { Point } from '../geometry/point';
import {
  BORE_CONSTRAINT,
  CHAMFER_CONSTRAINT,
  CHAMFERED_HEIGHT_CONSTRAINT,
  fitsWithin,
  WALL_CONSTRAINT,
} from './constraints';
import {
  BACK,
  createDiameterDimension,
  createLinearDimension,
  FRONT,
  LEFT,
  RIGHT,
  UP,
} from './dimensions';
import { createParamsSchema } from './parameter';
import type { DimensionAnchor, Preset } from './Preset';
import { createProfile } from './profiles';

const PARAMETER_NAMES = [
  'widthMm',
  'depthMm',
  'heightMm',
  'wallMm',
  'boreMm',
  'chamferMm',
  'holeCountPerLeg',
] as const;

export const L_BRACKET_SCHEMA = createParamsSchema(PARAMETER_NAMES);
export type LBracketParams = typeof L_BRACKET_SCHEMA.infer;

/** Returns one row of holes along the longer side of a leg's free area; y is measured from the bend. */
function computeHoleCenters(params: LBracketParams, legLengthMm: number): Point[] {
  const { widthMm, wallMm, holeCountPerLeg } = params;
  const freeLengthMm = legLengthMm - wallMm;
  return Array.from({ length: holeCountPerLeg }, (_, index) => {
    const fraction = (index + 0.5) / holeCountPerLeg;
    return widthMm >= freeLengthMm
      ? { x: widthMm * (fraction - 0.5), y: wallMm + freeLengthMm / 2 }
      : { x: 0, y: wallMm + freeLengthMm * fraction };
  });
}

/** Each hole must fit in its share of the leg, and clear the chamfered corner of that share. */
function canHolesFit(params: LBracketParams, legLengthMm: number): boolean {
  const { widthMm, wallMm, boreMm, chamferMm, holeCountPerLeg } = params;
  const pitchMm = Math.max(widthMm, legLengthMm - wallMm) / holeCountPerLeg;
  const rowWidthMm = Math.min(widthMm, legLengthMm - wallMm);
  const chamferDistanceMm = ((pitchMm + rowWidthMm) / 2 - chamferMm) / Math.SQRT2;
  return fitsWithin(boreMm / 2, Math.min(pitchMm / 2, rowWidthMm / 2, chamferDistanceMm));
}

function buildLeg(params: LBracketParams, legLengthMm: number): CsgNode {
  const { widthMm, wallMm, boreMm, chamferMm } = params;
  const x = widthMm / 2;
  const outline = createProfile([
    [-x, 0],
    [x, 0],
    [x, legLengthMm - chamferMm],
    [x - chamferMm, legLengthMm],
    [chamferMm - x, legLengthMm],
    [-x, legLengthMm - chamferMm],
  ]);
  const holeCenters = boreMm > 0 ? computeHoleCenters(params, legLengthMm) : [];
  const holes = holeCenters.map((center) => createCircle(center, boreMm / 2));
  return extrudeContours([outline, ...holes], wallMm);
}

/** The outer edge of the bend is the x axis, and the base leg points along −y. */
function buildBodies(params: LBracketParams): CsgBody[] {
  const node = uniteSolids([
    transformSolid(buildLeg(params, params.depthMm), { rotationDeg: [0, 0, 180] }),
    transformSolid(buildLeg(params, params.heightMm), { rotationDeg: UPRIGHT_ROTATION_DEG }),
  ]);
  return [{ name: 'bracket', node }];
}

function getDimensions(params: LBracketParams): DimensionAnchor[] {
  const { widthMm, depthMm, heightMm, wallMm, boreMm, chamferMm } = params;
  const x = widthMm / 2;
  const [hole] = computeHoleCenters(params, heightMm);
  return [
    createLinearDimension('widthMm', widthMm, {
      start: [-x, -depthMm, 0],
      direction: RIGHT,
      outward: FRONT,
      isOverall: true,
    }),
    createLinearDimension('depthMm', depthMm, {
      start: [x, -depthMm, 0],
      direction: BACK,
      outward: RIGHT,
      isOverall: true,
    }),
    createLinearDimension('heightMm', heightMm, {
      start: [x, 0, 0],
      direction: UP,
      outward: RIGHT,
      isOverall: true,
    }),
    createLinearDimension('wallMm', wallMm, {
      start: [-x, chamferMm - depthMm, 0],
      direction: UP,
      outward: LEFT,
    }),
    createDiameterDimension('boreMm', boreMm, {
      center: [hole.x, -wallMm, hole.y],
      outward: UP,
      outlineDistanceMm: heightMm - hole.y,
    }),
    createLinearDimension('chamferMm', chamferMm, {
      start: [x, -wallMm, heightMm],
      direction: LEFT,
      outward: UP,
    }),
  ];
}

export const L_BRACKET: Preset<LBracketParams> = {
  parameterNames: PARAMETER_NAMES,
  defaults: {
    widthMm: 40,
    depthMm: 32,
    heightMm: 40,
    wallMm: 4,
    boreMm: 5,
    chamferMm: 3,
    holeCountPerLeg: 2,
  },
  constraints: [
    WALL_CONSTRAINT,
    BORE_CONSTRAINT,
    CHAMFER_CONSTRAINT,
    CHAMFERED_HEIGHT_CONSTRAINT,
    {
      reason: 'holesDoNotFit',
      parameter: 'boreMm',
      isSatisfied: (params) =>
        params.boreMm === 0 ||
        (canHolesFit(params, params.depthMm) && canHolesFit(params, params.heightMm)),
    },
  ],
  buildBodies,
  getDimensions,
};
