import { findServiceRole } from '../diagram/containment';

import {
  describeService,
  findShape,
  getKey,
  listShapeNames,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { serializeToText, setServiceCollapsed, type DmnDocument } from '..';

function setCollapsed(document: DmnDocument, isCollapsed: boolean): DmnDocument {
  return reopenDocument(
    setServiceCollapsed(document, { diagramIndex: 0, shapeKey: getKey(document, 'service'), isCollapsed }),
  );
}

it('hides the members of a collapsed service and keeps them in the model', () => {
  const document = setCollapsed(parseServiceModel(), true);

  expect(listShapeNames(document)).toEqual(['age', 'income', 'price', 'service']);
  expect(findShape(document, 'service')).toMatchObject({
    isCollapsed: true,
    dividerY: undefined,
    bounds: { x: 270, y: 160, width: 160, height: 80 },
  });
  expect(describeService(document)).toMatchObject({ outputs: ['offer'], encapsulated: ['risk'] });
});

it('shows each member in its compartment, with its edges, when the service expands', () => {
  const document = setCollapsed(setCollapsed(parseServiceModel(), true), false);

  const service = findShape(document, 'service');
  const roles = [findShape(document, 'offer'), findShape(document, 'risk')].map(
    (shape) => service && shape && findServiceRole(service, shape),
  );

  expect(roles).toEqual(['outputDecision', 'encapsulatedDecision']);
  expect(
    serializeToText(document)
      .match(/dmnElementRef="r\d"/g)
      ?.sort(),
  ).toEqual(['dmnElementRef="r1"', 'dmnElementRef="r2"']);
});
