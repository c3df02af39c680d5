import { expect, test } from 'vitest';

import { interpolatePoints, type Point } from '../../core/geometry/point';
import { createGearContour, type GearTeeth } from '../../core/presets/gearProfile';
import { runWithHandles } from './handleScope';
import { loadManifold } from './manifoldModule';
import { convertToVectors } from './polygon';
import { EXPORT_TESSELLATION, tessellateContour } from './tessellation';

const PRESSURE_ANGLE_RAD = (20 * Math.PI) / 180;

function tessellateGear(gear: GearTeeth): Point[] {
  return tessellateContour(createGearContour(gear), EXPORT_TESSELLATION);
}

/** Returns the polygon's flank on the counter-clockwise side of the tooth on +x, from tip to root. */
function sampleFlank(gear: GearTeeth): { radiusMm: number; angleRad: number }[] {
  const points = tessellateGear(gear);
  return points
    .slice(1, points.length / gear.teeth)
    .flatMap((point, index) =>
      Array.from({ length: 200 }, (_, step) => interpolatePoints(points[index], point, step / 200)),
    )
    .map(({ x, y }) => ({ radiusMm: Math.hypot(x, y), angleRad: Math.atan2(y, x) }))
    .filter(({ angleRad }) => angleRad > 0);
}

/** Returns the largest overlap of two gears `distanceMm` apart during a full turn. */
async function measureLargestOverlapMm2(pinion: GearTeeth, wheel: GearTeeth, distanceMm: number) {
  const { CrossSection } = await loadManifold();
  // A prime count, so that the wheel's teeth are met in many different phases.
  const stepCount = 97;
  return runWithHandles((trackHandle) => {
    const [pinionProfile, wheelProfile] = [pinion, wheel].map((gear) =>
      trackHandle(CrossSection.evenOdd(convertToVectors(tessellateGear(gear)))),
    );
    const overlapsMm2 = Array.from({ length: stepCount }, (_, step) => {
      const wheelDeg = (360 * step) / stepCount;
      const pinionDeg = 180 + 180 / pinion.teeth - (wheelDeg * wheel.teeth) / pinion.teeth;
      const placedPinion = trackHandle(
        trackHandle(pinionProfile.rotate(pinionDeg)).translate(distanceMm, 0),
      );
      return trackHandle(trackHandle(wheelProfile.rotate(wheelDeg)).intersect(placedPinion)).area();
    });
    return Math.max(...overlapsMm2);
  });
}

const GEARS: GearTeeth[] = [
  { teeth: 8, moduleMm: 0.3, backlashMm: 0.1 },
  { teeth: 8, moduleMm: 10, backlashMm: 0 },
  { teeth: 17, moduleMm: 2, backlashMm: 0.1 },
  { teeth: 18, moduleMm: 2, backlashMm: 0.4 },
  { teeth: 200, moduleMm: 10, backlashMm: 2 },
];

test.each(GEARS)('the pitch thickness is πm/2 − backlash for %o', (gear) => {
  const pitchRadiusMm = (gear.teeth * gear.moduleMm) / 2;
  const pitchPoint = sampleFlank(gear).find(({ radiusMm }) => radiusMm <= pitchRadiusMm);

  const thicknessMm = 2 * pitchRadiusMm * (pitchPoint?.angleRad ?? NaN);

  const expectedMm = (Math.PI * gear.moduleMm) / 2 - gear.backlashMm;
  expect(Math.abs(thicknessMm - expectedMm)).toBeLessThan(0.02);
});

test.each(GEARS)('the working flank is within 0.01 mm of a 20° involute for %o', (gear) => {
  const { teeth, moduleMm, backlashMm } = gear;
  const pitchRadiusMm = (teeth * moduleMm) / 2;
  const baseRadiusMm = pitchRadiusMm * Math.cos(PRESSURE_ANGLE_RAD);
  const computeInvolute = (angleRad: number): number => Math.tan(angleRad) - angleRad;
  const baseAngleRad =
    ((Math.PI * moduleMm) / 2 - backlashMm) / (2 * pitchRadiusMm) +
    computeInvolute(PRESSURE_ANGLE_RAD);
  const flank = sampleFlank(gear).filter(
    ({ radiusMm }) =>
      radiusMm > pitchRadiusMm - 0.1 * moduleMm && radiusMm < pitchRadiusMm + 0.9 * moduleMm,
  );

  // Involutes of one circle are parallel, at the base radius times their angle apart.
  const deviationsMm = flank.map(({ radiusMm, angleRad }) =>
    Math.abs(
      baseRadiusMm *
        (angleRad + computeInvolute(Math.acos(baseRadiusMm / radiusMm)) - baseAngleRad),
    ),
  );

  expect(deviationsMm.length).toBeGreaterThan(0);
  expect(Math.max(...deviationsMm)).toBeLessThanOrEqual(0.01);
});

test.each([
  [8, true],
  [12, true],
  [24, false],
])('a gear of %i teeth narrows below its base circle: %s', (teeth, isUndercut) => {
  const angles = sampleFlank({ teeth, moduleMm: 10, backlashMm: 0 })
    .filter(({ radiusMm }) => radiusMm < 5 * teeth)
    .map(({ angleRad }) => angleRad);

  const narrows = angles.some((angleRad, index) => angleRad < angles[index - 1]);

  expect(narrows).toBe(isUndercut);
});

test.each([0.1, 0])(
  'gears of 8 and 40 teeth, 48 mm apart, mesh at backlash %d',
  async (backlashMm) => {
    const pinion = { teeth: 8, moduleMm: 2, backlashMm };
    const wheel = { teeth: 40, moduleMm: 2, backlashMm };

    // Without backlash the flanks touch, and the chords overlap by a few micrometres.
    expect(await measureLargestOverlapMm2(pinion, wheel, 48)).toBeLessThanOrEqual(
      backlashMm > 0 ? 0 : 0.002,
    );
  },
);

test('the same gears overlap when they are 0.5 mm too close', async () => {
  const pinion = { teeth: 8, moduleMm: 2, backlashMm: 0.1 };
  const wheel = { teeth: 40, moduleMm: 2, backlashMm: 0.1 };

  expect(await measureLargestOverlapMm2(pinion, wheel, 47.5)).toBeGreaterThan(0.1);
});
