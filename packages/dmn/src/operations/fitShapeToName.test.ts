import {
  createShapeXml,
  findShape,
  getKey,
  parseBasicModel,
  parseModel,
} from '../../../../test/fixtures/diagramModels';
import { fitShapeToName, type DmnDocument } from '..';

const LONG_TEXT = 'Prices are reviewed each quarter by the actuarial team and signed off by the chief underwriter.';

function createNoteXml(text: string): string {
  return `<textAnnotation id="note"><text>${text}</text></textAnnotation>`;
}

function fitNote(document: DmnDocument): DmnDocument {
  return fitShapeToName(document, { diagramIndex: 0, shapeKey: getKey(document, 'note') });
}

it('enlarges a shape from its top left corner', () => {
  const document = fitNote(parseBasicModel(createNoteXml(LONG_TEXT), createShapeXml('note', [600, 0, 160, 60])));

  expect(findShape(document, 'note')?.bounds).toEqual({ x: 600, y: 0, width: 320, height: 80 });
});

it('moves an enlarged shape below the one that it would cover', () => {
  const document = fitNote(parseBasicModel(createNoteXml(LONG_TEXT), createShapeXml('note', [100, 200, 160, 60])));

  expect(findShape(document, 'note')?.bounds).toMatchObject({ x: 100, y: 260 });
});

it('changes nothing when the name fits', () => {
  const document = parseBasicModel(createNoteXml('Short'), createShapeXml('note', [290, 190, 160, 60]));

  expect(fitNote(document)).toBe(document);
});

it('does not store a generated layout', () => {
  const document = parseModel(createNoteXml(LONG_TEXT.repeat(20)));

  expect(fitNote(document)).toBe(document);
});
