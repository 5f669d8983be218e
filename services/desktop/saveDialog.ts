import { save } from '@tauri-apps/plugin-dialog';
import type { FileDialogLabels } from '../files';

interface SaveDialogParameters {
  readonly defaultPath: string;
  /** Without the dot. */
  readonly extension: string;
  readonly labels: FileDialogLabels;
}

/**
 * Returns the path that the user chose, or null on Cancel. GTK does not append a missing extension, and appending it
 * here would bypass the overwrite confirmation, so the dialog then opens once more with the completed name.
 */
export async function pickSavePath({ defaultPath, extension, labels }: SaveDialogParameters): Promise<string | null> {
  const options = { title: labels.title, filters: [{ name: labels.fileTypeName, extensions: [extension] }] };
  const path = await save({ ...options, defaultPath });
  if (path === null || path.toLowerCase().endsWith(`.${extension}`)) {
    return path;
  }
  return save({ ...options, defaultPath: `${path}.${extension}` });
}
