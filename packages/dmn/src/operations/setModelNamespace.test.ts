import { createElementXml, createInformationXml, parseModel } from '../../../../test/fixtures/diagramModels';
import { serializeToText, setModelNamespace, validateModelNamespace } from '..';

it('updates an href that spells out the namespace', () => {
  const document = parseModel(
    createElementXml('inputData', 'age') +
      createElementXml('decision', 'risk', createInformationXml('requiredInput', 'urn:model#age')),
  );

  expect(serializeToText(setModelNamespace(document, { namespace: 'urn:new' }))).toContain('href="urn:new#age"');
});

it('rebinds the prefix through which DMN 1.1 names its item definitions', () => {
  const document = parseModel('', { version: '1.1', rootAttributes: 'xmlns:tns="urn:model"' });

  expect(serializeToText(setModelNamespace(document, { namespace: 'urn:new' }))).toContain('xmlns:tns="urn:new"');
});

it('keeps a prefix that vendor attributes use', () => {
  const document = parseModel('<decision name="a" v:ttl="1"/>', {
    version: '1.1',
    rootAttributes: 'xmlns:v="urn:model"',
  });

  expect(serializeToText(setModelNamespace(document, { namespace: 'urn:new' }))).toContain('xmlns:v="urn:model"');
});

it.each([
  ['https://example.com:8080/models?a=%20', undefined],
  ['urn:terrace:model:1', undefined],
  ['loans', undefined],
  ['', 'empty'],
  ['my models', 'invalid'],
  ['https://example.com#loans', 'invalid'],
  ['100%', 'invalid'],
  ['1:2', 'invalid'],
  ['https://example.com:port', 'invalid'],
])('finds for the namespace "%s" the problem %s', (namespace, problem) => {
  expect(validateModelNamespace(namespace)).toBe(problem);
});
