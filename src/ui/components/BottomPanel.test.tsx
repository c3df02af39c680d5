import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { measureBottomPanel } from '../../../test/support/measureBottomPanel';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { BottomPanel } from './BottomPanel';

const HEIGHTS = { accessoryHeight: 50, contentHeight: 200, barHeight: 80 };

async function renderMeasuredPanel({ keyboardHeight = 0 } = {}) {
  jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);
  const onCoveredHeightChange = jest.fn();
  await renderWithProviders(
    <BottomPanel onCoveredHeightChange={onCoveredHeightChange}>{null}</BottomPanel>,
  );
  measureBottomPanel(HEIGHTS);
  return { onCoveredHeightChange };
}

test('the frame takes the height of new content', async () => {
  await renderMeasuredPanel();

  measureBottomPanel({ ...HEIGHTS, contentHeight: 120 });

  expect(screen.getByTestId('panel-frame')).toHaveStyle({ height: 200 });
});

test('only complete heights are reported, once each', async () => {
  const { onCoveredHeightChange } = await renderMeasuredPanel();

  measureBottomPanel({ ...HEIGHTS, contentHeight: 120 });

  expect(onCoveredHeightChange.mock.calls).toEqual([[330], [250]]);
});

test('the keyboard adds its height, less the 18 pt of padding that slide behind it', async () => {
  const { onCoveredHeightChange } = await renderMeasuredPanel({ keyboardHeight: 300 });

  expect(onCoveredHeightChange).toHaveBeenLastCalledWith(330 + 300 - 18);
});
