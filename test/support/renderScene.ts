import { CARD_SIZE } from '../../src/core/calibration/calibration';
import type { Point } from '../../src/core/geometry/point';
import type { RgbaImage } from '../../src/engine/photos/RgbaImage';
import {
  convertToRadians,
  createBackProjection,
  type SceneCamera,
  type SceneRectangle,
} from './sceneCamera';

const GAMMA = 2.2;
/** Width of the ramp that stands for the lens blur. */
const EDGE_WIDTH_PX = 2;
const SHADOW_LIGHT = 0.35;
const NOISE_LEVELS = 3;

export type Color = readonly [number, number, number];
/** Gives the sRGB colour at a point in mm from the centre of a surface. */
export type Paint = (x: number, y: number) => Color;

const DEFAULT_WALL_COLOR: Color = [128, 128, 128];

export interface SceneObject extends SceneRectangle {
  readonly cornerRadiusMm: number;
  readonly paint: Paint;
  readonly wallColor?: Color;
  /** Replaces the rounded rectangle: the signed distance of a point from the edge, negative inside. */
  readonly measureShapeDistanceMm?: (point: Point) => number;
  /** Displacement of the object's shadow on the table. */
  readonly shadowOffset?: Point;
  /** Width of the shadow's soft edge. Without it, the shadow is as sharp as the object. */
  readonly penumbraMm?: number;
}

export interface Scene {
  readonly camera: SceneCamera;
  readonly table: Paint;
  /** Later objects lie on top. */
  readonly objects: readonly SceneObject[];
}

/** Returns a paint with a chip and a row of digits on `color`. */
export function createCardPaint(color: Color): Paint {
  return (x, y) => {
    if (Math.abs(x + 25) < 6 && Math.abs(y - 5) < 4) {
      return [190, 150, 40];
    }
    return Math.abs(x) < 33 && Math.abs(y + 10) < 2.5 && (x + 33) % 4 < 2 ? [120, 120, 120] : color;
  };
}

export const SCENE_CARD: SceneObject = {
  widthMm: CARD_SIZE.longSideMm,
  heightMm: CARD_SIZE.shortSideMm,
  thicknessMm: CARD_SIZE.thicknessMm,
  cornerRadiusMm: CARD_SIZE.cornerRadiusMm,
  center: { x: 55, y: 10 },
  angleDeg: 20,
  paint: createCardPaint([30, 80, 190]),
};

/** Returns the signed distance of a point from the rounded rectangle; negative inside. */
function measureDistanceMm(
  { widthMm, heightMm, cornerRadiusMm }: SceneObject,
  { x, y }: Point,
): number {
  const beyondX = Math.abs(x) - widthMm / 2 + cornerRadiusMm;
  const beyondY = Math.abs(y) - heightMm / 2 + cornerRadiusMm;
  const distanceMm =
    beyondX > 0 && beyondY > 0
      ? Math.sqrt(beyondX ** 2 + beyondY ** 2)
      : Math.max(beyondX, beyondY);
  return distanceMm - cornerRadiusMm;
}

function createLocalFrame({
  center,
  angleDeg,
}: SceneObject): (point: Point, offset?: Point) => Point {
  const cosine = Math.cos(convertToRadians(angleDeg));
  const sine = Math.sin(convertToRadians(angleDeg));
  return (point, offset) => {
    const x = point.x - center.x - (offset?.x ?? 0);
    const y = point.y - center.y - (offset?.y ?? 0);
    return { x: x * cosine + y * sine, y: y * cosine - x * sine };
  };
}

/** Renders flat objects in perspective, with walls, shadows, blur in linear light and seeded noise. */
export function renderScene({ camera, table, objects }: Scene): RgbaImage {
  const { widthPx: width, heightPx: height } = camera;
  const backProject = createBackProjection(camera);
  const rampMm = backProject(width / 2 + EDGE_WIDTH_PX, height / 2, 0).x;
  const frames = objects.map(createLocalFrame);
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  const measureCoverage = (object: SceneObject, local: Point, edgeWidthMm = rampMm): number =>
    Math.min(
      1,
      Math.max(
        0,
        0.5 -
          (object.measureShapeDistanceMm?.(local) ?? measureDistanceMm(object, local)) /
            edgeWidthMm,
      ),
    );
  let color: Color = [0, 0, 0];
  const blendColor = (other: Color, coverage: number, light: number): void => {
    const blend = (channel: number): number =>
      ((1 - coverage) * color[channel] ** GAMMA + coverage * light * other[channel] ** GAMMA) **
      (1 / GAMMA);
    if (coverage > 0) {
      color = coverage === 1 && light === 1 ? other : [blend(0), blend(1), blend(2)];
    }
  };
  for (let pixel = 0, seed = 1; pixel < width * height; pixel++) {
    const xPx = (pixel % width) + 0.5;
    const yPx = Math.floor(pixel / width) + 0.5;
    const onTable = backProject(xPx, yPx, 0);
    color = table(onTable.x, onTable.y);
    for (let index = 0; index < objects.length; index++) {
      const object = objects[index];
      const top = frames[index](backProject(xPx, yPx, object.thicknessMm));
      const topCoverage = measureCoverage(object, top);
      const wallCoverage = measureCoverage(object, frames[index](onTable));
      if (object.shadowOffset && topCoverage < 1) {
        blendColor(
          color,
          measureCoverage(object, frames[index](onTable, object.shadowOffset), object.penumbraMm),
          SHADOW_LIGHT,
        );
      }
      if (wallCoverage > topCoverage) {
        blendColor(
          object.wallColor ?? DEFAULT_WALL_COLOR,
          (wallCoverage - topCoverage) / (1 - topCoverage),
          1,
        );
      }
      if (topCoverage > 0) {
        blendColor(object.paint(top.x, top.y), topCoverage, 1);
      }
    }
    seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0;
    for (let channel = 0; channel < 3; channel++) {
      data[pixel * 4 + channel] = color[channel] + NOISE_LEVELS * (seed / 2 ** 31 - 1);
    }
  }
  return { width, height, data };
}
