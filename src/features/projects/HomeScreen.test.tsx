import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { chooseMenuItem } from '../../../test/support/openProjectMenu';
import {
  createTestServices,
  renderWithProviders,
  type TestServices,
} from '../../../test/support/renderWithProviders';
import { storeVectorProject } from '../../../test/support/storedVectorProject';
import { HomeScreen } from './HomeScreen';
import type { CreateOption } from './ProjectTypeList';

const vectorOption = {
  type: 'vector',
  detail: 'Trace',
  artwork: null,
  onCreate: jest.fn(),
} as const;
const meshOption = { type: 'mesh', detail: 'Build', artwork: null, onCreate: jest.fn() } as const;
const onOpenProject = jest.fn();
const onOpenSample = jest.fn();
let services: TestServices;

function renderHome(createOptions: CreateOption[] = [vectorOption]) {
  return renderWithProviders(
    <HomeScreen
      isFocused
      createOptions={createOptions}
      sample={{ isLoading: false, onOpen: onOpenSample }}
      onOpenProject={onOpenProject}
    />,
    services,
  );
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

async function renameProject(projectName: string, newName: string) {
  await chooseMenuItem(projectName, 'Rename');
  fireEvent.changeText(screen.getByLabelText('Project name'), newName);
  fireEvent.press(await findButton('Save'));
}

function runSql(sql: string) {
  return services.platform.database.runTransaction([{ sql }]);
}

beforeEach(async () => {
  jest.clearAllMocks();
  services = await createTestServices();
});

describe('without projects', () => {
  test('Home says so and has no search field', async () => {
    await renderHome();

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search projects')).toBeNull();
  });

  test('a create row starts its project type', async () => {
    await renderHome([vectorOption, meshOption]);

    fireEvent.press(await findButton('Mesh'));

    expect(meshOption.onCreate).toHaveBeenCalledTimes(1);
  });

  test('"Try a sample" opens the sample', async () => {
    await renderHome();

    fireEvent.press(await findButton('Try a sample'));

    expect(onOpenSample).toHaveBeenCalledTimes(1);
  });

  test('a failed load can be retried', async () => {
    jest.spyOn(services.storage.projects, 'listProjects').mockRejectedValueOnce(new Error('I/O'));
    await renderHome();

    fireEvent.press(await findButton('Try again'));

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('with projects', () => {
  let plateId: string;

  beforeEach(async () => {
    plateId = await storeVectorProject(services.storage, { name: 'Plate' });
    await storeVectorProject(services.storage, { name: 'Gasket' });
  });

  test('a card opens its project in the editor', async () => {
    await renderHome();

    fireEvent.press(await findButton('Plate'));

    await waitFor(() =>
      expect(onOpenProject).toHaveBeenCalledWith(
        expect.objectContaining({ id: plateId }),
        'editor',
      ),
    );
  });

  test('a project that was left before calibration continues there', async () => {
    const { projects, sourceImages } = services.storage;
    const photo = {
      path: sourceImages.createPhotoPath('new'),
      widthPx: 4,
      heightPx: 3,
      focalLength35Mm: null,
    };
    await projects.createProject(
      { id: 'new', name: 'Hinge', type: 'vector' },
      sourceImages.createPhotoChange('new', 'single', photo, btoa('photo')),
    );
    await renderHome();

    fireEvent.press(await findButton('Hinge'));

    await waitFor(() =>
      expect(onOpenProject).toHaveBeenCalledWith(expect.anything(), 'calibration'),
    );
  });

  test('only an uncalibrated project has the badge', async () => {
    await runSql("UPDATE projects SET calibrated = 0 WHERE name = 'Plate'");
    await renderHome();

    expect(await findButton('Plate')).toHaveTextContent(/Uncalibrated/);
    expect(await findButton('Gasket')).not.toHaveTextContent(/Uncalibrated/);
  });

  test('New asks for the project type', async () => {
    await renderHome([vectorOption, meshOption]);

    fireEvent.press(await findButton('New'));
    fireEvent.press(await findButton('Mesh'));

    expect(meshOption.onCreate).toHaveBeenCalledTimes(1);
  });

  test('search keeps only the matching projects', async () => {
    await renderHome();

    fireEvent.changeText(await screen.findByLabelText('Search projects'), 'gask');

    expect(screen.getByText('Gasket')).toBeOnTheScreen();
    expect(screen.queryByText('Plate')).toBeNull();
  });

  test('a search without results can be cleared', async () => {
    await renderHome();
    fireEvent.changeText(await screen.findByLabelText('Search projects'), 'hinge');
    expect(screen.getByText('No projects match “hinge”')).toBeOnTheScreen();

    fireEvent.press(await findButton('Clear search'));

    expect(screen.getByText('Plate')).toBeOnTheScreen();
  });

  test('a renamed project shows its new name', async () => {
    await renderHome();

    await renameProject('Plate', ' Motor plate ');

    expect(await findButton('Motor plate')).toBeOnTheScreen();
  });

  test('a blank name is refused beside the field', async () => {
    await renderHome();

    await renameProject('Plate', '  ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a rename on a full disk shows the error and keeps the typed name', async () => {
    await renderHome();
    services.platform.setDiskFull(true);

    await renameProject('Plate', 'Motor plate');

    expect(await screen.findByText(/Not enough storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Motor plate');
  });

  test('Duplicate adds a copy', async () => {
    await renderHome();

    await chooseMenuItem('Plate', 'Duplicate');

    expect(await findButton('Plate copy')).toBeOnTheScreen();
  });

  test('Duplicate on a full disk says that storage is lacking', async () => {
    await renderHome();
    services.platform.setDiskFull(true);

    await chooseMenuItem('Plate', 'Duplicate');

    expect(await screen.findByText(/Not enough storage/)).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the project', async () => {
    await renderHome();
    await chooseMenuItem('Plate', 'Delete');

    fireEvent.press(await findButton('Cancel'));

    expect(await services.storage.projects.listProjects()).toHaveLength(2);
  });

  test('a screen reader reaches the menu items as actions of the card', async () => {
    await renderHome();

    fireEvent(await findButton('Plate'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(screen.getByText('Delete this project?')).toBeOnTheScreen();
  });

  describe('of which one is damaged', () => {
    beforeEach(() => runSql("UPDATE projects SET updated_at = 'invalid' WHERE name = 'Plate'"));

    test('only its card is marked', async () => {
      await renderHome();

      expect(await findButton('Plate')).toHaveTextContent(/Damaged/);
      expect(await findButton('Gasket')).not.toHaveTextContent(/Damaged/);
    });

    test('opening it offers deletion', async () => {
      await renderHome();

      fireEvent.press(await findButton('Plate'));
      fireEvent.press(await findButton('Delete'));

      await findButton('Gasket');
      await waitFor(() => expect(screen.queryByRole('button', { name: 'Plate' })).toBeNull());
    });
  });
});
