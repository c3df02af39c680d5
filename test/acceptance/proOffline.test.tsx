import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/controlActions';
import {
  createPlateServices,
  enableAirplaneMode,
  openPlateExport,
  storeProCheck,
} from '../support/subscriptionFixtures';

test('Acceptance check 9: a Pro user in airplane mode, checked 2 days ago, exports and sees no ad', async () => {
  // A free user would be refused a sixth export, and an interstitial would be due after it.
  const services = await createPlateServices({ exportCount: 5 });
  await storeProCheck(services, 2);
  enableAirplaneMode(services);
  await openPlateExport(services);

  pressButton('Save to files');

  await screen.findByText(/^Saved /);
  const { sharing, ads, adDialogs } = services.platform;
  expect(sharing.saveFile).toHaveBeenCalledTimes(1);
  expect(adDialogs.showInterstitial).not.toHaveBeenCalled();
  expect(ads.isInitialized).toBe(false);
});
