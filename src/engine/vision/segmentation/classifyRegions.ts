import { ColorClass } from './backgroundModel';
import { findBody } from './findBody';
import { isHoleFloor, isObject, showsBackground } from './groupRules';
import type { PartModel } from './partModel';
import { groupRegions, Role, selectGroups } from './regionGroups';
import type { Regions } from './Regions';

/** A hole that shows less background than this is known only by its wall. */
const MIN_FLOOR_SHARE = 0.3;
/** A part below this log lightness, relative to the background, has walls that look like its top. */
const MAX_DARK_LIGHTNESS = -0.3;
/** A core that grey pieces extend by more than this factor belongs to an assembled object. */
const MAX_PLAIN_GROWTH = 1.1;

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

function removeStains(regions: Regions, selection: Uint8Array): Uint8Array {
  const grouping = groupRegions(regions, selection);
  const [mainPart] = grouping.groups
    .filter(({ role }) => role === Role.part)
    .sort((first, second) => second.contrastSum - first.contrastSum);
  return selectGroups(grouping, (group) => group.role === Role.part && isObject(group, mainPart));
}

/** Returns the mask of the regions that are parts, by their colours and the edges that enclose them. */
export function classifyRegions(regions: Regions): Uint8Array {
  const { core, model, body } = findBody(regions);
  const hasOtherMaterial = regions.countCells(body) > MAX_PLAIN_GROWTH * regions.countCells(core);
  if (!model?.isPlain || hasOtherMaterial) {
    return removeStains(regions, fillHighlights(regions, body, null));
  }
  const topFace = fillHighlights(regions, completeHoles(regions, body), model);
  const isDark = model.mainColor[0] < MAX_DARK_LIGHTNESS;
  return removeStains(regions, isDark ? addWalls(regions, topFace, model) : topFace);
}
