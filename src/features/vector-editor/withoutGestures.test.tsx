import { screen } from '@testing-library/react-native';

import {
  getFieldValue,
  pressButton,
  selectRadio,
  selectTab,
  typeValue,
} from '../../../test/support/controlActions';
import { findControlViolations } from '../../../test/support/controlAudit';
import { openPanel } from '../../../test/support/panelProject';
import { findOutlineSize, openCadTool } from '../../../test/support/vectorEditorActions';

function pressButtons(...names: string[]): void {
  names.forEach((name) => pressButton(name));
}

async function openToolWithCursor(name: string) {
  const context = await openPanel();
  openCadTool(name);
  pressButton('Pick with buttons');
  return context;
}

describe('the cursor', () => {
  test('names its feature and position', async () => {
    await openToolWithCursor('Measure');

    pressButton('Next point');

    expect(screen.getByLabelText('Edge 1 of contour 1. X 250.0 mm, Y 0.0 mm')).toBeOnTheScreen();
  });

  test('measures between two holes', async () => {
    await openToolWithCursor('Measure');

    pressButtons('Next contour', 'Pick', 'Next point', 'Pick');

    expect(getFieldValue('Distance')).toBe('300.00 mm');
  });

  test('measures from an edge at a right angle', async () => {
    await openToolWithCursor('Measure');

    pressButtons('Next point', 'Pick', 'Next contour', 'Pick');

    expect(getFieldValue('Distance')).toBe('100.00 mm');
  });

  test('bridges a gap', async () => {
    const { leaveEditor } = await openToolWithCursor('Bridge a gap');

    pressButtons('Next point', 'Next point', 'Pick', 'Next point', 'Next point', 'Pick');

    expect((await leaveEditor()).savedDocument?.paths[0].contour.vertices).toHaveLength(4);
  });

  test('makes a slanted edge level', async () => {
    const { leaveEditor } = await openToolWithCursor('Flip and rotate');

    pressButtons('Next point', 'Next point', 'Pick');

    const vertices = (await leaveEditor()).savedDocument?.paths[0].contour.vertices ?? [];
    expect(vertices[2].y).toBeCloseTo(vertices[3].y, 6);
  });

  test('places a mirror axis between two holes', async () => {
    const { leaveEditor } = await openPanel();
    openCadTool('Mirror repair');
    selectRadio('From a pair');

    pressButtons('Pick with buttons', 'Next contour', 'Pick', 'Next point', 'Pick', 'Mirror');

    expect((await leaveEditor()).savedDocument?.paths[0].contour.vertices).toHaveLength(4);
  });

  test('places a mirror axis through two nodes', async () => {
    await openPanel();
    openCadTool('Mirror repair');
    selectRadio('Two points');

    pressButtons('Pick with buttons', 'Pick', 'Next point', 'Next point', 'Pick', 'Mirror');

    expect(await findOutlineSize()).toEqual({ width: 500, height: 600 });
  });

  test('adds a hole at a typed position', async () => {
    await openToolWithCursor('Add hole');
    typeValue('From left', '40');
    typeValue('From bottom', '220');

    pressButton('Pick');

    expect(['Hole diameter', 'From left', 'From bottom'].map(getFieldValue)).toEqual([
      '6.00 mm',
      '40.00 mm',
      '220.00 mm',
    ]);
  });

  test('adds no hole off the part, and says so', async () => {
    await openToolWithCursor('Add hole');
    typeValue('From left', '-40');

    pressButton('Pick');

    expect(screen.getByText('That is off the part.')).toBeOnTheScreen();
  });

  test.each(['Measure', 'Add hole'])('has labelled 44 pt controls in %s', async (toolName) => {
    await openToolWithCursor(toolName);

    expect(findControlViolations()).toEqual([]);
  });

  test('stays on for the next tool', async () => {
    await openToolWithCursor('Measure');
    pressButton('Done');

    openCadTool('Bridge a gap');

    expect(screen.getByText('Node 1 of contour 1')).toBeOnTheScreen();
  });
});

test('a typed bend turns the next edge into an arc', async () => {
  await openPanel();
  selectTab('Nodes');
  pressButton('Next node');

  typeValue('Bend', '25');

  expect(await findOutlineSize()).toEqual({ width: 500, height: 325 });
});

test('a hole opens from the list of contours', async () => {
  await openPanel();
  selectTab('Contours');

  pressButtons('Contour 3', 'Edit hole');

  expect(getFieldValue('Hole diameter')).toBe('6.50 mm');
});
