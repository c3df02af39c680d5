import { useMemo, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

const BASE_COLOR = '#C99D66';

const GRAIN_LAYERS = [
  { color: '#B4854E', width: 3.4, count: 700, opacity: 0.55 },
  { color: '#E0BA86', width: 2.8, count: 700, opacity: 0.6 },
  { color: '#9C6F3C', width: 1.5, count: 500, opacity: 0.55 },
  { color: '#5E3E1D', width: 1, count: 200, opacity: 0.7 },
];

/** Parameters of the Park–Miller generator, which makes the grain the same on every render. */
const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

interface CorkTextureProps {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** Fills a rectangle of an SVG with cork: short round strokes in four shades. */
export function CorkTexture({ x, y, width, height }: CorkTextureProps): ReactNode {
  const layerPaths = useMemo(
    () => createGrainPaths({ x, y, width, height }),
    [x, y, width, height],
  );

  return (
    <>
      <Rect x={x} y={y} width={width} height={height} fill={BASE_COLOR} />
      {GRAIN_LAYERS.map((layer, index) => (
        <Path
          key={layer.color}
          d={layerPaths[index]}
          fill="none"
          stroke={layer.color}
          strokeWidth={layer.width}
          strokeOpacity={layer.opacity}
          strokeLinecap="round"
        />
      ))}
    </>
  );
}

function createGrainPaths({ x, y, width, height }: CorkTextureProps): string[] {
  let state = 1;
  const drawNumber = (min: number, span: number): string => {
    state = (state * MULTIPLIER) % MODULUS;
    return (min + (state / MODULUS) * span).toFixed(1);
  };

  return GRAIN_LAYERS.map((layer) => {
    const drawOffset = (): string => drawNumber(-layer.width / 2, layer.width);
    const drawGrain = (): string =>
      `M${drawNumber(x, width)} ${drawNumber(y, height)}l${drawOffset()} ${drawOffset()}`;
    return Array.from({ length: layer.count }, drawGrain).join('');
  });
}
