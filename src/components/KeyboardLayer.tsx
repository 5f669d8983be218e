import type { ReactNode } from 'react';

/** Shortcuts, the command palette and the menu bar, on devices that have a keyboard. */
export function KeyboardLayer(): ReactNode {
  return null;
}
