import { fitToolbarItems } from './fitToolbarItems';

const ITEMS = [
  { name: 'open' },
  { name: 'rename', isOptional: true },
  { name: 'duplicate', isOptional: true },
  { name: 'delete' },
].map((item) => ({ ...item, width: 50 }));

it.each([
  [200, ['open', 'rename', 'duplicate', 'delete']],
  [199, ['open', 'rename', 'delete']],
  [149, ['open', 'delete']],
  [10, ['open', 'delete']],
])('keeps these items of 50 pt in %d pt: %j', (availableWidth, expectedNames) => {
  const items = fitToolbarItems(ITEMS, availableWidth);

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});
