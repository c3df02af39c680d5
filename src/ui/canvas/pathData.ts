import type { ScreenPoint } from './viewTransform';

/** SVG path data that draws nothing. Skia parses path data on the UI thread. */
export const EMPTY_PATH_DATA = 'M0 0';

export function formatPolyline(points: readonly ScreenPoint[]): string {
  'worklet';
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

export function formatCircle({ x, y }: ScreenPoint, radius: number): string {
  'worklet';
  const arc = `a${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function formatCross({ x, y }: ScreenPoint, size: number): string {
  'worklet';
  return `M${x - size / 2} ${y}h${size}M${x} ${y - size / 2}v${size}`;
}

export function formatRoundedSquare({ x, y }: ScreenPoint, size: number, radius: number): string {
  'worklet';
  const side = size - 2 * radius;
  return (
    `M${x - side / 2} ${y - size / 2}h${side}q${radius} 0 ${radius} ${radius}` +
    `v${side}q0 ${radius} ${-radius} ${radius}h${-side}q${-radius} 0 ${-radius} ${-radius}` +
    `v${-side}q0 ${-radius} ${radius} ${-radius}Z`
  );
}

/** Formats the line or arc from `start` to `end`. A positive `bulge` is counter-clockwise on screen. */
export function formatSegment(start: ScreenPoint, end: ScreenPoint, bulge: number): string {
  'worklet';
  const magnitude = Math.abs(bulge);
  // Below this bulge the radius overflows single precision, and the arc looks straight.
  if (magnitude < 1e-4) {
    return formatPolyline([start, end]);
  }
  const chordLength = Math.hypot(end.x - start.x, end.y - start.y);
  const radius = (chordLength * (1 + bulge * bulge)) / (4 * magnitude);
  const flags = `${magnitude > 1 ? 1 : 0} ${bulge > 0 ? 0 : 1}`;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${flags} ${end.x} ${end.y}`;
}
