import {
  BASIC_CONTENT,
  BASIC_DIAGRAM,
  listKeys,
  listShapeNames,
  parseBasicModel,
  parseModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { canRemoveFromDiagram, removeFromDiagram, serializeToText } from '..';

it('removes the shape and its edges from one diagram only', () => {
  const document = parseModel(BASIC_CONTENT, { diagrams: [BASIC_DIAGRAM, BASIC_DIAGRAM] });

  const savedDocument = reopenDocument(
    removeFromDiagram(document, { diagramIndex: 0, shapeKeys: listKeys(document, 'age') }),
  );

  expect([listShapeNames(savedDocument, 0), listShapeNames(savedDocument, 1)]).toEqual([
    ['risk', 'price'],
    ['age', 'risk', 'price'],
  ]);
  expect(serializeToText(savedDocument).match(/<dmndi:DMNEdge/g)).toHaveLength(1);
});

it('keeps the last shapes of a model', () => {
  const document = parseBasicModel();
  const selection = { diagramIndex: 0, shapeKeys: listKeys(document, 'age', 'risk', 'price') };

  expect(canRemoveFromDiagram(document, selection)).toBe(false);
  expect(removeFromDiagram(document, selection)).toBe(document);
});
