import {
  describeService,
  findShape,
  listShapeNames,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { ELEMENT_KINDS, addElement, createDocument, listElements } from '..';

const CENTER = { x: 350, y: 20 };

it.each(ELEMENT_KINDS)('adds a %s that survives a save', (kind) => {
  const { document } = addElement(createDocument({ name: 'Loans' }), {
    diagramIndex: 0,
    kind,
    name: 'New',
    center: CENTER,
  });

  const savedDocument = reopenDocument(document);

  expect(listElements(savedDocument)).toMatchObject([{ kind, name: 'New' }]);
  expect(listShapeNames(savedDocument)).toEqual(['New']);
});

it('centers the shape on the given point', () => {
  const { document } = addElement(parseBasicModel(), {
    diagramIndex: 0,
    kind: 'decision',
    name: 'New',
    center: CENTER,
  });

  expect(findShape(document, 'New')?.bounds).toEqual({ x: 270, y: -20, width: 160, height: 80 });
});

it('moves the shape below what is in the way if it avoids overlap', () => {
  const { document } = addElement(parseBasicModel(), {
    diagramIndex: 0,
    kind: 'decision',
    name: 'New',
    center: CENTER,
    avoidsOverlap: true,
  });

  expect(findShape(document, 'New')?.bounds).toMatchObject({ x: 270, y: 60 });
});

it('makes a decision that lands in a decision service its member', () => {
  const { document } = addElement(parseServiceModel(), {
    diagramIndex: 0,
    kind: 'decision',
    name: 'New',
    center: { x: 410, y: 100 },
  });

  expect(describeService(document)).toMatchObject({ outputs: ['offer', 'New'] });
});

it('refuses a kind that the version lacks', () => {
  expect(() =>
    addElement(parseModel('', { version: '1.2' }), { diagramIndex: 0, kind: 'group', name: '', center: CENTER }),
  ).toThrow('kind group is not part of DMN 1.2');
});
