import { screen } from '@testing-library/react-native';

import {
  getFieldValue,
  pressButton,
  pressEnabledButton,
  selectTab,
  typeValue,
} from '../../../../test/support/controlActions';
import { getViewPhotoPath, openPhotoProject } from '../../../../test/support/meshEditorActions';
import { dragSliderByTicks, findModelSize } from '../../../../test/support/parametricEditorActions';
import { createTestServices } from '../../../../test/support/renderWithProviders';
import { PLATE_DOCUMENT, storeVectorProject } from '../../../../test/support/storedVectorProject';
import {
  dragOnCanvas,
  openPlateProject,
  tapCanvas,
} from '../../../../test/support/vectorEditorActions';
import type { VectorDocument } from '../../../core/vector/vectorDocument';

const UNCALIBRATED_PLATE: VectorDocument = {
  ...PLATE_DOCUMENT,
  calibration: { reference: { method: 'none' }, thicknessMm: 1.5 },
};

function openExtrusion(outline = PLATE_DOCUMENT) {
  const { calibration } = outline;
  return openPhotoProject({ front: getViewPhotoPath('front') }, { calibration, outline });
}

async function openBuiltExtrusion(outline = PLATE_DOCUMENT) {
  const services = await openExtrusion(outline);
  await findModelSize();
  return services;
}

describe('depth', () => {
  test('it starts at the thickness', async () => {
    await openExtrusion();

    expect(await findModelSize()).toBe('50.0 mm wide, 50.0 mm deep, 1.5 mm high');
  });

  test('a typed depth rebuilds the solid with its hole', async () => {
    await openBuiltExtrusion();

    typeValue('Extrusion depth', '10');

    await findModelSize('.* 10.0 mm high');
    expect(getFieldValue('Volume')).toBe('24.2 cm³');
  });

  test('a depth above 200 mm keeps the field open', async () => {
    await openBuiltExtrusion();

    typeValue('Extrusion depth', '201');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
  });

  test('a drag is one undo entry', async () => {
    await openBuiltExtrusion();
    await dragSliderByTicks(20);
    expect(getFieldValue('Extrusion depth')).not.toBe('1.5 mm');

    pressButton('Undo');

    expect(getFieldValue('Extrusion depth')).toBe('1.5 mm');
  });

  test('it is saved', async () => {
    await openBuiltExtrusion();
    typeValue('Extrusion depth', '6.35');

    pressButton('Back');
    await screen.findByText('Projects');
    await pressEnabledButton('Block');

    await findModelSize();
    expect(getFieldValue('Extrusion depth')).toBe('6.35 mm');
  });
});

describe('without a scale', () => {
  test('every length is in pixels', async () => {
    await openExtrusion(UNCALIBRATED_PLATE);

    expect(await findModelSize()).toBe('50 px wide, 50 px deep, 50 px high');
  });

  test('the card beside the part is not extruded', async () => {
    const { calibration } = UNCALIBRATED_PLATE;

    await openPhotoProject({ front: getViewPhotoPath('front') }, { calibration });

    expect(await findModelSize()).toMatch(/^2[23]\d px wide/);
  });

  test('the Print tab offers Calibrate instead of an estimate', async () => {
    await openBuiltExtrusion(UNCALIBRATED_PLATE);

    selectTab('Print');

    expect(screen.getByRole('button', { name: 'Calibrate' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Weight')).toBeNull();
  });

  test('calibrating rebuilds the solid in millimetres', async () => {
    await openBuiltExtrusion(UNCALIBRATED_PLATE);

    pressButton('Calibrate');
    await screen.findByText('Card found');
    pressButton('Continue');

    expect(await findModelSize('[\\d.]+ mm wide')).toMatch(/1\.5 mm high$/);
  });
});

test('a corrected outline changes the solid', async () => {
  await openBuiltExtrusion();
  pressButton('Edit outline');
  selectTab('Nodes');
  await tapCanvas({ x: 50, y: 0 });

  await dragOnCanvas([
    { x: 50, y: 0 },
    { x: 70, y: 0 },
    { x: 90, y: 0 },
  ]);
  pressButton('Done');

  expect(await findModelSize('90')).toMatch(/^90\.0 mm wide/);
});

test('an outline without a closed contour is explained and cannot be exported', async () => {
  const paths = PLATE_DOCUMENT.paths.map((path) => ({ ...path, enabled: false }));

  await openExtrusion({ ...PLATE_DOCUMENT, paths });

  expect(await screen.findByText('No closed outline to extrude')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('the manifold badge leads from the view controls to the check', async () => {
  await openBuiltExtrusion();
  pressButton('View controls');
  pressButton('Top');

  await pressEnabledButton('Manifold');

  expect(screen.getByText('Ready to print')).toBeOnTheScreen();
});

test('a photo that cannot be traced offers a retake', async () => {
  await openPhotoProject({ front: 'package.json' });

  expect(await screen.findByText('Its photo is missing or damaged.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

test('Make 3D extrudes the contours of a vector project without their kerf', async () => {
  const services = await createTestServices();
  await storeVectorProject(services.storage, { vectorDocument: { ...PLATE_DOCUMENT, kerfMm: 2 } });
  await openPlateProject(services);

  await pressEnabledButton('Make 3D');
  await pressEnabledButton('Create mesh project');

  expect(await findModelSize()).toBe('50.0 mm wide, 50.0 mm deep, 1.5 mm high');
  expect(screen.getByRole('heading', { name: 'Plate 3D' })).toBeOnTheScreen();
});
