import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createTestServices,
  renderWithProviders,
  type TestServices,
} from '../../../test/support/renderWithProviders';
import { storeVectorProject } from '../../../test/support/storedVectorProject';
import { recordExports } from '../../../test/support/subscriptionFixtures';
import { EngineError } from '../../engine/protocol/EngineError';
import { StorageFullError } from '../../platform/files/StorageFullError';
import type { Project } from '../../storage/ProjectRepository';
import { ExportScreen } from './ExportScreen';
import type { FileCreator } from './useExportFlow';
import { useExportOptions } from './useExportOptions';

const FILE = { fileName: 'plate.dxf', mimeType: 'image/vnd.dxf', path: 'plate.export' };

const createFile = jest.fn<ReturnType<FileCreator>, Parameters<FileCreator>>();
const onClose = jest.fn();
let services: TestServices;
let projectId: string;

function TestExport({ project }: { readonly project: Project }) {
  const options = useExportOptions('dxf', 'mm');
  return (
    <ExportScreen
      project={project}
      choices={[]}
      options={options}
      isCalibrated
      previewHeight={168}
      preview={null}
      longestDimension="50.0 mm"
      createFile={createFile}
      onCalibrate={jest.fn()}
      onClose={onClose}
    />
  );
}

async function renderExport() {
  return renderWithProviders(
    <TestExport project={await services.storage.projects.getProject(projectId)} />,
    services,
  );
}

/** Presses the topmost button named `name`, and lets the work that it starts settle. */
function pressButton(name: string) {
  const buttons = screen.getAllByRole('button', { name });
  return act(async () => fireEvent.press(buttons[buttons.length - 1]));
}

async function listLoggedFormats() {
  const rows = await services.platform.database.queryRows({ sql: 'SELECT format FROM export_log' });
  return rows.map((row) => row.format);
}

beforeEach(async () => {
  jest.clearAllMocks();
  createFile.mockResolvedValue(FILE);
  services = await createTestServices();
  projectId = await storeVectorProject(services.storage);
});

describe('before the first export of a project', () => {
  beforeEach(async () => {
    await renderExport();
    await pressButton('Share');
  });

  test('the accuracy reminder appears and no file is created', () => {
    expect(screen.getByText('Measure before you cut')).toBeOnTheScreen();
    expect(createFile).not.toHaveBeenCalled();
  });

  test('Continue runs the requested export', async () => {
    await pressButton('Continue export');

    expect(services.platform.sharing.shareFile).toHaveBeenCalledWith(FILE);
  });

  test('Continue stores that the reminder was seen', async () => {
    await pressButton('Continue export');

    expect(await services.storage.projects.getProject(projectId)).toMatchObject({
      hasSeenAccuracyReminder: true,
    });
  });

  test('"Back to editor" closes the screen', async () => {
    await pressButton('Back to editor');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('after the reminder was seen', () => {
  beforeEach(async () => {
    await services.storage.projects.markAccuracyReminderSeen(projectId);
    await renderExport();
  });

  test.each(['Save to files', 'Share'])('%s logs one export', async (name) => {
    await pressButton(name);

    expect(await listLoggedFormats()).toEqual(['dxf']);
  });

  test('a double tap exports once', async () => {
    const button = screen.getByRole('button', { name: 'Share' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.platform.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('sharing from the toast of a saved file logs no second export', async () => {
    await pressButton('Save to files');

    await pressButton('Share');

    expect(services.platform.sharing.shareFile).toHaveBeenCalledWith(FILE);
    expect(await listLoggedFormats()).toHaveLength(1);
  });

  test('a cancelled directory picker logs nothing', async () => {
    services.platform.sharing.saveFile.mockResolvedValueOnce('cancelled');

    await pressButton('Save to files');

    expect(await listLoggedFormats()).toEqual([]);
  });

  test('a full disk shows "Not enough storage" and logs nothing', async () => {
    services.platform.sharing.saveFile.mockRejectedValueOnce(new StorageFullError());

    await pressButton('Save to files');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(await listLoggedFormats()).toEqual([]);
  });

  test('an engine failure is shown, and a retry succeeds', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    createFile.mockRejectedValueOnce(new EngineError('terminated', 'The Worker crashed'));
    await pressButton('Save to files');
    expect(screen.getByText('Couldn’t create the file')).toBeOnTheScreen();

    await pressButton('Save to files');

    expect(screen.getByText('Saved “plate.dxf”')).toBeOnTheScreen();
  });

  describe('during a slow export', () => {
    beforeEach(async () => {
      createFile.mockImplementationOnce(
        ({ signal, onProgress }) =>
          new Promise((_resolve, reject) => {
            onProgress?.(0.6);
            signal?.addEventListener('abort', () =>
              reject(new EngineError('cancelled', 'Aborted')),
            );
          }),
      );
      await pressButton('Share');
      await screen.findByText('Creating the file…');
    });

    test('the progress is shown', () => {
      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });
    });

    test('Cancel returns to the buttons without an error or a file', async () => {
      await pressButton('Cancel');

      expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
      expect(screen.queryByRole('alert')).toBeNull();
      expect(services.platform.sharing.shareFile).not.toHaveBeenCalled();
    });
  });
});

describe('with one free export left', () => {
  let openPaywall: jest.Mock;

  beforeEach(async () => {
    await services.storage.projects.markAccuracyReminderSeen(projectId);
    await recordExports(services.storage, 4);
    ({ openPaywall } = await renderExport());
  });

  test('the export empties the allowance row', async () => {
    await pressButton('Share');

    expect(screen.getByText('No free exports left today')).toBeOnTheScreen();
  });

  test('a double tap makes the fifth export only', async () => {
    const button = screen.getByRole('button', { name: 'Save to files' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(services.platform.sharing.saveFile).toHaveBeenCalledTimes(1);
    expect(openPaywall).not.toHaveBeenCalled();
  });

  test('the toast shares the fifth file without counting it or creating another', async () => {
    await pressButton('Save to files');

    await pressButton('Share');

    expect(services.platform.sharing.shareFile).toHaveBeenCalledWith(FILE);
    expect(createFile).toHaveBeenCalledTimes(1);
    expect(await listLoggedFormats()).toHaveLength(5);
  });

  test('a failed export leaves it available', async () => {
    services.platform.sharing.saveFile.mockRejectedValue(new StorageFullError('Disk full'));

    await pressButton('Save to files');

    expect(screen.getByText('1 of 5 free exports left today')).toBeOnTheScreen();
  });
});

describe('with no free export left', () => {
  beforeEach(() => recordExports(services.storage, 5));

  test.each(['Save to files', 'Share'])(
    '%s opens the Paywall, before the reminder',
    async (label) => {
      const { openPaywall } = await renderExport();

      await pressButton(label);

      expect(openPaywall).toHaveBeenCalledTimes(1);
      expect(screen.queryByText('Measure before you cut')).toBeNull();
    },
  );

  test('an open screen exports again once the logged day has passed', async () => {
    await services.storage.projects.markAccuracyReminderSeen(projectId);
    await renderExport();
    await services.platform.database.runTransaction([
      { sql: "UPDATE export_log SET local_date = '2000-01-01'" },
    ]);

    await pressButton('Share');

    expect(services.platform.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('Pro sees no allowance', async () => {
    await services.storage.entitlement.checkEntitlement(async () => ({
      isPro: true,
      plan: 'weekly',
      expiresAt: null,
    }));

    await renderExport();

    expect(screen.queryByText(/free exports/)).toBeNull();
  });
});
