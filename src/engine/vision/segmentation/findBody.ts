import { clampValue } from '../../../core/clampValue';
import { ColorClass, UNKNOWN_LOG_DENSITY } from './backgroundModel';
import { extendsPart } from './groupRules';
import { CERTAIN_LOG_RATIO, fitPartModel, scoreColors, type PartModel } from './partModel';
import { groupRegions, Role, selectGroups } from './regionGroups';
import type { Regions } from './Regions';

/** Evidence of a shadow's colour: weakly against a part by itself, and for one when edges enclose it. */
const SHADOW_SCORE = -0.1;
const ENCLOSED_SHADOW_SCORE = 0.4;
/** A smooth region is a part's face when it is this large, fills this share of its hull, and has edges. */
const MIN_FACE_CELL_COUNT = 500;
const MIN_FACE_SHARE = 0.4;
const MIN_FACE_SHARP_SHARE = 0.7;
const ITERATION_COUNT = 2;
/** A core below this share of the body is some dark piece of wall, and not a material of the part. */
const MAX_STRAY_CORE_SHARE = 0.03;
/** No shadow is this much lighter than the background's mean, or differs from it by this much chroma. */
const MIN_DISTINCT_LIGHTNESS = 0.25;
const MIN_DISTINCT_CHROMA = 0.5;
/** A face merges with the lines that touch it, so this share of it may be certain background. */
const MAX_EXTERIOR_SHARE = 0.05;
/** A larger share of the examined area is the surface that the pattern is drawn on. */
const MAX_FACE_AREA_SHARE = 0.4;

interface Body {
  /** The mask of the regions that have the part's colours. */
  readonly core: Uint8Array;
  readonly model: PartModel | null;
  /** The core, with the grey pieces that continue its outline. */
  readonly body: Uint8Array;
}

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
      Math.max(MIN_FACE_CELL_COUNT, MIN_FACE_SHARE * groups[labels[region]].area) &&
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

function findLargestRegion(
  { cellCounts }: Regions,
  isEligible: (region: number) => boolean,
): number | null {
  let largest: number | null = null;
  for (let region = 0; region < cellCounts.length; region++) {
    if ((largest === null || cellCounts[region] > cellCounts[largest]) && isEligible(region)) {
      largest = region;
    }
  }
  return largest;
}

/** Returns the face of a part that is all grey, and therefore has next to no core, or null. */
function findGreyFace(regions: Regions, { core, body }: Body): number | null {
  const bodyCount = regions.countCells(body);
  return regions.countCells(core) < MAX_STRAY_CORE_SHARE * bodyCount
    ? findLargestRegion(
        regions,
        (region) => body[region] === 1 && regions.cellCounts[region] >= MIN_FACE_SHARE * bodyCount,
      )
    : null;
}

/**
 * Returns the face of a part that has the colour of a pattern in the background, such as a mat's
 * grid lines, or null. Unlike the pattern it is wide, and larger than all that was found.
 */
function findPatternColoredFace(regions: Regions, { body }: Body): number | null {
  const { cellCounts, litCellCounts, exteriorCellCounts, scene } = regions;
  const minCount = Math.max(MIN_FACE_CELL_COUNT, regions.countCells(body));
  const maxCount = MAX_FACE_AREA_SHARE * cellCounts.reduce((sum, count) => sum + count, 0);
  const isDistinct = (region: number): boolean => {
    const [lightness, redness, yellowness] = [0, 1, 2].map(
      (channel) =>
        regions.integrate((index) => scene.relativeColors[index * 3 + channel])[region] /
        cellCounts[region],
    );
    return (
      lightness > MIN_DISTINCT_LIGHTNESS || Math.hypot(redness, yellowness) > MIN_DISTINCT_CHROMA
    );
  };
  return findLargestRegion(
    regions,
    (region) =>
      scene.isTextured &&
      cellCounts[region] > minCount &&
      2 * litCellCounts[region] > cellCounts[region] &&
      cellCounts[region] < maxCount &&
      exteriorCellCounts[region] < MAX_EXTERIOR_SHARE * cellCounts[region] &&
      isDistinct(region),
  );
}

/**
 * Selects the regions whose colours are foreign to the background, and what continues them. When the
 * background explains a part's colour, the search starts again from the part's face.
 */
export function findBody(regions: Regions): Body {
  const foreignScores = scoreForeignColors(regions);
  const hull = findHull(regions, foreignScores);
  const growBody = (scores: Float32Array): Body => {
    const { core, model } = findCore(regions, scores);
    return { core, model, body: extendCore(regions, core, hull, model) };
  };
  const foreignBody = growBody(addFaceScores(regions, hull, foreignScores));
  const face = findGreyFace(regions, foreignBody) ?? findPatternColoredFace(regions, foreignBody);
  if (face === null) {
    return foreignBody;
  }
  const faceBody = growBody(
    foreignScores.map((score, index) => (regions.labels[index] === face ? 1 : score)),
  );
  return faceBody.core[face] ? faceBody : foreignBody;
}
