import { getCurrentWindow } from '@tauri-apps/api/window';
import type { AppearanceService } from '../appearance';

export function createDesktopAppearance(): AppearanceService {
  const appWindow = getCurrentWindow();
  return {
    applyAppearance({ colorScheme, followsSystem, backgroundColor }) {
      document.documentElement.style.colorScheme = colorScheme;
      document.documentElement.style.backgroundColor = backgroundColor;
      void appWindow.setTheme(followsSystem ? null : colorScheme);
    },
    revealApp: () => void appWindow.show(),
  };
}
