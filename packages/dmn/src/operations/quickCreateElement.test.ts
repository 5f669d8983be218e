import { intersectsBounds } from '@terrace/layout';

import {
  IMPORT_XML,
  createShapeXml,
  describeConnections,
  findShape,
  getKey,
  parseBasicModel,
  parseBiodiModel,
  parseModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { getDiagram, listQuickCreateOptions, quickCreateElement, type DmnDocument, type QuickCreateOption } from '..';

const LEFT_INPUT: QuickCreateOption = { kind: 'inputData', connectionKind: 'information', side: 'left' };
const RIGHT_DECISION: QuickCreateOption = { kind: 'decision', connectionKind: 'information', side: 'right' };

function createFromPrice(document: DmnDocument, option: QuickCreateOption): DmnDocument {
  return quickCreateElement(document, { diagramIndex: 0, shapeKey: getKey(document, 'price'), option, name: 'New' })
    .document;
}

function describeOptions(document: DmnDocument, label: string): string[] {
  return listQuickCreateOptions(document, getKey(document, label)).map(({ side, kind }) => `${side} ${kind}`);
}

it('offers for a decision what it can require on the left, and what can require it on the right', () => {
  expect(describeOptions(parseBasicModel(), 'risk')).toEqual([
    'left inputData',
    'left decision',
    'left bkm',
    'left decisionService',
    'left knowledgeSource',
    'right decision',
    'right knowledgeSource',
    'right textAnnotation',
  ]);
});

it('offers no decision service in DMN 1.1', () => {
  expect(describeOptions(parseBiodiModel(), 'risk')).not.toContain('left decisionService');
});

it('offers no requirement of a placeholder', () => {
  const document = parseModel(IMPORT_XML, { diagrams: [createShapeXml('Other:score', [0, 0, 100, 40])] });

  expect(describeOptions(document, 'score')).toEqual([
    'right decision',
    'right knowledgeSource',
    'right textAnnotation',
  ]);
});

it('adds required input data 160 points to the left', () => {
  const document = reopenDocument(createFromPrice(parseBasicModel(), LEFT_INPUT));

  expect(findShape(document, 'New')?.bounds).toEqual({ x: -20, y: 190, width: 160, height: 60 });
  expect(describeConnections(document)).toContain('New -information-> price');
});

it('adds a requiring decision 160 points to the right', () => {
  const document = reopenDocument(createFromPrice(parseBasicModel(), RIGHT_DECISION));

  expect(findShape(document, 'New')?.bounds).toEqual({ x: 560, y: 180, width: 160, height: 80 });
  expect(describeConnections(document)).toContain('price -information-> New');
});

it('covers no shape when ten elements are created from one decision', () => {
  const document = Array.from({ length: 10 }).reduce<DmnDocument>(
    (result) => createFromPrice(result, LEFT_INPUT),
    parseBasicModel(),
  );

  const { shapes } = getDiagram(document, 0);

  expect(shapes).toHaveLength(13);
  expect(
    shapes.filter((shape) => shapes.some((other) => other !== shape && intersectsBounds(shape.bounds, other.bounds))),
  ).toEqual([]);
});

it('refuses an option that is not offered', () => {
  expect(() => createFromPrice(parseBasicModel(), { ...LEFT_INPUT, side: 'right' })).toThrow('is not offered');
});
