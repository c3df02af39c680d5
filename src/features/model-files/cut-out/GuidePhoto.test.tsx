import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/support/renderWithProviders';
import { GuidePhoto } from './GuidePhoto';

const PHOTO = { path: 'photo.jpg', widthPx: 1200, heightPx: 900, focalLength35Mm: 26 };

test('a screen reader’s activation picks the centre of the photo', async () => {
  const onTap = jest.fn();
  await renderWithProviders(<GuidePhoto photo={PHOTO} guide={undefined} onTap={onTap} />);

  fireEvent(screen.getByRole('button', { name: 'Photo' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(onTap).toHaveBeenCalledWith({ xPx: 600, yPx: 450 });
});
