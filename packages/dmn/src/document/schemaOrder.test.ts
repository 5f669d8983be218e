import { parseXmlText } from '@terrace/xml';

import { insertInSchemaOrder } from './schemaOrder';
import type { DmnVersion } from './versions';

function listNamesAfterInsert(source: string, localNames: string[], version: DmnVersion = '1.3'): string {
  const parent = insertInSchemaOrder(
    { version },
    parseXmlText(source).root,
    localNames.map((localName) => ({ localName })),
  );
  return parent.children.map(({ localName }) => localName).join(' ');
}

it('places children of several kinds', () => {
  expect(
    listNamesAfterInsert('<decision><variable/><decisionTable/></decision>', [
      'authorityRequirement',
      'description',
      'informationRequirement',
    ]),
  ).toBe('description variable informationRequirement authorityRequirement decisionTable');
});

it('places a child after the others of its substitution group', () => {
  expect(
    listNamesAfterInsert('<definitions><decision/><inputData/><association/><DMNDI/></definitions>', [
      'knowledgeSource',
    ]),
  ).toBe('decision inputData knowledgeSource association DMNDI');
});

it.each<[DmnVersion, string]>([
  ['1.1', 'encapsulatedLogic variable'],
  ['1.2', 'variable encapsulatedLogic'],
])('orders the children of a BKM as DMN %s does', (version, expectedNames) => {
  expect(
    listNamesAfterInsert(
      '<businessKnowledgeModel><variable/></businessKnowledgeModel>',
      ['encapsulatedLogic'],
      version,
    ),
  ).toBe(expectedNames);
});

it('refuses a child that the schema does not allow', () => {
  expect(() => listNamesAfterInsert('<inputData/>', ['rule'])).toThrow(
    'localName rule is not a child of inputData in DMN',
  );
});
