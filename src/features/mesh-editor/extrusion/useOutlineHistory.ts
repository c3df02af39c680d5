import { produce } from 'immer';
import { useMemo } from 'react';

import type { Quadrilateral } from '../../../core/calibration/calibration';
import type { MeshDesign } from '../../../core/mesh/meshDesign';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import type { EditHistory } from '../../editing';
import type { MeshSession } from '../useMeshSession';
import { disableCardPaths } from './disableCardPaths';

type OutlineHistory = EditHistory<VectorDocument | null>;

/** A first scale brings the user's default kerf, which an extruded outline does not take. */
function replaceOutline(design: MeshDesign, outline: VectorDocument | null): MeshDesign {
  return outline === design.outline
    ? design
    : { ...design, outline: outline && { ...outline, kerfMm: 0 } };
}

/**
 * Presents the design's history as that of its outline, so that both editors share one undo. In the
 * first trace of a calibration, the paths within `cardCorners` start disabled.
 */
export function useOutlineHistory(
  { history, editDesign }: MeshSession,
  cardCorners: Quadrilateral | null,
): OutlineHistory {
  const { amendState } = history;

  const actions = useMemo((): Pick<OutlineHistory, 'applyEdit' | 'resetState' | 'amendState'> => {
    const amendOutline: OutlineHistory['amendState'] = (computeOutline) =>
      amendState((design) => replaceOutline(design, computeOutline(design.outline)));
    return {
      applyEdit: (recipe, groupId) =>
        editDesign((design) => replaceOutline(design, produce(design.outline, recipe)), groupId),
      amendState: amendOutline,
      // Each snapshot holds the calibration of its own outline, so a new trace can keep them all.
      resetState: (computeOutline) =>
        amendOutline((previous) => {
          const outline = computeOutline(previous);
          return outline && cardCorners ? disableCardPaths(outline, cardCorners) : outline;
        }),
    };
  }, [amendState, editDesign, cardCorners]);

  return { ...history, ...actions, state: history.state.outline };
}
