import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  applyEntry,
  getFieldValue,
  pressButton,
  selectRadio,
  selectTab,
  typeValue,
} from '../../../test/support/controlActions';
import { openPanel, PANEL_DOCUMENT } from '../../../test/support/panelProject';
import {
  dragOnCanvas,
  findOutlineSize,
  openCadTool,
  tapCanvas,
} from '../../../test/support/vectorEditorActions';
import { recognizeHole } from '../../core/geometry/hole';
import type { VectorDocument } from '../../core/vector/vectorDocument';

const UNCALIBRATED_DOCUMENT: VectorDocument = {
  ...PANEL_DOCUMENT,
  calibration: { reference: { method: 'none' }, thicknessMm: null },
};

function typeOverallWidth(text: string): void {
  pressButton('Type the width');
  applyEntry('Overall width', text);
}

describe('a hole', () => {
  test('takes a clearance size, with all equal holes', async () => {
    await openPanel();
    await tapCanvas({ x: 100, y: 100 });

    fireEvent.press(screen.getByRole('switch', { name: 'All equal holes' }));
    selectRadio('M6 screw · 6.60 mm');

    expect(screen.getAllByText('Ø 6.6')).toHaveLength(2);
  });

  test('that was traced takes the shown diameter on Apply without typing', async () => {
    const { leaveEditor } = await openPanel({ units: 'in' });
    await tapCanvas({ x: 100, y: 100 });
    pressButton('Hole diameter');

    pressButton('Apply');

    const { savedDocument } = await leaveEditor();
    const holes = savedDocument?.paths.map(({ contour }) => recognizeHole(contour));
    expect(holes?.[1]?.diameter).toBeCloseTo(0.252 * 25.4, 6);
  });

  test('takes a diameter in inches', async () => {
    await openPanel({ units: 'in' });
    await tapCanvas({ x: 100, y: 100 });

    typeValue('Hole diameter', '3/8');

    expect(screen.getByText('Ø 0.375')).toBeOnTheScreen();
  });

  test('follows a drag', async () => {
    await openPanel();
    await tapCanvas({ x: 100, y: 100 });

    await dragOnCanvas([100, 120, 140].map((x) => ({ x, y: 100 })));

    expect(getFieldValue('From left')).toBe('140.00 mm');
  });

  test('cannot be typed off the part', async () => {
    await openPanel();
    await tapCanvas({ x: 100, y: 100 });

    typeValue('From left', '600');

    expect(screen.getByText('That is off the part.')).toBeOnTheScreen();
  });

  test('keeps its tool and its typed position when it crosses the edge of the part', async () => {
    await openPanel();
    await tapCanvas({ x: 100, y: 100 });

    typeValue('From bottom', '0.1');

    await screen.findByText(/^Lines cross/);
    expect(getFieldValue('From bottom')).toBe('0.10 mm');
  });

  test('can be deleted', async () => {
    await openPanel();
    await tapCanvas({ x: 100, y: 100 });

    pressButton('Delete hole');

    expect(screen.getByText(/· 2 contours$/)).toBeOnTheScreen();
  });

  test('is added as a slot where the part is tapped', async () => {
    await openPanel();
    openCadTool('Add slot');

    await tapCanvas({ x: 250, y: 180 });

    expect(['Slot length', 'From bottom'].map(getFieldValue)).toEqual(['18.00 mm', '180.00 mm']);
  });
});

describe('a typed length', () => {
  test('between two holes rescales the part', async () => {
    await openPanel();
    openCadTool('Measure');
    await tapCanvas({ x: 101, y: 100 });
    await tapCanvas({ x: 400, y: 99 });

    typeValue('Distance', '150');

    expect(await findOutlineSize()).toEqual({ width: 250, height: 150 });
  });

  test('calibrates an uncalibrated project', async () => {
    const { leaveEditor } = await openPanel({ vectorDocument: UNCALIBRATED_DOCUMENT });

    typeOverallWidth('50');

    expect(screen.getByText(/^0.100 mm\/px/)).toBeOnTheScreen();
    expect((await leaveEditor()).project.calibrated).toBe(true);
  });

  test('is one undo step, which removes the scale again', async () => {
    await openPanel({ vectorDocument: UNCALIBRATED_DOCUMENT });
    typeOverallWidth('50');

    pressButton('Undo');

    expect(screen.getByLabelText('Outline, 500 px wide and 300 px high')).toBeOnTheScreen();
  });

  test('stays when Calibration is skipped again', async () => {
    const { leaveEditor, storage, projectId } = await openPanel({
      vectorDocument: UNCALIBRATED_DOCUMENT,
    });
    typeOverallWidth('50');
    await leaveEditor();
    const { calibration } = UNCALIBRATED_DOCUMENT;

    await act(() =>
      storage.writer.commitEdit(
        projectId,
        storage.sourceImages.createCalibrationChange(projectId, 'single', calibration, null),
      ),
    );

    expect((await storage.projects.getProject(projectId)).calibrated).toBe(true);
  });
});

test('an axis from a pair of holes keeps the side of the first', async () => {
  const { leaveEditor } = await openPanel();
  openCadTool('Mirror repair');
  selectRadio('From a pair');
  await tapCanvas({ x: 100, y: 100 });
  await tapCanvas({ x: 400, y: 100 });

  pressButton('Mirror');

  expect((await leaveEditor()).savedDocument?.paths[0].contour.vertices).toHaveLength(4);
});

test('an axis through two points restores the chipped corner', async () => {
  const { leaveEditor } = await openPanel();
  openCadTool('Mirror repair');
  selectRadio('Two points');
  await tapCanvas({ x: 248, y: 2 });
  await tapCanvas({ x: 250, y: 150 });

  pressButton('Mirror');

  expect((await leaveEditor()).savedDocument?.paths[0].contour.vertices).toContainEqual({
    x: expect.closeTo(500, 6),
    y: expect.closeTo(300, 6),
    bulge: 0,
  });
});

describe('two taps around a chip', () => {
  async function bridgeChip() {
    const context = await openPanel();
    openCadTool('Bridge a gap');
    await tapCanvas({ x: 500, y: 220 });
    await tapCanvas({ x: 420, y: 300 });
    return context;
  }

  test('restore the corner', async () => {
    const { leaveEditor } = await bridgeChip();

    expect((await leaveEditor()).savedDocument?.paths[0].contour.vertices).toContainEqual({
      x: expect.closeTo(500, 6),
      y: expect.closeTo(300, 6),
      bulge: 0,
    });
  });

  test('and a change of shape are one undo step', async () => {
    await bridgeChip();
    selectRadio('Arc');

    pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

test('a corner is rounded to a typed radius', async () => {
  const { leaveEditor } = await openPanel();
  selectTab('Nodes');
  pressButton('Next node');
  pressButton('Round corner');

  applyEntry('Corner radius', '12');

  expect((await leaveEditor()).savedDocument?.paths[0].contour.vertices[0]).toEqual({
    x: expect.closeTo(0, 6),
    y: expect.closeTo(12, 6),
    bulge: expect.closeTo(Math.tan(Math.PI / 8), 6),
  });
});

test('a quarter turn exchanges width and height', async () => {
  await openPanel();
  openCadTool('Flip and rotate');

  pressButton('Rotate 90°');

  expect(await findOutlineSize()).toEqual({ width: 300, height: 500 });
});

test('router settings and the fit clearance are saved', async () => {
  const { leaveEditor } = await openPanel();
  selectTab('Kerf');
  selectRadio('Router');

  selectRadio('1/4″');
  fireEvent.press(screen.getByRole('switch', { name: 'Dogbones' }));
  typeValue('Fit clearance', '0.25');

  expect((await leaveEditor()).savedDocument).toMatchObject({
    router: { bitDiameterMm: 6.35, hasDogbones: true },
    fitClearanceMm: 0.25,
  });
});

describe('an edit that makes the outline cross itself', () => {
  async function crossOutline() {
    await openPanel();
    selectTab('Nodes');
    pressButton('Next node');
    typeValue('Y', '400');
    await screen.findByText(/^Lines cross at the red marks/);
  }

  test('is no longer reported after Undo', async () => {
    await crossOutline();

    pressButton('Undo');

    await waitFor(() => expect(screen.queryByText(/^Lines cross/)).not.toBeOnTheScreen());
  });

  test('is exported only after the user allows it', async () => {
    await crossOutline();
    pressButton('Export');
    expect(await screen.findByRole('button', { name: 'Save to files' })).toBeDisabled();

    pressButton('Allow');

    expect(screen.getByRole('button', { name: 'Save to files' })).toBeEnabled();
  });
});
