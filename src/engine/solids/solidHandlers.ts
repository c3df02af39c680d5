import type { Handlers } from '../CallContext';
import { checkMesh } from '../meshes/checkMesh';
import type { ConnectedMesh } from '../meshes/topology';
import type { MeshCheckApi } from '../protocol/meshApi';
import type { SolidApi } from '../protocol/solidApi';
import { renderSolidThumbnails } from '../rasterizer/solid/renderSolid';
import { evaluateSolid } from './evaluateCsg';
import {
  buildDraftPreview,
  buildFullPreview,
  buildImportedPreview,
  limitTriangleCount,
} from './previewSolid';
import { SolidResolver } from './SolidResolver';
import { buildSourceBodies, type ModelSource } from './solidSource';
import { EXPORT_TESSELLATION } from './tessellation';

/** Keeps each of 3,000 round holes. A denser mesh takes longer and looks the same at this size. */
const MAX_THUMBNAIL_TRIANGLE_COUNT = 250_000;

function evaluateModel(source: ModelSource): Promise<ConnectedMesh> {
  return evaluateSolid(buildSourceBodies(source), EXPORT_TESSELLATION);
}

async function evaluateThumbnailMesh(source: ModelSource): Promise<ConnectedMesh> {
  return limitTriangleCount(
    buildSourceBodies(source),
    await evaluateModel(source),
    MAX_THUMBNAIL_TRIANGLE_COUNT,
  );
}

export function createSolidHandlers(
  resolver = new SolidResolver(),
): Handlers<SolidApi & MeshCheckApi> {
  return {
    async previewSolid({ source, quality }, context) {
      const solid = await resolver.resolveSource(source, context);
      if (solid.kind === 'imported') {
        return buildImportedPreview(solid);
      }
      const bodies = buildSourceBodies(solid);
      return quality === 'draft' ? buildDraftPreview(bodies) : buildFullPreview(bodies);
    },

    async renderSolidThumbnails({ source }, context) {
      const solid = await resolver.resolveSource(source, context);
      return renderSolidThumbnails(
        await (solid.kind === 'imported' ? solid.getDisplayMesh() : evaluateThumbnailMesh(solid)),
      );
    },

    async checkMesh({ source }, context) {
      const solid = await resolver.resolveSource(source, context);
      return solid.kind === 'imported'
        ? solid.check
        : { ...checkMesh(await evaluateModel(solid)), repairReport: null };
    },
  };
}
