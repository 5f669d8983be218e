import { serializeToText } from '@terrace/dmn';
import type { Services } from '@terrace/services';
import { i18n } from '../../i18n';
import { useDocumentStore } from '../../store/documentStore';
import { showErrorDialog, showSnackbar } from '../../store/overlayStore';

/** Puts the XML of the open document on the clipboard, and says whether that worked. */
export async function copySource({ clipboard }: Services): Promise<void> {
  const { document } = useDocumentStore.getState();
  if (document === null) return;
  const source = serializeToText(document);
  try {
    await clipboard.writeText(source);
    showSnackbar({ message: i18n.t('review.xml.copied') });
  } catch {
    await showErrorDialog({
      title: i18n.t('review.xml.copyFailed'),
      message: i18n.t('review.xml.copyFailedDetail'),
    });
  }
}
