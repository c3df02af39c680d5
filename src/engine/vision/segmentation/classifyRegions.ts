import { clampValue } from '../../../core/clampValue';
import { ColorClass, UNKNOWN_LOG_DENSITY } from './backgroundModel';
import { extendsPart, isHoleFloor, isObject, showsBackground } from './groupRules';
import { CERTAIN_LOG_RATIO, fitPartModel, scoreColors, type PartModel } from './partModel';
import { groupRegions, Role, selectGroups } from './regionGroups';
import type { Regions } from './Regions';

/** Evidence of a shadow's colour: weakly against a part by itself, and for one when edges enclose it. */
const SHADOW_SCORE = -0.1;
const ENCLOSED_SHADOW_SCORE = 0.4;
/** A smooth region is a part's face when it is this large, fills this share of its hull, and has edges. */
const MIN_FACE_AREA = 500;
const MIN_FACE_SHARE = 0.4;
const MIN_FACE_SHARP_SHARE = 0.7;
const ITERATION_COUNT = 2;
/** A hole that shows less background than this is known only by its wall. */
const MIN_FLOOR_SHARE = 0.3;
/** A part below this log lightness, relative to the background, has walls that look like its top. */
const MAX_DARK_LIGHTNESS = -0.3;
/** A core that grey pieces extend by more than this factor belongs to an assembled object. */
const MAX_PLAIN_GROWTH = 1.1;
/** A core below this share of the body is some dark piece of wall, and not a material of the part. */
const MAX_STRAY_CORE_SHARE = 0.03;

function scoreForeignColors({ background }: Regions): Float32Array {
  return background.logDensities.map((logDensity, index) => {
    const minScore = background.colorClasses[index] === ColorClass.lit ? -1 : SHADOW_SCORE;
    return clampValue((UNKNOWN_LOG_DENSITY - logDensity) / CERTAIN_LOG_RATIO, minScore, 1);
  });
}

/** Returns everything that sharp edges separate from the lit background: parts, walls and hard shadows. */
function findHull(regions: Regions, foreignScores: Float32Array): Uint8Array {
  return regions.selectRegions(
    foreignScores.map((score, index) => {
      if (regions.background.colorClasses[index] !== ColorClass.lit) {
        return Math.max(ENCLOSED_SHADOW_SCORE, score);
      }
      return regions.isFragment(regions.labels[index]) && !regions.scene.isTextured ? 0 : -1;
    }),
  );
}

/** Marks the face of a grey part as certain, since its colour alone would pass for a shadow. */
function addFaceScores(regions: Regions, hull: Uint8Array, scores: Float32Array): Float32Array {
  const { groups, labels } = groupRegions(regions, hull);
  const isFace = (region: number): boolean =>
    hull[region] === 1 &&
    regions.cellCounts[region] >
      Math.max(MIN_FACE_AREA, MIN_FACE_SHARE * groups[labels[region]].area) &&
    regions.sharpPerimeters[region] > MIN_FACE_SHARP_SHARE * regions.perimeters[region];
  return scores.map((score, index) => (isFace(regions.labels[index]) ? 1 : score));
}

/** Alternates between learning the part's colours and selecting the regions that have them (GrabCut). */
function findCore(
  regions: Regions,
  initialScores: Float32Array,
): { core: Uint8Array; model: PartModel | null } {
  let core = regions.selectRegions(initialScores);
  let model: PartModel | null = null;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    model = fitPartModel(regions, core);
    core = model ? regions.selectRegions(scoreColors(regions, model)) : core;
  }
  return { core, model };
}

/** Adds the pieces of `hull` that continue the outline of `core`, such as a steel blade on a handle. */
function extendCore(
  regions: Regions,
  core: Uint8Array,
  hull: Uint8Array,
  model: PartModel | null,
): Uint8Array {
  const roles = core.map((role, region) =>
    role === Role.background && hull[region] ? Role.undecided : role,
  );
  return selectGroups(groupRegions(regions, roles), (group) =>
    group.role === Role.undecided ? extendsPart(group, model) : group.role === Role.part,
  );
}

function fillHighlights(
  regions: Regions,
  selection: Uint8Array,
  model: PartModel | null,
): Uint8Array {
  return selectGroups(
    groupRegions(regions, selection),
    (group) => group.role === Role.part || !showsBackground(group, model),
  );
}

/**
 * Removes from `core` the small patches beside a hole that could be the background seen through it.
 * A patch on the outline is grouped with the exterior, so it is too large to be removed.
 */
function completeHoles(regions: Regions, core: Uint8Array): Uint8Array {
  const { groups, labels } = groupRegions(regions, core);
  const roles = core.map((role, region) => {
    if (role === Role.background) {
      return groups[labels[region]].exteriorArea > 0 ? Role.undecided : Role.background;
    }
    const explainedCount = regions.litCellCounts[region] + regions.shadowCellCounts[region];
    return 2 * explainedCount > regions.cellCounts[region] ? Role.undecided : Role.part;
  });
  return selectGroups(groupRegions(regions, roles), (group) => !isHoleFloor(group)).map(
    (isKept, region) => isKept & core[region],
  );
}

/**
 * Adds the walls of a dark part back to `selection`. They are only slightly darker than its top, so
 * a colour model cuts through them raggedly, whereas their bottom edge is clear.
 */
function addWalls(regions: Regions, selection: Uint8Array, { mainColor }: PartModel): Uint8Array {
  const { groups, labels } = groupRegions(regions, selection);
  const { colorClasses } = regions.background;
  const wallCellCounts = regions.integrate((index) =>
    Number(
      colorClasses[index] === ColorClass.foreign &&
        regions.scene.relativeColors[index * 3] < mainColor[0],
    ),
  );
  return selection.map((role, region) => {
    const { litArea, shadowArea, area } = groups[labels[region]];
    const isBlindHole = litArea + shadowArea < MIN_FLOOR_SHARE * area;
    return role | Number(!isBlindHole && 2 * wallCellCounts[region] > regions.cellCounts[region]);
  });
}

function countCells({ cellCounts }: Regions, selection: Uint8Array): number {
  return cellCounts.reduce((sum, count, region) => sum + count * selection[region], 0);
}

/**
 * Returns the regions with the part's colours, and the body that they extend to. A part that is all
 * grey has no such regions, so the largest region of its body then teaches the colours.
 */
function findBody(
  regions: Regions,
  hull: Uint8Array,
  foreignScores: Float32Array,
): { core: Uint8Array; model: PartModel | null; body: Uint8Array } {
  const { core, model } = findCore(regions, addFaceScores(regions, hull, foreignScores));
  const body = extendCore(regions, core, hull, model);
  const bodyCounts = regions.cellCounts.map((count, region) => count * body[region]);
  const faceCount = bodyCounts.reduce((max, count) => Math.max(max, count), 0);
  const bodyCount = countCells(regions, body);
  if (
    countCells(regions, core) >= MAX_STRAY_CORE_SHARE * bodyCount ||
    faceCount < MIN_FACE_SHARE * bodyCount
  ) {
    return { core, model, body };
  }
  const face = bodyCounts.indexOf(faceCount);
  const grey = findCore(
    regions,
    foreignScores.map((score, index) => (regions.labels[index] === face ? 1 : score)),
  );
  return grey.core[face]
    ? { ...grey, body: extendCore(regions, grey.core, hull, grey.model) }
    : { core, model, body };
}

function removeStains(regions: Regions, selection: Uint8Array): Uint8Array {
  const grouping = groupRegions(regions, selection);
  const [mainPart] = grouping.groups
    .filter(({ role }) => role === Role.part)
    .sort((first, second) => second.contrastSum - first.contrastSum);
  return selectGroups(grouping, (group) => group.role === Role.part && isObject(group, mainPart));
}

/** Returns the mask of the regions that are parts, by their colours and the edges that enclose them. */
export function classifyRegions(regions: Regions): Uint8Array {
  const foreignScores = scoreForeignColors(regions);
  const hull = findHull(regions, foreignScores);
  const { core, model, body } = findBody(regions, hull, foreignScores);
  const hasOtherMaterial = countCells(regions, body) > MAX_PLAIN_GROWTH * countCells(regions, core);
  if (!model?.isPlain || hasOtherMaterial) {
    return removeStains(regions, fillHighlights(regions, body, null));
  }
  const topFace = fillHighlights(regions, completeHoles(regions, body), model);
  const isDark = model.mainColor[0] < MAX_DARK_LIGHTNESS;
  return removeStains(regions, isDark ? addWalls(regions, topFace, model) : topFace);
}
