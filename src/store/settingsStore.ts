import { readStoredEntry, type Services } from '@terrace/services';
import { z } from 'zod/v3';
import { i18n } from '../i18n';
import { findFormatLocale, findLanguage, findSystemLanguage, type Language } from '../i18n/languages';
import { createStore } from './createStore';

export const THEME_PREFERENCES = ['terracotta', 'light', 'dark', 'system'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The language is not stored here: the system's per-app setting is its only source. */
const STORED_FORMAT = { key: 'settings', version: 1, schema: z.object({ theme: z.enum(THEME_PREFERENCES) }) };

interface SettingsState {
  readonly themePreference: ThemePreference;
  /** Null follows the system. */
  readonly languagePreference: Language | null;
  /** The BCP 47 tag for dates and numbers. */
  readonly formatLocale: string;
}

export const useSettingsStore = createStore<SettingsState>({
  themePreference: 'terracotta',
  languagePreference: null,
  formatLocale: 'en',
});

/** Damaged settings leave the default. */
export async function loadThemePreference({ keyValues }: Services): Promise<void> {
  const { value: settings } = await readStoredEntry(keyValues, STORED_FORMAT);
  if (settings !== null) {
    useSettingsStore.setState({ themePreference: settings.theme });
  }
}

export async function setThemePreference({ keyValues }: Services, themePreference: ThemePreference): Promise<void> {
  useSettingsStore.setState({ themePreference });
  const { writeValue } = await readStoredEntry(keyValues, STORED_FORMAT);
  await writeValue({ theme: themePreference });
}

/** Applies the system's per-app language or, without one, the user's preferred system language. */
export async function loadLanguage(services: Services): Promise<void> {
  const [appLanguageTag, systemLanguageTags] = await Promise.all([
    services.language.getAppLanguage(),
    services.language.getSystemLanguages(),
  ]);
  const languagePreference = findLanguage(appLanguageTag);
  const language = languagePreference ?? findSystemLanguage(systemLanguageTags);
  useSettingsStore.setState({ languagePreference, formatLocale: findFormatLocale(language, systemLanguageTags) });
  services.language.declareLanguage?.(language);
  if (i18n.language !== language) {
    await i18n.changeLanguage(language);
  }
}

export async function setLanguagePreference(services: Services, language: Language | null): Promise<void> {
  await services.language.setAppLanguage(language);
  await loadLanguage(services);
}
