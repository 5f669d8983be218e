import { getCurrentWindow } from '@tauri-apps/api/window';
import type { AppearanceService } from '../appearance';

/** WebKit's own focus ring ignores a control's outline color and offset, so that a card clips it. */
const FOCUS_RING_STYLE = `:where(:is(button, [role='radio'], [role='menuitem'], [role='tab']):focus-visible) {
  outline-style: solid;
  outline-width: 2px;
}`;

export function createDesktopAppearance(): AppearanceService {
  const appWindow = getCurrentWindow();
  document.head.append(Object.assign(document.createElement('style'), { textContent: FOCUS_RING_STYLE }));
  return {
    applyAppearance({ colorScheme, followsSystem, backgroundColor }) {
      // On the root element, a dark color scheme would also darken printed pages.
      document.body.style.colorScheme = colorScheme;
      document.documentElement.style.backgroundColor = backgroundColor;
      void appWindow.setTheme(followsSystem ? null : colorScheme);
    },
    revealApp: () => void appWindow.show(),
  };
}
