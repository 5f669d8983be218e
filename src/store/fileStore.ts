import type { DmnDocument } from '@terrace/dmn';
import type { RecentFile } from '@terrace/services';
import type { RecoveryCopy } from '../files/recoveryCopies';
import { createStore } from './createStore';

export interface ListedRecentFile extends RecentFile {
  /** The file has moved or has lost its permission. */
  readonly isUnavailable?: boolean;
}

interface FileState {
  /** Of the open document's file as it was last read or written. Null when there is no file. */
  readonly fileChecksum: string | null;
  /** A failed write has left the open document's file incomplete, so discarding the document loses the whole model. */
  readonly isFileDamaged: boolean;
  /** The private file that holds the open document's recovery copy. Null while it has none. */
  readonly recoveryName: string | null;
  /** The revision that needs no new recovery copy: it has one, or the user has discarded it. */
  readonly recoveryBaseline: DmnDocument | null;
  readonly isLoading: boolean;
  /** Null until it has been read. */
  readonly recentFiles: readonly ListedRecentFile[] | null;
  /** Left by earlier runs of the app. Null until they have been read. */
  readonly recoveryCopies: readonly RecoveryCopy[] | null;
  /** The file operations that are running or waiting, oldest first. */
  readonly operations: readonly { readonly key: unknown; readonly result: Promise<boolean> }[];
}

export const useFileStore = createStore<FileState>({
  fileChecksum: null,
  isFileDamaged: false,
  recoveryName: null,
  recoveryBaseline: null,
  isLoading: false,
  recentFiles: null,
  recoveryCopies: null,
  operations: [],
});

export function unlistRecoveryCopy(name: string): void {
  useFileStore.setState(({ recoveryCopies }) => ({
    recoveryCopies: recoveryCopies?.filter((copy) => copy.name !== name) ?? null,
  }));
}
