/** Usage: npm run render:presets. Run it after a change to a preset's defaults or to the shading. */
import { writeFileSync } from 'node:fs';

import { createModel, PRESET_IDS } from '../src/core/presets/parametricModel';
import type { SolidSource } from '../src/engine/protocol/solidApi';
import { createSolidHandlers } from '../src/engine/solids/solidHandlers';
import { createNodeContext } from './engine/createNodeContext';
import { SHAFT_SUPPORT } from './shaftSupport';

const OUTPUT_DIRECTORY = 'assets/presets';

const PICTURE_SOURCES = new Map<string, SolidSource>([
  ...PRESET_IDS.map((preset) => [preset, { kind: 'preset', model: createModel(preset) }] as const),
  [SHAFT_SUPPORT.name, { kind: 'csg', bodies: [SHAFT_SUPPORT] }],
]);

async function renderPresetPictures(): Promise<void> {
  const handlers = createSolidHandlers();
  for (const [name, source] of PICTURE_SOURCES) {
    const thumbnails = await handlers.renderSolidThumbnails({ source }, createNodeContext());
    for (const [scheme, data] of Object.entries(thumbnails)) {
      const path = `${OUTPUT_DIRECTORY}/${name.replace('_', '-')}-${scheme}.png`;
      writeFileSync(path, Buffer.from(data, 'base64'));
      console.log(path);
    }
  }
}

void renderPresetPictures();
