import { LID_GAP_MM, MAX_LIP_HEIGHT_MM, MIN_LIP_SIZE_MM } from '../../../../core/presets/enclosure';
import type { PresetId } from '../../../../core/presets/parametricModel';

const L_BRACKET_TEMPLATE = `
// One row of holes lies along the longer side of the leg's free area.
module leg(length) {
  x = widthMm / 2;
  freeLength = length - wallMm;
  linear_extrude(wallMm) difference() {
    polygon([
      [-x, 0], [x, 0], [x, length - chamferMm], [x - chamferMm, length],
      [chamferMm - x, length], [-x, length - chamferMm]
    ]);
    if (boreMm > 0) for (index = [0 : holeCountPerLeg - 1]) {
      fraction = (index + 0.5) / holeCountPerLeg;
      translate(widthMm >= freeLength
        ? [widthMm * (fraction - 0.5), wallMm + freeLength / 2]
        : [0, wallMm + freeLength * fraction]) disc(boreMm);
    }
  }
}

module part() {
  rotate([0, 0, 180]) leg(depthMm);
  rotate([90, 0, 0]) leg(heightMm);
}
`;

const FLANGE_TEMPLATE = `
module part() {
  radius = widthMm / 2;
  hubRadius = boreMm / 2 + wallMm;
  difference() {
    rotate_extrude($fn = countSegments(radius)) polygon([
      [boreMm / 2, 0], [radius, 0], [radius, wallMm - chamferMm], [radius - chamferMm, wallMm],
      [hubRadius, wallMm], [hubRadius, heightMm - chamferMm], [hubRadius - chamferMm, heightMm],
      [boreMm / 2, heightMm]
    ]);
    if (boltCount > 0) translate([0, 0, -1]) linear_extrude(wallMm + 2)
      for (index = [0 : boltCount - 1])
        rotate(360 * index / boltCount) translate([boltCircleDiameterMm / 2, 0])
          disc(boltHoleDiameterMm);
  }
}
`;

const ENCLOSURE_TEMPLATE = `
cavity = [widthMm - 2 * wallMm, depthMm - 2 * wallMm];
cableHoleZ = (wallMm + heightMm) / 2;

module outline() {
  polygon(concat(
    [for (y = [-1, 1]) [widthMm / 2, y * (depthMm / 2 - chamferMm)]],
    [for (x = [1, -1]) [x * (widthMm / 2 - chamferMm), depthMm / 2]],
    [for (y = [1, -1]) [-widthMm / 2, y * (depthMm / 2 - chamferMm)]],
    [for (x = [-1, 1]) [x * (widthMm / 2 - chamferMm), -depthMm / 2]]
  ));
}

module bottomChamfers() {
  for (side = [0 : 3]) {
    x = (side % 2 == 0 ? widthMm : depthMm) / 2;
    rotate([90, 0, 90 * side]) linear_extrude(max(widthMm, depthMm) + 2, center = true)
      polygon([[x - chamferMm - 1, -1], [x + 1, -1], [x + 1, chamferMm + 1]]);
  }
}

module base() {
  difference() {
    linear_extrude(heightMm) outline();
    if (chamferMm > 0) bottomChamfers();
    translate([0, 0, wallMm]) linear_extrude(heightMm) square(cavity, center = true);
    if (boreMm > 0) rotate([90, 0, 0]) linear_extrude(depthMm / 2 + 1)
      translate([0, cableHoleZ]) disc(boreMm);
  }
}

// The lid lies upside down. Its lip ends above the cable hole.
module lid() {
  lip = cavity - 2 * [clearanceMm, clearanceMm];
  opening = lip - 2 * [wallMm, wallMm];
  lipHeight = min(${MAX_LIP_HEIGHT_MM}, heightMm - cableHoleZ - boreMm / 2);
  linear_extrude(wallMm) outline();
  linear_extrude(wallMm + lipHeight) difference() {
    square(lip, center = true);
    if (min(opening) >= ${MIN_LIP_SIZE_MM}) square(opening, center = true);
  }
}

module part() {
  base();
  if (hasLid) translate([widthMm + ${LID_GAP_MM}, 0, 0]) lid();
}
`;

const SPUR_GEAR_TEMPLATE = `
// The teeth are cut by the ISO 53 profile A rack. A flank point is [radius, half angle].
pressureAngle = 20;
pitchRadius = teeth * moduleMm / 2;
baseRadius = pitchRadius * cos(pressureAngle);
outerRadius = pitchRadius + moduleMm;
rackTipRadius = 0.38 * moduleMm;
rackTipDepth = 1.25 * moduleMm - rackTipRadius;
rackTipOffset = PI * moduleMm / 4 + backlashMm / 2 - rackTipDepth * tan(pressureAngle)
  - rackTipRadius / cos(pressureAngle);

function toDegrees(radians) = radians * 180 / PI;
function toCartesian(point) = point[0] * [cos(point[1]), sin(point[1])];
function computeInvoluteAngle(angle) = toDegrees(tan(angle)) - angle;

function computeInvolutePoint(radius) = [radius,
  toDegrees((PI * moduleMm / 2 - backlashMm) / (2 * pitchRadius))
    + computeInvoluteAngle(pressureAngle) - computeInvoluteAngle(acos(min(1, baseRadius / radius)))];

// The envelope of the rack's rounded tip, by the angle of its normal.
function computeFilletPoint(angle) = let (
  centerX = rackTipDepth * tan(angle),
  x = centerX + rackTipRadius * sin(angle),
  y = pitchRadius - rackTipDepth - rackTipRadius * cos(angle)
) [norm([x, y]), 180 / teeth - atan2(x, y) + toDegrees((centerX - rackTipOffset) / pitchRadius)];

// With 17 teeth or fewer the fillet undercuts the involute; bisection finds the crossing.
function findUndercutEnd(low, high) = let (middle = (low + high) / 2, point = computeFilletPoint(middle))
  high - low < 1e-6 ? low
  : point[0] < baseRadius || point[1] < computeInvolutePoint(point[0])[1] ? findUndercutEnd(middle, high)
  : findUndercutEnd(low, middle);

// Bisects a curve until its chords are within the tolerance. The end point is left out.
function sampleCurve(curve, from, to) = let (
  middle = (from + to) / 2,
  start = toCartesian(curve(from)),
  chord = toCartesian(curve(to)) - start,
  error = abs(cross(chord, toCartesian(curve(middle)) - start)) / norm(chord)
) error <= min(toleranceMm, 0.002 * moduleMm) ? [curve(from)]
  : concat(sampleCurve(curve, from, middle), sampleCurve(curve, middle, to));

filletEnd = teeth <= 17 ? findUndercutEnd(0, 90 - pressureAngle) : 90 - pressureAngle;
// From the middle of a gap to the middle of a tooth.
flank = concat(
  sampleCurve(function (angle) [computeFilletPoint(0)[0], angle], 180 / teeth, computeFilletPoint(0)[1]),
  sampleCurve(function (angle) computeFilletPoint(angle), 0, filletEnd),
  sampleCurve(function (radius) computeInvolutePoint(radius), computeFilletPoint(filletEnd)[0], outerRadius),
  sampleCurve(function (angle) [outerRadius, angle], computeInvolutePoint(outerRadius)[1], 0)
);
tooth = concat(
  [for (point = flank) [point[0], -point[1]]],
  [[outerRadius, 0]],
  [for (index = [len(flank) - 1 : -1 : 1]) flank[index]]
);
outline = [
  for (index = [0 : teeth - 1], point = tooth) toCartesian(point + [0, 360 * index / teeth])
];

// One polyhedron, because a 3D difference() takes minutes on a gear with many teeth.
module chamferedGear() {
  mouthRadius = boreMm / 2 + chamferMm;
  outerCount = len(outline);
  boreCount = countSegments(mouthRadius);
  boreStart = 2 * outerCount;
  // The bore's rings as [radius, z], from the top down.
  rings = [
    [mouthRadius, heightMm], [boreMm / 2, heightMm - chamferMm],
    [boreMm / 2, chamferMm], [mouthRadius, 0]
  ];
  joinRings = function (start, count) [for (index = [0 : count - 1])
    let (next = (index + 1) % count)
      [start + index, start + count + index, start + count + next, start + next]];
  // An end face is two halves, since a face cannot have a hole. A direction of 1 faces down.
  closeEnd = function (outer, inner, direction) [for (half = [1, 1.5]) [
    for (index = [0 : outerCount / 2]) outer + (half * outerCount + direction * index) % outerCount,
    for (index = [boreCount / 2 : -1 : 0]) inner + (half * boreCount + direction * index) % boreCount
  ]];
  polyhedron(
    points = [
      for (z = [0, heightMm], point = outline) [each point, z],
      for (ring = rings, index = [0 : boreCount - 1])
        [each toCartesian([ring[0], 360 * index / boreCount - 180 / teeth]), ring[1]]
    ],
    faces = [
      each joinRings(0, outerCount),
      for (ring = [0 : 2]) each joinRings(boreStart + ring * boreCount, boreCount),
      each closeEnd(0, boreStart + 3 * boreCount, 1),
      each closeEnd(outerCount, boreStart, -1)
    ],
    convexity = 10
  );
}

module part() {
  if (boreMm > 0 && chamferMm > 0) chamferedGear();
  else linear_extrude(heightMm) difference() {
    polygon(outline);
    if (boreMm > 0) disc(boreMm);
  }
}
`;

/** Each template defines `part()` from the preset's parameters, like its CSG builder. */
export const PRESET_TEMPLATES: Readonly<Record<PresetId, string>> = {
  l_bracket: L_BRACKET_TEMPLATE,
  spur_gear: SPUR_GEAR_TEMPLATE,
  flange: FLANGE_TEMPLATE,
  enclosure: ENCLOSURE_TEMPLATE,
};
