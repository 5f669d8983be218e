import { createFakeDocumentsModule, createNativeError } from '../../test/fakes/fakeDocumentsModule';
import { createFakeKeyValues } from '../../test/fakes/fakeStorage';
import type { FileReference, FileService } from '../files';
import { createMobileFiles } from './files';

const LABELS = { title: 'Open', fileTypeName: 'DMN' };
const FILE = { uri: 'file:///Lending/loan.dmn', name: 'loan.dmn', location: 'iCloud Drive › Lending' };
const NEW_BYTES = Uint8Array.of(7, 8, 9);
const CREATE_PARAMETERS = { suggestedName: 'loan.dmn', bytes: NEW_BYTES, labels: LABELS };

function createFixture() {
  const documents = createFakeDocumentsModule();
  documents.contents.set(FILE.uri, Uint8Array.of(1, 2, 3, 4, 5));
  documents.permittedUris.add(FILE.uri);
  return { documents, files: createMobileFiles(documents, createFakeKeyValues()) };
}

function waitForIncomingFile(files: FileService): Promise<FileReference> {
  return new Promise((resolve) => files.subscribeToIncomingFiles(resolve));
}

it('names a picked file and its location', async () => {
  const { documents, files } = createFixture();
  documents.pickedUri = FILE.uri;

  expect(await files.pickFile(LABELS)).toEqual(FILE);
});

it('resolves to null when the open dialog is canceled', async () => {
  expect(await createFixture().files.pickFile(LABELS)).toBeNull();
});

it('resolves to null when the save dialog is canceled', async () => {
  expect(await createFixture().files.createFile(CREATE_PARAMETERS)).toBeNull();
});

it('replaces the content in place', async () => {
  const { files } = createFixture();

  await files.writeFile(FILE, NEW_BYTES);

  expect([...(await files.readFile(FILE))]).toEqual([7, 8, 9]);
});

it('reports metadata that the provider lacks as null', async () => {
  expect(await createFixture().files.getFileMetadata(FILE)).toEqual({
    modifiedAtMs: null,
    sizeBytes: 5,
    isWritable: true,
  });
});

it.each([
  ['a short write', [7, 8]],
  ['old trailing bytes', [7, 8, 9, 4, 5]],
  ['other content of the same length', [7, 8, 0]],
])('rejects with incompleteWrite after %s', async (_description, storedBytes) => {
  const { documents, files } = createFixture();
  documents.transformWrite = () => Uint8Array.from(storedBytes);

  await expect(files.writeFile(FILE, NEW_BYTES)).rejects.toMatchObject({ code: 'incompleteWrite' });
});

it('rejects with incompleteWrite when a created file stays empty', async () => {
  const { documents, files } = createFixture();
  documents.pickedUri = FILE.uri;
  documents.transformWrite = () => new Uint8Array();

  await expect(files.createFile(CREATE_PARAMETERS)).rejects.toMatchObject({ code: 'incompleteWrite' });
});

it.each([
  ['ERR_DISK_FULL', 'diskFull'],
  ['ERR_UNEXPECTED', 'unknown'],
])('maps the native write error %s to %s', async (nativeCode, code) => {
  const { documents, files } = createFixture();
  jest.spyOn(documents, 'writeDocument').mockRejectedValue(createNativeError(nativeCode));

  await expect(files.writeFile(FILE, NEW_BYTES)).rejects.toMatchObject({ name: 'FileError', code });
});

it('rejects with permissionDenied once the permission is revoked', async () => {
  const { documents, files } = createFixture();
  documents.permittedUris.clear();

  await expect(files.readFile(FILE)).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('rejects with notFound once the file is deleted', async () => {
  const { documents, files } = createFixture();
  documents.contents.clear();

  await expect(files.getFileMetadata(FILE)).rejects.toMatchObject({ code: 'notFound' });
});

it('releases the permission of a file that is removed from the recents', async () => {
  const { documents, files } = createFixture();
  await files.addRecentFile({ file: FILE, modelName: 'Loan', modifiedAtMs: null, openedAtMs: 0, thumbnail: '' });

  await files.removeRecentFile(FILE);

  expect([...documents.permittedUris]).toEqual([]);
});

it('delivers the file that launched the app', async () => {
  const { documents, files } = createFixture();
  documents.sendIncomingDocument(FILE.uri);

  expect(await waitForIncomingFile(files)).toEqual(FILE);
});

it('delivers a file that arrives while the app runs', async () => {
  const { documents, files } = createFixture();
  const incomingFile = waitForIncomingFile(files);

  documents.sendIncomingDocument(FILE.uri);

  expect(await incomingFile).toEqual(FILE);
});

it('delivers an incoming file whose metadata cannot be read', async () => {
  const { documents, files } = createFixture();
  documents.sendIncomingDocument('content://mail/17');

  expect(await waitForIncomingFile(files)).toEqual({ uri: 'content://mail/17', name: '', location: '' });
});

it('delivers an incoming file that the system refuses as one that cannot be read', async () => {
  const { documents, files } = createFixture();
  jest.spyOn(documents, 'consumeIncomingDocument').mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

  const file = await waitForIncomingFile(files);

  await expect(files.readFile(file)).rejects.toMatchObject({ code: 'permissionDenied' });
});
