import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/controlActions';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { duration } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { useToast } from './ToastProvider';

function ToastButton({ message }: { readonly message: string }) {
  const showToast = useToast();
  return <Button label={`Show ${message}`} onPress={() => showToast({ message })} />;
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(async () => {
  await renderWithProviders(
    <>
      <ToastButton message="first" />
      <ToastButton message="second" />
    </>,
  );
  jest.useFakeTimers();
  pressButton('Show first');
});

afterEach(() => jest.useRealTimers());

test('a toast disappears after its visible time', () => {
  expect(screen.getByText('first')).toBeOnTheScreen();

  advanceTime(duration.toast);
  advanceTime(duration.panel);

  expect(screen.queryByText('first')).toBeNull();
});

test('a toast that replaces another gets the full visible time', () => {
  advanceTime(duration.toast - 1);

  pressButton('Show second');
  advanceTime(duration.toast - 1);
  advanceTime(duration.panel - 1);

  expect(screen.getByText('second')).toBeOnTheScreen();
});

test('a toast gives way to a sheet that opens', () => {
  screen.rerender(
    <BottomSheet isOpen title="Sheet" onClose={jest.fn()}>
      {null}
    </BottomSheet>,
  );

  advanceTime(duration.panel);

  expect(screen.queryByText('first')).toBeNull();
});
