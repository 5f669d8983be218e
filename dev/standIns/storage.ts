import type { KeyValueService, PrivateFileService } from '@terrace/services';
import { createStore, del, get, keys, set } from 'idb-keyval';

export function createPreviewKeyValues(): KeyValueService {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  };
}

export function createPreviewPrivateFiles(): PrivateFileService {
  const store = createStore('terrace-private-files', 'files');
  return {
    listFileNames: () => keys<string>(store),
    async readFile(name) {
      const bytes = await get<Uint8Array>(name, store);
      if (!bytes) throw new Error(`Private file ${name} does not exist`);
      return bytes;
    },
    writeFile: (name, bytes) => set(name, bytes, store),
    deleteFile: (name) => del(name, store),
  };
}
