export interface LanguageService {
  /** BCP 47 tags of the user's system languages, most preferred first. */
  getSystemLanguages(): Promise<readonly string[]>;
  /** The language chosen for this app, in the system settings where they offer that. Null means "follow the system". */
  getAppLanguage(): Promise<string | null>;
  setAppLanguage(language: string | null): Promise<void>;
  /** Declares the language that the interface is shown in, where the system does not know it. */
  declareLanguage?(language: string): void;
}
