import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, selectRadio } from '../../../../test/support/controlActions';
import type { TestPlatform } from '../../../../test/support/createTestPlatform';
import { storeParametricProject } from '../../../../test/support/parametricEditorActions';
import { readSavedFile } from '../../../../test/support/readSavedFile';
import {
  createTestServices,
  renderWithProviders,
} from '../../../../test/support/renderWithProviders';
import { createModel } from '../../../core/presets/parametricModel';
import { SolidExportScreen } from './SolidExportScreen';

const STL_HEADER_BYTE_COUNT = 84;
const STL_TRIANGLE_BYTE_COUNT = 50;

/** The display unit is inches throughout, which the files must not follow. */
async function renderExport(model = createModel('enclosure')) {
  const services = await createTestServices();
  const projectId = await storeParametricProject(services.storage, model);
  await services.storage.preferences.updatePreferences({ units: 'in' });
  await renderWithProviders(
    <SolidExportScreen
      projectId={projectId}
      loadSolid={async () => ({ solid: { kind: 'preset', model }, isCalibrated: true })}
      onClose={jest.fn()}
    />,
    services,
  );
  await screen.findByText(/Manifold|Couldn’t/);
  return services;
}

async function saveFile(platform: TestPlatform) {
  pressButton('Save to files');
  await screen.findByText(/^Saved/);
  return readSavedFile(platform);
}

/** Returns the largest z among the first corners of a binary STL's triangles. */
function measureStlHeight(bytes: Buffer): number {
  const heights = Array.from({ length: bytes.readUInt32LE(80) }, (_, index) =>
    bytes.readFloatLE(STL_HEADER_BYTE_COUNT + index * STL_TRIANGLE_BYTE_COUNT + 20),
  );
  return Math.max(...heights);
}

test('the preview states the size', async () => {
  await renderExport();

  expect(screen.getByText('80 × 60 × 32')).toBeOnTheScreen();
});

test('STL is written in millimetres by default, and the screen says so', async () => {
  const { platform } = await renderExport();

  const file = await saveFile(platform);

  expect(measureStlHeight(file.content)).toBeCloseTo(32);
  expect(screen.getByText('STL written in mm')).toBeOnTheScreen();
});

test('STL is written in inches on request, and the screen says so', async () => {
  const { platform } = await renderExport();
  selectRadio('in');

  const file = await saveFile(platform);

  expect(measureStlHeight(file.content)).toBeCloseTo(32 / 25.4);
  expect(screen.getByText(/^STL written in inches/)).toBeOnTheScreen();
});

test('a ZIP pack holds every checked format', async () => {
  const { platform } = await renderExport();
  fireEvent.press(screen.getByRole('switch', { name: 'ZIP pack' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'SCAD' }));

  const file = await saveFile(platform);

  expect(file.content.toString('latin1')).toMatch(/part\.stl[^]*part\.scad/i);
});

test('a solid that cannot be built offers another attempt', async () => {
  await renderExport(createModel('enclosure', { wallMm: 500 }));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
