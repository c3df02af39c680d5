import { isPartReshaped } from '../../../core/vector/cutRequest';
import type { VectorPath } from '../../../core/vector/vectorDocument';
import type { CutPreview, CutPreviewRequest } from '../../protocol/vectorApi';
import { createCutPlanner } from './cutPlan';

/** Returns the handler of `updateCutPreview`. It holds the paths of the latest request only. */
export function createCutPreviewHandler(): (
  request: CutPreviewRequest,
) => Promise<CutPreview | null> {
  const planCuts = createCutPlanner();
  const pathsById = new Map<string, VectorPath>();
  let heldRevision: string | null = null;

  return async ({
    baseRevision,
    revision,
    changedPaths,
    removedPathIds,
    settings,
    includesPaths,
  }) => {
    if (baseRevision === null) {
      pathsById.clear();
    } else if (baseRevision !== heldRevision) {
      return null;
    }
    removedPathIds.forEach((id) => pathsById.delete(id));
    changedPaths.forEach((path) => pathsById.set(path.id, path));
    heldRevision = revision;
    const plan = await planCuts({ ...settings, paths: [...pathsById.values()] });
    const paths = includesPaths
      ? {
          cutPaths: plan.listCutPaths(),
          finishedPaths: isPartReshaped(settings) ? plan.listFinishedPaths() : null,
          unreachableEdges: plan.findUnreachableEdges(),
        }
      : null;
    return { ...plan.findFaults(), paths };
  };
}
