import {
  BASIC_CONTENT,
  createElementXml,
  createShapeXml,
  findShape,
  getKey,
  parseBasicModel,
  parseModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { addToDiagram, serializeToText } from '..';

it('stores the shape and the edges to the visible elements', () => {
  const document = parseModel(BASIC_CONTENT, { diagrams: [createShapeXml('risk', [300, 0, 100, 40])] });

  const text = serializeToText(
    addToDiagram(document, { diagramIndex: 0, elementKey: getKey(document, 'age'), center: { x: 80, y: 20 } }),
  );

  expect(text).toContain('dmnElementRef="age"><dc:Bounds x="0" y="-10" width="160" height="60"/>');
  expect(text).toContain('dmnElementRef="r1"><di:waypoint x="160" y="20"/><di:waypoint x="300" y="20"/>');
});

it('adds a decision service with members as a collapsed shape', () => {
  const document = parseBasicModel(createElementXml('decisionService', 'service', '<outputDecision href="#risk"/>'));

  const extendedDocument = addToDiagram(document, {
    diagramIndex: 0,
    elementKey: getKey(document, 'service'),
    center: { x: 0, y: 500 },
  });

  expect(findShape(reopenDocument(extendedDocument), 'service')?.isCollapsed).toBe(true);
});

it('returns the same document for an element that is on the diagram', () => {
  const document = parseBasicModel();

  expect(addToDiagram(document, { diagramIndex: 0, elementKey: getKey(document, 'age'), center: { x: 0, y: 0 } })).toBe(
    document,
  );
});
