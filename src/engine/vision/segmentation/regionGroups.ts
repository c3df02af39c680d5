import { computeContrast, getColor } from './logColor';
import { MIN_EDGE_STEP, type Regions } from './Regions';

/** `undecided` is enclosed by edges like a part, but has the colours of the background or a shadow. */
export const Role = { background: 0, part: 1, undecided: 2 } as const;

/** An edge is visible when its step exceeds the background's grain by this factor. */
const VISIBLE_STEP_FACTOR = 1.5;
/** The boundary of a disc runs 8 radii along cell edges. */
const DISC_PERIMETER_SQUARED_PER_AREA = 64 / Math.PI;
/** No surface that is seen through a hole is brighter than the lit background by this much. */
const MAX_BACKGROUND_LIGHTNESS = 0.06;

/** A connected set of regions with one role. Areas and lengths are in cells. */
export interface RegionGroup {
  role: number;
  area: number;
  litArea: number;
  /** The lit area without fragments. */
  smoothLitArea: number;
  shadowArea: number;
  brightArea: number;
  exteriorArea: number;
  /** Sum of the cells' distances from the background's colour. */
  contrastSum: number;
  /** Mean colour relative to the background. */
  readonly color: [number, number, number];
  perimeter: number;
  visiblePerimeter: number;
  /** Length of the boundary with each role. */
  readonly contacts: [number, number, number];
  /** The part of the boundary with the background that is sharper than its grain. */
  sharpBackgroundContact: number;
  /** The sum of the colour steps along that part. */
  backgroundStepSum: number;
  largestAdjacentPartArea: number;
}

interface Grouping {
  readonly groups: readonly RegionGroup[];
  /** The group of each region. */
  readonly labels: Int32Array;
}

function createEmptyGroup(): RegionGroup {
  return {
    role: Role.background,
    area: 0,
    litArea: 0,
    smoothLitArea: 0,
    shadowArea: 0,
    brightArea: 0,
    exteriorArea: 0,
    contrastSum: 0,
    color: [0, 0, 0],
    perimeter: 0,
    visiblePerimeter: 0,
    contacts: [0, 0, 0],
    sharpBackgroundContact: 0,
    backgroundStepSum: 0,
    largestAdjacentPartArea: 0,
  };
}

/** Returns 1 for a disc, and less for a longer or more ragged shape. */
export function computeCompactness({ area, perimeter }: RegionGroup): number {
  return (DISC_PERIMETER_SQUARED_PER_AREA * area) / (perimeter * perimeter);
}

function addColors(regions: Regions, { groups, labels }: Grouping): void {
  const { relativeColors, superpixels } = regions.scene;
  for (let index = 0; index < superpixels.count; index++) {
    const group = groups[labels[regions.labels[index]]];
    const area = superpixels.cellCounts[index];
    const color = getColor(relativeColors, index);
    for (let channel = 0; channel < 3; channel++) {
      group.color[channel] += (color[channel] * area) / group.area;
    }
    group.contrastSum += area * computeContrast(color);
    group.brightArea += color[0] > MAX_BACKGROUND_LIGHTNESS + regions.scene.highStep ? area : 0;
  }
}

function addBoundaries({ graph, scene, sharpStep }: Regions, { groups, labels }: Grouping): void {
  const visibleStep = MIN_EDGE_STEP + VISIBLE_STEP_FACTOR * scene.typicalStep;
  const addBoundary = (group: RegionGroup, neighbor: RegionGroup, edge: number): void => {
    const length = graph.lengths[edge];
    group.perimeter += length;
    group.contacts[neighbor.role] += length;
    group.visiblePerimeter += graph.getMeanStep(edge) > visibleStep ? length : 0;
    if (neighbor.role === Role.background && graph.getMeanStep(edge) > sharpStep) {
      group.sharpBackgroundContact += length;
      group.backgroundStepSum += length * graph.getMeanStep(edge);
    } else if (neighbor.role === Role.part) {
      group.largestAdjacentPartArea = Math.max(group.largestAdjacentPartArea, neighbor.area);
    }
  };
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const first = groups[labels[graph.firstNodes[edge]]];
    const second = groups[labels[graph.secondNodes[edge]]];
    if (first !== second) {
      addBoundary(first, second, edge);
      addBoundary(second, first, edge);
    }
  }
}

/** Finds and measures the connected groups of regions that have equal `roles`. */
export function groupRegions(regions: Regions, roles: Uint8Array): Grouping {
  const { graph } = regions;
  const { labels, labelCount } = graph.labelComponents(
    (edge) => roles[graph.firstNodes[edge]] === roles[graph.secondNodes[edge]],
  );
  const grouping = { groups: Array.from({ length: labelCount }, createEmptyGroup), labels };
  for (let region = 0; region < graph.nodeCount; region++) {
    const group = grouping.groups[labels[region]];
    group.role = roles[region];
    group.area += regions.cellCounts[region];
    group.litArea += regions.litCellCounts[region];
    group.smoothLitArea += regions.isFragment(region) ? 0 : regions.litCellCounts[region];
    group.shadowArea += regions.shadowCellCounts[region];
    group.exteriorArea += regions.exteriorCellCounts[region];
  }
  addColors(regions, grouping);
  addBoundaries(regions, grouping);
  return grouping;
}

/** Returns the mask of the regions in the groups for which `isPart` holds. */
export function selectGroups(
  { groups, labels }: Grouping,
  isPart: (group: RegionGroup) => boolean,
): Uint8Array {
  const verdicts = groups.map(isPart);
  return new Uint8Array(labels.length).map((_, region) => Number(verdicts[labels[region]]));
}
