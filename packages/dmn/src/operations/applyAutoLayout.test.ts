import { containsBounds, type Bounds } from '@terrace/layout';

import {
  BASIC_CONTENT,
  createShapeXml,
  findShape,
  parseBasicModel,
  parseModel,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { applyAutoLayout, type DmnDocument } from '..';

function getBounds(document: DmnDocument, label: string): Bounds {
  const shape = findShape(document, label);
  if (!shape) throw new Error(`label ${label} has no shape`);
  return shape.bounds;
}

it('puts a requirement to the left of its owner, in its stored size', () => {
  const diagram = createShapeXml('age', [900, 0, 100, 40]) + createShapeXml('risk', [0, 0, 120, 50]);

  const document = reopenDocument(
    applyAutoLayout(parseModel(BASIC_CONTENT, { diagrams: [diagram] }), { diagramIndex: 0 }),
  );

  expect(getBounds(document, 'age').x).toBeLessThan(getBounds(document, 'risk').x);
  expect(getBounds(document, 'risk')).toMatchObject({ width: 120, height: 50 });
});

it('keeps the members inside their service and the others outside', () => {
  const document = applyAutoLayout(parseServiceModel(), { diagramIndex: 0 });

  const enclosedLabels = ['age', 'income', 'risk', 'offer', 'price'].filter((label) =>
    containsBounds(getBounds(document, 'service'), getBounds(document, label)),
  );

  expect(enclosedLabels).toEqual(['risk', 'offer']);
});

it('returns the same document when it is applied a second time', () => {
  const document = applyAutoLayout(parseBasicModel(), { diagramIndex: 0 });

  expect(applyAutoLayout(document, { diagramIndex: 0 })).toBe(document);
});
