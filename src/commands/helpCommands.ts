import { confirmCloseDocument } from '../files/closeDocument';
import { ALL_ROUTES } from '../navigation/routes';
import { showKeyboardPanel } from '../store/keyboardPanelStore';
import type { Command } from './command';

export const showPaletteCommand: Command = {
  id: 'help.palette',
  labelKey: 'desktop.palette.title',
  icon: 'console-line',
  group: 'help',
  routes: ALL_ROUTES,
  shortcut: 'Mod+K',
  executeCommand: () => showKeyboardPanel('palette'),
};

export const showShortcutsCommand: Command = {
  id: 'help.shortcuts',
  labelKey: 'desktop.shortcuts.title',
  icon: 'keyboard-outline',
  group: 'help',
  routes: ALL_ROUTES,
  shortcut: 'Mod+/',
  alternateShortcut: 'F1',
  executeCommand: () => showKeyboardPanel('shortcuts'),
};

export const quitCommand: Command = {
  id: 'file.quit',
  labelKey: 'desktop.quit',
  icon: 'exit-to-app',
  group: 'file',
  routes: ALL_ROUTES,
  shortcut: 'Mod+Q',
  async executeCommand(services) {
    if (await confirmCloseDocument(services)) {
      await services.shell?.quitApp();
    }
  },
};

export const HELP_COMMANDS: readonly Command[] = [showPaletteCommand, showShortcutsCommand, quitCommand];
