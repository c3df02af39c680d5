import type { Contour, Segment } from '../geometry/contour';
import { createPolarPoint, type Point } from '../geometry/point';
import { computeBulgeThrough, computeSegmentDistance } from '../geometry/segment';
import { bisectBoundary } from './bisect';

/** The ISO 53 profile A basic rack. Lengths are in modules. */
const PRESSURE_ANGLE_RAD = (20 * Math.PI) / 180;
const DEDENDUM = 1.25;
const RACK_TIP_RADIUS = 0.38;
/** The largest tooth count that this rack undercuts: 2 / sin² 20° is 17.1. */
const MAX_UNDERCUT_TOOTH_COUNT = 17;

/** Largest distance between a flank and its arcs. A smaller value adds faces to a STEP file. */
export const GEAR_ARC_TOLERANCE_MM = 0.002;
/** Fractions of an arc's parameter interval at which its error is measured. */
const ERROR_SAMPLE_FRACTIONS = [0.1, 0.2, 0.3, 0.7, 0.8, 0.9];

export interface GearTeeth {
  readonly teeth: number;
  readonly moduleMm: number;
  readonly backlashMm: number;
}

/** A point of the flank on the counter-clockwise side of the tooth that is centred on +x. */
interface FlankPoint {
  readonly radiusMm: number;
  readonly halfAngleRad: number;
}

interface FlankArc {
  readonly start: FlankPoint;
  readonly end: FlankPoint;
  readonly bulge: number;
}

export function computeGearRadii({
  teeth,
  moduleMm,
}: GearTeeth): Record<'pitchMm' | 'baseMm' | 'outerMm' | 'rootMm', number> {
  const pitchMm = (teeth * moduleMm) / 2;
  return {
    pitchMm,
    baseMm: pitchMm * Math.cos(PRESSURE_ANGLE_RAD),
    outerMm: pitchMm + moduleMm,
    rootMm: pitchMm - DEDENDUM * moduleMm,
  };
}

/** Returns the involute at `radiusMm`, which must not be below the base radius. */
function computeInvolutePoint(gear: GearTeeth, radiusMm: number): FlankPoint {
  const { pitchMm, baseMm } = computeGearRadii(gear);
  const computeInvolute = (angleRad: number): number => Math.tan(angleRad) - angleRad;
  const pitchThicknessMm = (Math.PI * gear.moduleMm) / 2 - gear.backlashMm;
  const halfAngleRad =
    pitchThicknessMm / (2 * pitchMm) +
    computeInvolute(PRESSURE_ANGLE_RAD) -
    computeInvolute(Math.acos(Math.min(1, baseMm / radiusMm)));
  return { radiusMm, halfAngleRad };
}

/**
 * Returns the root fillet: the envelope of the rack's rounded tip, which cuts where its normal
 * passes through the pitch point. `normalAngleRad` is 0 on the root circle.
 */
function computeFilletPoint(gear: GearTeeth, normalAngleRad: number): FlankPoint {
  const { teeth, moduleMm, backlashMm } = gear;
  const { pitchMm } = computeGearRadii(gear);
  const tipRadiusMm = RACK_TIP_RADIUS * moduleMm;
  const centerDepthMm = DEDENDUM * moduleMm - tipRadiusMm;
  const centerOffsetMm =
    (Math.PI * moduleMm) / 4 +
    backlashMm / 2 -
    centerDepthMm * Math.tan(PRESSURE_ANGLE_RAD) -
    tipRadiusMm / Math.cos(PRESSURE_ANGLE_RAD);
  const centerX = centerDepthMm * Math.tan(normalAngleRad);
  const x = centerX + tipRadiusMm * Math.sin(normalAngleRad);
  const y = pitchMm - centerDepthMm - tipRadiusMm * Math.cos(normalAngleRad);
  const rollAngleRad = (centerX - centerOffsetMm) / pitchMm;
  return {
    radiusMm: Math.hypot(x, y),
    halfAngleRad: Math.PI / teeth - Math.atan2(x, y) + rollAngleRad,
  };
}

/** Returns the normal angle at which the fillet meets the involute: tangent, or across it if undercut. */
function findFilletEndAngle(gear: GearTeeth): number {
  const tangentAngleRad = Math.PI / 2 - PRESSURE_ANGLE_RAD;
  if (gear.teeth > MAX_UNDERCUT_TOOTH_COUNT) {
    return tangentAngleRad;
  }
  const isBelowInvolute = (normalAngleRad: number): boolean => {
    const { radiusMm, halfAngleRad } = computeFilletPoint(gear, normalAngleRad);
    return (
      radiusMm < computeGearRadii(gear).baseMm ||
      halfAngleRad < computeInvolutePoint(gear, radiusMm).halfAngleRad
    );
  };
  return bisectBoundary(isBelowInvolute, { passing: 0, failing: tangentAngleRad });
}

function convertFlankPoint({ radiusMm }: FlankPoint, angleRad: number): Point {
  return createPolarPoint({ x: 0, y: 0 }, radiusMm, angleRad);
}

/** Approximates `curve` between two parameters by three-point arcs, with recursive bisection. */
function fitArcs(curve: (parameter: number) => FlankPoint, from: number, to: number): FlankArc[] {
  const samplePoint = (fraction: number): Point => {
    const point = curve(from + (to - from) * fraction);
    return convertFlankPoint(point, point.halfAngleRad);
  };
  const [start, middle, end] = [0, 0.5, 1].map(samplePoint);
  const segment: Segment = { start, end, bulge: computeBulgeThrough(start, middle, end) };
  const isAccurate = ERROR_SAMPLE_FRACTIONS.every(
    (fraction) => computeSegmentDistance(segment, samplePoint(fraction)) <= GEAR_ARC_TOLERANCE_MM,
  );
  const split = (from + to) / 2;
  return isAccurate
    ? [{ start: curve(from), end: curve(to), bulge: segment.bulge }]
    : [...fitArcs(curve, from, split), ...fitArcs(curve, split, to)];
}

/** Returns the arcs of one flank, from the root circle to the outer circle. */
function fitFlank(gear: GearTeeth): FlankArc[] {
  const { baseMm, outerMm } = computeGearRadii(gear);
  const filletEndAngleRad = findFilletEndAngle(gear);
  // The unwound length is a parameter in which the involute is smooth at the base circle.
  const computeUnwoundLength = (radiusMm: number): number =>
    Math.sqrt(Math.max(0, radiusMm ** 2 - baseMm ** 2));
  return [
    ...fitArcs((angleRad) => computeFilletPoint(gear, angleRad), 0, filletEndAngleRad),
    ...fitArcs(
      (unwoundMm) => computeInvolutePoint(gear, Math.hypot(baseMm, unwoundMm)),
      computeUnwoundLength(computeFilletPoint(gear, filletEndAngleRad).radiusMm),
      computeUnwoundLength(outerMm),
    ),
  ];
}

/** Returns the arc length of a tooth's tip; negative when the flanks cross below the outer circle. */
export function computeTipThickness(gear: GearTeeth): number {
  const { outerMm } = computeGearRadii(gear);
  return 2 * outerMm * computeInvolutePoint(gear, outerMm).halfAngleRad;
}

/** Returns the counter-clockwise outline of a rack-generated gear with one tooth centred on +x. */
export function createGearContour(gear: GearTeeth): Contour {
  const flank = fitFlank(gear);
  const root = flank[0].start;
  const tip = flank[flank.length - 1].end;
  const pitchAngleRad = (2 * Math.PI) / gear.teeth;
  // The rising flank is the fitted one mirrored, and the falling flank is it reversed.
  const toothVertices = [
    ...flank.map(({ start, bulge }) => ({ point: start, side: -1, bulge: -bulge })),
    { point: tip, side: -1, bulge: Math.tan(tip.halfAngleRad / 2) },
    ...flank.map(({ end, bulge }) => ({ point: end, side: 1, bulge: -bulge })).reverse(),
    { point: root, side: 1, bulge: Math.tan((pitchAngleRad - 2 * root.halfAngleRad) / 4) },
  ];
  const vertices = Array.from({ length: gear.teeth }, (_, toothIndex) =>
    toothVertices.map(({ point, side, bulge }) => ({
      ...convertFlankPoint(point, toothIndex * pitchAngleRad + side * point.halfAngleRad),
      bulge,
    })),
  ).flat();
  return { vertices, closed: true };
}
