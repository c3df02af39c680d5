import { VIEW_LABELS } from '../../../src/core/mesh/views';
import { pressButton, typeValue, waitForText } from '../actions';
import { runSql, setEngineFault } from '../faultActions';
import {
  addView,
  BLANK_PHOTO,
  createPhotoProject,
  getViewPhoto,
  openMeshCapture,
  removeView,
  reopenProject,
} from '../meshActions';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

const [FRONT, BACK, LEFT, RIGHT, TOP] = VIEW_LABELS.map(getViewPhoto);
const OTHER_PART = 'dev/photos/bracket.jpg';

async function showStatuses({ page, saveScreenshot }: SceneContext): Promise<void> {
  await setEngineFault(page, 'reconstructViews', 'stalled');
  await createPhotoProject(page, [FRONT, BACK, BLANK_PHOTO, RIGHT, TOP]);
  await waitForText(page, 'Combining the views');
  await saveScreenshot('combining');
  await setEngineFault(page, 'reconstructViews', null);
  await waitForText(page, 'Manifold');
  await saveScreenshot('retake');
  await pressButton(page, 'Left view');
  await saveScreenshot('sheet');
  await pressButton(page, 'Remove');
  await selectTab(page, 'Size');
  await waitForText(page, 'Manifold');
  await saveScreenshot('size');
  await typeValue(page, 'Width', '60');
  await waitForText(page, 'Manifold');
  await saveScreenshot('typed-size');

  await selectTab(page, 'Views');
  await removeView(page, 'Right view');
  await removeView(page, 'Top view');
  await waitForText(page, 'How deep is the part?');
  await saveScreenshot('depth-question');
  await removeView(page, 'Front view');
  await waitForText(page, 'Add the front view');
  await saveScreenshot('front-needed');
}

async function showFaults({ page, saveScreenshot }: SceneContext): Promise<void> {
  await setEngineFault(page, 'reconstructViews', 'stalled');
  await createPhotoProject(page, [FRONT, BACK, OTHER_PART]);
  await waitForText(page, 'Combining the views');
  await pressButton(page, 'Cancel');
  await saveScreenshot('cancelled');
  await setEngineFault(page, 'reconstructViews', 'failing');
  await pressButton(page, 'Combine');
  await waitForText(page, 'The views couldn’t be combined');
  await saveScreenshot('failed');
  await setEngineFault(page, 'reconstructViews', null);
  await pressButton(page, 'Try again');
  await waitForText(page, 'These views don’t overlap');
  await saveScreenshot('no-overlap');
  await selectTab(page, 'Print');
  await saveScreenshot('no-estimate');
}

async function showMissingPhoto({ page, saveScreenshot }: SceneContext): Promise<void> {
  await createPhotoProject(page, [FRONT, BACK, LEFT, RIGHT, TOP]);
  await waitForText(page, 'Manifold');
  await runSql(page, "UPDATE source_images SET path = 'lost/' || path WHERE view_label = 'top'");
  await reopenProject(page);
  await waitForText(page, 'Its photo is missing or damaged');
  await waitForText(page, 'Manifold');
  await saveScreenshot('notice');
}

async function showUnusableFront({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await addView(page, BLANK_PHOTO, 1);
  await addView(page, BACK, 2);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip');
  await waitForText(page, 'Retake the front view');
  await saveScreenshot('notice');
}

async function showUncalibrated({ page, saveScreenshot }: SceneContext): Promise<void> {
  await createPhotoProject(page, [FRONT, BACK, LEFT, RIGHT, TOP], 'Skip');
  await waitForText(page, 'Maximum of 5');
  await saveScreenshot('all-used');
  await selectTab(page, 'Size');
  await saveScreenshot('size');
}

export const scenes: readonly Scene[] = [
  { name: 'statuses', run: showStatuses },
  { name: 'uncalibrated', run: showUncalibrated },
  { name: 'faults', run: showFaults },
  { name: 'missing-photo', run: showMissingPhoto },
  { name: 'unusable-front', run: showUnusableFront },
];
