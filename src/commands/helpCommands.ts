import { confirmCloseDocument } from '../files/closeDocument';
import { navigateBack } from '../navigation/navigation';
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

const showShortcutsCommand: Command = {
  id: 'help.shortcuts',
  labelKey: 'desktop.shortcuts.title',
  icon: 'keyboard-outline',
  group: 'help',
  routes: ALL_ROUTES,
  shortcut: 'Mod+/',
  alternateShortcut: 'F1',
  executeCommand: () => showKeyboardPanel('shortcuts'),
};

const leaveSettingsCommand: Command = {
  id: 'view.leaveSettings',
  labelKey: 'common.back',
  icon: 'chevron-left',
  group: 'view',
  routes: ['Settings', 'Licenses'],
  shortcut: 'Escape',
  executeCommand: navigateBack,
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

export const HELP_COMMANDS: readonly Command[] = [
  leaveSettingsCommand,
  showPaletteCommand,
  showShortcutsCommand,
  quitCommand,
];
