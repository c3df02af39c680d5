import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { BottomSheet } from './BottomSheet';
import { Screen } from './Screen';
import { Text } from './Text';

function renderOpenSheet(onClose = jest.fn()) {
  const sheet = (
    <BottomSheet isOpen title="Sheet" onClose={onClose}>
      <Text>Sheet content</Text>
    </BottomSheet>
  );
  return renderWithProviders(
    <Screen overlays={sheet}>
      <Text>Screen content</Text>
    </Screen>,
  );
}

afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the screen below it from screen readers', async () => {
  await renderOpenSheet();

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

test('Android back closes the sheet and goes no further', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderOpenSheet(onClose);

  const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});
