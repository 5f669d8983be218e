import type { ShellService } from '@terrace/services';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createMenuBar, runMenuItem } from '../commands/menuBar';
import { subscribeToStores } from '../store/createStore';
import { useServices } from './useServices';

/** A drag or a pan changes the stores on every frame. */
const MENU_UPDATE_INTERVAL_MS = 100;

/** Keeps the native menu bar in step with the registry, the stores and the language, and runs what is selected in it. */
export function useMenuBar(shell: ShellService): void {
  const services = useServices();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateMenuBar(): void {
      timer = undefined;
      void shell.setMenu(createMenuBar(services));
    }
    updateMenuBar();
    const unsubscribe = subscribeToStores(() => {
      timer ??= setTimeout(updateMenuBar, MENU_UPDATE_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [shell, services, language]);

  useEffect(() => shell.subscribeToMenuSelection((itemId) => runMenuItem(itemId, services)), [shell, services]);
}
