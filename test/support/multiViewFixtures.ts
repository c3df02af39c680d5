import type { Manifold, ManifoldToplevel, Vec3 } from 'manifold-3d';

import { computeSignedArea } from '../../src/core/geometry/area';
import { createPolygon } from '../../src/core/geometry/contour';
import type { Point } from '../../src/core/geometry/point';
import { VIEW_LABELS, type ViewLabel } from '../../src/core/mesh/views';
import { fitContours } from '../../src/engine/contours/fit/fitContours';
import { createPolyline } from '../../src/engine/contours/Polyline';
import type { TracedView } from '../../src/engine/multi-view/reconstructSolid';

/** A 26 mm lens on a 3 MP photo from this height gives strong perspective. */
const CAMERA_HEIGHT_MM = 320;
const PIXEL_SIZE_MM = 0.21;
const CIRCLE_SEGMENT_COUNT = 96;

/** The rotations, in order, that turn each side up and leave the part upright in the photo. */
const VIEW_ROTATIONS: Record<ViewLabel, Vec3[]> = {
  front: [[-90, 0, 0]],
  back: [
    [0, 0, 180],
    [-90, 0, 0],
  ],
  left: [
    [0, 0, 90],
    [-90, 0, 0],
  ],
  right: [
    [0, 0, -90],
    [-90, 0, 0],
  ],
  top: [],
};

/** How carelessly the part lies in each view: a skew in degrees, and an offset from the nadir. */
const POSES: Record<ViewLabel, readonly [skewDeg: number, x: number, y: number]> = {
  front: [4, -12, 6],
  back: [-5, 9, -14],
  left: [2, -18, -8],
  right: [-3, 15, 11],
  top: [6, 8, -10],
};

/** Solids of different kinds, built independently of the engine's CSG tree. Their handles are never deleted. */
export function createSampleSolids({ Manifold, CrossSection }: ManifoldToplevel) {
  const createBox = (size: Vec3, corner: Vec3): Manifold => Manifold.cube(size).translate(corner);
  const createRod = (
    radius: number,
    length: number,
    base: Vec3,
    rotationDeg: Vec3 = [0, 0, 0],
  ): Manifold =>
    Manifold.cylinder(length, radius, radius, CIRCLE_SEGMENT_COUNT)
      .rotate(rotationDeg)
      .translate(base);
  const alongY: Vec3 = [-90, 0, 0];
  return {
    'corner post': createBox([64, 44, 12], [0, 0, 0])
      .add(createBox([20, 24, 38], [44, 0, 0]))
      .subtract(createRod(6, 12, [16, 28, 0])),
    'angle bracket': createBox([70, 35, 5], [0, 0, 0])
      .add(createBox([5, 35, 45], [0, 0, 0]))
      .subtract(createRod(5, 5, [48, 14, 0])),
    'pillow block': createBox([80, 26, 9], [0, 0, 0])
      .add(createBox([38, 26, 26], [21, 0, 0]))
      .add(createRod(19, 26, [40, 0, 26], alongY))
      .subtract(createRod(10, 26, [40, 0, 26], alongY)),
    wedge: new CrossSection([
      [
        [0, 0],
        [62, 0],
        [62, 8],
        [10, 36],
        [0, 36],
      ],
    ])
      .extrude(34)
      .rotate([90, 0, 0])
      .translate([0, 34, 0])
      .subtract(createRod(6, 34, [18, 0, 14], alongY)),
    'boss on a plate': createBox([58, 42, 8], [0, 0, 0])
      .add(createRod(14, 32, [20, 24, 0]))
      .subtract(createRod(6, 32, [20, 24, 0])),
    'flanged bush': createRod(22, 6, [22, 22, 0])
      .add(createRod(14, 34, [22, 22, 0]))
      .subtract(createRod(5, 34, [22, 22, 0])),
    channel: createBox([50, 60, 28], [0, 0, 0])
      .subtract(createBox([30, 60, 28], [8, 0, 9]))
      .subtract(createRod(5, 9, [23, 20, 0])),
    'hexagon nut': Manifold.cylinder(20, 26, 26, 6)
      .subtract(createRod(11, 20, [0, 0, 0]))
      .translate([26, 13 * Math.sqrt(3), 0]),
  };
}

/** Returns the intersection of the three orthographic silhouettes: the best possible reconstruction. */
export function computeVisualHull(solid: Manifold): Manifold {
  const createPrism = (rotationDeg: Vec3): Manifold =>
    solid
      .rotate(rotationDeg)
      .project()
      .extrude(1000)
      .translate([0, 0, -500])
      .rotate([-rotationDeg[0], -rotationDeg[1], 0]);
  return createPrism([0, 0, 0])
    .intersect(createPrism([90, 0, 0]))
    .intersect(createPrism([0, 90, 0]));
}

/** Lays `solid` on the table with the side `label` up. The camera is above the origin. */
export function poseSolid(solid: Manifold, label: ViewLabel): Manifold {
  const [skewDeg, x, y] = POSES[label];
  const turned = VIEW_ROTATIONS[label].reduce((result, angles) => result.rotate(angles), solid);
  const { min, max } = turned.boundingBox();
  return turned
    .translate([-(min[0] + max[0]) / 2, -(min[1] + max[1]) / 2, -min[2]])
    .rotate([0, 0, skewDeg])
    .translate([x, y, 0]);
}

function projectOntoTable(placed: Manifold): Point[][] {
  const silhouette = placed
    .warp((vertex) => {
      const magnification = CAMERA_HEIGHT_MM / (CAMERA_HEIGHT_MM - vertex[2]);
      vertex[0] *= magnification;
      vertex[1] *= magnification;
    })
    .project()
    .offset(0.01, 'Miter');
  return silhouette.toPolygons().map((points) => points.map(([x, y]) => ({ x, y })));
}

/** Returns the views that a perfect segmentation would give. A view without a card has its own unit. */
export function createTracedViews(
  solid: Manifold,
  {
    labels = VIEW_LABELS,
    hasCards = true,
  }: { labels?: readonly ViewLabel[]; hasCards?: boolean } = {},
): TracedView[] {
  return labels.map((label, index) => {
    const isCalibrated = hasCards || label === 'front';
    const scale = isCalibrated ? 1 : 4 + index;
    const polylines = projectOntoTable(poseSolid(solid, label))
      .sort(
        (first, second) =>
          computeSignedArea(createPolygon(second)) - computeSignedArea(createPolygon(first)),
      )
      .map((points) =>
        createPolyline(
          points.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
          true,
        ),
      );
    const contours = fitContours(polylines, { smoothing: 4, pixelSize: PIXEL_SIZE_MM * scale });
    return {
      label,
      quarterTurnCount: 0,
      trace: { contours, cameraHeight: CAMERA_HEIGHT_MM * scale, isCalibrated },
    };
  });
}
