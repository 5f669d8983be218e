import { invoke } from '@tauri-apps/api/core';
import { readText, writeText } from '@tauri-apps/plugin-clipboard-manager';
import type { Services } from '../index';
import { createStoredAppLanguage } from '../storedLanguage';
import { createWebviewKeyboard } from '../webview/keyboard';
import { setPageLanguage } from '../webview/language';
import { createWebviewMouse } from '../webview/mouse';
import { createDesktopAppearance } from './appearance';
import { createDesktopExport } from './export';
import { createFileDialogs } from './fileDialogs';
import { createDesktopFiles } from './files';
import { createDesktopShell } from './shell';
import { createDesktopKeyValues, createDesktopPrivateFiles } from './storage';

export function createDesktopServices(): Services {
  const keyValues = createDesktopKeyValues();
  const dialogs = createFileDialogs();
  return {
    keyValues,
    files: createDesktopFiles(keyValues, dialogs),
    privateFiles: createDesktopPrivateFiles(),
    // The web engine's clipboard needs a user gesture in the page, which a native menu selection is not.
    clipboard: { readText, writeText },
    language: {
      ...createStoredAppLanguage(keyValues),
      getSystemLanguages: () => invoke<string[]>('get_system_languages'),
      declareLanguage: setPageLanguage,
    },
    export: createDesktopExport(dialogs),
    appearance: createDesktopAppearance(),
    keyboard: createWebviewKeyboard(),
    mouse: createWebviewMouse(),
    shell: createDesktopShell(),
  };
}
