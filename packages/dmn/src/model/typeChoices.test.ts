import { getKey, parseModel } from '../../../../test/fixtures/diagramModels';
import { getTypeName, listTypeChoices, serializeToText, setElementType, type DmnVersion } from '..';

const CONTENT =
  '<itemDefinition name="tPerson"/><itemDefinition name="Loan terms"/><inputData id="age" name="age"><variable name="age"/></inputData>';

function saveType(version: DmnVersion, typeName: string, rootAttributes = ''): string | undefined {
  const document = parseModel(CONTENT, { version, rootAttributes });
  const typedDocument = setElementType(document, { elementKey: getKey(document, 'age'), typeName });
  return /<variable name="age" (.*?)\/>/.exec(serializeToText(typedDocument))?.[1];
}

it('lists the item definitions after the eleven built-in types', () => {
  expect(listTypeChoices(parseModel(CONTENT)).slice(10)).toEqual([
    { name: 'Any', isBuiltIn: true },
    { name: 'tPerson', isBuiltIn: false },
    { name: 'Loan terms', isBuiltIn: false },
  ]);
});

it('leaves out an item definition that a DMN 1.1 typeRef cannot name', () => {
  expect(listTypeChoices(parseModel(CONTENT, { version: '1.1' })).slice(11)).toEqual([
    { name: 'tPerson', isBuiltIn: false },
  ]);
});

it('writes the plain type name from DMN 1.2 on', () => {
  expect(saveType('1.2', 'date and time')).toBe('typeRef="date and time"');
});

it.each([
  ['string', 'xmlns:f="http://www.omg.org/spec/FEEL/20140401"', 'typeRef="f:string"'],
  ['date and time', '', 'xmlns:feel="http://www.omg.org/spec/FEEL/20140401" typeRef="feel:dateTime"'],
  ['tPerson', '', 'xmlns:tns="urn:model" typeRef="tns:tPerson"'],
])('writes %s as a qualified name in DMN 1.1', (typeName, rootAttributes, expectedAttributes) => {
  expect(saveType('1.1', typeName, rootAttributes)).toBe(expectedAttributes);
});

it.each([
  ['feel:string', 'string'],
  ['feel:dayTimeDuration', 'days and time duration'],
  ['Other.tPerson', 'Other.tPerson'],
])('finds the choice for the typeRef %s', (typeRef, name) => {
  expect(getTypeName(typeRef)).toBe(name);
});
