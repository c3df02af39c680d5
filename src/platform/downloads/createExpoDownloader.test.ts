import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError } from '../files/StorageFullError';
import { createExpoDownloader } from './createExpoDownloader';

const REQUEST = {
  url: 'http://127.0.0.1/model.onnx',
  headers: { Range: 'bytes=0-99' },
  path: 'models/a/segment',
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

const downloader = createExpoDownloader(new Directory(Paths.document, 'data'));

test('the native request carries the range and replaces an earlier file', async () => {
  const downloadFile = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, destination) => destination as File);

  await downloader.downloadFile(REQUEST);

  expect(downloadFile).toHaveBeenCalledWith(
    REQUEST.url,
    expect.any(File),
    expect.objectContaining({ headers: REQUEST.headers, signal: REQUEST.signal, idempotent: true }),
  );
});

test('a full disk rejects with StorageFullError', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(downloader.downloadFile(REQUEST)).rejects.toThrow(StorageFullError);
});
