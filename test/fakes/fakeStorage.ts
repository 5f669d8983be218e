import type { KeyValueService, PrivateFileService } from '@terrace/services';

export interface FakeKeyValueService extends KeyValueService {
  readonly values: Map<string, string>;
}

export interface FakePrivateFileService extends PrivateFileService {
  readonly contents: Map<string, Uint8Array>;
}

export function createFakeKeyValues(): FakeKeyValueService {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

export function createFakePrivateFiles(): FakePrivateFileService {
  const contents = new Map<string, Uint8Array>();
  return {
    contents,
    listFileNames: async () => [...contents.keys()],
    async readFile(name) {
      const bytes = contents.get(name);
      if (!bytes) throw new Error(`Private file ${name} does not exist`);
      return bytes;
    },
    async writeFile(name, bytes) {
      contents.set(name, bytes);
    },
    async deleteFile(name) {
      contents.delete(name);
    },
  };
}
