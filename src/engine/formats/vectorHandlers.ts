import type { Handlers } from '../CallContext';
import { computeCutPlan } from '../contours/kerf/cutPlan';
import { createCutPreviewHandler } from '../contours/kerf/cutPreview';
import { findSymmetryAxes } from '../contours/symmetry/findSymmetryAxes';
import type { VectorApi } from '../protocol/vectorApi';
import { renderVectorThumbnails } from '../rasterizer/renderVectorThumbnails';

export function createVectorHandlers(): Handlers<VectorApi> {
  return {
    computeCutPlan,
    updateCutPreview: createCutPreviewHandler(),
    findSymmetryAxes: ({ contours }) => findSymmetryAxes(contours),
    renderVectorThumbnails: ({ contours }) => renderVectorThumbnails(contours),
  };
}
