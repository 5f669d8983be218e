import pLimit from 'p-limit';
import { z } from 'zod/v3';
import type { FileReference, FileService, RecentFile } from './files';
import type { KeyValueService } from './storage';
import { readStoredEntry } from './storedEntry';

const MAX_RECENT_FILE_COUNT = 20;

export const fileReferenceSchema = z.object({ uri: z.string(), name: z.string(), location: z.string() });

const recentFilesSchema = z.object({
  recentFiles: z.array(
    z.object({
      file: fileReferenceSchema,
      modelName: z.string(),
      modifiedAtMs: z.number().nullable(),
      openedAtMs: z.number(),
      thumbnail: z.string(),
    }),
  ),
});

const STORED_FORMAT = { key: 'recentFiles', version: 1, schema: recentFilesSchema };

export type RecentFileStore = Pick<FileService, 'listRecentFiles' | 'addRecentFile' | 'removeRecentFile'>;

/**
 * Keeps the recent files in `keyValues`. A damaged value reads as an empty list.
 * `releaseFile` is called for each file that leaves the list, so that an adapter can give up its access.
 */
export function createRecentFileStore(
  keyValues: KeyValueService,
  releaseFile?: (file: FileReference) => Promise<void>,
): RecentFileStore {
  // Updates are read-modify-write, so they run one at a time.
  const enqueue = pLimit(1);

  async function readRecentFiles(): Promise<readonly RecentFile[]> {
    return (await readStoredEntry(keyValues, STORED_FORMAT)).value?.recentFiles ?? [];
  }

  function replaceEntry(file: FileReference, replacements: readonly RecentFile[]): Promise<void> {
    return enqueue(async () => {
      const { value, writeValue } = await readStoredEntry(keyValues, STORED_FORMAT);
      const previousFiles = value?.recentFiles ?? [];
      const otherFiles = previousFiles.filter((recentFile) => recentFile.file.uri !== file.uri);
      const recentFiles = [...replacements, ...otherFiles].slice(0, MAX_RECENT_FILE_COUNT);
      await writeValue({ recentFiles });

      const keptUris = new Set(recentFiles.map((recentFile) => recentFile.file.uri));
      const droppedFiles = previousFiles.filter((recentFile) => !keptUris.has(recentFile.file.uri));
      await Promise.all(droppedFiles.map((recentFile) => releaseFile?.(recentFile.file)));
    });
  }

  return {
    listRecentFiles: () => enqueue(readRecentFiles),
    addRecentFile: (recentFile) => replaceEntry(recentFile.file, [recentFile]),
    removeRecentFile: (file) => replaceEntry(file, []),
  };
}
