import type { Handlers } from '../CallContext';
import { exportSolid } from '../formats/solid/exportSolid';
import type { SolidApi } from '../protocol/solidApi';
import { renderSolidThumbnails } from '../rasterizer/solid/renderSolid';
import { evaluateSolid } from './evaluateCsg';
import { buildDraftPreview, buildFullPreview } from './previewSolid';
import { buildSourceBodies } from './solidSource';
import { EXPORT_TESSELLATION } from './tessellation';

export function createSolidHandlers(): Handlers<SolidApi> {
  return {
    previewSolid: ({ source, quality }) => {
      const bodies = buildSourceBodies(source);
      return quality === 'draft' ? buildDraftPreview(bodies) : buildFullPreview(bodies);
    },
    exportSolid,
    renderSolidThumbnails: async ({ source }) =>
      renderSolidThumbnails(await evaluateSolid(buildSourceBodies(source), EXPORT_TESSELLATION)),
  };
}
