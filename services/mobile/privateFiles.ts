import { Directory, File, Paths } from 'expo-file-system';
import type { PrivateFileService } from '../storage';

/**
 * expo-file-system neither writes nor overwrites atomically, but a move to a free name is atomic. So content is
 * written to `partial`, moved to `staged` once it is whole, and only then replaces the file in `current`.
 */
export function createMobilePrivateFiles(): PrivateFileService {
  const stagedDirectory = new Directory(Paths.document, 'private', 'staged');
  const currentDirectory = new Directory(Paths.document, 'private', 'current');

  /** Also completes a write that was interrupted after staging, so every operation calls it first. */
  function commitStagedFiles(): void {
    stagedDirectory.create({ intermediates: true, idempotent: true });
    currentDirectory.create({ intermediates: true, idempotent: true });
    for (const stagedFile of stagedDirectory.list()) {
      stagedFile.moveSync(new File(currentDirectory, stagedFile.name), { overwrite: true });
    }
  }

  return {
    async listFileNames() {
      commitStagedFiles();
      return currentDirectory.list().map((file) => file.name);
    },
    async readFile(name) {
      commitStagedFiles();
      return new File(currentDirectory, name).bytes();
    },
    async writeFile(name, bytes) {
      commitStagedFiles();
      const file = new File(Paths.document, 'private', 'partial');
      file.create({ overwrite: true });
      file.write(bytes);
      file.moveSync(new File(stagedDirectory, name));
      commitStagedFiles();
    },
    async deleteFile(name) {
      commitStagedFiles();
      const file = new File(currentDirectory, name);
      if (file.exists) file.delete();
    },
  };
}
