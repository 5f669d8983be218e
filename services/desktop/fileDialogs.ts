import { dirname, homeDir, join } from '@tauri-apps/api/path';
import { open, save, type SaveDialogOptions } from '@tauri-apps/plugin-dialog';
import type { FileDialogLabels } from '../files';

/** The system's file dialogs. `extension` has no dot. A canceled dialog resolves to null. */
export interface FileDialogs {
  /** Makes the next dialogs start in the directory of `path`. */
  setCurrentFile(path: string): void;
  pickOpenPath(extension: string, labels: FileDialogLabels): Promise<string | null>;
  pickSavePath(suggestedName: string, extension: string, labels: FileDialogLabels): Promise<string | null>;
}

function createOptions(defaultPath: string, extension: string, labels: FileDialogLabels): SaveDialogOptions {
  return { defaultPath, title: labels.title, filters: [{ name: labels.fileTypeName, extensions: [extension] }] };
}

export function createFileDialogs(): FileDialogs {
  let currentPath: string | undefined;
  const getStartDirectory = (): Promise<string> => (currentPath === undefined ? homeDir() : dirname(currentPath));

  return {
    setCurrentFile(path) {
      currentPath = path;
    },

    pickOpenPath: async (extension, labels) => open(createOptions(await getStartDirectory(), extension, labels)),

    async pickSavePath(suggestedName, extension, labels) {
      const path = await save(createOptions(await join(await getStartDirectory(), suggestedName), extension, labels));
      if (path === null || path.toLowerCase().endsWith(`.${extension}`)) {
        return path;
      }
      // GTK does not append a missing extension, and appending it silently would bypass the overwrite confirmation.
      return save(createOptions(`${path}.${extension}`, extension, labels));
    },
  };
}
