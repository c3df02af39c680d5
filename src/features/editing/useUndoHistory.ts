import type { Producer } from 'immer';
import { useMemo, useRef, useState } from 'react';

import { createHistory, recordEdit, redoEdit, undoEdit } from './undoHistory';

/** Every function keeps its identity between renders. */
interface HistoryActions<State> {
  /** Applies an immer recipe. Consecutive edits with the same `groupId` are one undo entry. */
  readonly applyEdit: (recipe: Producer<State>, groupId?: symbol) => void;
  /** Replaces the state and forgets all entries, for a change that must not be undone. */
  readonly resetState: (computeState: (present: State) => State) => void;
  /** Changes the state without an entry, for a result that was computed from it. */
  readonly amendState: (computeState: (present: State) => State) => void;
  readonly undoEdit: () => void;
  readonly redoEdit: () => void;
  /** Returns the same id until `endGroup`. A slider passes it with each value of one drag. */
  readonly getGroupId: () => symbol;
  readonly endGroup: () => void;
}

export interface EditHistory<State> extends HistoryActions<State> {
  readonly state: State;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
}

export function useUndoHistory<State>(initialState: State): EditHistory<State> {
  const [history, setHistory] = useState(() => createHistory(initialState));
  const groupIdRef = useRef<symbol | null>(null);

  const actions = useMemo(
    (): HistoryActions<State> => ({
      applyEdit: (recipe, groupId) => setHistory((current) => recordEdit(current, recipe, groupId)),
      resetState: (computeState) =>
        setHistory(({ present }) => createHistory(computeState(present))),
      amendState: (computeState) =>
        setHistory((current) => ({ ...current, present: computeState(current.present) })),
      undoEdit: () => setHistory(undoEdit),
      redoEdit: () => setHistory(redoEdit),
      getGroupId: () => {
        groupIdRef.current = groupIdRef.current ?? Symbol('edit group');
        return groupIdRef.current;
      },
      endGroup: () => {
        groupIdRef.current = null;
      },
    }),
    [],
  );

  return {
    ...actions,
    state: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
  };
}
