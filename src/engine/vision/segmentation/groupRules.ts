import { computeContrast } from './logColor';
import { MAX_BLEEDING_SHARE, type PartModel } from './partModel';
import { computeCompactness, Role, type RegionGroup } from './regionGroups';

/** A group with less contact than this share of its perimeter is an opening with a narrow mouth. */
const MIN_CONTACT_SHARE = 0.05;
/** An object's edge is sharp along most of its length; a penumbra or a highlight is not. */
const MIN_SHARP_SHARE = 0.6;
const MIN_HOLE_EDGE_SHARE = 0.45;
/** A wall or a cast shadow runs along the part for at least this share of its perimeter. */
const MIN_FRINGE_CONTACT_SHARE = 0.25;
const MAX_FRINGE_AREA_RATIO = 1.5;
const MIN_FRINGE_SHADOW_SHARE = 0.9;
/** Mean width of a fringe in cells. An assembled object has grey strips of its own, so its limit is lower. */
const MAX_PLAIN_FRINGE_WIDTH_CELLS = 30;
const MAX_ASSEMBLY_FRINGE_WIDTH_CELLS = 12;
/** A hole up to this area in cells (about 7 mm across) may show nothing but its wall. */
const MAX_BLIND_HOLE_CELL_COUNT = 400;
const MIN_HOLE_COMPACTNESS = 0.5;
/** A hole in a thick part, seen at an angle, shows at least this share of background beside its wall. */
const MIN_DEEP_FLOOR_SHARE = 0.15;
/** The range of log lightness, relative to the lit background, that the inside of a hole can have. */
const MAX_HOLE_LIGHTNESS = 0.15;
const MIN_HOLE_LIGHTNESS = -1.3;
/** Darker or smaller patches on an assembled object are more often its details than holes. */
const MIN_ASSEMBLY_HOLE_LIGHTNESS = -0.5;
const MIN_ASSEMBLY_HOLE_CELL_COUNT = 60;
/** The rest of a hole is its wall. */
const MIN_BACKGROUND_SHARE = 0.45;
/** Chroma by which even a lit hole in a neutral part can differ from the background. */
const BASE_TINT = 0.08;
/** An opening shows this share of smooth, lit background. A ragged patch, such as a label, needs more. */
const MIN_LIT_SHARE = 0.25;
const MIN_RAGGED_LIT_SHARE = 0.85;
const MIN_OPENING_COMPACTNESS = 0.35;
/** A larger share of cells that outshine the background is glare. */
const MAX_BRIGHT_SHARE = 0.02;
/** About 3 mm across in a typical photo. Smaller objects are dust and chips of a pattern. */
const MIN_PART_CELL_COUNT = 60;
/** A further part has this share of the main part's contrast, or of its area. A stain has neither. */
const MIN_CONTRAST_RATIO = 0.5;
const MIN_AREA_RATIO = 0.2;

function hasBackgroundColors({ litArea, shadowArea, area }: RegionGroup): boolean {
  return litArea + shadowArea > MIN_BACKGROUND_SHARE * area;
}

/** A shadow fades towards its edge, so the step there never exceeds its depth. An object's can. */
function hasDarkRim({ backgroundStepSum, sharpBackgroundContact, color }: RegionGroup): boolean {
  return backgroundStepSum > sharpBackgroundContact * computeContrast(color);
}

function isFringe(group: RegionGroup, isPlain: boolean): boolean {
  const { contacts, perimeter, area } = group;
  const minContact = MIN_FRINGE_CONTACT_SHARE * perimeter;
  if (
    contacts[Role.part] < minContact ||
    area > MAX_FRINGE_AREA_RATIO * group.largestAdjacentPartArea
  ) {
    return false;
  }
  const width = area / contacts[Role.part];
  return isPlain
    ? width < MAX_PLAIN_FRINGE_WIDTH_CELLS
    : width < MAX_ASSEMBLY_FRINGE_WIDTH_CELLS &&
        contacts[Role.background] > minContact &&
        group.shadowArea > MIN_FRINGE_SHADOW_SHARE * area &&
        !hasDarkRim(group);
}

/** Returns whether an undecided group is a grey or steel piece of the part's outline. */
export function extendsPart(group: RegionGroup, model: PartModel | null): boolean {
  const contact = group.contacts[Role.background];
  const hasEdge =
    contact > MIN_CONTACT_SHARE * group.perimeter &&
    group.sharpBackgroundContact > MIN_SHARP_SHARE * contact;
  return hasEdge && !isFringe(group, model?.isPlain ?? false);
}

/** Returns whether an undecided group is the background seen at the bottom of the hole beside it. */
export function isHoleFloor(group: RegionGroup): boolean {
  return (
    group.role === Role.undecided &&
    group.area < MAX_BLIND_HOLE_CELL_COUNT &&
    group.contacts[Role.background] > MIN_FRINGE_CONTACT_SHARE * group.perimeter &&
    group.visiblePerimeter > MIN_SHARP_SHARE * group.perimeter
  );
}

/** In one material, every distinct patch that could be background or a wall is a hole. */
function isPlainPartHole(group: RegionGroup, { mainColor }: PartModel): boolean {
  const [lightness, redness, yellowness] = group.color;
  const maxTint =
    BASE_TINT + MAX_BLEEDING_SHARE * (Math.abs(lightness) + computeContrast(mainColor));
  const isTintedBackground =
    lightness > MIN_HOLE_LIGHTNESS &&
    lightness < MAX_HOLE_LIGHTNESS &&
    Math.hypot(redness, yellowness) < maxTint;
  const hasFloor = group.litArea + group.shadowArea > MIN_DEEP_FLOOR_SHARE * group.area;
  const isDeepHole =
    (hasFloor || group.area < MAX_BLIND_HOLE_CELL_COUNT) &&
    computeCompactness(group) > MIN_HOLE_COMPACTNESS &&
    lightness < Math.max(0, mainColor[0]);
  return hasBackgroundColors(group) || isTintedBackground || isDeepHole;
}

/** Steel, print and displays can have the background's colour, so a hole must show it clearly. */
function isAssemblyHole(group: RegionGroup): boolean {
  const { area, color } = group;
  const isShadedOpening =
    area > MIN_ASSEMBLY_HOLE_CELL_COUNT &&
    hasBackgroundColors(group) &&
    color[0] > MIN_ASSEMBLY_HOLE_LIGHTNESS &&
    computeCompactness(group) > MIN_HOLE_COMPACTNESS;
  const litShare = group.smoothLitArea / area;
  const isLitOpening =
    litShare >
    (computeCompactness(group) > MIN_OPENING_COMPACTNESS ? MIN_LIT_SHARE : MIN_RAGGED_LIT_SHARE);
  return group.brightArea < MAX_BRIGHT_SHARE * area && (isLitOpening || isShadedOpening);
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
export function isObject(group: RegionGroup, mainPart: RegionGroup): boolean {
  const contrastRatio = group.contrastSum / group.area / (mainPart.contrastSum / mainPart.area);
  const isDistinct =
    contrastRatio > MIN_CONTRAST_RATIO || group.area > MIN_AREA_RATIO * mainPart.area;
  const hasEdge = group.visiblePerimeter > MIN_SHARP_SHARE * group.perimeter;
  return group.area > MIN_PART_CELL_COUNT && (group === mainPart || (hasEdge && isDistinct));
}
