import { createPlaceholderName } from './placeholders';

it.each([
  ['_1A2B3C4D-0000-4000-8000-000000000000', 'Pricing', 'Pricing #1A2B'],
  ['id-ab12cd34ef56ab12cd34ef56ab12cd34', 'Pricing', 'Pricing #AB12'],
  ['Decision_Discount', 'Pricing', 'Decision_Discount'],
  ['_1A2B3C4D-0000-4000-8000-000000000000', undefined, '_1A2B3C4D-0000-4000-8000-000000000000'],
])('names the placeholder of %s from the import %s as %s', (id, importName, expectedName) => {
  expect(createPlaceholderName(id, importName)).toBe(expectedName);
});
