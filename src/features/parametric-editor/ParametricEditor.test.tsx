import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getFieldValue,
  pressButton,
  pressEnabledButton,
  selectRadio,
  selectTab,
  typeValue,
} from '../../../test/support/controlActions';
import {
  dragSliderByTicks,
  findModelSize,
  openParametricProject,
  storeParametricProject,
} from '../../../test/support/parametricEditorActions';
import { renderApp } from '../../../test/support/renderApp';
import { createTestServices } from '../../../test/support/renderWithProviders';
import { createModel } from '../../core/presets/parametricModel';

const ENCLOSURE = createModel('enclosure');

function choosePreset(name: string): void {
  selectTab('Preset');
  fireEvent.press(screen.getByRole('radio', { name }));
  selectTab('Dimensions');
}

async function openNewPart() {
  const services = await createTestServices();
  await renderApp(services);
  await pressEnabledButton('Parametric');
  await findModelSize();
  return services;
}

describe('editing', () => {
  test('a drag rebuilds the model', async () => {
    await openParametricProject(ENCLOSURE);

    await dragSliderByTicks(20);

    expect(await findModelSize('90')).toBe('90.0 mm wide, 60.0 mm deep, 32.0 mm high');
  });

  test('a drag is one undo entry', async () => {
    await openParametricProject(ENCLOSURE);
    await dragSliderByTicks(20);

    pressButton('Undo');

    expect(getFieldValue('Width')).toBe('80.0 mm');
  });

  test('tapping a dimension selects its field', async () => {
    await openParametricProject(ENCLOSURE);

    pressButton('Height, 32.0');

    expect(screen.getByRole('adjustable', { name: 'Height' })).toBeOnTheScreen();
  });

  test('a value typed in inches is converted exactly', async () => {
    await openParametricProject(ENCLOSURE);
    pressButton('Show inches');
    await screen.findByRole('button', { name: 'Show millimetres' });

    typeValue('Width', '2 1/2');

    pressButton('Show millimetres');
    await waitFor(() => expect(getFieldValue('Width')).toBe('63.5 mm'));
  });

  test('Done leads from the view controls back to the fields', async () => {
    await openParametricProject(ENCLOSURE);
    pressButton('View controls');
    pressButton('Top');

    pressButton('Done');

    expect(screen.getByRole('adjustable', { name: 'Width' })).toBeOnTheScreen();
  });

  test('the display unit is kept when the project opens again', async () => {
    await openParametricProject(ENCLOSURE);
    pressButton('Show inches');
    pressButton('Back');
    await screen.findByText('Projects');

    await pressEnabledButton(/^Part/);

    expect(await findModelSize()).toMatch(/^3\.150 in wide/);
  });

  test('a length in millimetres is typed on the decimal pad', async () => {
    await openParametricProject(ENCLOSURE);

    pressButton('Width');

    expect(screen.getByDisplayValue('80.0')).toHaveProp('keyboardType', 'decimal-pad');
  });

  test('selecting a field with a trade term explains the term', async () => {
    await openParametricProject(createModel('spur_gear'));

    pressButton('Backlash');

    expect(screen.getByText(/^Backlash is the play/)).toBeOnTheScreen();
  });

  test('a gear shows the diameters of its teeth and module', async () => {
    await openParametricProject(createModel('spur_gear'));

    typeValue('Teeth', '40');

    expect([getFieldValue('Pitch Ø'), getFieldValue('Outer Ø')]).toEqual(['80.0 mm', '84.0 mm']);
  });

  test('the lid switch adds the lid beside the base', async () => {
    await openParametricProject(ENCLOSURE);

    fireEvent.press(screen.getByRole('switch', { name: 'Lid' }));

    expect(await findModelSize('168')).toMatch(/^168.0 mm wide/);
  });

  test('returning to a preset restores its values', async () => {
    await openParametricProject(createModel('enclosure', { widthMm: 55 }));
    choosePreset('Flange');

    choosePreset('Enclosure');

    expect(getFieldValue('Width')).toBe('55.0 mm');
  });
});

describe('a drag past a limit', () => {
  async function dragChamferPastWall() {
    const services = await openParametricProject(ENCLOSURE);
    pressButton('Chamfer');
    await dragSliderByTicks(40);
    return services;
  }

  test('gives the reason and the allowed range', async () => {
    await dragChamferPastWall();

    expect(
      screen.getByText(
        'The chamfer can’t be larger than the wall. Use 0.5 to 2.4 mm, or 0 for none.',
      ),
    ).toBeOnTheScreen();
  });

  test('is dropped when another field is selected', async () => {
    await dragChamferPastWall();

    pressButton('Width');

    expect(getFieldValue('Chamfer')).toBe('0.8 mm');
  });
});

describe('saving', () => {
  test('a part that was only looked at leaves no project', async () => {
    const { storage } = await openNewPart();

    pressButton('Back');

    await screen.findByText('No projects yet');
    expect(await storage.projects.listProjects()).toEqual([]);
  });

  test('a new part is saved under the name of its preset, with thumbnails', async () => {
    const { storage } = await openNewPart();

    choosePreset('Spur gear');

    await waitFor(async () =>
      expect(await storage.projects.listProjects()).toMatchObject([
        { name: 'Spur gear', thumbnailPaths: { light: expect.any(String) } },
      ]),
    );
  });

  test('an untouched part can be exported', async () => {
    await openNewPart();

    pressButton('Export');

    expect(await screen.findByText('40 × 32 × 40')).toBeOnTheScreen();
  });

  test('an edit is there when the project is opened again', async () => {
    await openParametricProject(ENCLOSURE);
    typeValue('Width', '70');
    pressButton('Back');

    await pressEnabledButton(/^Part/);

    expect(await findModelSize()).toMatch(/^70.0 mm wide/);
  });

  test('the print settings are stored with their estimate', async () => {
    const { platform } = await openParametricProject(ENCLOSURE);
    selectTab('Print');

    selectRadio('PETG');

    await waitFor(async () =>
      expect(
        await platform.database.queryRows({ sql: 'SELECT material, grams FROM print_estimates' }),
      ).toEqual([{ material: 'PETG', grams: expect.closeTo(36, -1) }]),
    );
  });

  test('a full disk is reported', async () => {
    const { platform } = await openParametricProject(ENCLOSURE);
    platform.setDiskFull(true);

    typeValue('Width', '70');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });

  test('a stored model that cannot be built is reported as damaged', async () => {
    const services = await createTestServices();
    await storeParametricProject(services.storage, createModel('enclosure', { wallMm: 500 }));
    await renderApp(services);

    await pressEnabledButton(/^Part/);

    expect(await screen.findByText(/saved data is damaged/)).toBeOnTheScreen();
  });
});
