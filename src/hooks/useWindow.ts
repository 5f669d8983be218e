import type { ShellService } from '@terrace/services';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { runCommand } from '../commands/command';
import { quitCommand } from '../commands/helpCommands';
import { getDocumentTitle } from '../files/documentTitle';
import { selectIsDirty, useDocumentStore } from '../store/documentStore';
import { useServices } from './useServices';

/** Shows the file name and the dirty state in the window's title, and treats closing the window as Quit. */
export function useWindow(shell: ShellService): void {
  const { t } = useTranslation();
  const services = useServices();
  const name = useDocumentStore(({ document, file }) => document && (file?.name ?? getDocumentTitle(document, file)));
  const isDirty = useDocumentStore(selectIsDirty);
  const title =
    name === null ? t('common.appName') : t(isDirty ? 'desktop.windowTitleUnsaved' : 'desktop.windowTitle', { name });

  useEffect(() => void shell.setWindowTitle(title), [shell, title]);
  useEffect(() => shell.subscribeToCloseRequests(() => void runCommand(quitCommand, services)), [shell, services]);
}
