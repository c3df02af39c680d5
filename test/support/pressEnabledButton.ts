import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button `name` is shown and enabled, presses it, and flushes the updates. */
export async function pressEnabledButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}
