import type { ViewLabel } from '../../core/mesh/views';
import type { CallContext, Handlers } from '../CallContext';
import type { MultiViewApi } from '../protocol/meshApi';
import { reconstructSolid, type TracedView } from './reconstructSolid';
import { traceView, type ViewTrace, type VisionServices } from './traceView';

/** Tracing the photos is about this much of a first reconstruction. */
const TRACED_PROGRESS = 0.85;

/** Keeps the last trace of each label, so that a change to one view traces no other again. */
export function createMultiViewHandlers(services: VisionServices): Handlers<MultiViewApi> {
  const tracesByLabel = new Map<ViewLabel, { readonly key: string; readonly trace: ViewTrace }>();
  return {
    async reconstructViews({ views, measuredSize }, context) {
      const labels = views.map(({ label }) => label);
      if (new Set(labels).size < labels.length) {
        throw new RangeError(`views must have unique labels, received ${labels.join(', ')}`);
      }
      const tracedViews: TracedView[] = [];
      for (const [index, view] of views.entries()) {
        const viewContext: CallContext = {
          ...context,
          reportProgress: (fraction) =>
            context.reportProgress((TRACED_PROGRESS * (index + fraction)) / views.length),
        };
        const key = JSON.stringify([
          view.photo,
          view.reference,
          view.guide,
          view.typedImageToDrawing,
        ]);
        const cached = tracesByLabel.get(view.label);
        const trace =
          cached?.key === key ? cached.trace : await traceView(view, services, viewContext);
        if (trace !== 'photoUnreadable') {
          tracesByLabel.set(view.label, { key, trace });
        }
        tracedViews.push({ ...view, trace });
      }
      await context.reportProgress(TRACED_PROGRESS);
      return reconstructSolid(tracedViews, measuredSize);
    },
  };
}
