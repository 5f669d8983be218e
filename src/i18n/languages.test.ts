import { findFormatLocale, findSystemLanguage } from './languages';

it.each([
  [['pt-BR', 'en-US'], 'pt'],
  [['nl-NL', 'de-DE'], 'de'],
  [['zh-Hans-CN'], 'en'],
  [[], 'en'],
])('chooses for the system languages %j the language %s', (languageTags, expectedLanguage) => {
  expect(findSystemLanguage(languageTags)).toBe(expectedLanguage);
});

it.each([
  ['en', ['de-CH', 'en-GB'], 'en-GB'],
  ['es', ['es-419'], 'es-419'],
  ['en', ['en-US@posix'], 'en-US'],
  ['ja', ['en-GB'], 'ja'],
] as const)('formats %s on a system with %j as %s', (language, languageTags, expectedLocale) => {
  expect(findFormatLocale(language, languageTags)).toBe(expectedLocale);
});
