import {
  BASIC_CONTENT,
  BASIC_DIAGRAM,
  createAssociationXml,
  createShapeXml,
  describeConnections,
  describeService,
  findEdge,
  getKey,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { reconnectEdge, serializeToText, type DmnDocument } from '..';

function reconnectFirstRequirement(document: DmnDocument, end: 'source' | 'target', label: string): DmnDocument {
  return reconnectEdge(document, {
    diagramIndex: 0,
    edgeKey: getKey(document, 'r1'),
    end,
    shapeKey: getKey(document, label),
  });
}

it('saves the reference that matches the kind of the new source', () => {
  const text = serializeToText(reconnectFirstRequirement(parseBasicModel(), 'source', 'price'));

  expect(text).toContain('<informationRequirement id="r1"><requiredDecision href="#price"/></informationRequirement>');
});

it('moves the requirement to its new owner, and the edge to its outline', () => {
  const document = reopenDocument(reconnectFirstRequirement(parseBasicModel(), 'target', 'price'));

  expect(describeConnections(document)).toEqual(['age -information-> price']);
  expect(findEdge(document, 'r1')?.waypoints.at(-1)).toEqual({ x: 320, y: 200 });
});

it('keeps the key of the edge', () => {
  const document = parseBasicModel();

  expect(findEdge(reconnectFirstRequirement(document, 'target', 'price'), 'r1')?.key).toBe(getKey(document, 'r1'));
});

it('draws the requirement between its new ends on other diagrams too', () => {
  const document = reconnectFirstRequirement(
    parseModel(BASIC_CONTENT, { diagrams: [BASIC_DIAGRAM, BASIC_DIAGRAM] }),
    'target',
    'price',
  );

  expect(findEdge(document, 'r1', 1)?.waypoints.at(-1)).toEqual({ x: 320, y: 200 });
});

it('returns the same document when the end stays on its shape', () => {
  const document = parseBasicModel();

  expect(reconnectFirstRequirement(document, 'target', 'risk')).toBe(document);
});

it('throws for a forbidden end', () => {
  expect(() => reconnectFirstRequirement(parseServiceModel(), 'target', 'income')).toThrow('forbiddenTarget');
});

it('replaces the input of a decision service', () => {
  expect(describeService(reconnectFirstRequirement(parseServiceModel(), 'source', 'price'))).toMatchObject({
    inputDecisions: ['price'],
    inputData: [],
  });
});

it('moves an end of an association', () => {
  const document = parseBasicModel(
    '<textAnnotation id="note"><text>note</text></textAnnotation>' + createAssociationXml('a1', 'risk', 'note'),
    createShapeXml('note', [500, 0, 100, 40]),
  );

  const reconnectedDocument = reconnectEdge(document, {
    diagramIndex: 0,
    edgeKey: getKey(document, 'a1'),
    end: 'source',
    shapeKey: getKey(document, 'price'),
  });

  expect(describeConnections(reopenDocument(reconnectedDocument))).toContain('price -association-> note');
});
