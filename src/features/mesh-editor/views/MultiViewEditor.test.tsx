import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getFieldValue,
  pressButton,
  pressEnabledButton,
  selectTab,
  typeValue,
} from '../../../../test/support/controlActions';
import {
  getViewPhotoPath,
  importView,
  openPhotoProject,
} from '../../../../test/support/meshEditorActions';
import { openProjectMenu } from '../../../../test/support/openProjectMenu';
import { findModelSize } from '../../../../test/support/parametricEditorActions';
import { PLATE_DOCUMENT } from '../../../../test/support/storedVectorProject';
import { SKIPPED_CALIBRATION } from '../../../core/calibration/calibration';

const front = getViewPhotoPath('front');
const back = getViewPhotoPath('back');
const right = getViewPhotoPath('right');

async function openTwoViews() {
  const services = await openPhotoProject({ front, right });
  await screen.findByText('Mesh · 2 of 5 views used');
  return { ...services, size: await findModelSize() };
}

function removeView(name: string): void {
  pressButton(name);
  pressButton('Remove');
}

test('each view shows its status, and a bad one its reason', async () => {
  await openPhotoProject({ front, right, left: 'test/fixtures/photos/blank.jpg' });

  expect(await screen.findByText('Left view: No clear outline.')).toBeOnTheScreen();
  expect(['Front view', 'Left view', 'Top view'].map(getFieldValue)).toEqual([
    'Used',
    'Retake',
    'Add',
  ]);
});

test('front and back alone are built with the depth that the user enters', async () => {
  await openPhotoProject({ front, back });
  await pressEnabledButton('Enter depth');

  fireEvent.changeText(screen.getByLabelText('Depth'), '40');
  pressButton('Apply');

  expect(await findModelSize()).toMatch(/ 40\.0 mm deep/);
});

test('a top view that contradicts the front gives no solid, and says so', async () => {
  await openPhotoProject({ front, top: right });

  expect(await screen.findByText('These views don’t overlap')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('a typed width replaces the measured one', async () => {
  await openTwoViews();
  selectTab('Size');

  typeValue('Width', '75');

  expect(await findModelSize('75')).toMatch(/^75\.0 mm wide/);
});

test('without the front view, the last mesh is kept', async () => {
  const { size } = await openTwoViews();

  removeView('Front view');

  expect(await screen.findByText('Add the front view')).toBeOnTheScreen();
  expect(await findModelSize()).toBe(size);
});

test('the last mesh cannot be exported while the views give none', async () => {
  await openTwoViews();

  removeView('Front view');

  await screen.findByText('Add the front view');
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test.each(['Check', 'Print'])('the %s tab says why the views give no mesh', async (tabName) => {
  await openTwoViews();
  removeView('Front view');
  await screen.findByText('Showing last valid model');

  selectTab(tabName);

  expect(screen.getByText('Add the front view')).toBeOnTheScreen();
});

test('a scale that was typed on the front outline sizes the solid in millimetres', async () => {
  // The block is 224 px wide in the photo, and the outline has 0.1 mm/px.
  const outline = { ...PLATE_DOCUMENT, calibration: SKIPPED_CALIBRATION, hasTypedScale: true };
  await openPhotoProject({ front, right }, { calibration: SKIPPED_CALIBRATION, outline });

  await screen.findByText('Mesh · 2 of 5 views used');

  expect(await findModelSize('2')).toMatch(/^22\.\d mm wide/);
});

test('without a scale, the Size tab offers Calibrate instead of asking for a measured size', async () => {
  await openPhotoProject({ front, right }, { calibration: SKIPPED_CALIBRATION });

  selectTab('Size');

  expect(screen.getByRole('button', { name: 'Calibrate' })).toBeOnTheScreen();
});

describe('a photo that was lost after the solid was built', () => {
  async function reopenWithoutRightPhoto(): Promise<void> {
    const { storage, platform, projectId } = await openTwoViews();
    fireEvent.press(screen.getByLabelText('Back'));
    await screen.findByText('Projects');
    await platform.files.deletePath((await storage.meshes.listViews(projectId))[1].photo.path);
    await pressEnabledButton(/^Block/);
    await screen.findByText('Its photo is missing or damaged.');
  }

  test('is named', async () => {
    await reopenWithoutRightPhoto();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Right view/);
  });

  test('can be retaken', async () => {
    await reopenWithoutRightPhoto();

    fireEvent.press(screen.getByLabelText('Retake'));

    expect(await screen.findByText('Turn its right side to the camera')).toBeOnTheScreen();
  });
});

test('Undo restores a removed view after it was saved', async () => {
  const { storage, platform, projectId } = await openTwoViews();
  const listViews = () => storage.meshes.listViews(projectId);
  removeView('Right view');
  await waitFor(async () => expect(await listViews()).toHaveLength(1));

  pressButton('Undo');

  await waitFor(async () => expect(await listViews()).toHaveLength(2));
  expect(platform.files.listPaths()).toContain((await listViews())[1].photo.path);
});

test('Rotate stores a quarter turn', async () => {
  const { storage, projectId } = await openTwoViews();
  pressButton('Right view');

  pressButton('Rotate');

  await waitFor(async () =>
    expect((await storage.meshes.listViews(projectId))[1].quarterTurnCount).toBe(1),
  );
});

test('a view that Capture adds is used', async () => {
  const { platform } = await openTwoViews();
  pressButton('Top view');
  await screen.findByText('Views · 2 of 5');

  await importView(platform, 3, getViewPhotoPath('top'));
  await pressEnabledButton('Continue');

  expect(await screen.findByText('Mesh · 3 of 5 views used')).toBeOnTheScreen();
});

test('a duplicate opens with the stored solid, without a new reconstruction', async () => {
  const { size } = await openTwoViews();
  fireEvent.press(screen.getByLabelText('Back'));
  await screen.findByText('Projects');
  await openProjectMenu('Block');
  fireEvent.press(screen.getByRole('menuitem', { name: 'Duplicate' }));

  await pressEnabledButton('Block copy');

  expect(await screen.findByText(/^Mesh · \d/)).toHaveTextContent('Mesh · 2 of 5 views used');
  expect(await findModelSize()).toBe(size);
});
