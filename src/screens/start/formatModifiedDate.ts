import { i18n } from '../../i18n';

/** Returns "Today, 09:41", "Yesterday", "4 Jan" or "4 Jan 2024", in the conventions of `locale`. */
export function formatModifiedDate(modifiedAtMs: number, now: Date, locale: string): string {
  const date = new Date(modifiedAtMs);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) {
    return i18n.t('files.start.today', { time: date.toLocaleTimeString(locale, { timeStyle: 'short' }) });
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return i18n.t('files.start.yesterday');
  }
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(locale, { day: 'numeric', month: 'short', year });
}
