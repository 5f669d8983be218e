import { findEdge, getKey, parseBasicModel, reopenDocument } from '../../../../test/fixtures/diagramModels';
import { serializeToText, setWaypoints, type DmnDocument } from '..';

const BENT_WAYPOINTS = [
  { x: 100, y: 20 },
  { x: 200, y: 30 },
  { x: 300, y: 20 },
];

function routeRequirement(document: DmnDocument, waypoints: readonly { x: number; y: number }[]): DmnDocument {
  return setWaypoints(document, { diagramIndex: 0, edgeKey: getKey(document, 'r1'), waypoints });
}

it('saves a new bend', () => {
  expect(findEdge(reopenDocument(routeRequirement(parseBasicModel(), BENT_WAYPOINTS)), 'r1')?.waypoints).toEqual(
    BENT_WAYPOINTS,
  );
});

it('restores the original text when the bend is removed again', () => {
  const document = parseBasicModel();

  const straightenedDocument = routeRequirement(routeRequirement(document, BENT_WAYPOINTS), [
    { x: 100, y: 20 },
    { x: 300, y: 20 },
  ]);

  expect(serializeToText(straightenedDocument)).toBe(serializeToText(document));
});

it('moves an end to the side that faces the bend', () => {
  const document = routeRequirement(parseBasicModel(), [
    { x: 100, y: 20 },
    { x: 350, y: 150 },
    { x: 300, y: 20 },
  ]);

  expect(findEdge(document, 'r1')?.waypoints.at(-1)).toEqual({ x: 350, y: 40 });
});
