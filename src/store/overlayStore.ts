import type { Bounds } from '@terrace/layout';
import type { ReactElement } from 'react';
import type { ButtonVariant } from '../components/Button';
import type { IconName } from '../components/Icon';
import { i18n } from '../i18n';
import { createStore } from './createStore';

interface SnackbarRequest {
  readonly message: string;
  readonly action?: { readonly label: string; onPress(): void };
}

export interface DialogAction<Choice extends string = string> {
  readonly choice: Choice;
  readonly label: string;
  readonly variant?: ButtonVariant;
}

interface DialogContent<Choice extends string = string> {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly isError?: boolean;
  /** The main action comes first. */
  readonly actions: readonly DialogAction<Choice>[];
}

export interface DialogRequest extends DialogContent {
  resolveChoice(choice: string | null): void;
}

export interface MenuItem {
  readonly label: string;
  /** An icon name, or a drawing of about 24 pt. */
  readonly icon: IconName | ReactElement;
  readonly description?: string;
  readonly shortcut?: string;
  readonly isEnabled?: boolean;
  readonly isActive?: boolean;
  readonly isDestructive?: boolean;
  onSelect(): void;
}

export interface MenuRequest {
  readonly title: string;
  readonly sections: readonly (readonly MenuItem[])[];
  /** In window coordinates. A wide window shows the menu there, as a popover. */
  readonly anchor?: Bounds;
}

interface TooltipRequest {
  readonly label: string;
  readonly shortcut?: string;
  readonly anchor: Bounds;
}

interface OverlayState {
  readonly snackbar: SnackbarRequest | null;
  /** The first one is shown; the others wait. */
  readonly dialogs: readonly DialogRequest[];
  readonly menu: MenuRequest | null;
  readonly tooltip: TooltipRequest | null;
  /** The number of open modal overlays. Shortcuts of the screen beneath are off while it is above zero. */
  readonly modalCount: number;
}

export const useOverlayStore = createStore<OverlayState>({
  snackbar: null,
  dialogs: [],
  menu: null,
  tooltip: null,
  modalCount: 0,
});

export function showSnackbar(snackbar: SnackbarRequest): void {
  useOverlayStore.setState({ snackbar });
}

/** Does nothing when another snackbar has replaced `snackbar`. */
export function hideSnackbar(snackbar: SnackbarRequest): void {
  useOverlayStore.setState((state) => (state.snackbar === snackbar ? { snackbar: null } : state));
}

/** Resolves to the chosen action, or to null when the user dismisses the dialog. */
export function showDialog<Choice extends string>(content: DialogContent<Choice>): Promise<Choice | null> {
  return new Promise((resolve) => {
    const request: DialogRequest = {
      ...content,
      resolveChoice(choice) {
        useOverlayStore.setState(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog !== request) }));
        resolve(content.actions.find((action) => action.choice === choice)?.choice ?? null);
      },
    };
    useOverlayStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, request] }));
  });
}

/** Resolves when the user has closed the dialog, whose only action is OK. */
export async function showErrorDialog(content: Omit<DialogContent, 'isError' | 'actions'>): Promise<void> {
  await showDialog({ ...content, isError: true, actions: [{ choice: 'ok', label: i18n.t('common.ok') }] });
}

export function showMenu(menu: MenuRequest): void {
  useOverlayStore.setState({ menu, tooltip: null });
}

export function hideMenu(): void {
  useOverlayStore.setState({ menu: null });
}

export function setTooltip(tooltip: TooltipRequest | null): void {
  useOverlayStore.setState((state) => (state.tooltip === tooltip ? state : { tooltip }));
}

export function adjustModalCount(difference: 1 | -1): void {
  useOverlayStore.setState(({ modalCount }) => ({ modalCount: modalCount + difference }));
}
