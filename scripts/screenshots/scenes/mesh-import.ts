import {
  createCubeTriangles,
  formatAsciiStl,
  reverseTriangle,
} from '../../../test/support/meshFixtures';
import { pressButton, waitForText } from '../actions';
import { runSql, setEngineFault } from '../faultActions';
import { BROKEN_TORUS, openMeshCapture, pickStl, reopenProject } from '../meshActions';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

const PROJECT_NAME = /^Sealing ring/;
const FLAT_SHEET = formatAsciiStl(createCubeTriangles(40).slice(4, 6));
const INVERTED_CUBE = formatAsciiStl(createCubeTriangles(40).map(reverseTriangle));

async function showRepair({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await pickStl(page, 'Open STL', BROKEN_TORUS);
  await waitForText(page, 'open edges');
  await saveScreenshot('size');
  await selectTab(page, 'Print');
  await saveScreenshot('print');
  await selectTab(page, 'Check');
  await saveScreenshot('broken');
  await setEngineFault(page, 'checkMesh', 'stalled');
  await pressButton(page, 'Repair');
  await saveScreenshot('repairing');
  await setEngineFault(page, 'checkMesh', null);
  await waitForText(page, 'Repaired and ready to print');
  await saveScreenshot('highlight');
  await reopenProject(page, PROJECT_NAME);
  await selectTab(page, 'Check');
  await waitForText(page, 'Restore the original');
  await saveScreenshot('restore');
}

async function showInvertedMesh({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await pickStl(page, 'Open STL', INVERTED_CUBE);
  await selectTab(page, 'Check');
  await waitForText(page, 'The surface is inside out');
  await saveScreenshot('check');
  await pressButton(page, 'View controls');
  await saveScreenshot('view-controls');
}

async function showFaults({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await pickStl(page, 'Open STL', FLAT_SHEET);
  await pressButton(page, /^4\sopen edges/);
  await pressButton(page, 'Repair');
  await waitForText(page, 'Still broken');
  await saveScreenshot('still-broken');

  await selectTab(page, 'Size');
  await setEngineFault(page, 'checkMesh', 'stalled');
  await pickStl(page, 'Replace file', 'This is a letter, not a model.');
  await saveScreenshot('replacing');
  await setEngineFault(page, 'checkMesh', null);
  await waitForText(page, 'This isn’t an STL file');
  await saveScreenshot('refused');

  await runSql(page, "UPDATE meshes SET file_path = 'lost/' || file_path");
  await reopenProject(page, PROJECT_NAME);
  await waitForText(page, 'STL file is missing');
  await saveScreenshot('missing-file');
  await runSql(page, "UPDATE meshes SET details_json = '{}'");
  await reopenProject(page, PROJECT_NAME);
  await waitForText(page, 'This project can’t be opened');
  await saveScreenshot('damaged');
}

export const scenes: readonly Scene[] = [
  { name: 'repair', run: showRepair },
  { name: 'inverted', run: showInvertedMesh },
  { name: 'faults', run: showFaults },
];
