/** Usage: npm run render:paywall. Run it after a change to the shading. */
import { writeFileSync } from 'node:fs';

import { createCircle, createPolygon, type Contour } from '../src/core/geometry/contour';
import {
  extrudeContours,
  subtractSolids,
  transformSolid,
  uniteSolids,
  type CsgNode,
} from '../src/core/geometry/csg';
import { createGearContour } from '../src/core/presets/gearProfile';
import { encodePng } from '../src/engine/formats/imageEncoders';
import { paintSolid, renderLayers } from '../src/engine/rasterizer/solid/renderSolid';
import { evaluateSolid } from '../src/engine/solids/evaluateCsg';
import { EXPORT_TESSELLATION } from '../src/engine/solids/tessellation';

/** 420 × 240 points at three pixels a point. */
const SIZE = { width: 1260, height: 720 };
const EDGE_WIDTH_PX = 3.3;
const CAMERA_ANGLES = { azimuthRad: (17 * Math.PI) / 180, elevationRad: (37 * Math.PI) / 180 };

const MODULE_MM = 2;
const FACE_WIDTH_MM = 8;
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
  return subtractSolids(uniteSolids([web, extrudeContours([createDisc(9)], 13)]), [
    extrudeContours([createDisc(5)], 14),
    extrudeContours([keyway], 14),
  ]);
}

function buildPinion(): CsgNode {
  const hub = extrudeContours([createDisc(6.5)], 12);
  const pinion = subtractSolids(uniteSolids([buildGearBlank(PINION_TOOTH_COUNT), hub]), [
    extrudeContours([createDisc(3.5)], 13),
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
