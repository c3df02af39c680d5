import { act, fireEvent, screen } from '@testing-library/react-native';

type ControlName = string | RegExp;

export function pressControl(role: string, name: ControlName): void {
  fireEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name: ControlName): void {
  pressControl('button', name);
}

export function selectTab(name: ControlName): void {
  pressControl('tab', name);
}

export function selectRadio(name: ControlName): void {
  pressControl('radio', name);
}

/** Waits until the control `name` is shown and enabled, presses it, and flushes the updates. */
export async function pressEnabledControl(role: string, name: ControlName): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressEnabledButton(name: ControlName): Promise<void> {
  return pressEnabledControl('button', name);
}

/** Applies `text` in the open entry `label`. */
export function applyEntry(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
  pressButton('Apply');
}

/** Opens the keyboard of the field `label`, which must be selected, and applies `text`. */
export function typeValue(label: string, text: string): void {
  pressButton(label);
  applyEntry(label, text);
}

export function getFieldValue(label: string): string {
  const { props } = screen.getAllByLabelText(label)[0];
  // A read-only field is a View, whose mock does not translate the aria prop.
  return props['aria-valuetext'] ?? props.accessibilityValue.text;
}
