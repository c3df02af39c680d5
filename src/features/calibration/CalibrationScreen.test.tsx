import { screen } from '@testing-library/react-native';

import {
  BLANK,
  NO_REFERENCE,
  PAPER,
  renderCalibration,
  runHandleActions,
  STORED_RULER,
  TWO_CARDS,
} from '../../../test/support/calibrationActions';
import { dragThroughScreenPoints, tapScreenPoint } from '../../../test/support/canvasGestures';
import {
  applyEntry,
  pressButton,
  selectRadio,
  typeValue,
} from '../../../test/support/controlActions';
import { PLATE_DOCUMENT } from '../../../test/support/storedVectorProject';
import type { Calibration } from '../../core/calibration/calibration';

/** The upper card, with its first corner misplaced and the others a few pixels off. */
const STORED_ROUGH_CARD: Calibration = {
  reference: {
    method: 'card',
    corners: [
      { xPx: 30, yPx: 120 },
      { xPx: 446, yPx: 203 },
      { xPx: 439, yPx: 420 },
      { xPx: 103, yPx: 412 },
    ],
  },
  thicknessMm: null,
};

function getCorners(calibration: Calibration | null) {
  return calibration && 'corners' in calibration.reference ? calibration.reference.corners : [];
}

describe('detection', () => {
  test('a card sets the scale', async () => {
    const { saveWith } = await renderCalibration(TWO_CARDS);

    expect((await saveWith('Continue')).mmPerPx).toBeCloseTo(85.6 / 342, 3);
  });

  test('a sheet selects Paper and its size', async () => {
    await renderCalibration(PAPER);

    expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
  });

  test.each([
    [{ x: 270, y: 300 }, 200],
    [{ x: 620, y: 900 }, 800],
  ])('a tap at %o selects the card whose top edge is at %d px', async (point, expectedTopPx) => {
    const { saveWith } = await renderCalibration(TWO_CARDS);

    await tapScreenPoint(point);

    const corners = getCorners((await saveWith('Continue')).calibration);
    expect(Math.min(...corners.map(({ yPx }) => yPx))).toBeCloseTo(expectedTopPx, -1);
  });

  test('a photo without a reference explains it and disables Continue', async () => {
    await renderCalibration(NO_REFERENCE);

    expect(screen.getByText('Card not found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('an undetected sheet starts as US Letter when the display unit is inches', async () => {
    await renderCalibration(BLANK, STORED_RULER, { units: 'in' });

    selectRadio('Paper');

    expect(screen.getByRole('radio', { name: 'US Letter' })).toBeChecked();
  });

  test('a blank photo is reported as blank', async () => {
    await renderCalibration(BLANK);

    expect(screen.getByText('This photo is blank')).toBeOnTheScreen();
  });
});

describe('handles', () => {
  test('a rough corner snaps to the edges of the card', async () => {
    const { saveWith } = await renderCalibration(TWO_CARDS, STORED_ROUGH_CARD);

    await dragThroughScreenPoints([
      { x: 30, y: 120 },
      { x: 96, y: 205 },
    ]);
    await screen.findByText('Card found');

    expect(getCorners((await saveWith('Continue')).calibration)).toContainEqual({
      xPx: expect.closeTo(100, 0),
      yPx: expect.closeTo(200, 0),
    });
  });

  test('crossed corners are explained and disable Continue', async () => {
    await renderCalibration(TWO_CARDS, STORED_ROUGH_CARD);

    await dragThroughScreenPoints([
      { x: 30, y: 120 },
      { x: 600, y: 330 },
    ]);

    expect(screen.getByText('The corners are crossed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('a handle keeps its distance from the finger', async () => {
    const { saveWith } = await renderCalibration(BLANK, STORED_RULER);

    await dragThroughScreenPoints([
      { x: 510, y: 110 },
      { x: 310, y: 110 },
    ]);

    expect((await saveWith('Continue')).mmPerPx).toBe(100 / 200);
  });

  test('an accessibility action moves a handle without a drag', async () => {
    const { saveWith } = await renderCalibration(BLANK, STORED_RULER);

    runHandleActions('Line end 2', ['moveRight']);

    expect((await saveWith('Continue')).mmPerPx).toBe(100 / 410);
  });

  test('a tapped handle says what the next tap does', async () => {
    await renderCalibration(BLANK, STORED_RULER);

    await tapScreenPoint({ x: 505, y: 95 });

    expect(screen.getByText('Tap the mark for this end')).toBeOnTheScreen();
  });

  test('a second tap inside the ring deselects the handle and leaves it in position', async () => {
    const { saveWith } = await renderCalibration(BLANK, STORED_RULER);

    await tapScreenPoint({ x: 505, y: 95 });
    await tapScreenPoint({ x: 510, y: 95 });
    await tapScreenPoint({ x: 300, y: 100 });

    expect((await saveWith('Continue')).mmPerPx).toBe(100 / 400);
  });

  test('a tap on a handle and a tap on the photo move the handle', async () => {
    const { saveWith } = await renderCalibration(BLANK, STORED_RULER);

    await tapScreenPoint({ x: 505, y: 95 });
    await tapScreenPoint({ x: 300, y: 100 });

    expect((await saveWith('Continue')).mmPerPx).toBe(100 / 200);
  });
});

describe('typed lengths', () => {
  test('a stored calibration is the starting point', async () => {
    await renderCalibration(TWO_CARDS, STORED_RULER);

    expect(screen.getByLabelText('Scale')).toHaveAccessibilityValue({ text: '0.250 mm/px' });
  });

  test.each(['0,5', '2001'])('a line length of %s mm is refused', async (text) => {
    await renderCalibration(BLANK, STORED_RULER);

    typeValue('Line length', text);

    expect(screen.getByText('Enter a value from 1 mm to 2000 mm.')).toBeOnTheScreen();
  });

  test('a typed rectangle is stored with its size', async () => {
    const { saveWith } = await renderCalibration(PAPER);

    selectRadio('Other size');
    typeValue('Width', '105');
    applyEntry('Height', '148,5');

    expect((await saveWith('Continue')).calibration?.reference).toMatchObject({
      method: 'rectangle',
      widthMm: 105,
      heightMm: 148.5,
    });
  });

  test('Paper-thin stores a thickness of 0.1 mm', async () => {
    const { saveWith } = await renderCalibration(BLANK, STORED_RULER);

    pressButton('Part thickness (optional)');
    pressButton('Paper-thin');

    expect((await saveWith('Continue')).calibration?.thicknessMm).toBe(0.1);
  });
});

describe('saving', () => {
  test('Skip stores a calibration without a scale', async () => {
    const { saveWith } = await renderCalibration(TWO_CARDS);

    expect(await saveWith('Skip')).toMatchObject({
      calibration: { reference: { method: 'none' } },
      mmPerPx: null,
    });
  });

  test('a full disk is shown, and the same calibration saves afterwards', async () => {
    const { platform, saveWith } = await renderCalibration(BLANK, STORED_RULER);
    typeValue('Line length', '80');
    platform.setDiskFull(true);
    pressButton('Continue');
    await screen.findByText('Not enough storage');

    platform.setDiskFull(false);

    expect((await saveWith('Continue')).mmPerPx).toBe(80 / 400);
  });
});

describe('with a scale that was typed in the editor', () => {
  const outline = { ...PLATE_DOCUMENT, calibration: STORED_RULER, hasTypedScale: true };

  test('Keep my size leaves the stored calibration as it was', async () => {
    const { getStoredImage, onBack } = await renderCalibration(BLANK, STORED_RULER, { outline });
    typeValue('Line length', '80');

    pressButton('Continue');
    pressButton('Keep my size');

    expect(onBack).toHaveBeenCalled();
    expect((await getStoredImage()).calibration).toEqual(STORED_RULER);
  });

  test('a changed calibration is stored once the user confirms it', async () => {
    const { saveWith } = await renderCalibration(BLANK, STORED_RULER, { outline });
    typeValue('Line length', '80');

    pressButton('Continue');

    expect((await saveWith('Use the new scale')).mmPerPx).toBe(80 / 400);
  });

  test('an unchanged calibration needs no confirmation', async () => {
    const { saveWith } = await renderCalibration(BLANK, STORED_RULER, { outline });

    expect((await saveWith('Continue')).calibration).toEqual(STORED_RULER);
  });
});

describe('Back', () => {
  test('leaves at once after a detection alone', async () => {
    const { onBack } = await renderCalibration(TWO_CARDS);

    pressButton('Back');

    expect(onBack).toHaveBeenCalled();
  });

  test('asks before it drops a moved point', async () => {
    const { onBack } = await renderCalibration(BLANK, STORED_RULER);
    await dragThroughScreenPoints([
      { x: 500, y: 100 },
      { x: 400, y: 100 },
    ]);

    pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    expect(onBack).not.toHaveBeenCalled();
  });

  test('drops a typed length once the user confirms', async () => {
    const { onBack } = await renderCalibration(TWO_CARDS);
    typeValue('Part thickness (optional)', '3');

    pressButton('Back');
    pressButton('Discard changes');

    expect(onBack).toHaveBeenCalledTimes(1);
  });
});
