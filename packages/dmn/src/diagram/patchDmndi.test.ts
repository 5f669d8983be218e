import { LENDING_MODEL_XML } from '../../../../test/fixtures/editorModels';
import { getDiagram, moveShapes, parseDocumentText, removeFromDiagram, type DmnDocument } from '..';
import { getModelIndex } from '../model/modelIndex';
import { listDiagramNodes } from './diagramNodes';
import { patchDmndi } from './patchDmndi';
import { readDmndi } from './readDmndi';

const parsedDocument = parseDocumentText(LENDING_MODEL_XML);
const selection = { diagramIndex: 0, shapeKeys: [getDiagram(parsedDocument, 0).edges[0].sourceShapeKey] };
// The first move stores the edge, which the file lacks.
const document = moveShapes(parsedDocument, { ...selection, delta: { x: 5, y: 5 } });
const readSource = (revision: DmnDocument) =>
  readDmndi(listDiagramNodes(revision.root)[0], getModelIndex(revision), 'dmndi');

function patchSource({ root }: DmnDocument) {
  const [previousNode] = listDiagramNodes(document.root);
  return patchDmndi(listDiagramNodes(root)[0], previousNode, readSource(document), getModelIndex(document));
}

it('gives what a full read gives after a move', () => {
  const editedDocument = moveShapes(document, { ...selection, delta: { x: 10, y: 20 } });

  expect(patchSource(editedDocument)).toEqual(readSource(editedDocument));
});

it('gives up when a shape is removed', () => {
  expect(patchSource(removeFromDiagram(document, selection))).toBeUndefined();
});
