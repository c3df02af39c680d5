import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { NumericField } from './NumericField';
import { ScrollingFieldRow } from './ScrollingFieldRow';

function DepthRow(): ReactNode {
  const [isSelected, setIsSelected] = useState(false);
  return (
    <ScrollingFieldRow>
      <NumericField
        label="Depth"
        value={5}
        fractionDigits={1}
        isSelected={isSelected}
        onPress={() => setIsSelected(true)}
      />
    </ScrollingFieldRow>
  );
}

/** The screen is 390 pt wide, and the panel's padding is 16 pt. */
test.each([
  { position: 'past the edge', x: 500, expectedOffset: 226 },
  { position: 'in view', x: 200, expectedOffset: 0 },
])('selecting a field $position scrolls to $expectedOffset', async ({ x, expectedOffset }) => {
  await renderWithProviders(<DepthRow />);
  const field = await screen.findByRole('button', { name: 'Depth' });
  fireEvent(field, 'layout', { nativeEvent: { layout: { x, y: 0, width: 100, height: 58 } } });

  fireEvent.press(field);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: expectedOffset }),
  );
});
