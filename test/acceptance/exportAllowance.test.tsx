import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/controlActions';
import { createPlateServices, openPlateExport } from '../support/subscriptionFixtures';

test('Acceptance check 8: a free user’s sixth export of the day opens the Paywall and writes no file', async () => {
  const services = await createPlateServices({ exportCount: 5 });
  await openPlateExport(services);

  pressButton('Save to files');

  expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  expect(services.platform.sharing.saveFile).not.toHaveBeenCalled();
  expect(await services.storage.exportLog.countExportsToday()).toBe(5);
});
