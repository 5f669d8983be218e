import {
  createRecentFileStore,
  FileError,
  type FileReference,
  type FileService,
  type KeyValueService,
} from '@terrace/services';
import { createStore, get, keys, set } from 'idb-keyval';
import { downloadFile } from './download';

interface StoredFile {
  readonly bytes: Uint8Array;
  readonly modifiedAtMs: number;
}

function showFileInput(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.dmn,.xml';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/**
 * A browser cannot write to the user's files, so each picked or created file is copied into IndexedDB and saved
 * there. Creating a file also downloads it.
 */
export function createPreviewFiles(keyValues: KeyValueService): FileService {
  const store = createStore('terrace-files', 'files');

  /** Never reuses a key: an earlier copy with the same name can hold saved edits that exist nowhere else. */
  async function addFile(name: string, storedFile: StoredFile): Promise<FileReference> {
    const usedUris = new Set(await keys<string>(store));
    let uri = name;
    for (let copyNumber = 2; usedUris.has(uri); copyNumber++) uri = `${name}#${copyNumber}`;
    await set(uri, storedFile, store);
    return { uri, name, location: '' };
  }

  async function getStoredFile(file: FileReference): Promise<StoredFile> {
    const storedFile = await get<StoredFile>(file.uri, store);
    if (!storedFile) throw new FileError('notFound', `File ${file.uri} is not in IndexedDB`);
    return storedFile;
  }

  return {
    ...createRecentFileStore(keyValues),
    async pickFile() {
      const file = await showFileInput();
      if (!file) return null;
      return addFile(file.name, { bytes: new Uint8Array(await file.arrayBuffer()), modifiedAtMs: file.lastModified });
    },
    async createFile({ suggestedName, bytes }) {
      const file = await addFile(suggestedName, { bytes, modifiedAtMs: Date.now() });
      downloadFile(suggestedName, bytes);
      return file;
    },
    readFile: async (file) => (await getStoredFile(file)).bytes,
    writeFile: (file, bytes) => set(file.uri, { bytes, modifiedAtMs: Date.now() }, store),
    async getFileMetadata(file) {
      const { bytes, modifiedAtMs } = await getStoredFile(file);
      return { modifiedAtMs, sizeBytes: bytes.length, isWritable: true };
    },
    // A browser tab is never handed a file by the system.
    subscribeToIncomingFiles: () => () => undefined,
  };
}
