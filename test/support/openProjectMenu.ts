import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { pressControl } from './controlActions';

/** Long-presses the card of a project on Home. */
export async function openProjectMenu(projectName: string) {
  const card = await screen.findByRole('button', { name: projectName });
  // React Native's mock of this method never calls back.
  jest
    .mocked(View.prototype.measure)
    .mockImplementationOnce((callback: (...frame: number[]) => void) =>
      callback(0, 0, 173, 190, 16, 120),
    );
  fireEvent(card, 'longPress');
}

export async function chooseMenuItem(projectName: string, itemName: string): Promise<void> {
  await openProjectMenu(projectName);
  pressControl('menuitem', itemName);
}
