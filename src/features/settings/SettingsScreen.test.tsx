import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import licenceCatalog from '../../../assets/licences.json';
import { pressEnabledButton, pressEnabledControl } from '../../../test/support/controlActions';
import { renderApp } from '../../../test/support/renderApp';
import { createTestServices, type TestServices } from '../../../test/support/renderWithProviders';
import { storeVectorProject } from '../../../test/support/storedVectorProject';
import { recordExports } from '../../../test/support/subscriptionFixtures';
import { openStorage } from '../../storage/Storage';

let services: TestServices;

async function openSettings() {
  await renderApp(services);
  await pressEnabledButton('Settings');
  await screen.findByText('Defaults');
}

async function applyKerf(text: string) {
  await pressEnabledButton('Default kerf');
  fireEvent.changeText(screen.getByLabelText('Kerf width'), text);
  await pressEnabledButton('Apply');
}

/** Waits until a new launch would read `expected`. */
function expectStoredPreferences(expected: object) {
  return waitFor(async () => {
    const { preferences } = await openStorage(services.platform);
    expect(preferences.getPreferences()).toMatchObject(expected);
  });
}

beforeEach(async () => {
  services = await createTestServices();
});

test('a chosen language is stored', async () => {
  await openSettings();

  await pressEnabledButton('Language');
  // A query by role would also match the first choice, whose detail names the phone's language.
  await act(async () => fireEvent.press(screen.getByLabelText('English')));

  await expectStoredPreferences({ language: 'en' });
});

test('a chosen appearance reaches the native views at once', async () => {
  await openSettings();

  await pressEnabledButton('Appearance');
  await pressEnabledControl('radio', 'Dark');

  await waitFor(() =>
    expect(services.platform.system.setColorScheme).toHaveBeenLastCalledWith('dark'),
  );
});

test('a stored appearance is applied at launch', async () => {
  await services.storage.preferences.updatePreferences({ appearance: 'dark' });

  await renderApp(services);

  expect(services.platform.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('after inches are chosen, a project opens in inches', async () => {
  await storeVectorProject(services.storage);
  await openSettings();

  await pressEnabledControl('radio', 'in');
  await pressEnabledButton('Back');
  await pressEnabledButton(/^Plate/);

  expect(await screen.findByLabelText(/^Outline, 1\.969 in/)).toBeOnTheScreen();
});

test('a default kerf typed in inches is stored in millimetres', async () => {
  await services.storage.preferences.updatePreferences({ units: 'in' });
  await openSettings();

  await applyKerf('0.01');

  await expectStoredPreferences({ defaultKerfMm: expect.closeTo(0.254) });
});

test('a default kerf above the limit is refused', async () => {
  await openSettings();

  await applyKerf('3');

  expect(screen.getByText('Enter a value from 0 mm to 2 mm.')).toBeOnTheScreen();
});

test('on a full disk the kerf sheet shows the failure and keeps its text', async () => {
  await openSettings();
  await screen.findByText('Allowed');
  services.platform.setDiskFull(true);

  await applyKerf('0.2');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kerf width')).toHaveDisplayValue('0.2');
});

test('on a full disk the units show the failure and stay unchanged', async () => {
  await openSettings();
  await screen.findByText('Allowed');
  services.platform.setDiskFull(true);

  await pressEnabledControl('radio', 'in');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'mm' })).toBeChecked();
});

test('a free user sees the remaining exports', async () => {
  await recordExports(services.storage, 2);
  await openSettings();

  expect(await screen.findByText('3 of 5 free exports left today')).toBeOnTheScreen();
});

test('Manage opens the store’s subscription page', async () => {
  const { subscriptions, system } = services.platform;
  subscriptions.setIsPro(true);
  await openSettings();

  await pressEnabledButton('Manage');

  expect(system.openUrl).toHaveBeenCalledWith(subscriptions.managementUrl);
});

test('the licences name Open CASCADE and the LGPL', async () => {
  await openSettings();

  await pressEnabledButton('Open-source licences');

  expect(await screen.findByText(/Open CASCADE Technology.*LGPL/)).toBeOnTheScreen();
});

test('Open CASCADE is listed with its exception and the text of the LGPL', () => {
  const { textIndices } = licenceCatalog.packages.find(({ name }) => name.includes('CASCADE'));

  expect(textIndices.map((index) => licenceCatalog.texts[index])).toEqual([
    expect.stringMatching(/^Open CASCADE exception/),
    expect.stringMatching(/^GNU LESSER GENERAL PUBLIC LICENSE Version 2\.1/),
  ]);
});

test('a package opens its licence text', async () => {
  await openSettings();
  await pressEnabledButton('Open-source licences');

  await pressEnabledButton('@expo-google-fonts/ibm-plex-sans');

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
