import {
  BASIC_CONTENT,
  BASIC_DIAGRAM,
  IMPORT_XML,
  createAssociationXml,
  createElementXml,
  createShapeXml,
  getKey,
  parseModel,
} from '../../../../test/fixtures/diagramModels';
import { checkConnection, checkReconnection, type ConnectionKind } from '..';

const document = parseModel(
  IMPORT_XML +
    BASIC_CONTENT +
    createElementXml('businessKnowledgeModel', 'table') +
    '<textAnnotation id="note"/>' +
    createAssociationXml('a1', 'risk', 'note'),
  {
    diagrams: [
      BASIC_DIAGRAM +
        createShapeXml('table', [0, 200, 100, 40]) +
        createShapeXml('note', [500, 0, 100, 40]) +
        createShapeXml('Other:score', [0, 400, 100, 40]),
    ],
  },
);

function checkPair(source: string, target: string, kind?: ConnectionKind): unknown {
  return checkConnection(document, {
    diagramIndex: 0,
    sourceShapeKey: getKey(document, source),
    targetShapeKey: getKey(document, target),
    kind,
  });
}

it.each([
  ['age', 'price', 'information'],
  ['table', 'price', 'knowledge'],
  ['price', 'note', 'association'],
  ['score', 'price', 'information'],
])('picks the kind of a connection from %s to %s: %s', (source, target, kind) => {
  expect(checkPair(source, target)).toEqual({ isAllowed: true, kind });
});

it.each([
  ['age', 'price', 'knowledge', 'forbiddenSource'],
  ['price', 'age', 'information', 'forbiddenTarget'],
  ['price', 'age', undefined, 'forbiddenPair'],
  ['risk', 'risk', 'information', 'selfConnection'],
  ['age', 'risk', 'information', 'duplicate'],
  ['note', 'risk', 'association', 'duplicate'],
  ['age', 'score', 'information', 'importedTarget'],
] as const)('refuses %s to %s of kind %s as %s', (source, target, kind, reason) => {
  expect(checkPair(source, target, kind)).toEqual({ isAllowed: false, kind, reason });
});

it('allows a second connection of another kind between the same elements', () => {
  expect(checkPair('age', 'risk', 'authority')).toEqual({ isAllowed: true, kind: 'authority' });
});

it('refuses to reconnect an information requirement to a BKM', () => {
  const verdict = checkReconnection(document, {
    diagramIndex: 0,
    edgeKey: getKey(document, 'r1'),
    end: 'target',
    shapeKey: getKey(document, 'table'),
  });

  expect(verdict).toEqual({ isAllowed: false, kind: 'information', reason: 'forbiddenTarget' });
});
