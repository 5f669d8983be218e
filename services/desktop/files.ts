import { invoke } from '@tauri-apps/api/core';
import { listen } from '@tauri-apps/api/event';
import { basename, dirname, homeDir, sep } from '@tauri-apps/api/path';
import { getCurrentWebview } from '@tauri-apps/api/webview';
import type { FileReference, FileService } from '../files';
import { createRecentFileStore } from '../recentFiles';
import type { KeyValueService } from '../storage';
import type { Unsubscribe } from '../unsubscribe';
import type { FileDialogs } from './fileDialogs';
import { getNativeFileMetadata, readNativeFile, replaceNativeFile } from './nativeFiles';
import { createUnsubscribe } from './subscription';

const MODEL_EXTENSION = 'dmn';

async function createFileReference(path: string): Promise<FileReference> {
  const [name, directory, homeDirectory] = await Promise.all([basename(path), dirname(path), homeDir()]);
  const homePrefix = homeDirectory + sep();
  return {
    uri: path,
    name,
    location: directory.startsWith(homePrefix) ? directory.slice(homePrefix.length) : directory,
  };
}

function subscribeToIncomingFiles(listener: (file: FileReference) => void): Unsubscribe {
  async function reportPath(path: string | null | undefined): Promise<void> {
    if (path) {
      listener(await createFileReference(path));
    }
  }
  async function takeIncomingFile(): Promise<void> {
    await reportPath(await invoke<string | null>('take_incoming_file'));
  }

  const launchRegistration = listen('incoming-file', takeIncomingFile);
  void launchRegistration.then(takeIncomingFile);
  const dropRegistration = getCurrentWebview().onDragDropEvent(({ payload }) => {
    if (payload.type === 'drop') {
      void reportPath(payload.paths[0]);
    }
  });
  return createUnsubscribe(launchRegistration, dropRegistration);
}

export function createDesktopFiles(keyValues: KeyValueService, dialogs: FileDialogs): FileService {
  return {
    ...createRecentFileStore(keyValues),
    async pickFile(labels) {
      const path = await dialogs.pickOpenPath(MODEL_EXTENSION, labels);
      return path === null ? null : createFileReference(path);
    },
    async createFile({ suggestedName, bytes, labels }) {
      const path = await dialogs.pickSavePath(suggestedName, MODEL_EXTENSION, labels);
      if (path === null) {
        return null;
      }
      await replaceNativeFile(path, bytes);
      dialogs.setCurrentFile(path);
      return createFileReference(path);
    },
    async readFile(file) {
      const bytes = await readNativeFile(file.uri);
      dialogs.setCurrentFile(file.uri);
      return bytes;
    },
    writeFile: (file, bytes) => replaceNativeFile(file.uri, bytes),
    getFileMetadata: (file) => getNativeFileMetadata(file.uri),
    subscribeToIncomingFiles,
  };
}
