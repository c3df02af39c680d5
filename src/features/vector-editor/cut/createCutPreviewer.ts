import type { CutRequest } from '../../../core/vector/cutRequest';
import type { VectorPath } from '../../../core/vector/vectorDocument';
import type { CutPreview, CutPreviewRequest } from '../../../engine/protocol/vectorApi';

/** Paths that the engine has received. */
interface Snapshot {
  readonly revision: string;
  readonly pathsById: ReadonlyMap<string, VectorPath>;
}

type CutPreviewer = (request: CutRequest, includesPaths: boolean) => Promise<CutPreview>;

/**
 * Returns a function that sends the engine only the paths that changed since its last call.
 * `editorId` must differ between editors, because they share the engine's one copy of the paths.
 */
export function createCutPreviewer(
  updateCutPreview: (request: CutPreviewRequest) => Promise<CutPreview | null>,
  editorId: string,
): CutPreviewer {
  let lastSnapshot: Snapshot | null = null;
  let revisionCount = 0;

  return async ({ paths, ...settings }, includesPaths) => {
    const revision = `${editorId}/${++revisionCount}`;
    const pathsById = new Map(paths.map((path) => [path.id, path]));
    const sendDifference = (base: Snapshot | null): Promise<CutPreview | null> =>
      updateCutPreview({
        baseRevision: base?.revision ?? null,
        revision,
        changedPaths: paths.filter((path) => base?.pathsById.get(path.id) !== path),
        removedPathIds: [...(base?.pathsById.keys() ?? [])].filter((id) => !pathsById.has(id)),
        settings,
        includesPaths,
      });
    const preview = (await sendDifference(lastSnapshot)) ?? (await sendDifference(null));
    if (!preview) {
      throw new Error(`updateCutPreview returned null for all paths of revision ${revision}`);
    }
    lastSnapshot = { revision, pathsById };
    return preview;
  };
}
