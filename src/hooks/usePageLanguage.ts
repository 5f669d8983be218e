import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** A webview takes the screen reader's voice and the Japanese forms of Chinese characters from the page's language. */
export function usePageLanguage(): void {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.lang = language;
    }
  }, [language]);
}
