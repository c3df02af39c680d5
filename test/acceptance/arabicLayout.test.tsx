import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('Acceptance check 11: with the language set to Arabic, Home is mirrored and in Arabic', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Language' }));
  expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'ltr' });

  fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));
  fireEvent.press(await screen.findByRole('button', { name: 'رجوع' }));

  expect(await screen.findByRole('heading', { name: 'المشاريع' })).toHaveStyle({
    writingDirection: 'rtl',
  });
  expect(screen.getByText('لا مشاريع بعد')).toBeOnTheScreen();
  expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' });
  expect(screen.queryAllByText(/[a-z]/)).toEqual([]);
});
