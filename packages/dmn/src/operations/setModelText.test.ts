import { parseBasicModel, reopenDocument } from '../../../../test/fixtures/diagramModels';
import { getModelProperties, setModelDescription, setModelName } from '..';

it('saves the name and the description of the model', () => {
  const document = setModelDescription(setModelName(parseBasicModel(), { name: 'Loans & leases' }), {
    description: 'For review',
  });

  expect(getModelProperties(reopenDocument(document))).toEqual({
    name: 'Loans & leases',
    namespace: 'urn:model',
    description: 'For review',
  });
});

it('returns the same document for the same name', () => {
  const document = parseBasicModel();

  expect(setModelName(document, { name: 'Model' })).toBe(document);
});
