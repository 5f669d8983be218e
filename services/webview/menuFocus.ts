const MENU_ITEM_SELECTOR = '[role="menuitem"]:not([aria-disabled="true"])';

/** Moves the focus through an open menu with the arrow keys, Home and End. Returns whether `event` did that. */
export function moveMenuFocus({ key, target }: KeyboardEvent): boolean {
  const dialog = target instanceof Element ? target.closest('[aria-modal="true"]') : null;
  const items = [...(dialog?.querySelectorAll<HTMLElement>(MENU_ITEM_SELECTOR) ?? [])];
  const index = items.findIndex((item) => item === target);
  const itemsByKey: Record<string, HTMLElement | undefined> = {
    ArrowDown: items[index + 1] ?? items[0],
    ArrowUp: items[index - 1] ?? items.at(-1),
    Home: items[0],
    End: items.at(-1),
  };
  itemsByKey[key]?.focus();
  return itemsByKey[key] !== undefined;
}
