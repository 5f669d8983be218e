import { formatModifiedDate } from './formatModifiedDate';

const NOW = new Date(2025, 2, 1, 10, 0);

it.each([
  [new Date(2025, 2, 1, 9, 41), 'en-GB', 'Today, 09:41'],
  [new Date(2025, 1, 28, 23, 59), 'en-GB', 'Yesterday'],
  [new Date(2025, 0, 4), 'en-GB', '4 Jan'],
  [new Date(2024, 2, 1), 'en-GB', '1 Mar 2024'],
  [new Date(2025, 0, 4), 'ja', '1月4日'],
])('writes %s in %s as %s', (date, locale, expectedText) => {
  expect(formatModifiedDate(date.getTime(), NOW, locale)).toBe(expectedText);
});
