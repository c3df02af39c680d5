import { act, screen, waitFor } from '@testing-library/react-native';

import { pressEnabledButton } from '../../../test/support/controlActions';
import { renderApp } from '../../../test/support/renderApp';
import { createTestServices, type TestServices } from '../../../test/support/renderWithProviders';
import { createPlateServices, openPlateExport } from '../../../test/support/subscriptionFixtures';
import { findOutlineSize } from '../../../test/support/vectorEditorActions';

const BANNER_TEXT = 'Ad';

async function launchToProjects(services: TestServices) {
  await renderApp(services);
  await screen.findByRole('button', { name: /^Plate/ });
}

async function saveExport() {
  await pressEnabledButton('Save to files');
  await screen.findByText(/^Saved /);
}

describe('the banner', () => {
  test('is removed while a project is edited', async () => {
    await launchToProjects(await createPlateServices());
    await screen.findByText(BANNER_TEXT);

    await pressEnabledButton(/^Plate/);
    await findOutlineSize();

    expect(screen.queryByText(BANNER_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  test('is absent from the empty Home', async () => {
    const { platform } = await renderApp(await createTestServices());

    await screen.findByText('No projects yet');
    await waitFor(() => expect(platform.ads.isInitialized).toBe(true));

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('is removed when the connection is lost', async () => {
    const services = await createPlateServices();
    await launchToProjects(services);
    await screen.findByText(BANNER_TEXT);

    await act(async () => services.platform.network.setIsOnline(false));

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('appears when a launch without a connection gains one', async () => {
    const services = await createPlateServices();
    services.platform.network.setIsOnline(false);
    await launchToProjects(services);

    await act(async () => services.platform.network.setIsOnline(true));

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('is removed when the user becomes Pro', async () => {
    const services = await createPlateServices();
    await launchToProjects(services);
    await screen.findByText(BANNER_TEXT);

    await act(async () => services.platform.subscriptions.setIsPro(true));

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

describe('the SDK', () => {
  test('is not contacted for a subscriber who has reinstalled the app', async () => {
    const { platform } = await createTestServices();
    const gatherConsent = jest.spyOn(platform.ads, 'gatherConsent');
    platform.subscriptions.setIsPro(true);
    platform.subscriptions.delayMs = 200;
    await renderApp({ platform });

    await pressEnabledButton('Settings');
    await screen.findByText('Pro, yearly');

    expect(gatherConsent).not.toHaveBeenCalled();
    expect(platform.ads.isInitialized).toBe(false);
  });

  test('does not start while the consent status forbids ad requests', async () => {
    const { platform } = await createTestServices();
    platform.ads.consentStatus = { canRequestAds: false, answer: 'denied', canChange: true };
    await renderApp({ platform });

    await pressEnabledButton('Settings');
    await screen.findByText('Declined');

    expect(platform.ads.isInitialized).toBe(false);
  });
});

describe('the interstitial', () => {
  test.each([
    [2, 0],
    [3, 1],
    [4, 0],
  ])('after export number %d appears %d times', async (exportNumber, expectedCount) => {
    const services = await createPlateServices({ exportCount: exportNumber - 1 });
    await openPlateExport(services);

    await saveExport();

    expect(services.platform.adDialogs.showInterstitial).toHaveBeenCalledTimes(expectedCount);
  });

  test('opens only after the export is logged', async () => {
    const services = await createPlateServices({ exportCount: 2 });
    let countAtOpening = 0;
    services.platform.adDialogs.showInterstitial.mockImplementation(async () => {
      countAtOpening = await services.storage.exportLog.countExportsToday();
    });
    await openPlateExport(services);

    await saveExport();

    expect(countAtOpening).toBe(3);
  });

  test('is skipped offline, although it has loaded', async () => {
    const services = await createPlateServices({ exportCount: 2 });
    await openPlateExport(services);
    await act(async () => services.platform.network.setIsOnline(false));

    await saveExport();

    expect(services.platform.adDialogs.showInterstitial).not.toHaveBeenCalled();
  });
});

test('a changed consent answer is copied to the preferences', async () => {
  const { platform } = await renderApp();
  platform.adDialogs.askForConsent.mockResolvedValue(false);
  await pressEnabledButton('Settings');
  await screen.findByText('Allowed');

  await pressEnabledButton('Ad consent');
  await screen.findByText('Declined');

  const rows = await platform.database.queryRows({ sql: 'SELECT * FROM preferences' });
  expect(rows).toEqual([{ name: 'adConsent', value_json: '"denied"' }]);
});
