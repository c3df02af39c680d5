import { createCircle } from '../geometry/contour';
import {
  extrudeContours,
  revolveContour,
  subtractSolids,
  transformSolid,
  type CsgBody,
  type CsgNode,
} from '../geometry/csg';
import { createPolarPoint } from '../geometry/point';
import {
  BORE_CONSTRAINT,
  CHAMFER_CONSTRAINT,
  CHAMFERED_HEIGHT_CONSTRAINT,
  fitsWithin,
  WALL_CONSTRAINT,
} from './constraints';
import { createDiameterDimension, createLinearDimension, FRONT, LEFT, UP } from './dimensions';
import { createParamsSchema } from './parameter';
import type { DimensionAnchor, Preset } from './Preset';
import { createProfile, OVERSHOOT_MM } from './profiles';

const PARAMETER_NAMES = [
  'widthMm',
  'heightMm',
  'wallMm',
  'boreMm',
  'chamferMm',
  'boltCount',
  'boltCircleDiameterMm',
  'boltHoleDiameterMm',
] as const;

export const FLANGE_SCHEMA = createParamsSchema(PARAMETER_NAMES);
export type FlangeParams = typeof FLANGE_SCHEMA.infer;

function computeHubRadius({ boreMm, wallMm }: FlangeParams): number {
  return boreMm / 2 + wallMm;
}

/** Returns the radius at which the flat top of the plate meets its chamfer. */
function computeFaceRadius({ widthMm, chamferMm }: FlangeParams): number {
  return widthMm / 2 - chamferMm;
}

function buildBoltHoles(params: FlangeParams): CsgNode {
  const { wallMm, boltCount, boltCircleDiameterMm, boltHoleDiameterMm } = params;
  const circles = Array.from({ length: boltCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / boltCount;
    const center = createPolarPoint({ x: 0, y: 0 }, boltCircleDiameterMm / 2, angleRad);
    return createCircle(center, boltHoleDiameterMm / 2);
  });
  return transformSolid(extrudeContours(circles, wallMm + 2 * OVERSHOOT_MM), {
    translation: [0, 0, -OVERSHOOT_MM],
  });
}

function buildBodies(params: FlangeParams): CsgBody[] {
  const { widthMm, heightMm, wallMm, boreMm, chamferMm, boltCount } = params;
  const hubRadiusMm = computeHubRadius(params);
  const blank = revolveContour(
    createProfile([
      [boreMm / 2, 0],
      [widthMm / 2, 0],
      [widthMm / 2, wallMm - chamferMm],
      [computeFaceRadius(params), wallMm],
      [hubRadiusMm, wallMm],
      [hubRadiusMm, heightMm - chamferMm],
      [hubRadiusMm - chamferMm, heightMm],
      [boreMm / 2, heightMm],
    ]),
  );
  const node = subtractSolids(blank, boltCount > 0 ? [buildBoltHoles(params)] : []);
  return [{ name: 'flange', node }];
}

function getDimensions(params: FlangeParams): DimensionAnchor[] {
  const { widthMm, heightMm, wallMm, boreMm, chamferMm } = params;
  const { boltCircleDiameterMm, boltHoleDiameterMm } = params;
  const radiusMm = widthMm / 2;
  return [
    createDiameterDimension('widthMm', widthMm, {
      center: [0, 0, 0],
      outward: FRONT,
      outlineDistanceMm: radiusMm,
      isOverall: true,
    }),
    {
      ...createLinearDimension('heightMm', heightMm, {
        start: [-radiusMm, 0, 0],
        direction: UP,
        outward: LEFT,
        isOverall: true,
      }),
      endFeature: [-computeHubRadius(params), 0, heightMm],
    },
    createLinearDimension('wallMm', wallMm, {
      start: [0, -radiusMm, 0],
      direction: UP,
      outward: FRONT,
    }),
    createDiameterDimension('boreMm', boreMm, { center: [0, 0, heightMm], outward: UP }),
    createLinearDimension('chamferMm', chamferMm, {
      start: [radiusMm, 0, wallMm],
      direction: LEFT,
      outward: UP,
    }),
    createDiameterDimension('boltCircleDiameterMm', boltCircleDiameterMm, {
      center: [0, 0, wallMm],
      outward: UP,
      outlineDistanceMm: heightMm - wallMm,
    }),
    createDiameterDimension('boltHoleDiameterMm', boltHoleDiameterMm, {
      center: [boltCircleDiameterMm / 2, 0, wallMm],
      outward: UP,
    }),
  ];
}

export const FLANGE: Preset<FlangeParams> = {
  parameterNames: PARAMETER_NAMES,
  defaults: {
    widthMm: 80,
    heightMm: 22,
    wallMm: 6,
    boreMm: 25,
    chamferMm: 1,
    boltCount: 6,
    boltCircleDiameterMm: 60,
    boltHoleDiameterMm: 6.6,
  },
  constraints: [
    WALL_CONSTRAINT,
    BORE_CONSTRAINT,
    CHAMFER_CONSTRAINT,
    CHAMFERED_HEIGHT_CONSTRAINT,
    {
      reason: 'chamferReachesHub',
      parameter: 'chamferMm',
      isSatisfied: (params) => fitsWithin(computeHubRadius(params), computeFaceRadius(params)),
    },
    {
      reason: 'boltHolesReachHub',
      parameter: 'boltCircleDiameterMm',
      isSatisfied: (params) =>
        params.boltCount === 0 ||
        fitsWithin(
          computeHubRadius(params),
          (params.boltCircleDiameterMm - params.boltHoleDiameterMm) / 2,
        ),
    },
    {
      reason: 'boltHolesReachRim',
      parameter: 'boltCircleDiameterMm',
      isSatisfied: (params) =>
        params.boltCount === 0 ||
        fitsWithin(
          (params.boltCircleDiameterMm + params.boltHoleDiameterMm) / 2,
          computeFaceRadius(params),
        ),
    },
    {
      reason: 'boltHolesOverlap',
      parameter: 'boltCount',
      isSatisfied: ({ boltCount, boltCircleDiameterMm, boltHoleDiameterMm }) =>
        boltCount === 0 ||
        fitsWithin(boltHoleDiameterMm, boltCircleDiameterMm * Math.sin(Math.PI / boltCount)),
    },
  ],
  buildBodies,
  getDimensions,
};
