import { createCircle } from '../geometry/contour';
import {
  extrudeContours,
  intersectSolids,
  subtractSolids,
  transformSolid,
  uniteSolids,
  UPRIGHT_ROTATION_DEG,
  type CsgBody,
  type CsgNode,
} from '../geometry/csg';
import {
  BORE_CONSTRAINT,
  CHAMFER_CONSTRAINT,
  fitsWithin,
  isAtMost,
  MIN_FEATURE_MM,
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
import { createProfile, createRectangle, OVERSHOOT_MM } from './profiles';

/** Distance between the base and the lid on the bed. */
export const LID_GAP_MM = 8;
/** A taller lip holds the lid better and takes more of the cavity. */
export const MAX_LIP_HEIGHT_MM = 4;
/** The smallest lip height and lip opening that a nozzle can print. */
export const MIN_LIP_SIZE_MM = 0.5;

const PARAMETER_NAMES = [
  'widthMm',
  'depthMm',
  'heightMm',
  'wallMm',
  'boreMm',
  'chamferMm',
  'clearanceMm',
] as const;

export const ENCLOSURE_SCHEMA = createParamsSchema(PARAMETER_NAMES).and({ hasLid: 'boolean' });
export type EnclosureParams = typeof ENCLOSURE_SCHEMA.infer;

/** The cable hole is centred between the floor and the rim. */
function computeCableHoleZ({ heightMm, wallMm }: EnclosureParams): number {
  return (wallMm + heightMm) / 2;
}

/** Returns the outside size of the lid's lip, which ends above the cable hole. */
function computeLipSize(
  params: EnclosureParams,
): Record<'widthMm' | 'depthMm' | 'heightMm', number> {
  const { widthMm, depthMm, heightMm, wallMm, boreMm, clearanceMm } = params;
  return {
    widthMm: widthMm - 2 * (wallMm + clearanceMm),
    depthMm: depthMm - 2 * (wallMm + clearanceMm),
    heightMm: Math.min(MAX_LIP_HEIGHT_MM, heightMm - computeCableHoleZ(params) - boreMm / 2),
  };
}

/** Returns a prism whose 45° sides are the bottom chamfers of two opposite walls, `spanMm` apart. */
function buildChamferPrism(params: EnclosureParams, spanMm: number): CsgNode {
  const { widthMm, depthMm, heightMm, chamferMm } = params;
  const lengthMm = Math.max(widthMm, depthMm) + 2 * OVERSHOOT_MM;
  const bottomX = spanMm / 2 - chamferMm;
  // The flat bottom can be as narrow as MIN_FEATURE_MM, and the two sides must not cross below it.
  const lowZ = -MIN_FEATURE_MM / 4;
  const highZ = heightMm + OVERSHOOT_MM;
  const trapezoid = createProfile([
    [-bottomX - lowZ, lowZ],
    [bottomX + lowZ, lowZ],
    [bottomX + highZ, highZ],
    [-bottomX - highZ, highZ],
  ]);
  return transformSolid(extrudeContours([trapezoid], lengthMm), {
    rotationDeg: UPRIGHT_ROTATION_DEG,
    translation: [0, lengthMm / 2, 0],
  });
}

function buildBlock(params: EnclosureParams): CsgNode {
  const { widthMm, depthMm, heightMm, chamferMm } = params;
  const block = extrudeContours([createRectangle(widthMm, depthMm, chamferMm)], heightMm);
  if (chamferMm === 0) {
    return block;
  }
  return intersectSolids([
    block,
    buildChamferPrism(params, widthMm),
    transformSolid(buildChamferPrism(params, depthMm), { rotationDeg: [0, 0, 90] }),
  ]);
}

function buildCableHole(params: EnclosureParams): CsgNode {
  const circle = createCircle({ x: 0, y: computeCableHoleZ(params) }, params.boreMm / 2);
  return transformSolid(extrudeContours([circle], params.depthMm / 2 + OVERSHOOT_MM), {
    rotationDeg: UPRIGHT_ROTATION_DEG,
  });
}

function buildBase(params: EnclosureParams): CsgNode {
  const { widthMm, depthMm, heightMm, wallMm, boreMm } = params;
  const cavity = createRectangle(widthMm - 2 * wallMm, depthMm - 2 * wallMm);
  return subtractSolids(buildBlock(params), [
    transformSolid(extrudeContours([cavity], heightMm), { translation: [0, 0, wallMm] }),
    ...(boreMm > 0 ? [buildCableHole(params)] : []),
  ]);
}

/** Returns the lid upside down: its plate is on the bed and its lip points up. */
function buildLid(params: EnclosureParams): CsgNode {
  const { widthMm, depthMm, wallMm, chamferMm } = params;
  const lip = computeLipSize(params);
  const lipContours = [createRectangle(lip.widthMm, lip.depthMm)];
  if (Math.min(lip.widthMm, lip.depthMm) - 2 * wallMm >= MIN_LIP_SIZE_MM) {
    lipContours.push(createRectangle(lip.widthMm - 2 * wallMm, lip.depthMm - 2 * wallMm));
  }
  return uniteSolids([
    extrudeContours([createRectangle(widthMm, depthMm, chamferMm)], wallMm),
    transformSolid(extrudeContours(lipContours, wallMm / 2 + lip.heightMm), {
      translation: [0, 0, wallMm / 2],
    }),
  ]);
}

function buildBodies(params: EnclosureParams): CsgBody[] {
  const base = { name: 'base', node: buildBase(params) };
  if (!params.hasLid) {
    return [base];
  }
  const translation = [params.widthMm + LID_GAP_MM, 0, 0] as const;
  return [base, { name: 'lid', node: transformSolid(buildLid(params), { translation }) }];
}

function getDimensions(params: EnclosureParams): DimensionAnchor[] {
  const { widthMm, depthMm, heightMm, wallMm, boreMm, chamferMm, hasLid } = params;
  const x = widthMm / 2;
  const y = depthMm / 2;
  return [
    createLinearDimension('widthMm', widthMm, {
      start: [-x, -y, 0],
      direction: RIGHT,
      outward: FRONT,
      isOverall: true,
    }),
    createLinearDimension('depthMm', depthMm, {
      start: [hasLid ? x + LID_GAP_MM + widthMm : x, -y, 0],
      direction: BACK,
      outward: RIGHT,
      isOverall: true,
    }),
    createLinearDimension('heightMm', heightMm, {
      start: [-x, -y, 0],
      direction: UP,
      outward: LEFT,
      isOverall: true,
    }),
    createLinearDimension('wallMm', wallMm, {
      start: [0, y, heightMm],
      direction: FRONT,
      outward: UP,
    }),
    createDiameterDimension('boreMm', boreMm, {
      center: [0, -y, computeCableHoleZ(params)],
      outward: FRONT,
    }),
    createLinearDimension('chamferMm', chamferMm, {
      start: [x, y, heightMm],
      direction: LEFT,
      outward: UP,
    }),
  ];
}

export const ENCLOSURE: Preset<EnclosureParams> = {
  parameterNames: PARAMETER_NAMES,
  defaults: {
    widthMm: 80,
    depthMm: 60,
    heightMm: 32,
    wallMm: 2.4,
    boreMm: 12,
    chamferMm: 0.8,
    clearanceMm: 0.2,
    hasLid: false,
  },
  constraints: [
    WALL_CONSTRAINT,
    BORE_CONSTRAINT,
    CHAMFER_CONSTRAINT,
    {
      reason: 'heightTooLow',
      parameter: 'heightMm',
      isSatisfied: ({ heightMm, wallMm }) => fitsWithin(wallMm, heightMm),
    },
    {
      reason: 'cableHoleTooTall',
      parameter: 'boreMm',
      isSatisfied: ({ heightMm, wallMm, boreMm }) =>
        boreMm === 0 || fitsWithin(boreMm / 2, (heightMm - wallMm) / 2),
    },
    {
      reason: 'lidDoesNotFit',
      parameter: 'clearanceMm',
      isSatisfied: (params) =>
        !params.hasLid ||
        isAtMost(MIN_LIP_SIZE_MM, Math.min(...Object.values(computeLipSize(params)))),
    },
  ],
  buildBodies,
  getDimensions,
};
