// Hermes has no Intl.PluralRules, without which i18next picks wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type ParseKeys, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber } from './formatNumber';
import type { Language } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import { pt } from './locales/pt';
import { uk } from './locales/uk';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

const RESOURCES = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  es: { translation: es },
  pt: { translation: pt },
  uk: { translation: uk },
  ja: { translation: ja },
} satisfies Record<Language, ResourceLanguage>;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, and the print HTML escapes what it receives.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', (value: number, language = 'en') => formatNumber(value, language));
