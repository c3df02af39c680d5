import { clampValue } from '../image/statistics';
import { ColorClass, UNKNOWN_LOG_DENSITY } from './backgroundModel';
import { extendsPart, isObject, showsBackground } from './groupRules';
import { CERTAIN_LOG_RATIO, fitPartModel, scoreColors, type PartModel } from './partModel';
import { computeCompactness, groupRegions, Role, selectGroups } from './regionGroups';
import { P, type Regions } from './Regions';

/** Evidence of a shadow's colour: weakly against a part by itself, and for one when edges enclose it. */
const SHADOW_SCORE = -0.1;
const ENCLOSED_SHADOW_SCORE = P.hullGain;
/** A smooth region is a part's face when it is this large, fills this share of its hull, and has edges. */
const MIN_FACE_AREA = 500;
const MIN_FACE_SHARE = 0.4;
const MIN_FACE_SHARP_SHARE = 0.7;
const ITERATION_COUNT = 2;

export interface Classification {
  /** 1 for each region that belongs to a part. */
  readonly selection: Uint8Array;
  /** Colour evidence for each superpixel, from −1 (background) to 1 (part). */
  readonly scores: Float32Array;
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
      return regions.isFragment(regions.labels[index]) ? 0 : -1;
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
): Classification & { model: PartModel | null } {
  let scores = initialScores;
  let selection = regions.selectRegions(scores);
  let model: PartModel | null = null;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    model = fitPartModel(regions, selection);
    if (model) {
      scores = scoreColors(regions, model);
      selection = regions.selectRegions(scores);
    }
  }
  return { selection, scores, model };
}

function removeStains(regions: Regions, selection: Uint8Array): Uint8Array {
  const grouping = groupRegions(regions, selection);
  const [mainPart] = grouping.groups
    .filter(({ role }) => role === Role.part)
    .sort((first, second) => second.contrastSum - first.contrastSum);
  return selectGroups(
    grouping,
    (group) => group.role === Role.part && isObject(group, mainPart, regions.scene.isTextured),
  );
}

/** Decides which regions are parts, from their colours and from the edges that enclose them. */
export function classifyRegions(regions: Regions): Classification {
  const foreignScores = scoreForeignColors(regions);
  const hull = findHull(regions, foreignScores);
  const {
    selection: core,
    scores,
    model,
  } = findCore(regions, addFaceScores(regions, hull, foreignScores));
  const roles = core.map((role, region) =>
    role === Role.background && hull[region] ? Role.undecided : role,
  );
  const body = selectGroups(groupRegions(regions, roles), (group) =>
    group.role === Role.undecided ? extendsPart(group, model) : group.role === Role.part,
  );
  if (P.dbg)
    for (const g of groupRegions(regions, body).groups)
      if (!g.role && !g.exteriorArea && g.area > 11)
        console.log(
          showsBackground(g, model),
          g.area,
          [
            g.litArea / g.area,
            g.smoothLitArea / g.area,
            g.shadowArea / g.area,
            g.brightArea / g.area,
            g.color[0],
            g.visiblePerimeter / g.perimeter,
            computeCompactness(g),
          ]
            .map((v) => v.toFixed(2))
            .join(' '),
        );
  const filledBody = selectGroups(
    groupRegions(regions, body),
    (group) => group.role === Role.part || !showsBackground(group, model),
  );
  return {
    selection: removeStains(regions, filledBody),
    scores,
    ...{ first: { scores: foreignScores, selection: hull } },
  };
}
