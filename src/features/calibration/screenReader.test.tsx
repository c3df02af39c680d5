import { AccessibilityInfo } from 'react-native';

import {
  BLANK,
  renderCalibration,
  runHandleActions,
} from '../../../test/support/calibrationActions';
import { applyEntry, selectRadio, typeValue } from '../../../test/support/controlActions';

// The photo has nothing to detect, so each test places the reference without a gesture.

test('a card can be placed', async () => {
  const { saveWith } = await renderCalibration(BLANK);

  runHandleActions('Corner 1', ['moveUp']);

  expect((await saveWith('Continue')).calibration?.reference.method).toBe('card');
});

test('a sheet can be placed', async () => {
  const { saveWith } = await renderCalibration(BLANK);
  selectRadio('Paper');

  runHandleActions('Corner 3', ['moveDown']);

  expect((await saveWith('Continue')).calibration?.reference.method).toBe('paper');
});

test('a rectangle of typed size can be placed', async () => {
  const { saveWith } = await renderCalibration(BLANK);
  selectRadio('Paper');
  selectRadio('Other size');
  typeValue('Width', '100');
  applyEntry('Height', '140');

  runHandleActions('Corner 2', ['moveLeft']);

  expect((await saveWith('Continue')).calibration?.reference.method).toBe('rectangle');
});

test('a ruler line can be placed to the pixel, in steps of 100, 10 and 1 px', async () => {
  const { saveWith } = await renderCalibration(BLANK);
  const defaultLengthPx = 360;
  selectRadio('Ruler');
  typeValue('Line length', '100');

  runHandleActions('Line end 2', ['enlargeStep', 'moveRight']);
  runHandleActions('Line end 2', ['reduceStep', 'moveRight']);
  runHandleActions('Line end 2', ['reduceStep', 'moveRight']);

  expect((await saveWith('Continue')).mmPerPx).toBe(100 / (defaultLengthPx + 111));
});

test('a move announces the new position', async () => {
  await renderCalibration(BLANK);
  selectRadio('Ruler');

  runHandleActions('Line end 2', ['enlargeStep', 'moveRight']);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '97% from the left, 50% from the top',
  );
});
