import {
  createRecentFileStore,
  FileError,
  type CreateFileParameters,
  type FileErrorCode,
  type FileReference,
  type FileService,
  type KeyValueService,
} from '@terrace/services';

const FIRST_MODIFIED_AT_MS = Date.UTC(2025, 0, 4, 9, 41);

type FileContent = string | Uint8Array;

interface StoredFile {
  readonly bytes: Uint8Array;
  readonly modifiedAtMs: number;
  readonly isWritable: boolean;
}

export interface FakeFileService extends FileService {
  /** The parameters of every save dialog that was shown. */
  readonly createRequests: readonly CreateFileParameters[];
  /** Creates a file or, as another app would, replaces its content. */
  putFile(name: string, content: FileContent, options?: { isWritable?: boolean }): FileReference;
  deleteFile(name: string): void;
  getBytes(name: string): Uint8Array;
  getText(name: string): string;
  listFileNames(): string[];
  /** Answers the next open dialog. Null cancels it, as does an empty queue. */
  queuePick(file: FileReference | null): void;
  /** Answers the next save dialog with a file name. Null cancels it. An empty queue accepts the suggested name. */
  queueCreate(name: string | null): void;
  /** Makes `writeFile` reject with `code`, until it is called with null. */
  refuseWrites(code: FileErrorCode | null): void;
  /** Hands a file to the app, as "Open with" does. It waits for the first subscriber. */
  sendIncomingFile(file: FileReference): void;
}

function createReference(name: string): FileReference {
  return { uri: `memory:///${name}`, name, location: 'Documents' };
}

export function createFakeFiles(keyValues: KeyValueService): FakeFileService {
  const storedFiles = new Map<string, StoredFile>();
  const pickAnswers: (FileReference | null)[] = [];
  const createAnswers: (string | null)[] = [];
  const createRequests: CreateFileParameters[] = [];
  const incomingListeners = new Set<(file: FileReference) => void>();
  const undeliveredFiles: FileReference[] = [];
  let writeErrorCode: FileErrorCode | null = null;
  let clockMs = FIRST_MODIFIED_AT_MS;

  function getStoredFile(name: string): StoredFile {
    const storedFile = storedFiles.get(name);
    if (!storedFile) throw new FileError('notFound', `File ${name} does not exist`);
    return storedFile;
  }

  function putFile(name: string, content: FileContent, { isWritable = true } = {}): FileReference {
    const bytes = typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content;
    storedFiles.set(name, { bytes, isWritable, modifiedAtMs: clockMs });
    clockMs += 1000;
    return createReference(name);
  }

  return {
    ...createRecentFileStore(keyValues),
    pickFile: async () => pickAnswers.shift() ?? null,
    async createFile(parameters) {
      createRequests.push(parameters);
      const name = createAnswers.length > 0 ? createAnswers.shift() : parameters.suggestedName;
      return name ? putFile(name, parameters.bytes) : null;
    },
    readFile: async (file) => getStoredFile(file.name).bytes,
    async writeFile(file, bytes) {
      const errorCode = getStoredFile(file.name).isWritable ? writeErrorCode : 'permissionDenied';
      if (errorCode) throw new FileError(errorCode, `Writing ${file.name} was refused`);
      putFile(file.name, bytes);
    },
    async getFileMetadata(file) {
      const { bytes, modifiedAtMs, isWritable } = getStoredFile(file.name);
      return { modifiedAtMs, isWritable, sizeBytes: bytes.length };
    },
    subscribeToIncomingFiles(listener) {
      incomingListeners.add(listener);
      undeliveredFiles.splice(0).forEach((file) => listener(file));
      return () => incomingListeners.delete(listener);
    },

    createRequests,
    putFile,
    deleteFile: (name) => storedFiles.delete(name),
    getBytes: (name) => getStoredFile(name).bytes,
    getText: (name) => Buffer.from(getStoredFile(name).bytes).toString(),
    listFileNames: () => [...storedFiles.keys()],
    queuePick: (file) => pickAnswers.push(file),
    queueCreate: (name) => createAnswers.push(name),
    refuseWrites(code) {
      writeErrorCode = code;
    },
    sendIncomingFile(file) {
      if (incomingListeners.size === 0) undeliveredFiles.push(file);
      incomingListeners.forEach((listener) => listener(file));
    },
  };
}
