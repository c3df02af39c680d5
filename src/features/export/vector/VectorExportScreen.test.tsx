import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { pressControl } from '../../../../test/support/controlActions';
import { readSavedFile } from '../../../../test/support/readSavedFile';
import {
  createTestServices,
  renderWithProviders,
  type TestServices,
} from '../../../../test/support/renderWithProviders';
import { PLATE_DOCUMENT, storeVectorProject } from '../../../../test/support/storedVectorProject';
import { createCircle } from '../../../core/geometry/contour';
import { createVectorPaths } from '../../../core/vector/createVectorPaths';
import type { VectorDocument } from '../../../core/vector/vectorDocument';
import { VectorExportScreen } from './VectorExportScreen';

const onCalibrate = jest.fn();
const onClose = jest.fn();
let services: TestServices;

async function renderExport(changes: Partial<VectorDocument> = {}) {
  const projectId = await storeVectorProject(services.storage, {
    vectorDocument: { ...PLATE_DOCUMENT, ...changes },
  });
  await services.storage.projects.markAccuracyReminderSeen(projectId);
  await renderWithProviders(
    <VectorExportScreen projectId={projectId} onCalibrate={onCalibrate} onClose={onClose} />,
    services,
  );
  await screen.findByText('Plate');
}

async function saveFile() {
  pressControl('button', 'Save to files');
  await screen.findByText(/^Saved /);
  return readSavedFile(services.platform);
}

beforeEach(async () => {
  jest.clearAllMocks();
  services = await createTestServices();
});

test('the default export is a DXF that keeps a round hole as a circle', async () => {
  await renderExport();

  const { fileName, content } = await saveFile();

  expect(fileName).toMatch(/^plate\.dxf$/i);
  expect(content.toString()).toContain('CIRCLE');
});

test('the cutting format of the last export is preselected', async () => {
  await services.storage.exportLog.recordExport('other-project', 'svg');

  await renderExport();

  expect(screen.getByRole('radio', { name: 'SVG' })).toBeChecked();
});

test('the picture format of the last export is not preselected', async () => {
  await services.storage.exportLog.recordExport('other-project', 'png');

  await renderExport();

  expect(screen.getByRole('radio', { name: 'DXF' })).toBeChecked();
});

test('a lines-only DXF has no circle', async () => {
  await renderExport();

  pressControl('switch', 'Lines-only DXF');

  expect((await saveFile()).content.toString()).not.toContain('CIRCLE');
});

test('an SVG is sized in inches when inches are chosen', async () => {
  await renderExport();

  pressControl('radio', 'SVG');
  pressControl('radio', 'in');

  expect((await saveFile()).content.toString()).toMatch(/width="[\d.]+in"/);
});

test('a ZIP pack holds each checked format', async () => {
  await renderExport();

  pressControl('switch', 'ZIP pack');
  pressControl('checkbox', 'SVG');

  const entryNames = Object.keys(unzipSync(new Uint8Array((await saveFile()).content)));
  expect(entryNames.map((name) => name.split('.').pop()).sort()).toEqual(['dxf', 'svg']);
});

test('a ZIP pack without a format cannot be exported', async () => {
  await renderExport();

  pressControl('switch', 'ZIP pack');
  pressControl('checkbox', 'DXF');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('the preview measures the cut path, with the kerf', async () => {
  await renderExport({ kerfMm: 0.2 });

  expect(screen.getByLabelText('Drawing, 50.2 mm wide and 50.2 mm high')).toBeOnTheScreen();
});

test('with a kerf, the user is told to cut on the line', async () => {
  await renderExport({ kerfMm: 0.2 });

  expect(screen.getByText(/0\.20 mm.*Cut on the line/)).toBeOnTheScreen();
});

test('a file saved directly after the bit offset is switched off has no offset', async () => {
  await renderExport({ router: { bitDiameterMm: 3, hasDogbones: false } });
  pressControl('radio', 'SVG');

  pressControl('switch', 'Offset for the bit');
  const { content } = await saveFile();

  expect(content.toString()).toContain('width="50mm"');
});

test('a hole that the kerf collapses is reported', async () => {
  const paths = createVectorPaths([
    PLATE_DOCUMENT.paths[0].contour,
    createCircle({ x: 25, y: 25 }, 0.5),
  ]);

  await renderExport({ paths, kerfMm: 2 });

  expect(screen.getByText(/^1 contour is too small/)).toBeOnTheScreen();
});

test('an uncalibrated project offers Calibrate instead of units', async () => {
  await renderExport({ calibration: { reference: { method: 'none' }, thicknessMm: null } });

  pressControl('button', 'Calibrate');

  expect(onCalibrate).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Units')).toBeNull();
});

test('a drawing without an enabled contour has nothing to export', async () => {
  await renderExport({ paths: PLATE_DOCUMENT.paths.map((path) => ({ ...path, enabled: false })) });

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

test('a drawing that fails to load opens on the next attempt', async () => {
  const projectId = await storeVectorProject(services.storage);
  jest
    .spyOn(services.storage.vectorDocuments, 'getDocument')
    .mockRejectedValueOnce(new Error('EIO'));
  await renderWithProviders(
    <VectorExportScreen projectId={projectId} onCalibrate={onCalibrate} onClose={onClose} />,
    services,
  );
  await screen.findByText('Couldn’t load the drawing');

  pressControl('button', 'Try again');

  expect(await screen.findByRole('button', { name: 'Save to files' })).toBeEnabled();
});

test('the lines-only option is hidden while DXF is not selected', async () => {
  await renderExport();

  pressControl('radio', 'SVG');

  expect(screen.queryByRole('switch', { name: 'Lines-only DXF' })).toBeNull();
});

test('the format PDF gives a PDF file', async () => {
  await renderExport();

  pressControl('radio', 'PDF');

  const { fileName, content } = await saveFile();
  expect([fileName, content.toString('latin1', 0, 5)]).toEqual(['Plate.pdf', '%PDF-']);
});

describe('a drawing without a reference', () => {
  const calibration = { reference: { method: 'none' }, thicknessMm: null } as const;

  test('cannot be exported as a PDF', async () => {
    await renderExport({ calibration });

    pressControl('radio', 'PDF');

    expect(screen.getByRole('button', { name: 'Save to files' })).toBeDisabled();
  });

  test('is exported in millimetres once a length was typed', async () => {
    await renderExport({ calibration, hasTypedScale: true });

    pressControl('radio', 'SVG');

    expect(String((await saveFile()).content)).toContain('width="50mm"');
  });
});

test('without the bit offset, a router file has the size of the part', async () => {
  await renderExport({ router: { bitDiameterMm: 6, hasDogbones: true } });
  pressControl('radio', 'SVG');

  pressControl('switch', 'Offset for the bit');
  await screen.findByLabelText('Drawing, 50.0 mm wide and 50.0 mm high');

  expect(String((await saveFile()).content)).toContain('width="50mm"');
});

test('a shared file is deleted once the share sheet has it', async () => {
  await renderExport();
  const { files, sharing } = services.platform;
  const pathsBefore = files.listPaths();

  pressControl('button', 'Share');
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());

  await waitFor(() => expect(files.listPaths()).toEqual(pathsBefore));
});
