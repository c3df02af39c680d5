import type { Handlers } from '../CallContext';
import { computeCutPlan } from '../contours/kerf/cutPlan';
import type { VectorApi } from '../protocol/vectorApi';
import { renderVectorThumbnails } from '../rasterizer/renderVectorThumbnails';
import { exportVector } from './exportVector';

export function createVectorHandlers(): Handlers<VectorApi> {
  return {
    computeCutPlan,
    exportVector,
    renderVectorThumbnails: ({ contours }) => renderVectorThumbnails(contours),
  };
}
