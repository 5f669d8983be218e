import { getAttribute } from '@terrace/xml';

import { checkDocument } from '../checks';
import { createDocument } from './createDocument';
import { parseDocument } from './parseDocument';
import { serializeDocument } from './serializeDocument';

it('creates an editable DMN 1.3 model', () => {
  expect(createDocument({ name: 'Loans' })).toMatchObject({ version: '1.3', isReadOnly: false });
});

it('has no problems', () => {
  expect(checkDocument(createDocument({ name: 'Loans' }))).toEqual([]);
});

it('keeps a name with markup through a save', () => {
  const reopenedDocument = parseDocument(serializeDocument(createDocument({ name: '<a> & "b" ]]>\nc' })));

  expect(getAttribute(reopenedDocument.root, 'name')).toBe('<a> & "b" ]]>\nc');
});

it.each(['id', 'namespace'])('gives each model its own %s', (attributeName) => {
  const [first, second] = [1, 2].map(() => getAttribute(createDocument({ name: 'Loans' }).root, attributeName));

  expect(first).not.toBe(second);
});
