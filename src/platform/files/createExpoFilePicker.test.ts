import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { createExpoFilePicker } from './createExpoFilePicker';
import { writeBase64File } from './fileOperations';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const dataDirectory = new Directory(Paths.document, 'data');

async function pickTemporaryFile() {
  const temporaryFile = new File(Paths.cache, 'inbox/part.stl');
  await writeBase64File(temporaryFile, 'AAEC');
  const asset = { uri: temporaryFile.uri, name: 'part.stl', size: 3, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return { temporaryFile, pickedFile: await createExpoFilePicker(dataDirectory).pickFile() };
}

test('a picked file is copied into a missing directory', async () => {
  const { pickedFile } = await pickTemporaryFile();

  await pickedFile?.copyTo('projects/a/mesh.stl');

  expect(await new File(dataDirectory, 'projects/a/mesh.stl').base64()).toBe('AAEC');
});

test('releasing a picked file deletes the temporary copy on iOS', async () => {
  const { temporaryFile, pickedFile } = await pickTemporaryFile();

  pickedFile?.releaseFile();

  expect(temporaryFile.exists).toBe(false);
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createExpoFilePicker(dataDirectory).pickFile()).toBeNull();
});
