import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import ownerConfig from '../../../../owner.config.json';
import { pressEnabledButton, pressEnabledControl } from '../../../../test/support/controlActions';
import {
  createTestServices,
  renderWithProviders,
  type TestServices,
} from '../../../../test/support/renderWithProviders';
import { recordExports } from '../../../../test/support/subscriptionFixtures';
import { PaywallScreen } from './PaywallScreen';

const SUBSCRIBE_LABEL = /^Subscribe for/;
let services: TestServices;
let store: TestServices['platform']['subscriptions'];

function renderPaywall() {
  return renderWithProviders(<PaywallScreen onClose={jest.fn()} />, services);
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  services = await createTestServices();
  store = services.platform.subscriptions;
});

test('three plans show the store’s prices', async () => {
  await renderPaywall();

  const plans = await screen.findAllByRole('radio');

  expect(plans.map((plan) => plan.props.accessibilityLabel)).toEqual([
    'Yearly, $29.99',
    'Monthly, $5.99',
    'Weekly, $2.49',
  ]);
});

test('the yearly plan states its price for a month', async () => {
  await renderPaywall();

  expect(await screen.findByText('$2.50 a month')).toBeOnTheScreen();
});

test('the renewal terms follow the chosen plan', async () => {
  await renderPaywall();

  await pressEnabledControl('radio', /^Weekly/);

  expect(screen.getByText(/^Renews automatically at \$2\.49 a week/)).toBeOnTheScreen();
});

test('a used allowance is given as the reason', async () => {
  await recordExports(services.storage, 5);
  await renderPaywall();

  expect(await screen.findByText(/^Today’s 5 free exports are used/)).toBeOnTheScreen();
});

test('a purchase caches the chosen plan', async () => {
  await renderPaywall();

  await pressEnabledControl('radio', /^Monthly/);
  await pressEnabledButton(SUBSCRIBE_LABEL);

  await screen.findByText('Pro is active');
  expect(services.storage.entitlement.getEntitlement()).toMatchObject({
    isPro: true,
    plan: 'monthly',
  });
});

test('a double tap starts one purchase', async () => {
  const purchase = jest.spyOn(store, 'purchase');
  await renderPaywall();
  const button = await screen.findByRole('button', { name: SUBSCRIBE_LABEL });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('the plan cannot change during a purchase', async () => {
  await renderPaywall();
  await screen.findAllByRole('radio');
  store.delayMs = Infinity;

  await pressEnabledButton(SUBSCRIBE_LABEL);

  expect(screen.getByRole('radio', { name: /^Weekly/ })).toBeDisabled();
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store couldn’t complete the purchase. Try again.'],
  ['pending', 'Purchase pending'],
] as const)('a %s purchase shows "%s" and leaves the user free', async (outcome, message) => {
  store.purchaseOutcome = outcome;
  await renderPaywall();

  await pressEnabledButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(services.storage.entitlement.getEntitlement()).toBeNull();
});

test('"Try again" loads the plans after a failure', async () => {
  store.isFailing = true;
  await renderPaywall();
  await screen.findByText('Plans unavailable, try again');
  store.isFailing = false;

  await pressEnabledButton('Try again');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test('after Restore finds a subscription, no plan is offered', async () => {
  await renderPaywall();
  store.setIsPro(true);

  await pressEnabledButton('Restore purchases');

  await screen.findByText('Pro is active');
  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  [false, 'This store account has no subscription'],
  [true, 'Couldn’t reach the store. Try again.'],
])('Restore with isFailing %s shows "%s"', async (isFailing, message) => {
  store.isFailing = isFailing;
  await renderPaywall();

  await pressEnabledButton('Restore purchases');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('Restore shows no message when the user dismisses the sign-in prompt', async () => {
  const restore = jest.spyOn(store, 'restore').mockResolvedValue(null);
  await renderPaywall();

  await pressEnabledButton('Restore purchases');

  await waitFor(() => expect(restore).toHaveBeenCalled());
  await act(() => restore.mock.results[0].value);
  expect(screen.queryByText(/no subscription|Couldn’t reach/)).toBeNull();
});

test.each([
  ['Terms', ownerConfig.termsUrl],
  ['Privacy', ownerConfig.privacyUrl],
])('%s opens %s', async (label, url) => {
  await renderPaywall();

  await pressEnabledControl('link', label);

  expect(services.platform.system.openUrl).toHaveBeenCalledWith(url);
});
