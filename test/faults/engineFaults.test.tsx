import { screen, waitFor } from '@testing-library/react-native';

import { createModel } from '../../src/core/presets/parametricModel';
import type { EngineMethod } from '../../src/engine/protocol/engineApi';
import { changeAppState } from '../support/changeAppState';
import { pressButton, pressEnabledButton } from '../support/controlActions';
import { findModelSize, storeParametricProject } from '../support/parametricEditorActions';
import { readPhoto } from '../support/readPhoto';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/renderWithProviders';
import { RULER_CALIBRATION, storeVectorProject } from '../support/storedVectorProject';
import { findOutlineSize } from '../support/vectorEditorActions';
import { createInterruptibleHost } from './createInterruptibleHost';

async function createServices() {
  const host = createInterruptibleHost();
  const { platform, storage } = await createTestServices();
  return { host, storage, platform: { ...platform, EngineHost: host.EngineHost } };
}

/** Each `start…` function resolves while its engine call is under way. */
async function startTrace() {
  const services = await createServices();
  const { projects, sourceImages } = services.storage;
  const { data } = readPhoto('test/fixtures/photos/two-cards.jpg');
  const path = sourceImages.createPhotoPath('part');
  const photo = { path, widthPx: 900, heightPx: 1200, focalLength35Mm: null };
  await projects.createProject(
    { id: 'part', name: 'Part', type: 'vector' },
    sourceImages.createPhotoChange('part', 'single', photo, data),
    sourceImages.createCalibrationChange('part', 'single', RULER_CALIBRATION, 0.1),
  );
  services.host.holdNextCall('traceOutlines');
  await renderApp(services);
  await pressEnabledButton(/^Part/);
  await services.host.waitForHeldCall();
  return services;
}

async function startRebuild() {
  const services = await createServices();
  await storeParametricProject(services.storage, createModel('enclosure', { widthMm: 55 }));
  services.host.holdNextCall('previewSolid');
  await renderApp(services);
  await pressEnabledButton(/^Part/);
  await services.host.waitForHeldCall();
  return services;
}

async function startExport(heldMethod: EngineMethod = 'exportVector') {
  const services = await createServices();
  await storeVectorProject(services.storage);
  services.host.holdNextCall(heldMethod);
  await renderApp(services);
  await pressEnabledButton(/^Plate/);
  await findOutlineSize();
  pressButton('Export');
  await pressEnabledButton('Save to files');
  await pressEnabledButton('Continue export');
  await services.host.waitForHeldCall();
  return services;
}

describe('when the engine process dies', () => {
  test('Try again finishes a trace', async () => {
    const { host } = await startTrace();

    await host.killProcess();
    await pressEnabledButton('Try again');

    expect((await findOutlineSize()).width).toBeGreaterThan(0);
  });

  test('Try again finishes a rebuild', async () => {
    const { host } = await startRebuild();

    await host.killProcess();
    await pressEnabledButton('Try again');

    expect(await findModelSize()).toContain('55');
  });

  describe.each(['exportVector', 'readExportChunk'] as const)('during %s', (heldMethod) => {
    beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
    afterEach(() => jest.mocked(console.warn).mockRestore());

    test('no file is written and no export is counted', async () => {
      const { host, platform, storage } = await startExport(heldMethod);

      await host.killProcess();

      await screen.findByText('Couldn’t create the file');
      expect(platform.sharing.saveFile).not.toHaveBeenCalled();
      expect(await storage.exportLog.countAllExports()).toBe(0);
    });

    test('the next attempt counts once', async () => {
      const { host, storage } = await startExport(heldMethod);

      await host.killProcess();
      await pressEnabledButton('Save to files');

      await screen.findByText(/^Saved /);
      expect(await storage.exportLog.countAllExports()).toBe(1);
    });
  });
});

describe('after the app was in the background', () => {
  async function leaveAndReturn(host: ReturnType<typeof createInterruptibleHost>) {
    await changeAppState('background');
    await changeAppState('active');
    await host.releaseCall();
  }

  test('a trace finishes by itself', async () => {
    await leaveAndReturn((await startTrace()).host);

    expect((await findOutlineSize()).width).toBeGreaterThan(0);
  });

  test('a rebuild finishes by itself', async () => {
    await leaveAndReturn((await startRebuild()).host);

    expect(await findModelSize()).toContain('55');
  });

  test('an export finishes by itself and counts once', async () => {
    const { host, storage } = await startExport();

    await leaveAndReturn(host);

    await screen.findByText(/^Saved /);
    await waitFor(async () => expect(await storage.exportLog.countAllExports()).toBe(1));
  });
});
