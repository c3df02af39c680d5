import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

/** Long-presses the card of a project on Home. */
export async function openProjectMenu(projectName: string) {
  const card = await screen.findByRole('button', { name: projectName });
  // React Native's mock of this method never calls back.
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementationOnce((callback: (...frame: number[]) => void) =>
      callback(16, 120, 173, 190),
    );
  fireEvent(card, 'longPress');
}
