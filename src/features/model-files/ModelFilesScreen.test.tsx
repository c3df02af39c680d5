import { act, screen } from '@testing-library/react-native';

import { pressEnabledButton } from '../../../test/support/controlActions';
import { installModelFile } from '../../../test/support/installModelFile';
import { ModelFileServer } from '../../../test/support/ModelFileServer';
import { createTestServices, renderWithProviders } from '../../../test/support/renderWithProviders';
import { ModelFilesScreen } from './ModelFilesScreen';

const server = new ModelFileServer(Buffer.alloc(2_000_000));

afterEach(() => server.stopListening());

test('Pause shows how much has arrived', async () => {
  const { platform } = await renderWithProviders(<ModelFilesScreen onBack={jest.fn()} />);
  server.fault = { offset: 1_200_100, kind: 'stall' };
  platform.downloader.port = await server.startListening();
  await pressEnabledButton('Download');
  await act(() => server.waitUntilStalled());

  await pressEnabledButton('Pause');

  expect(await screen.findByText('Paused at 1.2 MB')).toBeOnTheScreen();
});

test('a download without a connection starts when the phone is online again', async () => {
  const { platform } = await renderWithProviders(<ModelFilesScreen onBack={jest.fn()} />);
  await pressEnabledButton('Download');
  await screen.findByText('Can’t reach the server');
  server.fault = { offset: 600_100, kind: 'stall' };
  platform.downloader.port = await server.startListening();

  act(() => platform.network.setIsOnline(true));

  expect(await screen.findByText('Downloading, 0.6 of 4.6 MB')).toBeOnTheScreen();
});

test('Delete removes a ready file', async () => {
  const services = await createTestServices();
  await installModelFile(services);
  await renderWithProviders(<ModelFilesScreen onBack={jest.fn()} />, services);
  await screen.findByText('4.6 MB on this phone');

  await pressEnabledButton('Delete');

  await screen.findByText('Not downloaded');
  expect(services.platform.files.listPaths()).toEqual([]);
});

test('Delete removes a paused download', async () => {
  const { platform } = await renderWithProviders(<ModelFilesScreen onBack={jest.fn()} />);
  server.fault = { offset: 1_200_100, kind: 'stall' };
  platform.downloader.port = await server.startListening();
  await pressEnabledButton('Download');
  await act(() => server.waitUntilStalled());
  await pressEnabledButton('Pause');

  await pressEnabledButton('Delete');

  await screen.findByText('Not downloaded');
  expect(platform.files.listPaths()).toEqual([]);
});
