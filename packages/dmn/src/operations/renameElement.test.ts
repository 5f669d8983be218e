import {
  IMPORT_XML,
  createElementXml,
  createShapeXml,
  getKey,
  parseBasicModel,
  parseModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { listElements, renameElement, serializeToText, type DmnDocument } from '..';

function renameAge(document: DmnDocument, name: string): DmnDocument {
  return renameElement(document, { elementKey: getKey(document, 'age'), name });
}

it('renames a variable that had the name of its element', () => {
  expect(serializeToText(renameAge(parseBasicModel(), 'Age'))).toContain(
    '<inputData id="age" name="Age"><variable name="Age"/>',
  );
});

it('keeps a variable that had another name', () => {
  const document = parseModel(createElementXml('inputData', 'age', '<variable name="years"/>'));

  expect(serializeToText(renameAge(document, 'Age'))).toContain('<variable name="years"/>');
});

it.each(['inputData', 'textAnnotation'])('saves markup characters and line breaks in the name of %s', (localName) => {
  const name = 'a < b & "c" \'d\' ]]>\n\t信用 🙂';

  expect(listElements(reopenDocument(renameAge(parseModel(`<${localName} id="age"/>`), name)))).toMatchObject([
    { name },
  ]);
});

it('returns the same document for the same name', () => {
  const document = parseBasicModel();

  expect(renameAge(document, 'age')).toBe(document);
});

it('refuses a placeholder', () => {
  const document = parseModel(IMPORT_XML, { diagrams: [createShapeXml('Other:age', [0, 0, 100, 40])] });

  expect(() => renameAge(document, 'Age')).toThrow('is an imported element');
});
