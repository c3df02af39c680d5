import { useLingui } from '@lingui/react/macro';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { changeAppState } from '../../test/support/changeAppState';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { PlatformContext } from '../platform/PlatformContext';
import { AppearanceProvider } from './AppearanceProvider';

function Title() {
  const { t } = useLingui();
  return <Text>{t`Projects`}</Text>;
}

async function renderOnGermanPhone(languageCode: string | null) {
  const platform = await createTestPlatform();
  platform.system.getLocales.mockReturnValue(['de-DE']);
  render(
    <PlatformContext value={platform}>
      <AppearanceProvider languageCode={languageCode}>
        <Title />
      </AppearanceProvider>
    </PlatformContext>,
  );
  return platform;
}

test('without a chosen language, the app uses the phone’s', async () => {
  await renderOnGermanPhone(null);

  expect(screen.getByText('Projekte')).toBeOnTheScreen();
});

test('a chosen language overrides the phone’s', async () => {
  await renderOnGermanPhone('tr');

  expect(screen.getByText('Projeler')).toBeOnTheScreen();
});

test('a change of the phone’s language applies on return to the foreground', async () => {
  const platform = await renderOnGermanPhone(null);

  platform.system.getLocales.mockReturnValue(['fr-FR']);
  await changeAppState('active');

  expect(screen.getByText('Projets')).toBeOnTheScreen();
});
