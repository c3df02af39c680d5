import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createModel } from '../src/core/presets/parametricModel';
import {
  getFieldValue,
  pressButton,
  pressEnabledButton,
  selectTab,
  typeValue,
} from './support/controlActions';
import { findControlViolations } from './support/controlAudit';
import { createTestPlatform } from './support/createTestPlatform';
import { openMeshCapture, openStlProject } from './support/meshEditorActions';
import { createCubeTriangles, formatAsciiStl } from './support/meshFixtures';
import { findModelSize, openParametricProject } from './support/parametricEditorActions';
import { renderApp } from './support/renderApp';
import { PLATE_DOCUMENT } from './support/storedVectorProject';
import { SQUARE_PHOTO_DATA } from './support/storePhotoProject';
import { openVectorEditor } from './support/vectorEditorActions';

function findViolationsInEveryTab(): string[] {
  const tabNames = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
  return tabNames.flatMap((tabName) => {
    selectTab(tabName);
    return findControlViolations();
  });
}

// A screen stays mounted below the next one, so each audit also covers the screens that lead to it.
describe('every control has a role, a label, its state and a 44 pt target', () => {
  test('on the empty Home, Settings and the Paywall', async () => {
    await renderApp();
    await pressEnabledButton('Settings');
    await pressEnabledButton('Get Pro');
    await screen.findByText('Yearly');

    expect(findControlViolations()).toEqual([]);
  });

  test.each(['Model files', 'Back up and restore', 'Open-source licences'])(
    'in %s',
    async (name) => {
      await renderApp();
      await pressEnabledButton('Settings');
      await pressEnabledButton(name);
      await screen.findByRole('heading', { name });

      expect(findControlViolations()).toEqual([]);
    },
  );

  test('in Capture', async () => {
    await openMeshCapture();
    await screen.findByRole('button', { name: /gallery/i });

    expect(findControlViolations()).toEqual([]);
  });

  test('on Home and in the Vector Editor', async () => {
    await openVectorEditor(PLATE_DOCUMENT, SQUARE_PHOTO_DATA);

    expect(findViolationsInEveryTab()).toEqual([]);
  });

  test('in the CAD tools', async () => {
    await openVectorEditor();
    selectTab('Contours');
    pressButton('Tools');

    expect(findControlViolations()).toEqual([]);
  });

  test('in Calibration', async () => {
    await renderApp();
    await pressEnabledButton(/Try a sample/);
    await screen.findByText('Card found');

    expect(findControlViolations()).toEqual([]);
  });

  test('in Export', async () => {
    await openVectorEditor();
    pressButton('Export');
    await screen.findByText('ZIP pack');

    expect(findControlViolations()).toEqual([]);
  });

  test('in the Mesh Editor', async () => {
    await openStlProject(formatAsciiStl(createCubeTriangles(40)));

    expect(findViolationsInEveryTab()).toEqual([]);
  });

  test('in the Parametric Editor', async () => {
    await openParametricProject(createModel('enclosure'));

    expect(findViolationsInEveryTab()).toEqual([]);
  });
});

test('a failed start is announced', async () => {
  const platform = await createTestPlatform();
  platform.database.isUnreadable = true;

  await renderApp({ platform });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Couldn’t open your projects',
  );
});

test('an invalid value is announced', async () => {
  await openParametricProject(createModel('enclosure', { widthMm: 40 }));

  pressButton('Wall');
  typeValue('Wall', '25');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^The wall must be under half of the narrower side\./),
  );
});

describe('without a drag', () => {
  test('a node can be selected and moved', async () => {
    await openVectorEditor();
    selectTab('Nodes');

    pressButton('Next node');
    typeValue('X', '-5');

    expect(getFieldValue('X')).toMatch(/^.5\.00 mm$/);
  });

  test('a screen reader can change a dimension with the slider', async () => {
    await openParametricProject(createModel('enclosure', { widthMm: 40 }));

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await findModelSize('40.1 mm wide')).toMatch(/^40\.1 mm wide/);
  });
});
