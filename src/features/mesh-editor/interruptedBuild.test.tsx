import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressEnabledButton, selectTab } from '../../../test/support/controlActions';
import { holdEngineCalls } from '../../../test/support/engineCalls';
import { getViewPhotoPath, openPhotoProject } from '../../../test/support/meshEditorActions';
import { PLATE_DOCUMENT } from '../../../test/support/storedVectorProject';

const front = getViewPhotoPath('front');
const right = getViewPhotoPath('right');

afterEach(() => jest.restoreAllMocks());

test('Export is disabled after the trace for a new calibration is cancelled', async () => {
  holdEngineCalls('traceOutlines');
  await openPhotoProject({ front }, { outline: PLATE_DOCUMENT });

  pressButton('Cancel');

  expect(await screen.findByText('Tracing cancelled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('Export is disabled after a reconstruction is cancelled', async () => {
  holdEngineCalls('reconstructViews');
  await openPhotoProject({ front, right }, { outline: PLATE_DOCUMENT });

  await pressEnabledButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Combine' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('opening Capture aborts the running trace', async () => {
  const signals = holdEngineCalls('traceOutlines');
  await openPhotoProject({ front });
  selectTab('Views');

  pressButton('Top view');

  await screen.findByText(/· 1 of 5$/);
  await waitFor(() => expect(signals.map((signal) => signal?.aborted)).toEqual([true]));
});
