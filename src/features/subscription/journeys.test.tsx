import { act, screen } from '@testing-library/react-native';

import { pressEnabledButton, pressEnabledControl } from '../../../test/support/controlActions';
import { changeAppState } from '../../../test/support/changeAppState';
import { renderApp } from '../../../test/support/renderApp';
import { createTestServices } from '../../../test/support/renderWithProviders';
import {
  createPlateServices,
  enableAirplaneMode,
  openPlateExport,
  storeProCheck,
} from '../../../test/support/subscriptionFixtures';
import { FREE_ENTITLEMENT } from '../../platform/subscription/SubscriptionService';

test('after a purchase the user is back at the export, with its format still chosen', async () => {
  const services = await createPlateServices({ exportCount: 5 });
  await openPlateExport(services);
  await pressEnabledControl('radio', 'SVG');
  await pressEnabledButton('Save to files');

  await pressEnabledButton(/^Subscribe for/);
  await pressEnabledButton('Continue');
  await pressEnabledButton('Save to files');

  expect(await screen.findByText(/^Saved .*\.svg/)).toBeOnTheScreen();
});

test('a store that never answers delays neither the launch nor an export', async () => {
  const services = await createPlateServices();
  services.platform.subscriptions.delayMs = Infinity;
  await openPlateExport(services);

  await pressEnabledButton('Save to files');

  expect(await screen.findByText(/^Saved /)).toBeOnTheScreen();
});

test('a Pro user who has been offline for 8 days is treated as free', async () => {
  const services = await createTestServices();
  await storeProCheck(services, 8);
  enableAirplaneMode(services);
  await renderApp(services);

  await pressEnabledButton('Settings');

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

describe('while a subscriber has Settings open', () => {
  async function openSubscriberSettings() {
    const { platform } = await createTestServices();
    platform.subscriptions.setIsPro(true);
    await renderApp({ platform });
    await pressEnabledButton('Settings');
    await screen.findByText('Pro, yearly');
    return platform.subscriptions;
  }

  test('a return to the foreground finds that the subscription has ended', async () => {
    const subscriptions = await openSubscriberSettings();
    subscriptions.entitlement = FREE_ENTITLEMENT;

    await changeAppState('active');

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  test('a refund that the store reports ends Pro', async () => {
    const subscriptions = await openSubscriberSettings();

    await act(async () => subscriptions.setIsPro(false));

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });
});
