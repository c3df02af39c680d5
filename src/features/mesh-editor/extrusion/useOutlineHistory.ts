import { produce } from 'immer';
import { useMemo } from 'react';

import type { MeshDesign } from '../../../core/mesh/meshDesign';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import type { EditHistory } from '../../editing';
import type { MeshSession } from '../useMeshSession';

type OutlineHistory = EditHistory<VectorDocument | null>;

/** A first scale brings the user's default kerf, which an extruded outline does not take. */
function replaceOutline(design: MeshDesign, outline: VectorDocument | null): MeshDesign {
  return outline === design.outline
    ? design
    : { ...design, outline: outline && { ...outline, kerfMm: 0 } };
}

/** Presents the design's history as that of its outline, so that both editors share one undo. */
export function useOutlineHistory({ history, editDesign }: MeshSession): OutlineHistory {
  const { amendState } = history;

  const actions = useMemo((): Pick<OutlineHistory, 'applyEdit' | 'resetState' | 'amendState'> => {
    const amendOutline: OutlineHistory['amendState'] = (computeOutline) =>
      amendState((design) => replaceOutline(design, computeOutline(design.outline)));
    return {
      applyEdit: (recipe, groupId) =>
        editDesign((design) => replaceOutline(design, produce(design.outline, recipe)), groupId),
      amendState: amendOutline,
      // Each snapshot holds the calibration of its own outline, so a new trace can keep them all.
      resetState: amendOutline,
    };
  }, [amendState, editDesign]);

  return { ...history, ...actions, state: history.state.outline };
}
