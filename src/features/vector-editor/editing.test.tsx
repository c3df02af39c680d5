import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getFieldValue,
  pressButton,
  pressEnabledButton,
  selectTab,
  typeValue,
} from '../../../test/support/controlActions';
import { replaceEngineCalls } from '../../../test/support/engineCalls';
import { createTestServices } from '../../../test/support/renderWithProviders';
import { PLATE_DOCUMENT, storeVectorProject } from '../../../test/support/storedVectorProject';
import { SQUARE_PHOTO_DATA } from '../../../test/support/storePhotoProject';
import {
  dragOnCanvas,
  findOutlineSize,
  openPlateProject,
  openVectorEditor,
  tapCanvas,
} from '../../../test/support/vectorEditorActions';
import { createCircle } from '../../core/geometry/contour';
import type { LengthUnit } from '../../core/units';
import { createVectorPaths } from '../../core/vector/createVectorPaths';
import { setContour } from './document/pathEdits';

async function openPlate({ vectorDocument = PLATE_DOCUMENT, units = 'mm' as LengthUnit } = {}) {
  const services = await createTestServices();
  const projectId = await storeVectorProject(services.storage, { vectorDocument });
  await services.storage.preferences.updatePreferences({ units });
  await openPlateProject(services);
  await findOutlineSize();
  const readSavedDocument = () => services.storage.vectorDocuments.getDocument(projectId);
  return { ...services, readSavedDocument };
}

afterEach(() => jest.restoreAllMocks());

describe('the canvas', () => {
  test('shows the overall dimensions with their uncertainty', async () => {
    await openPlate();

    expect(screen.getAllByText('50.0 ± 0.3 mm')).toHaveLength(2);
  });

  test('shows hole diameters in the preferred unit', async () => {
    await openPlate({ units: 'in' });

    expect(screen.getByText('Ø 0.394')).toBeOnTheScreen();
  });

  test('keeps the outline when the photo is unreadable', async () => {
    await openPlate();

    expect(await screen.findByText(/The photo is missing/)).toBeOnTheScreen();
  });
});

test('the Trace tab offers no settings when the photo is unreadable', async () => {
  await openPlate();

  await screen.findByText(/The photo is missing/);

  expect(screen.queryByLabelText('Threshold')).not.toBeOnTheScreen();
});

test('the Hole tool closes when an undone trace gives its path id to another hole', async () => {
  const [square, hole] = PLATE_DOCUMENT.paths.map(({ contour }) => contour);
  const contours = [square, createCircle({ x: 10, y: 10 }, 6), hole];
  await openVectorEditor(PLATE_DOCUMENT, SQUARE_PHOTO_DATA);
  replaceEngineCalls('traceOutlines', async () => ({
    contours,
    summary: PLATE_DOCUMENT.traceSummary,
  }));
  typeValue('Threshold', '100');
  await screen.findByText(/· 3 contours$/);
  selectTab('Contours');
  pressButton('Contour 2');
  pressButton('Edit hole');

  pressButton('Undo');

  expect(screen.queryByLabelText('Hole diameter')).not.toBeOnTheScreen();
});

describe('the Contours tab', () => {
  test('selects the contour under a tap', async () => {
    await openPlate();
    selectTab('Contours');

    await tapCanvas({ x: 25, y: 25 });

    expect(screen.getByText('Contour 2 · hole')).toBeOnTheScreen();
  });

  test('renders only the first tiles of 3,000 contours', async () => {
    const contours = Array.from({ length: 3000 }, (_, index) =>
      createCircle({ x: index % 50, y: Math.floor(index / 50) }, 0.4),
    );
    await openPlate({ vectorDocument: { ...PLATE_DOCUMENT, paths: createVectorPaths(contours) } });

    selectTab('Contours');

    expect(screen.getAllByLabelText(/^Contour \d+$/).length).toBeLessThan(30);
  });

  test('measures only the enabled contours', async () => {
    await openPlate();
    selectTab('Contours');

    fireEvent.press(screen.getByRole('switch'));

    expect(await findOutlineSize()).toEqual({ width: 10, height: 10 });
  });
});

describe('the Nodes tab', () => {
  test('moves a node to a typed coordinate', async () => {
    await openPlate();
    selectTab('Nodes');
    pressButton('Next node');

    typeValue('X', '-2,5');

    expect(await findOutlineSize()).toEqual({ width: 52.5, height: 50 });
  });

  test('adds a node in the middle of the next segment', async () => {
    await openPlate();
    selectTab('Nodes');
    pressButton('Next node');

    pressButton('Add node');

    expect(getFieldValue('X')).toBe('25.00 mm');
  });

  test('bends a segment by its midpoint handle', async () => {
    await openPlate();
    selectTab('Nodes');
    pressButton('Next node');

    await dragOnCanvas([0, -5, -10].map((y) => ({ x: 25, y })));

    expect(await findOutlineSize()).toEqual({ width: 50, height: 60 });
  });

  test('undoes a drag in one step', async () => {
    await openPlate();
    selectTab('Nodes');
    await dragOnCanvas([50, 55, 60].map((x) => ({ x, y: 50 })));
    expect(getFieldValue('X')).toBe('60.00 mm');

    pressButton('Undo');

    expect(getFieldValue('X')).toBe('50.00 mm');
  });
});

describe('the Kerf tab', () => {
  const PINHOLE_DOCUMENT = {
    ...setContour(PLATE_DOCUMENT, 'path-2', createCircle({ x: 25, y: 25 }, 0.8)),
    kerfMm: 1.8,
  };

  test('measures the cut path', async () => {
    await openPlate();
    selectTab('Kerf');

    typeValue('Kerf width', '٠٫٢');

    expect(await screen.findByText('Ø 9.8')).toBeOnTheScreen();
  });

  test('does not measure the previous cut path after a failed update', async () => {
    await openPlate({ vectorDocument: { ...PLATE_DOCUMENT, kerfMm: 0.2 } });
    selectTab('Kerf');
    await screen.findByText('Ø 9.8');
    replaceEngineCalls('updateCutPreview', () => Promise.reject(new Error('Offset failed')));

    typeValue('Kerf width', '1');

    await screen.findByText('The cut path couldn’t be updated.');
    expect(screen.queryByText('Ø 9.8')).not.toBeOnTheScreen();
  });

  test('names a hole that the kerf collapses', async () => {
    await openPlate({ vectorDocument: PINHOLE_DOCUMENT });

    selectTab('Kerf');

    expect(await screen.findByText(/^The Ø 1.6 mm hole is too small/)).toBeOnTheScreen();
  });

  test('brings a collapsed hole back when the kerf is reduced', async () => {
    await openPlate({ vectorDocument: PINHOLE_DOCUMENT });
    selectTab('Kerf');
    await screen.findByText('1 contour switched off');

    typeValue('Kerf width', '0.2');

    expect(await screen.findByText(/· 2 contours$/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  async function editWithFullDisk() {
    const context = await openPlate();
    context.platform.setDiskFull(true);
    selectTab('Kerf');
    typeValue('Kerf width', '0.2');
    await screen.findByText('Not enough storage');
    return context;
  }

  test('leaving saves the last edit', async () => {
    const { readSavedDocument } = await openPlate();
    selectTab('Kerf');
    typeValue('Kerf width', '0.2');

    pressButton('Back');

    await waitFor(() => expect(screen.queryByRole('tab')).not.toBeOnTheScreen());
    expect((await readSavedDocument())?.kerfMm).toBe(0.2);
  });

  test('Try again saves the edits that a full disk refused', async () => {
    const { platform, readSavedDocument } = await editWithFullDisk();
    platform.setDiskFull(false);

    pressButton('Try again');

    await waitFor(() => expect(screen.queryByText('Not enough storage')).not.toBeOnTheScreen());
    expect((await readSavedDocument())?.kerfMm).toBe(0.2);
  });

  test('leaving after a failed save needs a confirmation', async () => {
    await editWithFullDisk();

    pressButton('Back');
    await pressEnabledButton('Discard changes');

    expect(await screen.findByRole('button', { name: /^Plate/ })).toBeOnTheScreen();
  });
});
