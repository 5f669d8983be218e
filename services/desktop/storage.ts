import { appDataDir, join } from '@tauri-apps/api/path';
import { readDir, remove } from '@tauri-apps/plugin-fs';
import pLimit from 'p-limit';
import { FileError } from '../files';
import type { KeyValueService, PrivateFileService } from '../storage';
import { readNativeFile, replaceNativeFile } from './nativeFiles';

async function getSettingPath(key: string): Promise<string> {
  return join(await appDataDir(), 'settings', encodeURIComponent(key));
}

async function getRecoveryPath(...names: string[]): Promise<string> {
  return join(await appDataDir(), 'recovery', ...names);
}

async function readSetting(key: string): Promise<string | null> {
  try {
    return new TextDecoder().decode(await readNativeFile(await getSettingPath(key)));
  } catch (error) {
    if (error instanceof FileError && error.code === 'notFound') {
      return null;
    }
    throw error;
  }
}

async function listRecoveryFileNames(): Promise<string[]> {
  const entries = await readDir(await getRecoveryPath());
  // An interrupted atomic write leaves a temporary file whose name starts with a dot.
  return entries.map((entry) => entry.name).filter((name) => !name.startsWith('.'));
}

/** Keeps each value in a file of its own. The shell runs commands on a thread pool, so they are queued here. */
export function createDesktopKeyValues(): KeyValueService {
  const enqueue = pLimit(1);
  return {
    getItem: (key) => enqueue(readSetting, key),
    setItem: (key, value) =>
      enqueue(async () => replaceNativeFile(await getSettingPath(key), new TextEncoder().encode(value))),
  };
}

export function createDesktopPrivateFiles(): PrivateFileService {
  const enqueue = pLimit(1);
  return {
    listFileNames: () => enqueue(listRecoveryFileNames),
    readFile: (name) => enqueue(async () => readNativeFile(await getRecoveryPath(name))),
    writeFile: (name, bytes) => enqueue(async () => replaceNativeFile(await getRecoveryPath(name), bytes)),
    deleteFile: (name) =>
      enqueue(async () => {
        if ((await listRecoveryFileNames()).includes(name)) {
          await remove(await getRecoveryPath(name));
        }
      }),
  };
}
