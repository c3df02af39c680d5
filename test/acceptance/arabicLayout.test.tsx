import { fireEvent, screen } from '@testing-library/react-native';

import { pressEnabledButton } from '../support/controlActions';
import { renderApp } from '../support/renderApp';

test('Acceptance check 11: with the language set to Arabic, Home is mirrored and in Arabic', async () => {
  await renderApp();
  await pressEnabledButton('Settings');
  await pressEnabledButton('Language');
  expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'ltr' });

  fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));
  await pressEnabledButton('رجوع');

  expect(await screen.findByRole('heading', { name: 'المشاريع' })).toHaveStyle({
    writingDirection: 'rtl',
  });
  expect(screen.getByText('لا مشاريع بعد')).toBeOnTheScreen();
  expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' });
  expect(screen.queryAllByText(/[a-z]/)).toEqual([]);
});
