import { getSegments, type Contour, type Segment, type Vertex } from './contour';
import { computeDistance, type Point } from './point';
import { computeArc } from './segment';
import { SvgPathScanner } from './SvgPathScanner';

/** A radius within this relative distance of half the chord is a semicircle with rounding error. */
const SEMICIRCLE_TOLERANCE = 4 * Number.EPSILON;
/** Relative commands return to the first point only to rounding error. */
const CLOSING_TOLERANCE_MM = 1e-9;

type NumberFormatter = (value: number) => string;

function formatPoint({ x, y }: Point, formatNumber: NumberFormatter): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

function formatSegment(segment: Segment, formatNumber: NumberFormatter): string {
  const end = formatPoint(segment.end, formatNumber);
  if (!computeArc(segment)) {
    return `L${end}`;
  }
  const magnitude = Math.abs(segment.bulge);
  const chordLength = computeDistance(segment.start, segment.end);
  const radius = formatNumber((chordLength * (magnitude + 1 / magnitude)) / 4);
  return `A${radius} ${radius} 0 ${Number(magnitude > 1)} ${Number(segment.bulge > 0)} ${end}`;
}

/**
 * Writes `contour` as absolute M, L, A and Z commands, in its own coordinates. By default numbers
 * keep full precision: parsing restores points, lines and semicircles exactly, and other bulges to
 * rounding error.
 */
export function formatSvgPathData(
  contour: Contour,
  formatNumber: NumberFormatter = String,
): string {
  if (contour.vertices.length === 0) {
    return '';
  }
  const commands = getSegments(contour).map((segment) => formatSegment(segment, formatNumber));
  if (contour.closed && commands[commands.length - 1].startsWith('L')) {
    commands.pop();
  }
  const start = formatPoint(contour.vertices[0], formatNumber);
  return `M${start}${commands.join('')}${contour.closed ? 'Z' : ''}`;
}

function readPoint(scanner: SvgPathScanner, origin: Point): Point {
  return { x: origin.x + scanner.readNumber(), y: origin.y + scanner.readNumber() };
}

/** Reads the arguments of an A command. As in SVG, a radius that is too small gives a semicircle. */
function readArc(scanner: SvgPathScanner, start: Point, origin: Point): Segment {
  const radius = Math.abs(scanner.readNumber());
  const radiusY = Math.abs(scanner.readNumber());
  if (radius !== radiusY) {
    throw scanner.createError(`a circular arc, received radii ${radius} and ${radiusY}`);
  }
  // The axis rotation has no effect on a circle.
  scanner.readNumber();
  const isLargeArc = scanner.readFlag();
  const sign = scanner.readFlag() ? 1 : -1;
  const end = readPoint(scanner, origin);
  const sine = computeDistance(start, end) / (2 * radius);
  if (radius === 0 || sine === 0) {
    return { start, end, bulge: 0 };
  }
  const minorBulge = sine > 1 - SEMICIRCLE_TOLERANCE ? 1 : sine / (1 + Math.sqrt(1 - sine * sine));
  return { start, end, bulge: sign * (isLargeArc ? 1 / minorBulge : minorBulge) };
}

function readSegment(scanner: SvgPathScanner, command: string, start: Point): Segment {
  const origin = command === command.toLowerCase() ? start : { x: 0, y: 0 };
  switch (command.toUpperCase()) {
    case 'A':
      return readArc(scanner, start, origin);
    case 'H':
      return { start, end: { x: origin.x + scanner.readNumber(), y: start.y }, bulge: 0 };
    case 'V':
      return { start, end: { x: start.x, y: origin.y + scanner.readNumber() }, bulge: 0 };
    default:
      return { start, end: readPoint(scanner, origin), bulge: 0 };
  }
}

function createContour(segments: readonly Segment[], end: Point, closed: boolean): Contour {
  const vertices: Vertex[] = segments.map(({ start, bulge }) => ({ ...start, bulge }));
  const repeatsStart =
    closed && vertices.length > 0 && computeDistance(vertices[0], end) < CLOSING_TOLERANCE_MM;
  return { vertices: repeatsStart ? vertices : [...vertices, { ...end, bulge: 0 }], closed };
}

function hasFiniteValues({ vertices }: Contour): boolean {
  return vertices.every(({ x, y, bulge }) => Number.isFinite(x + y + bulge));
}

/**
 * Parses the commands M, L, H, V, A (circular) and Z, absolute or relative, to one contour for each
 * subpath. Throws a SyntaxError that names the offset of anything else.
 */
export function parseSvgPathData(text: string): Contour[] {
  const scanner = new SvgPathScanner(text);
  const contours: Contour[] = [];
  let current: Point = { x: 0, y: 0 };
  let segments: Segment[] | null = null;
  while (!scanner.isAtEnd()) {
    const command = scanner.readCommand(segments || contours.length > 0 ? 'MLHVAZ' : 'M');
    if (command.toUpperCase() === 'Z') {
      if (segments) {
        contours.push(createContour(segments, current, true));
        current = segments[0]?.start ?? current;
        segments = null;
      }
      continue;
    }
    if (command.toUpperCase() === 'M') {
      if (segments) {
        contours.push(createContour(segments, current, false));
      }
      current = readSegment(scanner, command, current).end;
      segments = [];
      if (!scanner.isAtNumber()) {
        continue;
      }
    }
    segments ??= [];
    do {
      const segment = readSegment(scanner, command, current);
      segments.push(segment);
      current = segment.end;
    } while (scanner.isAtNumber());
  }
  if (segments) {
    contours.push(createContour(segments, current, false));
  }
  if (!contours.every(hasFiniteValues)) {
    throw scanner.createError('coordinates and arcs within the range of a double');
  }
  return contours;
}
