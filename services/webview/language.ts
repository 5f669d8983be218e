/** A webview takes the screen reader's voice and the Japanese forms of Chinese characters from the page's language. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
