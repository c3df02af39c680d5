import { fireEvent, screen } from '@testing-library/react-native';

/** Sends the layout events of the visible `BottomPanel`, because jest runs no layout. */
export function measureBottomPanel({
  accessoryHeight = 0,
  contentHeight = 0,
  barHeight = 0,
}): void {
  const heightsByTestId = {
    'panel-accessory': accessoryHeight,
    'panel-content': contentHeight,
    'panel-bottom-bar': barHeight,
  };
  for (const [testId, height] of Object.entries(heightsByTestId)) {
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { height } } });
  }
}
