import { computeBounds } from '../../../../core/geometry/bounds';
import { recognizeCircle } from '../../../../core/geometry/circle';
import type { Contour } from '../../../../core/geometry/contour';
import type { CsgBody, CsgNode, CsgTransform } from '../../../../core/geometry/csg';
import { computeNesting } from '../../../../core/geometry/nesting';
import { EXPORT_TESSELLATION, tessellateContour } from '../../../solids/tessellation';
import { formatDecimal } from '../../formatDecimal';

const POINTS_PER_LINE = 4;

const BOOLEAN_MODULES = {
  union: 'union()',
  subtract: 'difference()',
  intersect: 'intersection()',
} as const;

function formatVector(values: readonly number[]): string {
  return `[${values.map((value) => formatDecimal(value)).join(', ')}]`;
}

function indentLines(lines: readonly string[]): string[] {
  return lines.map((line) => `  ${line}`);
}

function formatBlock(head: string, lines: readonly string[]): string[] {
  return [`${head} {`, ...indentLines(lines), '}'];
}

function serializeContour(contour: Contour): string[] {
  const circle = recognizeCircle(contour);
  if (circle) {
    const { center, radius } = circle;
    return [`translate(${formatVector([center.x, center.y])}) disc(${formatDecimal(2 * radius)});`];
  }
  const points = tessellateContour(contour, EXPORT_TESSELLATION).map(({ x, y }) =>
    formatVector([x, y]),
  );
  const lines = Array.from({ length: Math.ceil(points.length / POINTS_PER_LINE) }, (_, index) => {
    const start = index * POINTS_PER_LINE;
    const separator = start + POINTS_PER_LINE < points.length ? ',' : '';
    return points.slice(start, start + POINTS_PER_LINE).join(', ') + separator;
  });
  return ['polygon([', ...indentLines(lines), ']);'];
}

/** Writes the even-odd region as nested differences, so that each hole can be edited alone. */
function serializeRegion(contours: readonly Contour[]): string[] {
  const nesting = computeNesting(contours);
  const serializeWithChildren = (index: number): string[] => {
    const outline = serializeContour(contours[index]);
    const children = nesting.flatMap(({ parentIndex }, childIndex) =>
      parentIndex === index ? serializeWithChildren(childIndex) : [],
    );
    return children.length === 0 ? outline : formatBlock('difference()', outline.concat(children));
  };
  return nesting.flatMap(({ depth }, index) => (depth === 0 ? serializeWithChildren(index) : []));
}

function formatMotion({ translation, rotationDeg }: CsgTransform): string {
  const rotation = `rotate(${formatVector(rotationDeg)})`;
  const shift = `translate(${formatVector(translation)})`;
  if (rotationDeg.every((angle) => angle === 0)) {
    return shift;
  }
  return translation.every((distance) => distance === 0) ? rotation : `${shift} ${rotation}`;
}

function serializeNode(node: CsgNode): string[] {
  switch (node.kind) {
    case 'extrude':
      return formatBlock(
        `linear_extrude(${formatDecimal(node.height)})`,
        serializeRegion(node.contours),
      );
    case 'revolve': {
      const radius = formatDecimal(computeBounds([node.contour]).maxX);
      return formatBlock(
        `rotate_extrude($fn = countSegments(${radius}))`,
        serializeContour(node.contour),
      );
    }
    case 'transform':
      return formatBlock(formatMotion(node), serializeNode(node.child));
    default:
      return formatBlock(BOOLEAN_MODULES[node.kind], node.operands.flatMap(serializeNode));
  }
}

/** Returns a module for each body, and the module `part()` that combines them. */
export function serializeBodies(bodies: readonly CsgBody[]): string {
  const modules = bodies.map(({ name, node }) =>
    formatBlock(`module ${name}_body()`, serializeNode(node)),
  );
  const part = formatBlock(
    'module part()',
    bodies.map(({ name }) => `${name}_body();`),
  );
  return [...modules, part].map((lines) => lines.join('\n')).join('\n\n');
}
