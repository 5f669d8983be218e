import { filterSuggestions } from './suggestions';

const VALUES = ['"Low"', '"Medium"', '"High"'];

function listCellTexts(text: string, isTyped: boolean): string[] {
  return filterSuggestions(VALUES, text, isTyped).map(({ cellText }) => cellText);
}

it('offers the other values before anything is typed', () => {
  expect(listCellTexts('"Low"', false)).toEqual(['"Medium"', '"High"']);
});

it('matches text typed between a pair of quotes, whatever its case', () => {
  expect(listCellTexts('"me"', true)).toEqual(['"Medium"']);
});

it('appends the unused values after a comma', () => {
  expect(listCellTexts('"Low", ', true)).toEqual(['"Low", "Medium"', '"Low", "High"']);
});

it('does not append after a comma inside a string', () => {
  expect(listCellTexts('"a,', true)).toEqual([]);
});
