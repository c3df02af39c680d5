import { screen } from '@testing-library/react-native';

import { getFieldValue, pressButton, selectRadio } from '../../../test/support/controlActions';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import type { PrintGeometry } from '../../core/print/printGeometry';
import { DEFAULT_PRINT_SETTINGS, type PrintSettings } from '../../core/print/printSettings';
import { PrintEstimateTable, PrintPanel, usePrintHelper } from '.';

/** A cube with 40 mm sides. Printed solid in PLA it weighs 79.4 g. */
const CUBE: PrintGeometry = {
  volumeMm3: 64_000,
  heightMm: 40,
  sides: { areaMm2: 6400, thicknessSamplesMm: [40] },
  skins: { areaMm2: 3200, thicknessSamplesMm: [40] },
  rimLengthMm: 320,
  bandVolumeFractions: [1],
};

function PrintTab(props: { geometry: PrintGeometry | null; settings: PrintSettings }) {
  const helper = usePrintHelper(props.settings);
  return (
    <>
      <PrintEstimateTable geometry={props.geometry} settings={helper.settings} />
      <PrintPanel helper={helper} openEntry={jest.fn()} />
    </>
  );
}

async function renderTab(changes: Partial<PrintSettings>, geometry: PrintGeometry | null = CUBE) {
  const settings = { ...DEFAULT_PRINT_SETTINGS, infillPct: 100, ...changes };
  await renderWithProviders(<PrintTab geometry={geometry} settings={settings} />);
}

test('the table shows the weight, the filament and the time', async () => {
  await renderTab({});

  expect(['Weight', 'Filament', 'Time'].map(getFieldValue)).toEqual([
    '79 g',
    '26.6 m',
    '2 h 53 min',
  ]);
});

test('the weight follows the material', async () => {
  await renderTab({});

  selectRadio('ABS');

  expect(getFieldValue('Weight')).toBe('67 g');
});

test('the figures are labelled as estimates', async () => {
  await renderTab({ material: 'PETG' });

  expect(screen.getByText(/^Estimates for PETG, 1.27 g\/cm³/)).toBeOnTheScreen();
});

test('a speed profile names its printers', async () => {
  await renderTab({});

  selectRadio('Classic');

  expect(screen.getByText(/Prusa MK3S, Ender-3/)).toBeOnTheScreen();
});

test('the slider edits the selected field', async () => {
  await renderTab({});
  pressButton('Walls');

  pressButton('Increase Walls');

  expect(getFieldValue('Walls')).toBe('4');
});

test('a layer that is thicker than the nozzle gets a warning', async () => {
  await renderTab({ layerMm: 0.5, nozzleMm: 0.4 });

  expect(screen.getByText(/thicker than the nozzle/)).toBeOnTheScreen();
});

test('no figure is shown before the solid is built', async () => {
  await renderTab({}, null);

  expect(getFieldValue('Weight')).toBe('–');
});
