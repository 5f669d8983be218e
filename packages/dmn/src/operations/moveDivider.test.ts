import {
  describeService,
  findShape,
  getKey,
  parseServiceModel,
  reopenDocument,
} from '../../../../test/fixtures/diagramModels';
import { moveDivider, type DmnDocument } from '..';

function moveServiceDivider(dividerY: number): DmnDocument {
  const document = parseServiceModel();
  return reopenDocument(moveDivider(document, { diagramIndex: 0, shapeKey: getKey(document, 'service'), dividerY }));
}

it('makes an output of a decision that the divider passes', () => {
  expect(describeService(moveServiceDivider(350))).toMatchObject({ outputs: ['offer', 'risk'], encapsulated: [] });
});

it('keeps the divider inside the service', () => {
  expect(findShape(moveServiceDivider(-100), 'service')?.dividerY).toBe(20);
});
