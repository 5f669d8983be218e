import fc from 'fast-check';

import { applyEditSequence } from '../../../../test/edits/editSequence';
import {
  createShapeXml,
  getKey,
  listKeys,
  parseBasicModel,
  parseServiceModel,
} from '../../../../test/fixtures/diagramModels';
import { addElement, deleteElements, moveShapes, setElementId, type DmnDocument } from '..';
import { getModelIndex } from '../model/modelIndex';
import { listDiagramNodes } from './diagramNodes';
import type { DiagramSource } from './diagramSource';
import { patchDmndi } from './patchDmndi';
import { readDmndi } from './readDmndi';

function readSource(document: DmnDocument): DiagramSource {
  return readDmndi(listDiagramNodes(document.root)[0], getModelIndex(document), 'dmndi');
}

function patchSource(previous: DmnDocument, document: DmnDocument): DiagramSource | undefined {
  return patchDmndi(listDiagramNodes(document.root)[0], getModelIndex(document).resolver, {
    node: listDiagramNodes(previous.root)[0],
    resolver: getModelIndex(previous).resolver,
    source: readSource(previous),
  });
}

/** Unlike a map, a list is compared with its order. */
function listEntries(source: DiagramSource | undefined): unknown {
  const entries = source && [...source.shapes, ...source.edges];
  return entries?.map(([key, { node }]) => [
    key,
    node?.key,
    node?.startTag,
    node?.children.map(({ startTag }) => startTag),
  ]);
}

const document = parseBasicModel();
const elementKey = getKey(document, 'risk');

it.each([
  ['a move', moveShapes(document, { diagramIndex: 0, shapeKeys: listKeys(document, 'risk'), delta: { x: 5, y: 5 } })],
  [
    'an insertion',
    addElement(document, { diagramIndex: 0, kind: 'bkm', name: 'fee', center: { x: 0, y: 0 } }).document,
  ],
  ['a deletion', deleteElements(document, { elementKeys: [elementKey] })],
  ['a change of ID', setElementId(document, { elementKey, id: 'other' })],
])('gives what a full read gives after %s', (_description, editedDocument) => {
  expect(listEntries(patchSource(document, editedDocument))).toEqual(listEntries(readSource(editedDocument)));
});

it('gives up on a diagram that shows an element twice', () => {
  const repeatingDocument = parseBasicModel('', createShapeXml('age', [0, 400, 100, 40]));

  expect(patchSource(repeatingDocument, repeatingDocument)).toBeUndefined();
});

it.each([
  ['a plain model', () => parseBasicModel()],
  ['a decision service', () => parseServiceModel()],
  ['a duplicate ID', () => parseBasicModel('<decision id="risk" name="copy"/>')],
])('gives up or gives what a full read gives between any two random revisions of %s', (_description, createModel) => {
  let patchCount = 0;
  const property = fc.property(fc.nat(), (seed) => {
    const model = createModel();
    const revisions = [model, ...applyEditSequence(model, seed, 20).map((step) => step.document)];
    for (const previous of revisions) {
      for (const revision of revisions) {
        const patchedSource = patchSource(previous, revision);
        if (!patchedSource) continue;
        patchCount += 1;
        expect(listEntries(patchedSource)).toEqual(listEntries(readSource(revision)));
      }
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 20 });

  expect(patchCount).toBeGreaterThan(1000);
});
