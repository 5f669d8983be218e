import type { Services } from '@terrace/services';
import type { Command } from '../../commands/command';
import type { TranslationKey } from '../../i18n';
import { showMenu, type MenuRequest } from '../../store/overlayStore';
import type { IconName } from '../Icon';

/** A command as a toolbar shows it. */
export interface ToolbarItem extends Command {
  readonly isEmphasized?: boolean;
  /** Also in a menu, so it may be left out where the labels would not fit. */
  readonly isOptional?: boolean;
  /** A press shows this menu. Without one, it runs the command. */
  createMenu?(services: Services): MenuRequest | undefined;
}

/** Returns an item that is in no menu bar or palette, and has no shortcut. */
export function createActionItem(
  labelKey: TranslationKey,
  icon: IconName,
  executeCommand: Command['executeCommand'],
): ToolbarItem {
  return { id: labelKey, labelKey, icon, group: 'edit', routes: [], executeCommand };
}

export function createMenuOnlyItem(
  labelKey: TranslationKey,
  icon: IconName,
  createMenu: (services: Services) => MenuRequest,
): ToolbarItem {
  return { ...createActionItem(labelKey, icon, (services) => showMenu(createMenu(services))), createMenu };
}
