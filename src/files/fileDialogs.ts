import { DmnParseError } from '@terrace/dmn';
import { FileError, type FileDialogLabels, type FileReference } from '@terrace/services';
import { i18n, type TranslationKey } from '../i18n';
import { showDialog, showErrorDialog, type DialogAction } from '../store/overlayStore';

export function createDialogLabels(titleKey: TranslationKey): FileDialogLabels {
  return { title: i18n.t(titleKey), fileTypeName: i18n.t('files.typeName') };
}

function createCancelAction(): DialogAction<'cancel'> {
  return { choice: 'cancel', label: i18n.t('common.cancel'), variant: 'text' };
}

function describeOpenError({ code }: FileError): string {
  return i18n.t(`files.openError.${code === 'notFound' || code === 'permissionDenied' ? code : 'unknown'}`);
}

/** Explains a `DmnParseError` or a `FileError`, and rethrows any other error. */
export async function showOpenError(error: unknown): Promise<void> {
  if (error instanceof DmnParseError) {
    const message = i18n.t(`files.readError.${error.code}`, { replace: error.failure });
    await showErrorDialog({ title: i18n.t('files.readError.title'), message, icon: 'file-alert-outline' });
  } else if (error instanceof FileError) {
    await showErrorDialog({ title: i18n.t('files.openError.title'), message: describeOpenError(error) });
  } else {
    throw error;
  }
}

export function askAboutUnavailableFile(error: FileError): Promise<'locate' | 'remove' | 'cancel' | null> {
  return showDialog({
    title: i18n.t('files.openError.title'),
    message: describeOpenError(error),
    icon: 'file-question-outline',
    actions: [
      { choice: 'locate', label: i18n.t('files.openError.locate') },
      { choice: 'remove', label: i18n.t('files.start.remove') },
      createCancelAction(),
    ],
  });
}

export function askAboutRefusedWrite({ code }: FileError): Promise<'saveCopy' | 'cancel' | null> {
  return showDialog({
    title: i18n.t('files.saveError.title'),
    message: i18n.t(`files.saveError.${code}`),
    isError: true,
    actions: [{ choice: 'saveCopy', label: i18n.t('files.saveCopy') }, createCancelAction()],
  });
}

export function askAboutChangedFile(file: FileReference): Promise<'saveCopy' | 'replace' | 'cancel' | null> {
  return showDialog({
    title: i18n.t('files.changedElsewhere.title'),
    message: i18n.t('files.changedElsewhere.message', { name: file.name }),
    icon: 'file-compare',
    actions: [
      { choice: 'saveCopy', label: i18n.t('files.saveCopy') },
      { choice: 'replace', label: i18n.t('files.changedElsewhere.replace'), variant: 'destructive' },
      createCancelAction(),
    ],
  });
}

export function askAboutUnsavedChanges(
  title: string,
  isFileDamaged: boolean,
): Promise<'save' | 'discard' | 'cancel' | null> {
  return showDialog({
    title: i18n.t('files.unsaved.title', { name: title }),
    message: i18n.t(isFileDamaged ? 'files.unsaved.damagedFileMessage' : 'files.unsaved.message'),
    icon: isFileDamaged ? 'file-alert-outline' : 'content-save-outline',
    isError: isFileDamaged,
    actions: [
      { choice: 'save', label: i18n.t('files.save') },
      { choice: 'discard', label: i18n.t('files.unsaved.discard'), variant: 'destructive' },
      createCancelAction(),
    ],
  });
}

export function askToRestoreRecoveryCopy(title: string): Promise<'restore' | 'openFile' | 'cancel' | null> {
  return showDialog({
    title: i18n.t('files.recovery.restoreTitle', { name: title }),
    message: i18n.t('files.recovery.message'),
    icon: 'history',
    actions: [
      { choice: 'restore', label: i18n.t('files.recovery.restore') },
      { choice: 'openFile', label: i18n.t('files.recovery.openSavedFile') },
      createCancelAction(),
    ],
  });
}

export function askToDiscardRecoveryCopy(title: string): Promise<'discard' | 'cancel' | null> {
  return showDialog({
    title: i18n.t('files.recovery.discardTitle', { name: title }),
    message: i18n.t('files.recovery.discardMessage'),
    icon: 'trash-can-outline',
    isError: true,
    actions: [
      { choice: 'discard', label: i18n.t('files.recovery.discard'), variant: 'destructive' },
      createCancelAction(),
    ],
  });
}
