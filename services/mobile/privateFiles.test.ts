import { File } from 'expo-file-system';
import { createMobilePrivateFiles } from './privateFiles';

const NAME = 'recovery';
const privateFiles = createMobilePrivateFiles();

async function readAfterRestart(): Promise<number[]> {
  return [...(await createMobilePrivateFiles().readFile(NAME))];
}

beforeEach(() => privateFiles.writeFile(NAME, Uint8Array.of(1, 2, 3)));
afterEach(() => jest.restoreAllMocks());

it('replaces longer content with shorter content', async () => {
  await privateFiles.writeFile(NAME, Uint8Array.of(9));

  expect(await readAfterRestart()).toEqual([9]);
});

it('lists only the written names', async () => {
  expect(await privateFiles.listFileNames()).toEqual([NAME]);
});

it('deletes a file, and resolves when it is already gone', async () => {
  await privateFiles.deleteFile(NAME);
  await privateFiles.deleteFile(NAME);

  expect(await privateFiles.listFileNames()).toEqual([]);
});

it('keeps the earlier content when a write ends halfway', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write(Uint8Array.of(7));
    throw new Error('Terminated');
  });

  await expect(privateFiles.writeFile(NAME, Uint8Array.of(7, 8))).rejects.toThrow('Terminated');

  expect(await readAfterRestart()).toEqual([1, 2, 3]);
});

it('has the new content when the app ends between deleting the old file and moving the new one', async () => {
  const { moveSync } = File.prototype;
  jest
    .spyOn(File.prototype, 'moveSync')
    .mockImplementationOnce(moveSync)
    .mockImplementationOnce((destination) => {
      destination.delete();
      throw new Error('Terminated');
    });

  await expect(privateFiles.writeFile(NAME, Uint8Array.of(7, 8))).rejects.toThrow('Terminated');

  expect(await readAfterRestart()).toEqual([7, 8]);
});
