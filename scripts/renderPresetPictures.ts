/** Usage: npm run render:presets. Run it after a change to a preset's defaults or to the shading. */
import { writeFileSync } from 'node:fs';

import { createModel, PRESET_IDS } from '../src/core/presets/parametricModel';
import { createSolidHandlers } from '../src/engine/solids/solidHandlers';
import { createNodeContext } from './engine/createNodeContext';

const OUTPUT_DIRECTORY = 'assets/presets';

async function renderPresetPictures(): Promise<void> {
  const handlers = createSolidHandlers();
  for (const preset of PRESET_IDS) {
    const source = { kind: 'preset', model: createModel(preset) } as const;
    const thumbnails = await handlers.renderSolidThumbnails({ source }, createNodeContext());
    for (const [scheme, data] of Object.entries(thumbnails)) {
      const path = `${OUTPUT_DIRECTORY}/${preset.replace('_', '-')}-${scheme}.png`;
      writeFileSync(path, Buffer.from(data, 'base64'));
      console.log(path);
    }
  }
}

void renderPresetPictures();
