import { formatNumber } from './formatNumber';
import { i18n } from './index';
import { LANGUAGES } from './languages';

it.each(LANGUAGES)('writes three digits as Intl does in %s', (language) => {
  expect(formatNumber(999, language)).toBe(new Intl.NumberFormat(language).format(999));
});

it.each([
  [1000, 'en', '1,000'],
  [1000, 'de', '1.000'],
  [2.5, 'de', '2,5'],
])('writes %d in %s as %s', (value, language, expected) => {
  expect(formatNumber(value, language)).toBe(expected);
});

it('formats the counts of translations', () => {
  expect(i18n.t('review.problems.errorCount', { count: 1200 })).toBe('1,200 errors');
});
