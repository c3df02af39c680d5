import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { waitForUiRuntime } from '../../../test/support/canvasGestures';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { PanelScrollView, StickyPanelRow } from './PanelScrollView';

function createLayoutEvent(height: number) {
  return { nativeEvent: { layout: { height } } };
}

/** The row spans 200 to 260 pt of the content. */
test.each([
  { viewportHeight: 180, expectedOffset: -80 },
  { viewportHeight: 300, expectedOffset: 0 },
])(
  'a sticky row moves by $expectedOffset in a viewport of $viewportHeight',
  async ({ viewportHeight, expectedOffset }) => {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_content: unknown, onSuccess: (...frame: number[]) => void) =>
        onSuccess(0, 200, 390, 60),
      );
    await renderWithProviders(
      <PanelScrollView contentStyle={null}>
        <StickyPanelRow>{null}</StickyPanelRow>
      </PanelScrollView>,
    );
    const row = screen.getByTestId('sticky-panel-row');

    fireEvent(screen.getByTestId('panel-scroll-view'), 'layout', createLayoutEvent(viewportHeight));
    // The event bubbles to the content view.
    fireEvent(row, 'layout', createLayoutEvent(400));
    await waitForUiRuntime();

    expect(getAnimatedStyle(row).transform).toEqual([{ translateY: expectedOffset }]);
  },
);

test.each([
  { viewportHeight: 180, expectedOpacity: 1 },
  { viewportHeight: 400, expectedOpacity: 0 },
])(
  'the scroll cue has opacity $expectedOpacity when $viewportHeight of 400 pt are in view',
  async ({ viewportHeight, expectedOpacity }) => {
    await renderWithProviders(
      <PanelScrollView contentStyle={null}>
        <View testID="row" />
      </PanelScrollView>,
    );

    fireEvent(screen.getByTestId('panel-scroll-view'), 'layout', createLayoutEvent(viewportHeight));
    fireEvent(screen.getByTestId('row'), 'layout', createLayoutEvent(400));
    await waitForUiRuntime();

    const cue = screen.getByTestId('scroll-cue', { includeHiddenElements: true });
    expect(getAnimatedStyle(cue).opacity).toBe(expectedOpacity);
  },
);
