import { screen } from '@testing-library/react-native';
import { Keyboard, Platform, StatusBar } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createModel } from '../src/core/presets/parametricModel';
import { pressButton, pressEnabledButton, selectTab } from './support/controlActions';
import { listNativeScreens } from './support/listNativeScreens';
import { measureBottomPanel } from './support/measureBottomPanel';
import { openMeshCapture, openStlProject } from './support/meshEditorActions';
import { createCubeTriangles, formatAsciiStl } from './support/meshFixtures';
import { openProjectMenu } from './support/openProjectMenu';
import { openParametricProject } from './support/parametricEditorActions';
import { pressAndroidBack } from './support/pressAndroidBack';
import { renderApp } from './support/renderApp';
import { createTestServices } from './support/renderWithProviders';
import { storeVectorProject } from './support/storedVectorProject';
import { openCadTool, openVectorEditor } from './support/vectorEditorActions';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

function getTopScreenProps() {
  return listNativeScreens().at(-1)?.props;
}

function listStatusBarStyles(): string[] {
  return screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);
}

describe('the status bar', () => {
  test('is light over the camera, whatever the screen below it shows', async () => {
    await openMeshCapture();

    expect(listStatusBarStyles()).toEqual(['light-content']);
  });

  test('is dark again on a light Home', async () => {
    await openMeshCapture();

    await pressEnabledButton('Close');

    expect(listStatusBarStyles()).toEqual(['dark-content']);
  });
});

test.each([
  { isMotionReduced: false, expectedAnimation: 'slide_from_bottom' },
  { isMotionReduced: true, expectedAnimation: 'fade' },
])(
  'Capture enters with $expectedAnimation when isMotionReduced is $isMotionReduced',
  async ({ isMotionReduced, expectedAnimation }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    await openMeshCapture();

    expect(getTopScreenProps()?.stackAnimation).toBe(expectedAnimation);
  },
);

test('a toast ignores the panel of a covered screen', async () => {
  const services = await createTestServices();
  await storeVectorProject(services.storage);
  await renderApp(services);
  await screen.findByRole('button', { name: 'Plate' });
  measureBottomPanel({ contentHeight: 200 });
  await pressEnabledButton('Settings');

  await pressEnabledButton('Restore purchases');

  // The home indicator's inset is 34 pt.
  expect(await screen.findByTestId('toast')).toHaveStyle({ bottom: 34 });
});

test('a project’s menu closes the keyboard of the search', async () => {
  const services = await createTestServices();
  await storeVectorProject(services.storage);
  await renderApp(services);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openProjectMenu('Plate');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  describe('the back swipe', () => {
    test.each([
      ['the Vector Editor', () => openVectorEditor()],
      ['the Mesh Editor', () => openStlProject(formatAsciiStl(createCubeTriangles(40)))],
      ['the Parametric Editor', () => openParametricProject(createModel('flange'))],
      [
        'Calibration',
        async () => {
          await renderApp();
          await pressEnabledButton(/Try a sample/);
          await screen.findByText('Card found');
        },
      ],
    ])('is off in %s', async (_, openScreen) => {
      await openScreen();

      expect(getTopScreenProps()?.gestureEnabled).toBe(false);
    });

    test('is on in Settings', async () => {
      await renderApp();
      await pressEnabledButton('Settings');

      expect(getTopScreenProps()?.gestureEnabled).not.toBe(false);
    });
  });
}

if (Platform.OS === 'android') {
  describe('back', () => {
    test('closes a numeric entry and keeps the editor open', async () => {
      await openVectorEditor();
      selectTab('Kerf');
      pressButton('Kerf width');

      await pressAndroidBack();

      expect(screen.getByRole('tab', { name: 'Kerf' })).toBeSelected();
    });

    test('closes a CAD tool and keeps the editor open', async () => {
      await openVectorEditor();
      openCadTool('Add hole');

      await pressAndroidBack();

      expect(screen.getByRole('button', { name: 'Tools' })).toBeOnTheScreen();
    });

    test('closes an entry before the tool that opened it', async () => {
      await openVectorEditor();
      openCadTool('Flip and rotate');
      pressButton('Any angle');

      await pressAndroidBack();

      expect(screen.getByRole('button', { name: 'Any angle' })).toBeOnTheScreen();
    });

    test('closes the editor when nothing is open in it', async () => {
      await openVectorEditor();

      await pressAndroidBack();

      expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
    });
  });
}
