import { getModelProperties, type DmnDocument } from '@terrace/dmn';
import type { FileReference } from '@terrace/services';
import { i18n } from '../i18n';

/** At four bytes each, this many characters and an extension fit the usual limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;
const FORBIDDEN_CHARACTERS = /[\p{Cc}\p{Bidi_Control}\s<>:"/\\|?*]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export function getBaseName(file: FileReference): string {
  return file.name.replace(/\.(dmn|xml)$/i, '');
}

export function getDocumentTitle(document: DmnDocument, file: FileReference | null): string {
  return getModelProperties(document).name.trim() || (file && getBaseName(file)) || i18n.t('files.untitled');
}

/** Cuts `name` at the last space within `MAX_BASE_NAME_LENGTH` characters, unless that drops more than half of them. */
function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_BASE_NAME_LENGTH) {
    return name;
  }
  const spaceIndex = characters.lastIndexOf(' ', MAX_BASE_NAME_LENGTH);
  return characters.slice(0, spaceIndex >= MAX_BASE_NAME_LENGTH / 2 ? spaceIndex : MAX_BASE_NAME_LENGTH).join('');
}

/** Returns a name that every file system accepts, and that names no other directory and no hidden file. */
export function createFileName(title: string, extension: string): string {
  const baseName = shortenName(title.replace(FORBIDDEN_CHARACTERS, ' ').replace(/^[. ]+/, ''))
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${baseName || i18n.t('files.untitled')}.${extension}`;
}
