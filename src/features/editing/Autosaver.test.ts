import { StorageFullError } from '../../platform/files/StorageFullError';
import { AUTOSAVE_DELAY_MS, Autosaver } from './Autosaver';

function createAutosaver() {
  const saveState = jest.fn<Promise<void>, [string]>(async () => undefined);
  const onStatusChange = jest.fn();
  return {
    autosaver: new Autosaver('saved', saveState, onStatusChange),
    saveState,
    onStatusChange,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a run of edits is saved once, with the last state', async () => {
  const { autosaver, saveState } = createAutosaver();

  autosaver.scheduleSave('first');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  autosaver.scheduleSave('second');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(saveState.mock.calls).toEqual([['second']]);
});

test('flushSave writes nothing when the state is already saved', async () => {
  const { autosaver, saveState } = createAutosaver();

  await autosaver.flushSave();

  expect(saveState).not.toHaveBeenCalled();
});

test('an edit during a save is saved after it', async () => {
  const { autosaver, saveState } = createAutosaver();
  saveState.mockImplementationOnce(async () => autosaver.scheduleSave('second'));
  autosaver.scheduleSave('first');

  await Promise.all([autosaver.flushSave(), autosaver.flushSave()]);

  expect(saveState.mock.calls).toEqual([['first'], ['second']]);
});

test.each([
  [new StorageFullError('disk is full'), 'storageFull'],
  [new Error('database is locked'), 'unknown'],
])('a save that throws "%s" is reported as %s', async (error, failure) => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { autosaver, saveState, onStatusChange } = createAutosaver();
  saveState.mockRejectedValueOnce(error);
  autosaver.scheduleSave('edited');

  await autosaver.flushSave();

  expect(onStatusChange).toHaveBeenLastCalledWith({ savedState: 'saved', failure });
});

test('a failed state is saved by the next flush', async () => {
  const { autosaver, saveState, onStatusChange } = createAutosaver();
  saveState.mockRejectedValueOnce(new StorageFullError('disk is full'));
  autosaver.scheduleSave('edited');
  await autosaver.flushSave();

  await autosaver.flushSave();

  expect(onStatusChange).toHaveBeenLastCalledWith({ savedState: 'edited', failure: null });
});
