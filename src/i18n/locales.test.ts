import { i18n } from '.';
import { LANGUAGES, type Language } from './languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;

function listEntries(key: string, value: unknown): [key: string, text: string][] {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([name, child]) => listEntries(key === '' ? name : `${key}.${name}`, child));
  }
  return [[key, String(value)]];
}

/** Returns the texts of `language` by their full key, such as `logic.messages.deletedRules_one`. */
function getTexts(language: Language): Map<string, string> {
  return new Map(listEntries('', i18n.getResourceBundle(language, 'translation')));
}

const ENGLISH_TEXTS = getTexts('en');

/** Returns the English keys, each plural key in every plural category of `language`. */
function listExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      : [key],
  );
  return [...new Set(keys)];
}

/** Returns the key of the English text whose placeholders the text at `key` must have. */
function getEnglishKey(key: string, language: Language): string {
  // English may omit the count from its `one` form. A language whose `one` form also covers 21 may not.
  const isSingular = key.endsWith('_one') && new Intl.PluralRules(language).select(21) !== 'one';
  return isSingular ? key : key.replace(PLURAL_SUFFIX_PATTERN, '_other');
}

function formatPlaceholders(text: string): string {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join(' ');
}

describe.each(LANGUAGES)('the texts of the language %s', (language) => {
  const texts = getTexts(language);
  const expectedKeys = listExpectedKeys(language);

  it('have every key and plural form', () => {
    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  it('have no extra key or plural form', () => {
    expect([...texts.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  it('are not blank', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have the placeholders of the English texts, with their formats', () => {
    const mismatches = [...texts]
      .map(([key, text]) => ({
        key,
        actual: formatPlaceholders(text),
        expected: formatPlaceholders(ENGLISH_TEXTS.get(getEnglishKey(key, language)) ?? ''),
      }))
      .filter(({ actual, expected }) => actual !== expected);

    expect(mismatches).toEqual([]);
  });
});

it.each([
  ['de', 1, '1 Regel'],
  ['de', 10_000, '10.000 Regeln'],
  ['fr', 0, '0 règle'],
  ['es', 1_000_000, '1.000.000 de reglas'],
  ['pt', 2, '2 regras'],
  ['uk', 3, '3 правила'],
  ['uk', 11, '11 правил'],
  ['uk', 21, '21 правило'],
  ['ja', 1, 'ルール1件'],
])('formats a rule count in the language %s: %d', (language, count, expectedText) => {
  expect(i18n.t('export.document.ruleCount', { lng: language, count })).toBe(expectedText);
});
