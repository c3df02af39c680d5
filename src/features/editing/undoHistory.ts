import { produce, type Producer } from 'immer';

/** Snapshots share unchanged parts, so this bounds memory only for edits that replace everything. */
export const MAX_UNDO_DEPTH = 100;

export interface UndoHistory<State> {
  readonly past: readonly State[];
  readonly present: State;
  readonly future: readonly State[];
  /** The group of the edit that produced `present`, if it had one. */
  readonly groupId: symbol | null;
}

export function createHistory<State>(present: State): UndoHistory<State> {
  return { past: [], present, future: [], groupId: null };
}

/**
 * Applies the immer `recipe` as one undo entry. Consecutive edits with the same `groupId` share an
 * entry, and an edit that changes nothing adds none.
 */
export function recordEdit<State>(
  history: UndoHistory<State>,
  recipe: Producer<State>,
  groupId: symbol | null = null,
): UndoHistory<State> {
  const present = produce(history.present, recipe);
  if (present === history.present) {
    return history;
  }
  const continuesGroup = groupId !== null && groupId === history.groupId;
  const past = continuesGroup
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_DEPTH);
  return { past, present, future: [], groupId };
}

export function undoEdit<State>(history: UndoHistory<State>): UndoHistory<State> {
  const { past, present, future } = history;
  if (past.length === 0) {
    return history;
  }
  return {
    past: past.slice(0, -1),
    present: past[past.length - 1],
    future: [present, ...future],
    groupId: null,
  };
}

export function redoEdit<State>(history: UndoHistory<State>): UndoHistory<State> {
  const { past, present, future } = history;
  if (future.length === 0) {
    return history;
  }
  return { past: [...past, present], present: future[0], future: future.slice(1), groupId: null };
}
