import type { Services } from '@terrace/services';
import type { IconName } from '../components/Icon';
import { i18n, type TranslationKey } from '../i18n';
import type { RouteName } from '../navigation/routes';
import { commitPendingInput, selectIsReadOnly, useDocumentStore } from '../store/documentStore';
import { showErrorDialog } from '../store/overlayStore';

/** The desktop menu that lists a command. */
export type CommandGroup = 'file' | 'edit' | 'insert' | 'arrange' | 'table' | 'view' | 'help';

/** One action of the app. Toolbars, menus, shortcuts and the palette are all generated from these records. */
export interface Command {
  readonly id: string;
  readonly labelKey: TranslationKey;
  /** For toolbars, where the full label does not fit. */
  readonly shortLabelKey?: TranslationKey;
  readonly icon: IconName;
  readonly group: CommandGroup;
  /** The screens on which the shortcut, the menu bar and the palette offer the command. */
  readonly routes: readonly RouteName[];
  /** Modifiers and a `KeyboardEvent.key`, as in `Mod+Shift+Z`. `Mod` is Command on Apple systems, else Control. */
  readonly shortcut?: string;
  /** Works like `shortcut`, but is not displayed. */
  readonly alternateShortcut?: string;
  /** Changes the document, and so is disabled when that is read-only. */
  readonly isMutation?: boolean;
  readonly isDestructive?: boolean;
  /** Reads the stores, and runs after each change in them: keep it cheap. */
  isEnabled?(): boolean;
  /** True for the current tool or a switched-on option. */
  isActive?(): boolean;
  /** Explains a disabled command where the reason is not obvious, such as the file's DMN version. */
  getDisabledReason?(): string | undefined;
  /** Names what the command would act on now, such as the step that Undo takes back. */
  getDetailKey?(): TranslationKey | undefined;
  /** A returned promise is awaited, so that its failure is reported. */
  executeCommand(services: Services): unknown;
}

/** Returns the label with the command's current detail, as in "Undo: Move". */
export function getDetailedLabel(command: Command): string {
  const label = i18n.t(command.labelKey);
  const detailKey = command.getDetailKey?.();
  return detailKey === undefined ? label : i18n.t('common.detailedLabel', { label, detail: i18n.t(detailKey) });
}

export function isCommandEnabled(command: Command): boolean {
  if (command.isMutation && selectIsReadOnly(useDocumentStore.getState())) {
    return false;
  }
  return command.isEnabled?.() ?? true;
}

/** The only way in which a command runs: it enforces read-only mode, commits typed text and reports a failure. */
export async function runCommand(command: Command, services: Services): Promise<void> {
  if (!isCommandEnabled(command)) {
    return;
  }
  try {
    commitPendingInput();
    await command.executeCommand(services);
  } catch (error) {
    await showErrorDialog({
      title: i18n.t('common.commandFailed', { command: i18n.t(command.labelKey) }),
      message: i18n.t('common.commandFailedDetail', { cause: error instanceof Error ? error.message : String(error) }),
    });
  }
}
