import { getLocales } from 'expo-localization';
import type { LanguageService } from '../language';
import type { KeyValueService } from '../storage';
import { createStoredAppLanguage } from '../storedLanguage';
import type { NativeLanguageModule } from './nativeModules';

export function createMobileLanguage(nativeModule: NativeLanguageModule, keyValues: KeyValueService): LanguageService {
  // The module reads the system languages too: those of expo-localization lag behind a reset of the per-app language.
  if (nativeModule.hasAppLanguageSetting()) return nativeModule;
  return {
    ...createStoredAppLanguage(keyValues),
    getSystemLanguages: async () => getLocales().map((locale) => locale.languageTag),
  };
}
