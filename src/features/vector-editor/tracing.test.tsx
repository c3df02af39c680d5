import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  applyEntry,
  getFieldValue,
  pressButton,
  pressEnabledButton,
  selectRadio,
  selectTab,
  typeValue,
} from '../../../test/support/controlActions';
import { readPhoto } from '../../../test/support/readPhoto';
import { RULER_CALIBRATION } from '../../../test/support/storedVectorProject';
import { SQUARE_PHOTO_DATA, storePhotoProject } from '../../../test/support/storePhotoProject';
import {
  dragOnCanvas,
  findOutlineSize,
  openPlateProject,
  tapCanvas,
} from '../../../test/support/vectorEditorActions';
import type { Calibration } from '../../core/calibration/calibration';
import { EngineClient } from '../../engine/client/EngineClient';

const CUT_OFF_PHOTO_DATA = readPhoto('test/fixtures/photos/cut-off-plate.jpg').data;
const STROKE_PHOTO_DATA = readPhoto('test/fixtures/photos/pen-stroke.jpg').data;
const SKIPPED: Calibration = { reference: { method: 'none' }, thicknessMm: null };

async function openTracedProject(calibration?: Calibration) {
  await openPlateProject(await storePhotoProject(calibration));
  return findOutlineSize();
}

async function openEditedProject() {
  const tracedSize = await openTracedProject();
  selectTab('Nodes');
  pressButton('Next node');
  typeValue('X', '-500');
  selectTab('Trace');
  return { tracedSize, editedSize: await findOutlineSize() };
}

function waitForTrace() {
  return waitFor(() => expect(screen.queryByLabelText('Tracing again')).not.toBeOnTheScreen());
}

afterEach(() => jest.restoreAllMocks());

test('a cancelled first trace can be started again', async () => {
  await openPlateProject(await storePhotoProject());
  await pressEnabledButton('Cancel');

  pressButton('Trace outlines');

  expect((await findOutlineSize()).width).toBeGreaterThan(0);
});

describe('Try again, for a photo that could not be read at first', () => {
  async function retryUnreadablePhoto() {
    const services = await storePhotoProject();
    await services.platform.files.deletePath(services.photoPath);
    await openPlateProject(services);
    await screen.findByText('The photo can’t be opened');
    await services.platform.files.writeFile(services.photoPath, SQUARE_PHOTO_DATA);
    pressButton('Try again');
    return findOutlineSize();
  }

  test('traces it', async () => {
    const { width } = await retryUnreadablePhoto();

    expect(width).toBeGreaterThan(0);
  });

  test('stops reporting it as missing', async () => {
    await retryUnreadablePhoto();

    expect(screen.queryByText(/The photo is missing/)).not.toBeOnTheScreen();
  });
});

test('an uncalibrated project offers Calibrate instead of kerf', async () => {
  await openTracedProject(SKIPPED);

  selectTab('Kerf');

  expect(screen.getByRole('button', { name: 'Calibrate' })).toBeOnTheScreen();
});

test('a threshold that excludes everything says so and disables Export', async () => {
  await openTracedProject();

  typeValue('Threshold', '255');

  await screen.findByText('No outline found');
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('the old outline stays until the new one is ready', async () => {
  await openTracedProject();

  typeValue('Threshold', '255');

  expect(screen.getByLabelText(/^Outline, /)).toBeOnTheScreen();
});

test('a width that is typed during a re-trace becomes the width of the outline', async () => {
  await openTracedProject();
  const engineCall = jest.spyOn(EngineClient.prototype, 'call');
  pressButton('Minimum area');
  typeValue('Minimum area', '100000');
  pressButton('Type the width');
  await act(() => Promise.allSettled(engineCall.mock.results.map(({ value }) => value)));

  applyEntry('Overall width', '80');

  expect((await findOutlineSize()).width).toBe(80);
});

test('dropping a region removes its contour', async () => {
  await openTracedProject();
  selectTab('Nodes');
  const readNextNode = () => {
    pressButton('Next node');
    return { x: parseFloat(getFieldValue('X')), y: parseFloat(getFieldValue('Y')) };
  };
  const [corner, , oppositeCorner] = [readNextNode(), readNextNode(), readNextNode()];
  const subtitle = screen.getByText(/ contours?$/).props.children;
  selectTab('Trace');
  pressButton('Fix the trace');
  selectRadio('Drop');

  await tapCanvas({ x: (corner.x + oppositeCorner.x) / 2, y: (corner.y + oppositeCorner.y) / 2 });

  await waitForTrace();
  expect(screen.queryByText(subtitle)).not.toBeOnTheScreen();
});

test('a part at the edge of the photo is reported as cut off', async () => {
  await openPlateProject(await storePhotoProject(RULER_CALIBRATION, CUT_OFF_PHOTO_DATA));

  expect(await screen.findByText('The part may be cut off')).toBeOnTheScreen();
});

describe('the subject switch', () => {
  async function traceStrokeAs(subject: 'Part' | 'Sketch') {
    await openPlateProject(await storePhotoProject(RULER_CALIBRATION, STROKE_PHOTO_DATA));
    await pressEnabledButton('Fix the trace');
    selectRadio(subject);
    await waitForTrace();
    pressButton('Done');
    selectTab('Contours');
  }

  test('traces the centreline of a pen stroke as a sketch', async () => {
    await traceStrokeAs('Sketch');

    expect(screen.getByText('Contour 1 · open line')).toBeOnTheScreen();
  });

  test('traces the boundary of a pen stroke as a part', async () => {
    await traceStrokeAs('Part');

    expect(screen.getByText('Contour 1 · outline')).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  /** The square of the photo is at the left of the drawing, and covers this point. */
  const SQUARE_POSITION = { fromLeft: '22', fromBottom: '22' };

  async function pickPosition(tool: string, { fromLeft, fromBottom }: typeof SQUARE_POSITION) {
    selectRadio(tool);
    typeValue('From left', fromLeft);
    typeValue('From bottom', fromBottom);
    pressButton('Pick');
    await waitForTrace();
  }

  async function openCorrections() {
    const tracedSize = await openTracedProject();
    pressButton('Fix the trace');
    pressButton('Pick with buttons');
    return tracedSize;
  }

  test('with Keep brings back a dropped region', async () => {
    const tracedSize = await openCorrections();
    await pickPosition('Drop', SQUARE_POSITION);
    expect((await findOutlineSize()).width).toBeLessThan(tracedSize.width / 2);
    selectRadio('Keep');

    pressButton('Pick');

    await waitForTrace();
    expect(await findOutlineSize()).toEqual(tracedSize);
  });

  test('with Add paints one dab of the brush at a typed position', async () => {
    await openCorrections();

    await pickPosition('Add', { fromLeft: '12', fromBottom: '46' });

    // Without a layout, the brush has a radius of 12 mm.
    expect((await findOutlineSize()).height).toBeCloseTo(46 + 12, 0);
  });

  test('with Add paints along a drag', async () => {
    const tracedSize = await openCorrections();
    selectRadio('Add');

    await dragOnCanvas([8, 14, 20].map((y) => ({ x: -20, y })));

    await waitForTrace();
    // The brush reaches y = 32, and the traced drawing ends at y = 22.
    expect((await findOutlineSize()).height - tracedSize.height).toBeCloseTo(10, 0);
  });
});

describe('over manual edits', () => {
  test('declining the re-trace restores the setting', async () => {
    await openEditedProject();
    const threshold = getFieldValue('Threshold');
    pressButton('Increase Threshold');

    pressButton('Keep my edits');

    expect(getFieldValue('Threshold')).toBe(threshold);
  });

  test('a confirmed re-trace replaces them', async () => {
    const { tracedSize } = await openEditedProject();
    pressButton('Increase Threshold');

    pressButton('Trace again');

    await waitForTrace();
    expect((await findOutlineSize()).width).toBeCloseTo(tracedSize.width, 0);
  });

  test('one undo brings them back', async () => {
    const { editedSize } = await openEditedProject();
    pressButton('Increase Threshold');
    pressButton('Trace again');
    await waitForTrace();

    pressButton('Undo');

    expect(await findOutlineSize()).toEqual(editedSize);
  });
});

test('recalibrating converts the outline and clears the history', async () => {
  await openTracedProject(SKIPPED);
  selectTab('Contours');
  fireEvent.press(screen.getByRole('switch'));
  pressButton(/Uncalibrated/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Card' }));
  await screen.findByText('Card found');

  pressButton('Continue');

  await screen.findByText(/mm\/px · /);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
