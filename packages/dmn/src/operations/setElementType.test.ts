import { createElementXml, getKey, parseBasicModel, parseModel } from '../../../../test/fixtures/diagramModels';
import { serializeToText, setElementType } from '..';

it('adds the variable that an element lacks', () => {
  const document = parseBasicModel();

  const text = serializeToText(setElementType(document, { elementKey: getKey(document, 'risk'), typeName: 'string' }));

  expect(text).toMatch(/name="risk"><variable id="\w+" name="risk" typeRef="string"\/><informationRequirement/);
});

it('removes the type and keeps the variable', () => {
  const document = parseModel(createElementXml('inputData', 'age', '<variable name="age" typeRef="number"/>'));

  expect(
    serializeToText(setElementType(document, { elementKey: getKey(document, 'age'), typeName: undefined })),
  ).toContain('<variable name="age"/>');
});
