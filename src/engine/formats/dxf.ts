import { computeBounds } from '../../core/geometry/bounds';
import { recognizeCircle } from '../../core/geometry/circle';
import type { Contour } from '../../core/geometry/contour';
import { flattenContour } from '../../core/geometry/flatten';
import type { Point } from '../../core/geometry/point';
import { convertToUnit, type DrawingUnit } from '../../core/units';
import type { CutPath } from '../protocol/vectorApi';
import { CUT_LAYERS, type CutLayer } from './cutLayers';
import { formatDecimal } from './formatDecimal';
import { transformToOutputSpace } from './transformToOutputSpace';

/** Chord error of a lines-only file. Smaller values give more vertices. */
const LINES_ONLY_TOLERANCE_MM = 0.005;
/** Keeps small holes round in a lines-only file. */
const LINES_ONLY_MIN_CIRCLE_SEGMENT_COUNT = 32;
/** A bulge's rounding error is multiplied by the chord length, so it needs more digits. */
const BULGE_DECIMAL_COUNT = 10;

/** Values of $INSUNITS and $MEASUREMENT. Inkscape scales by the second alone. */
const UNIT_CODES: Record<DrawingUnit, { insertionUnits: number; measurement: number }> = {
  mm: { insertionUnits: 4, measurement: 1 },
  in: { insertionUnits: 1, measurement: 0 },
  px: { insertionUnits: 0, measurement: 1 },
};

interface DxfOptions {
  readonly unit: DrawingUnit;
  /** Replaces arcs and circles with polylines of straight segments. */
  readonly isLinesOnly?: boolean;
}

function formatGroup(code: number, value: string | number): string {
  const text = typeof value === 'number' ? formatDecimal(value) : value;
  return `${String(code).padStart(3)}\r\n${text}\r\n`;
}

function formatPoint({ x, y }: Point): string {
  return formatGroup(10, x) + formatGroup(20, y) + formatGroup(30, 0);
}

function formatSection(name: string, parts: readonly string[]): string {
  return (
    formatGroup(0, 'SECTION') + formatGroup(2, name) + parts.join('') + formatGroup(0, 'ENDSEC')
  );
}

function formatHeader(contours: readonly Contour[], unit: DrawingUnit): string {
  const { minX, minY, maxX, maxY } = computeBounds(contours);
  return formatSection('HEADER', [
    formatGroup(9, '$ACADVER') + formatGroup(1, 'AC1009'),
    formatGroup(9, '$INSUNITS') + formatGroup(70, UNIT_CODES[unit].insertionUnits),
    formatGroup(9, '$MEASUREMENT') + formatGroup(70, UNIT_CODES[unit].measurement),
    formatGroup(9, '$EXTMIN') + formatPoint({ x: minX, y: minY }),
    formatGroup(9, '$EXTMAX') + formatPoint({ x: maxX, y: maxY }),
  ]);
}

/** Formats a table of named records, each followed by its further `groups`. */
function formatTable(type: string, records: readonly { name: string; groups: string }[]): string {
  return [
    formatGroup(0, 'TABLE') + formatGroup(2, type) + formatGroup(70, records.length),
    ...records.map(
      ({ name, groups }) =>
        formatGroup(0, type) + formatGroup(2, name) + formatGroup(70, 0) + groups,
    ),
    formatGroup(0, 'ENDTAB'),
  ].join('');
}

function formatTables(layers: readonly CutLayer[]): string {
  const solidLineGroups =
    formatGroup(3, 'Solid line') + formatGroup(72, 65) + formatGroup(73, 0) + formatGroup(40, 0);
  const layerRecords = layers.map(({ name, dxfColorIndex }) => ({
    name,
    groups: formatGroup(62, dxfColorIndex) + formatGroup(6, 'CONTINUOUS'),
  }));
  return formatSection('TABLES', [
    formatTable('LTYPE', [{ name: 'CONTINUOUS', groups: solidLineGroups }]),
    formatTable('LAYER', layerRecords),
  ]);
}

function formatEntity(contour: Contour, layer: CutLayer): string {
  const formatStart = (type: string): string => formatGroup(0, type) + formatGroup(8, layer.name);
  // Some laser programs read an entity's colour and ignore its layer's.
  const color = formatGroup(62, layer.dxfColorIndex);
  const circle = recognizeCircle(contour);
  if (circle) {
    return (
      formatStart('CIRCLE') + color + formatPoint(circle.center) + formatGroup(40, circle.radius)
    );
  }
  return [
    formatStart('POLYLINE') + color + formatGroup(66, 1) + formatPoint({ x: 0, y: 0 }),
    formatGroup(70, contour.closed ? 1 : 0),
    ...contour.vertices.map(
      (vertex) =>
        formatStart('VERTEX') +
        formatPoint(vertex) +
        (vertex.bulge === 0
          ? ''
          : formatGroup(42, formatDecimal(vertex.bulge, BULGE_DECIMAL_COUNT))),
    ),
    formatStart('SEQEND'),
  ].join('');
}

function replaceArcsWithLines(contour: Contour): Contour {
  const points = flattenContour(contour, {
    tolerance: LINES_ONLY_TOLERANCE_MM,
    minCircleSegmentCount: LINES_ONLY_MIN_CIRCLE_SEGMENT_COUNT,
  });
  return { vertices: points.map((point) => ({ ...point, bulge: 0 })), closed: contour.closed };
}

/** Writes `cutPaths` in their order as an R12 DXF, with the lower left of their bounds at the origin. */
export function formatDxf(cutPaths: readonly CutPath[], { unit, isLinesOnly }: DxfOptions): string {
  const contours = transformToOutputSpace(
    cutPaths.map(({ contour }) => (isLinesOnly ? replaceArcsWithLines(contour) : contour)),
    { scale: convertToUnit(1, unit), isYDown: false, offset: { x: 0, y: 0 } },
  );
  const layers = cutPaths.map(({ role }) => CUT_LAYERS[role]);
  return [
    formatHeader(contours, unit),
    formatTables([...new Set(layers)]),
    formatSection(
      'ENTITIES',
      contours.map((contour, index) => formatEntity(contour, layers[index])),
    ),
    formatGroup(0, 'EOF'),
  ].join('');
}
