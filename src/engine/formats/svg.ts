import { computeBounds } from '../../core/geometry/bounds';
import { recognizeCircle } from '../../core/geometry/circle';
import { countSegments, getSegment, type Contour } from '../../core/geometry/contour';
import { computeSegmentPoint } from '../../core/geometry/segment';
import { formatSvgPathData } from '../../core/geometry/svgPathData';
import { convertToUnit, type DrawingUnit } from '../../core/units';
import type { CutPath } from '../protocol/vectorApi';
import { CUT_LAYERS } from './cutLayers';
import { formatDecimal } from './formatDecimal';
import { transformToOutputSpace } from './transformToOutputSpace';
import { escapeXml } from './projectTitle';

const STROKE_WIDTHS: Record<DrawingUnit, number> = { mm: 0.1, in: 0.004, px: 1 };
/**
 * SVG derives an arc's centre from its radius, which is ill-conditioned near a semicircle: there,
 * rounding to six decimals moves it by up to 0.04 mm. Longer arcs than this are divided.
 */
const MAX_SWEEP_RAD = (2 * Math.PI) / 3;

export interface SvgOptions {
  readonly unit: DrawingUnit;
  readonly title: string;
}

function divideLongArcs(contour: Contour): Contour {
  const vertices = contour.vertices.flatMap((vertex, index) => {
    const sweepRad = 4 * Math.atan(vertex.bulge);
    const partCount = Math.ceil(Math.abs(sweepRad) / MAX_SWEEP_RAD);
    if (partCount <= 1 || index >= countSegments(contour)) {
      return [vertex];
    }
    return Array.from({ length: partCount }, (_, partIndex) => ({
      ...computeSegmentPoint(getSegment(contour, index), partIndex / partCount),
      bulge: Math.tan(sweepRad / partCount / 4),
    }));
  });
  return { vertices, closed: contour.closed };
}

function formatShape(contour: Contour): string {
  const circle = recognizeCircle(contour);
  if (!circle) {
    return `<path d="${formatSvgPathData(divideLongArcs(contour), formatDecimal)}"/>`;
  }
  const { center, radius } = circle;
  return `<circle cx="${formatDecimal(center.x)}" cy="${formatDecimal(center.y)}" r="${formatDecimal(radius)}"/>`;
}

/** Groups consecutive paths of one role, which keeps the cut order. */
function groupByRole(cutPaths: readonly CutPath[]): CutPath[][] {
  const groups: CutPath[][] = [];
  for (const cutPath of cutPaths) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.[0].role === cutPath.role) {
      lastGroup.push(cutPath);
    } else {
      groups.push([cutPath]);
    }
  }
  return groups;
}

function formatLayer(cutPaths: readonly CutPath[], index: number, unit: DrawingUnit): string {
  const { name, color } = CUT_LAYERS[cutPaths[0].role];
  return [
    `  <g id="${name}-${index + 1}" inkscape:groupmode="layer" inkscape:label="${name}" fill="none" stroke="${color}" stroke-width="${STROKE_WIDTHS[unit]}">`,
    ...cutPaths.map(({ contour }) => `    ${formatShape(contour)}`),
    '  </g>',
  ].join('\n');
}

/** Writes `cutPaths` in their order, on a page of exactly their size whose user unit is `unit`. */
export function formatSvg(cutPaths: readonly CutPath[], { unit, title }: SvgOptions): string {
  const contours = transformToOutputSpace(
    cutPaths.map(({ contour }) => contour),
    { scale: convertToUnit(1, unit), isYDown: true, offset: { x: 0, y: 0 } },
  );
  const placedPaths = cutPaths.map((cutPath, index) => ({ ...cutPath, contour: contours[index] }));
  const bounds = computeBounds(contours);
  // A page without area is invalid, as it would be for one straight line.
  const width = formatDecimal(Math.max(bounds.width, STROKE_WIDTHS[unit]));
  const height = formatDecimal(Math.max(bounds.height, STROKE_WIDTHS[unit]));
  const suffix = unit === 'px' ? '' : unit;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape" width="${width}${suffix}" height="${height}${suffix}" viewBox="0 0 ${width} ${height}" overflow="visible">`,
    `  <title>${escapeXml(title)}</title>`,
    ...groupByRole(placedPaths).map((group, index) => formatLayer(group, index, unit)),
    '</svg>\n',
  ].join('\n');
}
