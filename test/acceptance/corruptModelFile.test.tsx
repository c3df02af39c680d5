import { screen } from '@testing-library/react-native';

import { MODEL_MANIFEST } from '../../src/features/model-files/modelManifest';
import { pressEnabledButton } from '../support/controlActions';
import { createTestPlatform } from '../support/createTestPlatform';
import { ModelFileServer } from '../support/ModelFileServer';
import { renderApp } from '../support/renderApp';

const server = new ModelFileServer(Buffer.alloc(MODEL_MANIFEST[0].sizeBytes, 'corrupt'));

afterAll(() => server.stopListening());

test('Acceptance check 12: a download with a wrong hash ends as failed, and its file is deleted', async () => {
  const platform = await createTestPlatform();
  platform.downloader.port = await server.startListening();
  await renderApp({ platform });
  await pressEnabledButton('Settings');
  await pressEnabledButton('Model files');

  await pressEnabledButton('Download');

  expect(await screen.findByText('Damaged download, file deleted')).toBeOnTheScreen();
  expect(
    await platform.database.queryRows({ sql: 'SELECT state, local_path FROM model_files' }),
  ).toEqual([{ state: 'failed', local_path: null }]);
  expect(platform.files.listPaths()).toEqual([]);
});
