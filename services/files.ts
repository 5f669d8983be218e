import type { Unsubscribe } from './unsubscribe';

/** A file that the user chose in a system location. */
export interface FileReference {
  /** Opaque to the interface: a bookmark, a content URI or a path. */
  readonly uri: string;
  /** File name with its extension. */
  readonly name: string;
  /** Where the file is, in words that the user knows. Empty when the system does not say. */
  readonly location: string;
}

export interface FileMetadata {
  readonly modifiedAtMs: number | null;
  readonly sizeBytes: number | null;
  readonly isWritable: boolean;
}

export interface RecentFile {
  readonly file: FileReference;
  readonly modelName: string;
  readonly modifiedAtMs: number | null;
  readonly openedAtMs: number;
  /** Serialized miniature of the diagram. Opaque to the service. */
  readonly thumbnail: string;
}

/** Translated texts, for the systems whose file dialogs take them from the app. */
export interface FileDialogLabels {
  readonly title: string;
  readonly fileTypeName: string;
}

export interface CreateFileParameters {
  readonly suggestedName: string;
  readonly bytes: Uint8Array;
  readonly labels: FileDialogLabels;
}

export type FileErrorCode = 'notFound' | 'permissionDenied' | 'diskFull' | 'incompleteWrite' | 'unknown';

export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'FileError';
  }
}

/** Model files in system locations. A failure rejects with a `FileError`; a canceled dialog resolves to null. */
export interface FileService {
  pickFile(labels: FileDialogLabels): Promise<FileReference | null>;
  /** Asks for a location and writes `bytes` there. */
  createFile(parameters: CreateFileParameters): Promise<FileReference | null>;
  readFile(file: FileReference): Promise<Uint8Array>;
  /** Replaces the content in place, and resolves only once the file holds exactly `bytes`. */
  writeFile(file: FileReference, bytes: Uint8Array): Promise<void>;
  getFileMetadata(file: FileReference): Promise<FileMetadata>;
  /** Most recently opened first. */
  listRecentFiles(): Promise<readonly RecentFile[]>;
  addRecentFile(recentFile: RecentFile): Promise<void>;
  removeRecentFile(file: FileReference): Promise<void>;
  /** Reports each file that the system hands to the app, the one that launched it included. */
  subscribeToIncomingFiles(listener: (file: FileReference) => void): Unsubscribe;
}
