/** Usage: npm run render:paywall. Run it after a change to the shading. */
import { writeFileSync } from 'node:fs';

import { createCircle, createPolygon, type Contour } from '../src/core/geometry/contour';
import {
  extrudeContours,
  revolveContour,
  subtractSolids,
  transformSolid,
  uniteSolids,
  type CsgNode,
} from '../src/core/geometry/csg';
import { createGearContour } from '../src/core/presets/gearProfile';
import { createProfile } from '../src/core/presets/profiles';
import { encodePng } from '../src/engine/formats/imageEncoders';
import { paintSolid, renderLayers } from '../src/engine/rasterizer/solid/renderSolid';
import { evaluateSolid } from '../src/engine/solids/evaluateCsg';
import { EXPORT_TESSELLATION } from '../src/engine/solids/tessellation';

/** 420 × 260 points at three pixels a point. */
const SIZE = { width: 1260, height: 780 };
const EDGE_WIDTH_PX = 3.3;
const CAMERA_ANGLES = { azimuthRad: (20 * Math.PI) / 180, elevationRad: (39 * Math.PI) / 180 };

const MODULE_MM = 2;
const FACE_WIDTH_MM = 8;
const HUB_HEIGHT_MM = 11;
const HUB_CHAMFER_MM = 0.8;
/** The wheel's count is even and the pinion's odd, so a tooth meets a gap on the x axis. */
const WHEEL_TOOTH_COUNT = 24;
const PINION_TOOTH_COUNT = 13;

function createDisc(radiusMm: number): Contour {
  return createCircle({ x: 0, y: 0 }, radiusMm);
}

function buildGearBlank(teeth: number): CsgNode {
  const outline = createGearContour({ teeth, moduleMm: MODULE_MM, backlashMm: 0.2 });
  return extrudeContours([outline], FACE_WIDTH_MM);
}

function buildHub(radiusMm: number): CsgNode {
  return revolveContour(
    createProfile([
      [0, 0],
      [radiusMm, 0],
      [radiusMm, HUB_HEIGHT_MM - HUB_CHAMFER_MM],
      [radiusMm - HUB_CHAMFER_MM, HUB_HEIGHT_MM],
      [0, HUB_HEIGHT_MM],
    ]),
  );
}

function buildWheel(): CsgNode {
  const recess = transformSolid(extrudeContours([createDisc(18)], FACE_WIDTH_MM), {
    translation: [0, 0, FACE_WIDTH_MM - 2.5],
  });
  const web = subtractSolids(buildGearBlank(WHEEL_TOOTH_COUNT), [recess]);
  const keyway = createPolygon([
    { x: 0, y: -1.5 },
    { x: 6.5, y: -1.5 },
    { x: 6.5, y: 1.5 },
    { x: 0, y: 1.5 },
  ]);
  return subtractSolids(uniteSolids([web, buildHub(9)]), [
    extrudeContours([createDisc(4.8)], HUB_HEIGHT_MM + 1),
    extrudeContours([keyway], HUB_HEIGHT_MM + 1),
  ]);
}

function buildPinion(): CsgNode {
  const pinion = subtractSolids(uniteSolids([buildGearBlank(PINION_TOOTH_COUNT), buildHub(6.5)]), [
    extrudeContours([createDisc(3.2)], HUB_HEIGHT_MM + 1),
  ]);
  const centerDistanceMm = (MODULE_MM * (WHEEL_TOOTH_COUNT + PINION_TOOTH_COUNT)) / 2;
  return transformSolid(pinion, { translation: [centerDistanceMm, 0, 0] });
}

async function renderPaywallPicture(): Promise<void> {
  const bodies = [
    { name: 'wheel', node: buildWheel() },
    { name: 'pinion', node: buildPinion() },
  ];
  const mesh = await evaluateSolid(bodies, EXPORT_TESSELLATION);
  const layers = renderLayers(mesh, SIZE, EDGE_WIDTH_PX, CAMERA_ANGLES);
  for (const scheme of ['light', 'dark'] as const) {
    const path = `assets/paywall/gears-${scheme}.png`;
    writeFileSync(path, await encodePng(paintSolid(layers, scheme)));
    console.log(path);
  }
}

void renderPaywallPicture();
