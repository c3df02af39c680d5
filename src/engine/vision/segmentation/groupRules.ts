import { computeContrast } from './logColor';
import { MAX_BLEEDING_SHARE, type PartModel } from './partModel';
import { computeCompactness, Role, type RegionGroup } from './regionGroups';

/** A group with less contact than this share of its perimeter does not lie on the outline. */
const MIN_CONTACT_SHARE = 0.1;
/** An object's edge is sharp along most of its length; a penumbra or a highlight is not. */
const MIN_SHARP_SHARE = 0.6;
const MIN_HOLE_EDGE_SHARE = 0.45;
/** A wall or a cast shadow runs along the part for at least this share of its perimeter. */
const MIN_FRINGE_CONTACT_SHARE = 0.25;
const MAX_FRINGE_AREA_RATIO = 1.5;
/** Mean width of a fringe in cells. An assembled object has grey strips of its own, so its limit is lower. */
const MAX_PLAIN_FRINGE_WIDTH = 30;
const MAX_ASSEMBLY_FRINGE_WIDTH = 12;
/** A hole up to this area in cells (about 7 mm across) may show nothing but its wall. */
const MAX_BLIND_HOLE_AREA = 400;
const MIN_HOLE_COMPACTNESS = 0.5;
/** The range of log lightness, relative to the lit background, that the inside of a hole can have. */
const MAX_HOLE_LIGHTNESS = 0.15;
const MIN_HOLE_LIGHTNESS = -1.3;
/** Darker or smaller patches on an assembled object are more often its details than holes. */
const MIN_ASSEMBLY_HOLE_LIGHTNESS = -0.5;
const MIN_ASSEMBLY_HOLE_AREA = 60;
/** About 3 mm across in a typical photo. Smaller objects are dust and chips of a pattern. */
const MIN_PART_AREA = 60;
/** Knots and chips of a textured background reach this area. */
const MAX_PATTERN_AREA = 300;
/** A further part has this share of the main part's contrast, or of its area. A stain has neither. */
const MIN_CONTRAST_RATIO = 0.5;
const MIN_AREA_RATIO = 0.2;

function isFringe(group: RegionGroup, model: PartModel | null): boolean {
  const contact = group.contacts[Role.part];
  const width = group.area / contact;
  return (
    contact > MIN_FRINGE_CONTACT_SHARE * group.perimeter &&
    group.area < MAX_FRINGE_AREA_RATIO * group.largestAdjacentPartArea &&
    (model?.isPlain
      ? width < MAX_PLAIN_FRINGE_WIDTH
      : width < MAX_ASSEMBLY_FRINGE_WIDTH && group.shadowArea > 0.9 * group.area)
  );
}

/** Returns whether an undecided group is a grey or steel piece of the part's outline. */
export function extendsPart(group: RegionGroup, model: PartModel | null): boolean {
  const contact = group.contacts[Role.background];
  return (
    contact > MIN_CONTACT_SHARE * group.perimeter &&
    group.sharpBackgroundContact > MIN_SHARP_SHARE * contact &&
    !isFringe(group, model)
  );
}

/** In one material, every distinct patch that could be background or a wall is a hole. */
function isPlainPartHole(group: RegionGroup, { mainColor }: PartModel): boolean {
  const [lightness, redness, yellowness] = group.color;
  const maxTint = 0.08 + MAX_BLEEDING_SHARE * (Math.abs(lightness) + computeContrast(mainColor));
  const isTintedBackground =
    lightness > MIN_HOLE_LIGHTNESS &&
    lightness < MAX_HOLE_LIGHTNESS &&
    Math.hypot(redness, yellowness) < maxTint;
  const isBlindHole =
    group.area < MAX_BLIND_HOLE_AREA &&
    computeCompactness(group) > MIN_HOLE_COMPACTNESS &&
    lightness < Math.max(0, mainColor[0]);
  return group.litArea + group.shadowArea > 0.4 * group.area || isTintedBackground || isBlindHole;
}

/** Steel, print and displays can have the background's colour, so a hole must show it clearly. */
function isAssemblyHole(group: RegionGroup): boolean {
  const { area, color } = group;
  const isShadedOpening =
    area > MIN_ASSEMBLY_HOLE_AREA &&
    group.litArea + group.shadowArea > 0.5 * area &&
    color[0] > MIN_ASSEMBLY_HOLE_LIGHTNESS &&
    computeCompactness(group) > MIN_HOLE_COMPACTNESS;
  return (
    group.brightArea < 0.02 * area &&
    ((group.smoothLitArea > 0.25 * area &&
      (computeCompactness(group) > 0.35 || group.smoothLitArea > 0.85 * area)) ||
      isShadedOpening)
  );
}

/** Returns whether a background group is open space or a hole, rather than a highlight or a label. */
export function showsBackground(group: RegionGroup, model: PartModel | null): boolean {
  if (group.exteriorArea > 0) {
    return true;
  }
  const hasEdge = group.visiblePerimeter > MIN_HOLE_EDGE_SHARE * group.perimeter;
  return hasEdge && (model?.isPlain ? isPlainPartHole(group, model) : isAssemblyHole(group));
}

/** Returns whether `group` is an object like `mainPart`, rather than a stain or a patch of light. */
export function isObject(group: RegionGroup, mainPart: RegionGroup, isTextured: boolean): boolean {
  const contrastRatio = group.contrastSum / group.area / (mainPart.contrastSum / mainPart.area);
  const isDistinct =
    contrastRatio > MIN_CONTRAST_RATIO || group.area > MIN_AREA_RATIO * mainPart.area;
  const hasEdge = group.visiblePerimeter > MIN_SHARP_SHARE * group.perimeter;
  return (
    group.area > MIN_PART_AREA &&
    (group === mainPart ||
      (hasEdge && isDistinct && !(isTextured && group.area < MAX_PATTERN_AREA)))
  );
}
