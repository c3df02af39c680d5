import {
  createHistory,
  MAX_UNDO_DEPTH,
  recordEdit,
  redoEdit,
  undoEdit,
  type UndoHistory,
} from './undoHistory';

type History = UndoHistory<{ value: number }>;

const INITIAL_HISTORY: History = createHistory({ value: 0 });

function setValue(history: History, value: number, groupId?: symbol): History {
  return recordEdit(
    history,
    (draft) => {
      draft.value = value;
    },
    groupId,
  );
}

test('undo restores the state before the edit', () => {
  expect(undoEdit(setValue(INITIAL_HISTORY, 1)).present).toBe(INITIAL_HISTORY.present);
});

test('redo restores the undone edit', () => {
  expect(redoEdit(undoEdit(setValue(INITIAL_HISTORY, 1))).present.value).toBe(1);
});

test('an edit after undo discards the redo entries', () => {
  expect(setValue(undoEdit(setValue(INITIAL_HISTORY, 1)), 2).future).toEqual([]);
});

test('the edits of one group are one entry', () => {
  const groupId = Symbol('drag');

  const history = setValue(setValue(INITIAL_HISTORY, 1, groupId), 2, groupId);

  expect(history.past).toEqual([{ value: 0 }]);
});

test('undo closes the group', () => {
  const groupId = Symbol('drag');
  const undone = undoEdit(setValue(INITIAL_HISTORY, 1, groupId));

  expect(setValue(undone, 2, groupId).past).toEqual([{ value: 0 }]);
});

test('an edit that changes nothing adds no entry', () => {
  expect(setValue(INITIAL_HISTORY, 0)).toBe(INITIAL_HISTORY);
});

test('the oldest entries are dropped beyond the maximum depth', () => {
  const values = Array.from({ length: MAX_UNDO_DEPTH + 5 }, (_, index) => index + 1);

  const history = values.reduce((current, value) => setValue(current, value), INITIAL_HISTORY);

  expect(history.past[0]).toEqual({ value: 5 });
});
