import type { Handlers } from '../CallContext';
import { computeCutPlan } from '../contours/kerf/cutPlan';
import { findSymmetryAxes } from '../contours/symmetry/findSymmetryAxes';
import type { VectorApi } from '../protocol/vectorApi';
import { renderVectorThumbnails } from '../rasterizer/renderVectorThumbnails';
import { exportVector } from './exportVector';

export function createVectorHandlers(): Handlers<VectorApi> {
  return {
    computeCutPlan,
    findSymmetryAxes: ({ contours }) => findSymmetryAxes(contours),
    exportVector,
    renderVectorThumbnails: ({ contours }) => renderVectorThumbnails(contours),
  };
}
