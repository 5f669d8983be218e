import { findNextIndex } from './findNextIndex';

it.each([
  ['ArrowDown', -1, 0],
  ['ArrowDown', 3, 4],
  ['ArrowDown', 19, 0],
  ['ArrowUp', -1, 19],
  ['ArrowUp', 0, 19],
  ['PageDown', 3, 11],
  ['PageDown', 15, 19],
  ['PageUp', 3, 0],
  ['Enter', 3, undefined],
])('moves with %s from row %d of 20 to %s', (key, index, expectedIndex) => {
  expect(findNextIndex(key, index, 20)).toBe(expectedIndex);
});

it('finds no row in an empty list', () => {
  expect(findNextIndex('ArrowDown', -1, 0)).toBeUndefined();
});
