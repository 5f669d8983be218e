import { listElements, parseDocumentText } from '@terrace/dmn';
import { createDecisionXml, createModelXml } from '../../../test/fixtures/reviewModels';
import { getElementLabel, sortElements } from './elementLabels';

it('sorts by kind, then by name, ignoring case and accents and comparing numbers by value', () => {
  const decisions = ['Rule 10', 'fee', 'Élan', 'Rule 2'].map((name, index) => createDecisionXml(`d${index}`, name));
  const document = parseDocumentText(createModelXml(`<inputData name="Age"/>${decisions.join('')}`));

  const names = sortElements(listElements(document)).map(({ name }) => name);

  expect(names).toEqual(['Élan', 'fee', 'Rule 2', 'Rule 10', 'Age']);
});

it.each([
  ['Risk\ncategory', 'Risk category'],
  ['  ', 'Unnamed'],
])('labels the name %j as %j', (name, expectedLabel) => {
  expect(getElementLabel({ name })).toBe(expectedLabel);
});
