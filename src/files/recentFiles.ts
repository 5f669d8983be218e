import type { DmnDocument } from '@terrace/dmn';
import { FileError, type FileReference, type RecentFile, type Services } from '@terrace/services';
import { useFileStore, type ListedRecentFile } from '../store/fileStore';
import { describeDocument } from './describeDocument';

async function readCurrentState(services: Services, recentFile: RecentFile): Promise<ListedRecentFile> {
  try {
    const { modifiedAtMs } = await services.files.getFileMetadata(recentFile.file);
    return { ...recentFile, modifiedAtMs: modifiedAtMs ?? recentFile.modifiedAtMs };
  } catch (error) {
    return { ...recentFile, isUnavailable: error instanceof FileError && error.code !== 'unknown' };
  }
}

async function loadRecentFiles(services: Services): Promise<readonly RecentFile[]> {
  const recentFiles = await services.files.listRecentFiles().catch(() => []);
  useFileStore.setState({ recentFiles });
  return recentFiles;
}

/** Lists the stored entries at once, and then what the files' locations say now, which can take long. */
export async function refreshRecentFiles(services: Services): Promise<void> {
  const storedFiles = await loadRecentFiles(services);
  const recentFiles = await Promise.all(storedFiles.map((recentFile) => readCurrentState(services, recentFile)));
  useFileStore.setState((state) => (state.recentFiles === storedFiles ? { recentFiles } : state));
}

/** Never rejects: an open or a save that succeeded must not be reported as failed because of the list. */
export async function addRecentFile(services: Services, document: DmnDocument, file: FileReference): Promise<void> {
  const metadata = await services.files.getFileMetadata(file).catch(() => null);
  const modifiedAtMs = metadata?.modifiedAtMs ?? null;
  const recentFile = { ...describeDocument(document, file), file, modifiedAtMs, openedAtMs: Date.now() };
  await Promise.allSettled([services.files.addRecentFile(recentFile)]);
  await loadRecentFiles(services);
}

export async function removeRecentFile(services: Services, file: FileReference): Promise<void> {
  await services.files.removeRecentFile(file);
  useFileStore.setState(({ recentFiles }) => ({
    recentFiles: recentFiles?.filter((recentFile) => recentFile.file.uri !== file.uri) ?? null,
  }));
}
