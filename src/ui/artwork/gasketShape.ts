import type { Point } from '../../core/geometry/point';

interface Disc extends Point {
  readonly radius: number;
}

const LOBE_RADIUS = 17.5;
const BOLT_HOLE_RADIUS = 6.7;

const RING: Disc = { x: 161, y: 124, radius: 76 };
const BORE: Disc = { ...RING, radius: 58.5 };
const TAIL: Disc = { x: 174, y: 227.5, radius: 46.5 };
const TOP_LEFT_LOBE: Disc = { x: 114, y: 56.5, radius: LOBE_RADIUS };
const TOP_RIGHT_LOBE: Disc = { x: 225.5, y: 70, radius: LOBE_RADIUS };
const RIGHT_LOBE: Disc = { x: 237, y: 171.5, radius: LOBE_RADIUS };
const BOTTOM_LOBE: Disc = { x: 141.5, y: 272, radius: LOBE_RADIUS };
const LEFT_LOBE: Disc = { x: 79, y: 147, radius: LOBE_RADIUS };
const PORT_PATH =
  'M166 205h15a21 21 0 0 1 21 21v3a21 21 0 0 1-21 21h-15a21 21 0 0 1-21-21v-3a21 21 0 0 1 21-21Z';

/** The discs along the outline, clockwise, each with the radius of the fillet to the next one. */
const OUTLINE: readonly (readonly [Disc, number])[] = [
  [RING, 18],
  [TOP_RIGHT_LOBE, 20],
  [RING, 20],
  [RIGHT_LOBE, 34],
  [TAIL, 18],
  [BOTTOM_LOBE, 18],
  [TAIL, 28],
  [RING, 20],
  [LEFT_LOBE, 20],
  [RING, 18],
  [TOP_LEFT_LOBE, 18],
];

const FILLETS = OUTLINE.map(([disc, radius], index) =>
  computeFillet(disc, OUTLINE[(index + 1) % OUTLINE.length][0], radius),
);

const LOBES = [TOP_LEFT_LOBE, TOP_RIGHT_LOBE, RIGHT_LOBE, BOTTOM_LOBE, LEFT_LOBE];

/** A pump gasket in SVG coordinates (y down), for an even-odd fill. */
export const GASKET = {
  pathData: [
    formatOutline(),
    formatDisc(BORE),
    PORT_PATH,
    ...LOBES.map((lobe) => formatDisc({ ...lobe, radius: BOLT_HOLE_RADIUS })),
  ].join(''),
  /** The points at which the outline's arcs meet. */
  nodes: FILLETS.flatMap(({ start, end }) => [start, end]),
  boltCenters: LOBES,
  centerX: RING.x,
  left: LEFT_LOBE.x - LOBE_RADIUS,
  right: RIGHT_LOBE.x + LOBE_RADIUS,
  top: TOP_LEFT_LOBE.y - LOBE_RADIUS,
  bottom: BOTTOM_LOBE.y + LOBE_RADIUS,
};

/** Returns the ends of the arc of `radius` that touches both discs on the outline's outer side. */
function computeFillet(from: Disc, to: Disc, radius: number): { start: Point; end: Point } {
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  const fromReach = from.radius + radius;
  const toReach = to.radius + radius;
  const openingRad = Math.acos(
    (fromReach ** 2 + distance ** 2 - toReach ** 2) / (2 * fromReach * distance),
  );
  const angleRad = Math.atan2(to.y - from.y, to.x - from.x) - openingRad;
  const center = {
    x: from.x + fromReach * Math.cos(angleRad),
    y: from.y + fromReach * Math.sin(angleRad),
  };
  const findContact = (disc: Disc): Point => {
    const fraction = disc.radius / (disc.radius + radius);
    return {
      x: disc.x + (center.x - disc.x) * fraction,
      y: disc.y + (center.y - disc.y) * fraction,
    };
  };
  return { start: findContact(from), end: findContact(to) };
}

function formatOutline(): string {
  const lastEnd = FILLETS[FILLETS.length - 1].end;
  const arcs = OUTLINE.map(([disc, filletRadius], index) => {
    const previousEnd = index === 0 ? lastEnd : FILLETS[index - 1].end;
    const { start, end } = FILLETS[index];
    const cross =
      (previousEnd.x - disc.x) * (start.y - disc.y) - (previousEnd.y - disc.y) * (start.x - disc.x);
    const largeArcFlag = cross < 0 ? 1 : 0;
    return (
      `A${disc.radius} ${disc.radius} 0 ${largeArcFlag} 1 ${start.x} ${start.y}` +
      `A${filletRadius} ${filletRadius} 0 0 0 ${end.x} ${end.y}`
    );
  });
  return `M${lastEnd.x} ${lastEnd.y}${arcs.join('')}Z`;
}

function formatDisc({ x, y, radius }: Disc): string {
  const halfArc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfArc} ${2 * radius} 0${halfArc} ${-2 * radius} 0Z`;
}
