import { splitIntoColumns } from './splitIntoColumns';

it.each([
  [1, [[4, 2, 3, 3, 0]]],
  [
    2,
    [
      [4, 2],
      [3, 3, 0],
    ],
  ],
  [3, [[4], [2, 3], [3, 0]]],
])('splits into %i columns', (columnCount, expectedColumns) => {
  expect(splitIntoColumns([4, 2, 3, 3, 0], columnCount, (height) => height)).toEqual(expectedColumns);
});
