import { createCircle } from '../geometry/contour';
import {
  extrudeContours,
  revolveContour,
  subtractSolids,
  type CsgBody,
  type CsgNode,
} from '../geometry/csg';
import { fitsWithin, isAtMost } from './constraints';
import { createDiameterDimension, createLinearDimension, FRONT, LEFT, UP } from './dimensions';
import { computeGearRadii, computeTipThickness, createGearContour } from './gearProfile';
import { createParamsSchema } from './parameter';
import type { DerivedValue, DimensionAnchor, Preset } from './Preset';
import { createProfile, OVERSHOOT_MM } from './profiles';

/** The narrowest tooth tip, in modules. It admits the default backlash on the smallest gear. */
const MIN_TIP_THICKNESS = 0.1;

const PARAMETER_NAMES = [
  'teeth',
  'moduleMm',
  'heightMm',
  'boreMm',
  'chamferMm',
  'backlashMm',
] as const;

export const SPUR_GEAR_SCHEMA = createParamsSchema(PARAMETER_NAMES);
export type SpurGearParams = typeof SPUR_GEAR_SCHEMA.infer;

function buildChamferedBore({ heightMm, boreMm, chamferMm }: SpurGearParams): CsgNode {
  const mouthRadiusMm = boreMm / 2 + chamferMm + OVERSHOOT_MM;
  return revolveContour(
    createProfile([
      [0, -OVERSHOOT_MM],
      [mouthRadiusMm, -OVERSHOOT_MM],
      [boreMm / 2, chamferMm],
      [boreMm / 2, heightMm - chamferMm],
      [mouthRadiusMm, heightMm + OVERSHOOT_MM],
      [0, heightMm + OVERSHOOT_MM],
    ]),
  );
}

function buildBodies(params: SpurGearParams): CsgBody[] {
  const { heightMm, boreMm, chamferMm } = params;
  const outline = createGearContour(params);
  if (boreMm > 0 && chamferMm > 0) {
    const blank = extrudeContours([outline], heightMm);
    return [{ name: 'gear', node: subtractSolids(blank, [buildChamferedBore(params)]) }];
  }
  const holes = boreMm > 0 ? [createCircle({ x: 0, y: 0 }, boreMm / 2)] : [];
  return [{ name: 'gear', node: extrudeContours([outline, ...holes], heightMm) }];
}

export function computeGearDiameters(params: SpurGearParams): DerivedValue[] {
  const { pitchMm, outerMm } = computeGearRadii(params);
  return [
    { name: 'pitchDiameterMm', valueMm: 2 * pitchMm },
    { name: 'outerDiameterMm', valueMm: 2 * outerMm },
  ];
}

function getDimensions(params: SpurGearParams): DimensionAnchor[] {
  const { heightMm, boreMm, chamferMm } = params;
  const { outerMm } = computeGearRadii(params);
  return [
    createDiameterDimension('outerDiameterMm', 2 * outerMm, {
      center: [0, 0, 0],
      outward: FRONT,
      outlineDistanceMm: outerMm,
      isOverall: true,
    }),
    createLinearDimension('heightMm', heightMm, {
      start: [-outerMm, 0, 0],
      direction: UP,
      outward: LEFT,
      isOverall: true,
    }),
    createDiameterDimension('boreMm', boreMm, { center: [0, 0, heightMm], outward: UP }),
    createLinearDimension('chamferMm', chamferMm, {
      start: [-boreMm / 2, 0, heightMm],
      direction: LEFT,
      outward: UP,
    }),
  ];
}

export const SPUR_GEAR: Preset<SpurGearParams> = {
  parameterNames: PARAMETER_NAMES,
  defaults: { teeth: 24, moduleMm: 2, heightMm: 8, boreMm: 8, chamferMm: 0.5, backlashMm: 0.1 },
  constraints: [
    {
      reason: 'boreReachesRoots',
      parameter: 'boreMm',
      isSatisfied: (params) =>
        params.boreMm === 0 ||
        fitsWithin(params.boreMm / 2 + params.chamferMm, computeGearRadii(params).rootMm),
    },
    {
      reason: 'chamferExceedsFace',
      parameter: 'chamferMm',
      isSatisfied: ({ boreMm, chamferMm, heightMm }) =>
        boreMm === 0 || fitsWithin(2 * chamferMm, heightMm),
    },
    {
      reason: 'teethTooThin',
      parameter: 'backlashMm',
      isSatisfied: (params) =>
        isAtMost(MIN_TIP_THICKNESS * params.moduleMm, computeTipThickness(params)),
    },
  ],
  buildBodies,
  getDimensions,
};
