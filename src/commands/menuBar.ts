import type { FileReference, MenuEntry, MenuItemEntry, Services, TextAction } from '@terrace/services';
import { openRecentFile } from '../files/openDocuments';
import { i18n, type TranslationKey } from '../i18n';
import { useOverlayStore } from '../store/overlayStore';
import { isCommandAvailable, listDistinctCommands } from './availability';
import { runCommand, type Command } from './command';
import { COMMAND_GROUPS, SECTION_START_IDS } from './commandGroups';
import {
  closeCommand,
  listRecentMenuFiles,
  openRecentCommand,
  runAsOpenCommand,
  settingsCommand,
} from './fileCommands';
import { quitCommand } from './helpCommands';

const RECENT_ITEM_PREFIX = 'recent:';

const TEXT_ACTIONS_BY_SHORTCUT: Record<string, TextAction> = {
  'Mod+Z': 'undo',
  'Mod+Shift+Z': 'redo',
  'Mod+X': 'cut',
  'Mod+C': 'copy',
  'Mod+V': 'paste',
  'Mod+A': 'selectAll',
};

/** On a Mac these form the application menu. Elsewhere they end the File menu. */
const APPLICATION_COMMANDS = [settingsCommand, quitCommand];

function isModalOpen(): boolean {
  return useOverlayStore.getState().modalCount > 0;
}

function isMenuItemEnabled(command: Command): boolean {
  return command === quitCommand || (!isModalOpen() && isCommandAvailable(command));
}

function createRecentItem({ uri, name, location }: FileReference): MenuItemEntry {
  const label = i18n.t('desktop.recentFile', { name, location });
  return { kind: 'item', id: RECENT_ITEM_PREFIX + uri, label, accelerator: null, isEnabled: !isModalOpen() };
}

function createCommandEntry(command: Command): MenuEntry {
  const { labelKey, shortcut } = command;
  const label = i18n.t(labelKey);
  if (command === openRecentCommand) {
    return { kind: 'submenu', label, entries: listRecentMenuFiles().map(createRecentItem) };
  }
  return {
    kind: 'item',
    // Commands that share a label share the item, whose ID then stays the same from screen to screen.
    id: label,
    label,
    accelerator: shortcut?.replace('Mod', 'CmdOrCtrl') ?? null,
    isEnabled: isMenuItemEnabled(command),
    textAction: TEXT_ACTIONS_BY_SHORTCUT[shortcut ?? ''],
  };
}

function createMenu(labelKey: TranslationKey, commands: readonly Command[]): MenuEntry {
  const entries = commands.flatMap((command, index): MenuEntry[] =>
    index > 0 && SECTION_START_IDS.includes(command.id)
      ? [{ kind: 'separator' }, createCommandEntry(command)]
      : [createCommandEntry(command)],
  );
  return { kind: 'submenu', label: i18n.t(labelKey), entries };
}

/** Returns the menu bar for the current language, screen and document. */
export function createMenuBar(services: Services): MenuEntry[] {
  const isApple = services.keyboard?.convention === 'apple';
  const finalCommands = [closeCommand, ...APPLICATION_COMMANDS];
  const otherCommands = listDistinctCommands(services).filter((command) => !finalCommands.includes(command));
  const commands = [...otherCommands, ...(isApple ? [closeCommand] : finalCommands)];
  const menus = COMMAND_GROUPS.map((group) =>
    createMenu(
      `desktop.menus.${group}`,
      commands.filter((command) => command.group === group),
    ),
  );
  return isApple ? [createMenu('common.appName', APPLICATION_COMMANDS), ...menus] : menus;
}

/** Checks the item's availability again, because the native menu follows the stores with a delay. */
export function runMenuItem(itemId: string, services: Services): void {
  const command = listDistinctCommands(services).find(({ labelKey }) => i18n.t(labelKey) === itemId);
  const recentFile = listRecentMenuFiles().find(({ uri }) => RECENT_ITEM_PREFIX + uri === itemId);
  if (command !== undefined && isMenuItemEnabled(command)) {
    void runCommand(command, services);
  } else if (recentFile !== undefined && !isModalOpen()) {
    runAsOpenCommand(services, () => openRecentFile(services, recentFile));
  }
}
