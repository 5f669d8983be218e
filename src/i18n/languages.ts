/** Each language by its own name, which is never translated. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  uk: 'Українська',
  ja: '日本語',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES: readonly Language[] = ['en', 'de', 'fr', 'es', 'pt', 'uk', 'ja'];

/** Returns the supported language of a BCP 47 tag such as `pt-BR`, or null. */
export function findLanguage(languageTag: string | null): Language | null {
  const primarySubtag = languageTag?.split('-')[0]?.toLowerCase();
  return LANGUAGES.find((language) => language === primarySubtag) ?? null;
}

/** Returns the first of `systemLanguageTags` that the app supports, else English. */
export function findSystemLanguage(systemLanguageTags: readonly string[]): Language {
  return systemLanguageTags.map(findLanguage).find((language) => language !== null) ?? 'en';
}

/** Returns the user's regional variant of `language`, such as `en-GB`, which decides how dates are written. */
export function findFormatLocale(language: Language, systemLanguageTags: readonly string[]): string {
  const systemTag = systemLanguageTags.find((tag) => findLanguage(tag) === language);
  // Only the region is taken: some Linux systems report tags that Intl rejects, such as `en-US@posix`.
  const region = systemTag?.match(/-([A-Z]{2}|\d{3})\b/)?.[1];
  return region === undefined ? language : `${language}-${region}`;
}
