import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';

import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { NumericEntry } from './NumericEntry';
import { ToolPanel } from './ToolPanel';

const PORTRAIT_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const LANDSCAPE_FRAME = { x: 0, y: 0, width: 844, height: 390 };

function createPanel({ frame = PORTRAIT_FRAME, isEntryOpen = true } = {}): ReactElement {
  return (
    <SafeAreaFrameContext value={frame}>
      <ToolPanel>
        {isEntryOpen && (
          <NumericEntry
            label="Depth"
            value={5}
            fractionDigits={1}
            min={0}
            max={100}
            onApply={jest.fn()}
            onCancel={jest.fn()}
          />
        )}
      </ToolPanel>
    </SafeAreaFrameContext>
  );
}

beforeEach(async () => {
  await renderWithProviders(createPanel());
  fireEvent.changeText(screen.getByLabelText('Depth'), '12.5');
});

test('typed text survives a rotation of the phone', () => {
  screen.rerender(createPanel({ frame: LANDSCAPE_FRAME }));

  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('12.5');
});

test('an entry that is closed and opened again starts from its value', () => {
  screen.rerender(createPanel({ isEntryOpen: false }));
  screen.rerender(createPanel());

  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('5.0');
});
