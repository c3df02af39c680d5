import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { fireGesture } from '../../../../test/support/canvasGestures';
import { changeAppState } from '../../../../test/support/changeAppState';
import {
  pressButton,
  pressEnabledButton,
  typeValue,
} from '../../../../test/support/controlActions';
import { holdEngineCalls } from '../../../../test/support/engineCalls';
import { installModelFile, stubPartGuide } from '../../../../test/support/installModelFile';
import { getViewPhotoPath, openPhotoProject } from '../../../../test/support/meshEditorActions';
import { renderApp } from '../../../../test/support/renderApp';
import type { TestServices } from '../../../../test/support/renderWithProviders';
import { storePhotoProject } from '../../../../test/support/storePhotoProject';
import {
  findOutlineSize,
  openPlateProject,
  tapCanvas,
} from '../../../../test/support/vectorEditorActions';
import { MODEL_FILES_DIRECTORY } from '../../../storage/ModelFileRepository';

/** Around the square of the photo. Its card lies outside, and the ruler calibration does not hide it. */
const SQUARE_GUIDE = {
  outline: [
    { xPx: 310, yPx: 210 },
    { xPx: 648, yPx: 328 },
    { xPx: 524, yPx: 668 },
    { xPx: 194, yPx: 542 },
  ],
};

afterEach(() => jest.restoreAllMocks());

async function openCutOut(services: TestServices) {
  await openPlateProject(services);
  const automaticSize = await findOutlineSize();
  pressButton('Fix the trace');
  pressButton('Smart cut-out');
  return automaticSize;
}

async function cutOutSquare() {
  const services = await storePhotoProject();
  await installModelFile(services);
  stubPartGuide(SQUARE_GUIDE);
  const automaticSize = await openCutOut(services);
  await tapCanvas({ x: 10, y: 10 });
  await screen.findByText(/· 1 contour$/);
  return { services, automaticSize };
}

test('without the model file, it asks for the download and names its size', async () => {
  await openCutOut(await storePhotoProject());

  expect(screen.getByText('Download required (4.6 MB)')).toBeOnTheScreen();
});

test('a tap that finds nothing says where to tap', async () => {
  const services = await storePhotoProject();
  await installModelFile(services);
  stubPartGuide(null);
  await openCutOut(services);

  await tapCanvas({ x: 10, y: 10 });

  expect(await screen.findByText('No part found there')).toBeOnTheScreen();
});

test('Export cancels a search, whose result would change the outline behind it', async () => {
  const services = await storePhotoProject();
  await installModelFile(services);
  const signals = holdEngineCalls('findPartGuide');
  await openCutOut(services);
  await tapCanvas({ x: 10, y: 10 });

  await pressEnabledButton('Export');

  expect(signals.map((signal) => signal?.aborted)).toEqual([true]);
});

test('one Undo takes a cut-out back', async () => {
  const { automaticSize } = await cutOutSquare();

  pressButton('Undo');

  expect(await findOutlineSize()).toEqual(automaticSize);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a saved cut-out is traced again after the model file is deleted', async () => {
  const { services } = await cutOutSquare();
  const readDocument = () => services.storage.vectorDocuments.getDocument(services.id);
  await changeAppState('background');
  await waitFor(async () => expect((await readDocument())?.paths).toHaveLength(1));
  screen.unmount();
  await services.platform.files.deletePath(MODEL_FILES_DIRECTORY);
  await openPlateProject(services);
  await findOutlineSize();

  typeValue('Threshold', '130');

  await waitFor(async () => expect((await readDocument())?.traceSummary.threshold).toBe(130));
  expect((await readDocument())?.paths).toHaveLength(1);
});

test('a cut-out on a view of a mesh is saved with that view', async () => {
  const services = await openPhotoProject({
    front: getViewPhotoPath('front'),
    top: getViewPhotoPath('top'),
  });
  await screen.findByLabelText(/^3D model, /);
  screen.unmount();
  await installModelFile(services);
  stubPartGuide(SQUARE_GUIDE);
  await renderApp(services);
  for (const name of [/^Block/, 'Top view', 'Smart cut-out']) {
    await pressEnabledButton(name);
  }

  await fireGesture(
    'guide-photo-tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 90, y: 90 })),
  );

  await waitFor(async () =>
    expect(await services.storage.meshes.listViews(services.projectId)).toMatchObject([
      { label: 'front', guide: undefined },
      { label: 'top', guide: SQUARE_GUIDE },
    ]),
  );
});
