import { parseDocumentText } from '@terrace/dmn';
import { createModelText } from '../../test/support/fileLifecycle';
import { createFileName, getDocumentTitle } from './documentTitle';

const FILE = { uri: 'memory:///rules.DMN', name: 'rules.DMN', location: '' };

it.each([
  ['Loan', FILE, 'Loan'],
  [' ', FILE, 'rules'],
  ['', null, 'Untitled model'],
])('titles the model named %j', (modelName, file, expectedTitle) => {
  expect(getDocumentTitle(parseDocumentText(createModelText('Risk', modelName)), file)).toBe(expectedTitle);
});

it.each([
  ['Кредит 審査', 'Кредит 審査.dmn'],
  ['../../etc/passwd', 'etc passwd.dmn'],
  ['a:b*c?"d"\n<e>|f\\', 'a b c d e f.dmn'],
  ['invoice\u202Efdp', 'invoice fdp.dmn'],
  ['...', 'Untitled model.dmn'],
  ['NUL', 'NUL_.dmn'],
  ['premium '.repeat(10), 'premium premium premium premium premium premium premium.dmn'],
  ['😀'.repeat(100), `${'😀'.repeat(60)}.dmn`],
])('makes a safe file name of %j', (title, expectedName) => {
  expect(createFileName(title, 'dmn')).toBe(expectedName);
});
