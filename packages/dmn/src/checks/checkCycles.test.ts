import { getKeyById, parseModelBody } from '../../../../test/fixtures/logicDocuments';
import { connectShapes, deleteElements, listConnections, type DmnDocument } from '..';
import { checkCycles } from './checkCycles';

const createDecision = (id: string, requiredId: string) =>
  `<decision id="${id}" name="${id}"><informationRequirement><requiredDecision href="#${requiredId}"/></informationRequirement></decision>`;
const countCycles = (document: DmnDocument) => checkCycles(document).length;

it('follows a cycle through its deletion and the undo of that', () => {
  const document = parseModelBody(createDecision('A', 'B') + createDecision('B', 'A') + createDecision('C', 'A'));
  const deleteElement = (id: string) => deleteElements(document, { elementKeys: [getKeyById(document, id)] });

  expect([document, deleteElement('B'), deleteElement('C'), document].map(countCycles)).toEqual([1, 0, 1, 1]);
});

it.each([
  ['closes a cycle', 'C', 'A', 1],
  ['is a shortcut', 'A', 'C', 0],
])('follows a new requirement that %s', (_description, sourceId, targetId, expectedCount) => {
  const document = parseModelBody('<decision id="A" name="A"/>' + createDecision('B', 'A') + createDecision('C', 'B'));
  const { document: editedDocument } = connectShapes(document, {
    diagramIndex: 0,
    sourceShapeKey: getKeyById(document, sourceId),
    targetShapeKey: getKeyById(document, targetId),
  });

  expect([document, editedDocument].map(countCycles)).toEqual([0, expectedCount]);
});

it('finds the cycle that the undo of a deleted requirement brings back', () => {
  const document = parseModelBody(createDecision('A', 'B') + createDecision('B', 'A'));
  const editedDocument = deleteElements(document, { elementKeys: [listConnections(document)[0].key] });

  expect([editedDocument, document].map(countCycles)).toEqual([0, 1]);
});
