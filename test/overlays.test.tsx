import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { UnsupportedEngineHost } from '../dev/UnsupportedEngineHost';
import { pressButton, pressControl, pressEnabledButton, typeValue } from './support/controlActions';
import { findControlViolations, listExposedControlLabels } from './support/controlAudit';
import { createTestPlatform } from './support/createTestPlatform';
import { listNativeScreens } from './support/listNativeScreens';
import {
  getViewPhotoPath,
  importView,
  openMeshCapture,
  openPhotoProject,
} from './support/meshEditorActions';
import { chooseMenuItem, openProjectMenu } from './support/openProjectMenu';
import { pressAndroidBack } from './support/pressAndroidBack';
import { renderApp } from './support/renderApp';
import { createTestServices } from './support/renderWithProviders';
import { PLATE_DOCUMENT, storeVectorProject } from './support/storedVectorProject';
import { SQUARE_PHOTO_DATA } from './support/storePhotoProject';
import { openVectorEditor } from './support/vectorEditorActions';

async function openHome(): Promise<void> {
  const services = await createTestServices();
  await storeVectorProject(services.storage);
  await renderApp(services);
  await screen.findByRole('button', { name: 'Plate' });
}

async function openMenu(): Promise<void> {
  await openHome();
  await openProjectMenu('Plate');
}

async function chooseOnHome(itemName: string): Promise<void> {
  await openHome();
  await chooseMenuItem('Plate', itemName);
}

async function pressButtons(...names: readonly string[]): Promise<void> {
  for (const name of names) {
    await pressEnabledButton(name);
  }
}

async function pressInSettings(...names: readonly string[]): Promise<void> {
  await renderApp();
  await pressButtons('Settings', ...names);
}

async function pressInEditor(...names: readonly string[]): Promise<void> {
  await openVectorEditor();
  await pressButtons(...names);
}

/** The steps that open each sheet or menu from a launch, by its accessibility label. */
const OPENERS: Readonly<Record<string, () => Promise<void>>> = {
  Plate: openMenu,
  'Rename project': () => chooseOnHome('Rename'),
  'Back up': () => chooseOnHome('Back up'),
  'Delete this project?': () => chooseOnHome('Delete'),
  'New project': async () => {
    await openHome();
    await pressEnabledButton('New');
  },
  Language: () => pressInSettings('Language'),
  Appearance: () => pressInSettings('Appearance'),
  'Default kerf': () => pressInSettings('Default kerf'),
  '@babel/runtime': () => pressInSettings('Open-source licences', '@babel/runtime'),
  'Make it 3D': () => pressInEditor('Make 3D'),
  'Measure before you cut': () => pressInEditor('Export', 'Share'),
  'Trace again?': async () => {
    await openVectorEditor({ ...PLATE_DOCUMENT, hasManualEdits: true }, SQUARE_PHOTO_DATA);
    pressButton('Increase Threshold');
  },
  'Leave without saving?': async () => {
    const { platform } = await openVectorEditor();
    platform.setDiskFull(true);
    pressControl('tab', 'Kerf');
    typeValue('Kerf width', '0.2');
    await pressEnabledButton('Back');
  },
  'Tracing and export are blocked': async () => {
    await renderApp({
      platform: { ...(await createTestPlatform()), EngineHost: UnsupportedEngineHost },
    });
  },
  'Smart cut-out': async () => {
    await openPhotoProject({ front: getViewPhotoPath('front'), top: getViewPhotoPath('top') });
    await screen.findByLabelText(/^3D model, /);
    await pressButtons('Top view', 'Smart cut-out');
  },
  'Front view': async () => {
    await importView(await openMeshCapture(), 1);
    await pressEnabledButton('Front view');
  },
};

function queryOverlay(label: string): ReactTestInstance | undefined {
  return screen
    .queryAllByLabelText(label)
    .find(({ props }) => ['dialog', 'menu'].includes(props.role));
}

async function openOverlay(label: string): Promise<ReactTestInstance> {
  await OPENERS[label]();
  return waitFor(() => {
    const overlay = queryOverlay(label);
    if (overlay === undefined) {
      throw new Error(`No open sheet or menu has the label "${label}"`);
    }
    return overlay;
  });
}

describe.each(Object.keys(OPENERS))('the overlay “%s”', (label) => {
  test('has a role, a label, a state and a 44 pt target for every control', async () => {
    await openOverlay(label);

    expect(findControlViolations()).toEqual([]);
  });

  test('hides the screen behind it from screen readers', async () => {
    const overlay = await openOverlay(label);

    expect(listExposedControlLabels(overlay)).toEqual([]);
  });

  test('closes on the system’s back action and leaves its screen open', async () => {
    const overlay = await openOverlay(label);
    const screenCount = listNativeScreens().length;

    await (Platform.OS === 'android'
      ? pressAndroidBack()
      : act(async () => fireEvent(overlay, 'accessibilityEscape')));

    expect(queryOverlay(label)).toBeUndefined();
    expect(listNativeScreens().length).toBe(screenCount);
  });
});
