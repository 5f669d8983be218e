import type { LanguageService } from './language';
import type { KeyValueService } from './storage';

const STORAGE_KEY = 'appLanguage.v1';

/** Keeps the app's language in `keyValues`, for systems that have no per-app language setting. */
export function createStoredAppLanguage(
  keyValues: KeyValueService,
): Pick<LanguageService, 'getAppLanguage' | 'setAppLanguage'> {
  return {
    getAppLanguage: async () => (await keyValues.getItem(STORAGE_KEY)) || null,
    setAppLanguage: (language) => keyValues.setItem(STORAGE_KEY, language ?? ''),
  };
}
