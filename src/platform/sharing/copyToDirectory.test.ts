import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfPresent } from '../files/fileOperations';
import { copyToDirectory, PARTIAL_FILE_NAME } from './copyToDirectory';

const mockDocuments = { copyToDocument: jest.fn(), renameDocument: jest.fn() };
jest.mock('../../../modules/document-writer', () => ({
  loadDocumentWriterModule: () => mockDocuments,
}));

const IOS_URI = 'file:///Files/Cuts';
const LOCAL_URI = 'content://com.android.externalstorage.documents/tree/Cuts';
const CLOUD_URI = 'content://com.example.cloud/tree/Cuts';

// jest-expo's mock of the native module keeps files in memory, under any URI.
const source = new File(Paths.document, 'staged.export');

function createDirectory(uri: string) {
  const directory = new Directory(uri);
  deleteIfPresent(directory);
  directory.create({ intermediates: true });
  return directory;
}

function readFiles(directory: Directory) {
  return Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
}

/** Makes the next copy write `text`, and then settle as `finishCopy` does. */
function stubCopy(text: string, finishCopy = () => Promise.resolve()) {
  const copyText = (uri: string) => {
    new File(uri).write(text);
    return finishCopy();
  };
  jest.spyOn(source, 'copy').mockImplementation(({ uri }) => copyText(uri));
  mockDocuments.copyToDocument.mockImplementation((_sourceUri, uri) => copyText(uri));
}

/** Resolves when half of the file is written. The save never continues, as in a killed process. */
function killDuringSave(directory: Directory) {
  return new Promise<void>((resolve) => {
    stubCopy('half', () => new Promise(() => resolve()));
    void copyToDirectory(source, directory, 'part.dxf');
  });
}

beforeEach(() => {
  stubCopy('complete');
  mockDocuments.renameDocument.mockImplementation(async (uri, name) => new File(uri).rename(name));
});

describe.each([IOS_URI, LOCAL_URI, CLOUD_URI])('in %s', (uri) => {
  test('a save leaves only the complete file', async () => {
    const directory = createDirectory(uri);

    await copyToDirectory(source, directory, 'part.dxf');

    expect(readFiles(directory)).toEqual({ 'part.dxf': 'complete' });
  });

  test('a file of the same name is kept', async () => {
    const directory = createDirectory(uri);
    directory.createFile('part.dxf', null).write('earlier');

    await copyToDirectory(source, directory, 'part.dxf');

    expect(directory.list().map(({ name }) => name)).toContain('part (2).dxf');
    expect(new File(directory, 'part.dxf').textSync()).toBe('earlier');
  });

  test('a full disk leaves no file', async () => {
    const directory = createDirectory(uri);
    stubCopy('half', () => Promise.reject(new Error('ENOSPC')));

    await expect(copyToDirectory(source, directory, 'part.dxf')).rejects.toThrow('ENOSPC');

    expect(readFiles(directory)).toEqual({});
  });
});

describe.each([IOS_URI, LOCAL_URI])('after a killed save in %s', (uri) => {
  test('no file has the final name', async () => {
    const directory = createDirectory(uri);

    await killDuringSave(directory);

    expect(readFiles(directory)).toEqual({ [PARTIAL_FILE_NAME]: 'half' });
  });

  test('the next save removes the partial file', async () => {
    const directory = createDirectory(uri);
    await killDuringSave(directory);
    stubCopy('complete');

    await copyToDirectory(source, directory, 'part.dxf');

    expect(readFiles(directory)).toEqual({ 'part.dxf': 'complete' });
  });
});

test('a failed rename on Android rejects and leaves no file', async () => {
  const directory = createDirectory(LOCAL_URI);
  mockDocuments.renameDocument.mockRejectedValue(new Error('Failed to rename'));

  await expect(copyToDirectory(source, directory, 'part.dxf')).rejects.toThrow('Failed to rename');

  expect(readFiles(directory)).toEqual({});
});

test('the exception with which Android 9 ends a successful rename is ignored', async () => {
  const directory = createDirectory(LOCAL_URI);
  mockDocuments.renameDocument.mockImplementation(async (uri, name) => {
    new File(uri).rename(name);
    throw new Error('FileNotFoundException');
  });

  await copyToDirectory(source, directory, 'part.dxf');

  expect(readFiles(directory)).toEqual({ 'part.dxf': 'complete' });
});

test('a name that is encoded in an Android document identifier counts as used', async () => {
  const directory = createDirectory(LOCAL_URI);
  const existingFile = new File(`${LOCAL_URI}/document/primary%3ACuts%2Fpart.dxf`);
  jest.spyOn(directory, 'list').mockReturnValue([existingFile]);

  await copyToDirectory(source, directory, 'part.dxf');

  expect(mockDocuments.renameDocument).toHaveBeenLastCalledWith(expect.any(String), 'part (2).dxf');
});
