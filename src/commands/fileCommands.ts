import type { FileReference, Services } from '@terrace/services';
import { openExampleModel, openNewModel, openPickedFile, openRecentFile } from '../files/openDocuments';
import { queueFileOperation } from '../files/queueFileOperation';
import { saveDocument, saveDocumentAs, saveDocumentCopy } from '../files/saveDocument';
import { i18n, type TranslationKey } from '../i18n';
import { navigateTo } from '../navigation/navigation';
import { ALL_ROUTES, DOCUMENT_ROUTES } from '../navigation/routes';
import { useDocumentStore } from '../store/documentStore';
import { useFileStore } from '../store/fileStore';
import { showMenu } from '../store/overlayStore';
import { runCommand, type Command } from './command';

const MAX_RECENT_MENU_ITEM_COUNT = 10;

function isDocumentOpen(): boolean {
  return useDocumentStore.getState().document !== null;
}

export const newModelCommand: Command = {
  id: 'file.new',
  labelKey: 'files.newModel',
  icon: 'plus',
  group: 'file',
  routes: ALL_ROUTES,
  shortcut: 'Mod+N',
  executeCommand: openNewModel,
};

export const openCommand: Command = {
  id: 'file.open',
  labelKey: 'files.open',
  icon: 'folder-open-outline',
  group: 'file',
  routes: ALL_ROUTES,
  shortcut: 'Mod+O',
  executeCommand: openPickedFile,
};

/** Runs `operation` as the Open command, which reports an unexpected failure to the user. */
export function runAsOpenCommand(services: Services, operation: () => Promise<unknown>): void {
  void runCommand({ ...openCommand, executeCommand: operation }, services);
}

/** Runs `operation` on an entry of the Start screen, and reports its failure under the label of `labelKey`. */
export function runEntryAction(services: Services, labelKey: TranslationKey, operation: () => Promise<unknown>): void {
  void runCommand({ ...openCommand, labelKey, executeCommand: operation }, services);
}

export function listRecentMenuFiles(): FileReference[] {
  return (useFileStore.getState().recentFiles ?? []).slice(0, MAX_RECENT_MENU_ITEM_COUNT).map(({ file }) => file);
}

export const openRecentCommand: Command = {
  id: 'file.openRecent',
  labelKey: 'files.openRecent',
  icon: 'history',
  group: 'file',
  routes: ALL_ROUTES,
  shortcut: 'Mod+Shift+O',
  isEnabled: () => Boolean(useFileStore.getState().recentFiles?.length),
  executeCommand(services) {
    const items = listRecentMenuFiles().map((file) => ({
      label: file.name,
      description: file.location || undefined,
      icon: 'file-outline' as const,
      onSelect: () => runAsOpenCommand(services, () => openRecentFile(services, file)),
    }));
    showMenu({ title: i18n.t('files.openRecent'), sections: [items] });
  },
};

export const exampleCommand: Command = {
  id: 'file.example',
  labelKey: 'files.tryExample',
  icon: 'lightbulb-on-outline',
  group: 'file',
  routes: ALL_ROUTES,
  shortcut: 'Mod+Alt+N',
  executeCommand: openExampleModel,
};

export const saveCommand: Command = {
  id: 'file.save',
  labelKey: 'files.save',
  icon: 'content-save-outline',
  group: 'file',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+S',
  isMutation: true,
  isEnabled: isDocumentOpen,
  // The revision is the key, so a second press is dropped only when nothing was edited in between.
  executeCommand: (services) => queueFileOperation(useDocumentStore.getState().document, () => saveDocument(services)),
};

export const saveAsCommand: Command = {
  id: 'file.saveAs',
  labelKey: 'files.saveAs',
  icon: 'content-save-edit-outline',
  group: 'file',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+Shift+S',
  isMutation: true,
  isEnabled: isDocumentOpen,
  executeCommand: (services) => queueFileOperation('saveAs', () => saveDocumentAs(services)),
};

export const saveCopyCommand: Command = {
  id: 'file.saveCopy',
  labelKey: 'files.saveCopy',
  icon: 'content-save-plus-outline',
  group: 'file',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+Alt+S',
  isEnabled: isDocumentOpen,
  executeCommand: (services) => queueFileOperation('saveCopy', () => saveDocumentCopy(services)),
};

export const closeCommand: Command = {
  id: 'file.close',
  labelKey: 'files.closeModel',
  icon: 'close',
  group: 'file',
  routes: DOCUMENT_ROUTES,
  shortcut: 'Mod+W',
  isEnabled: isDocumentOpen,
  // The editor's route asks about unsaved changes before it is removed.
  executeCommand: () => navigateTo('Start'),
};

export const settingsCommand: Command = {
  id: 'app.settings',
  labelKey: 'settings.title',
  icon: 'cog-outline',
  group: 'file',
  routes: ALL_ROUTES,
  shortcut: 'Mod+,',
  executeCommand: () => navigateTo('Settings'),
};

export const FILE_COMMANDS: readonly Command[] = [
  newModelCommand,
  openCommand,
  openRecentCommand,
  exampleCommand,
  saveCommand,
  saveAsCommand,
  saveCopyCommand,
  closeCommand,
  settingsCommand,
];
