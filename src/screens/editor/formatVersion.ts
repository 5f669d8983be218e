import type { DmnVersion } from '@terrace/dmn';
import { i18n } from '../../i18n';

export function formatVersion(version: DmnVersion): string {
  return version === 'later' ? i18n.t('editor.header.laterVersion') : i18n.t('editor.header.version', { version });
}
